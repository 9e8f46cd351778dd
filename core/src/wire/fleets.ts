import { z } from 'zod';

export const fleetAirlineSchema = z.object({
  id: z.string(),
  name: z.string(),
  iata: z.string().optional(),
  country: z.string(),
  fleetUpdatedAt: z.iso.datetime(),
  /** Anything but `operator` is a starter list. */
  fleetSource: z.enum(['model-compiled', 'faa-register', 'operator']),
});

export const fleetAircraftSchema = z.object({
  airlineId: z.string(),
  registrationKey: z.string(),
  registrationDisplay: z.string(),
  aircraftTypeCode: z.string(),
  status: z.enum(['active', 'stored']),
});

export const fleetSchema = z.object({
  airline: fleetAirlineSchema,
  aircraft: z.array(fleetAircraftSchema),
});

export type FleetAirline = z.infer<typeof fleetAirlineSchema>;
export type FleetAircraft = z.infer<typeof fleetAircraftSchema>;
export type Fleet = z.infer<typeof fleetSchema>;
