export const fleetOf = (id: string, packed: string, airline = {}) => ({
  airline: {
    id,
    name: id,
    country: 'Nowhere',
    fleetUpdatedAt: '2026-01-01T00:00:00.000Z',
    fleetSource: 'model-compiled' as const,
    ...airline,
  },
  packed,
});
