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

const fleetAircraftSchema = z.object({
  airlineId: z.string(),
  registrationKey: z.string(),
  registrationDisplay: z.string().regex(/^[A-Z0-9-]+$/),
  aircraftTypeCode: z.string().regex(/^[A-Z0-9]+$/),
  status: z.enum(['active', 'stored']),
});

export const fleetSchema = z.object({
  airline: fleetAirlineSchema,
  aircraft: z.array(fleetAircraftSchema),
});

export const fleetAirlinesSchema = z.object({ airlines: z.array(fleetAirlineSchema) });

/** A star set or cleared. Cleared ones are kept, so that they reach the user's other phones. */
export const trackingChoiceSchema = z.object({
  airlineId: z.string(),
  tracked: z.boolean(),
  updatedAt: z.iso.datetime({ offset: true }),
});

export const trackingRequestSchema = z.object({ changes: z.array(trackingChoiceSchema).max(1000) });

export const trackingReplySchema = z.object({
  airlineIds: z.array(z.string()),
  choices: z.array(trackingChoiceSchema),
});

export type TrackingChoice = z.infer<typeof trackingChoiceSchema>;
export type FleetAirline = z.infer<typeof fleetAirlineSchema>;
export type FleetAircraft = z.infer<typeof fleetAircraftSchema>;
export type Fleet = z.infer<typeof fleetSchema>;
