import { registrationKey } from '@spotting/core/entry/registration';
import { liveWindowAt } from '@spotting/core/live/liveWindow';
import { expect, test } from 'vitest';
import { catalog } from '../catalog';
import { sampleFlights } from '../sampleFlights';
import { starterFleet } from '../starterFleets';

test('sample flights are in airport time, go elsewhere and use listed aircraft', () => {
  const window = liveWindowAt(Date.parse('2027-07-01T12:00:00Z'));
  const flights = sampleFlights(catalog.airport('EGLL')!, window);
  expect([flights[0]!.time, flights.at(-1)!.time]).toEqual([
    '2027-07-01T11:00:00+01:00',
    '2027-07-02T01:00:00+01:00',
  ]);
  expect(flights).toHaveLength(43);
  for (const { airlineId, registration, typeCode, otherIcao } of flights) {
    expect(otherIcao).not.toBe('EGLL');
    expect(starterFleet(airlineId!)!.aircraft).toContainEqual(
      expect.objectContaining({
        registrationKey: registrationKey(registration!),
        aircraftTypeCode: typeCode,
      }),
    );
  }
});
