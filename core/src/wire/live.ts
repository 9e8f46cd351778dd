import { z } from 'zod';

export const FLIGHT_DIRECTIONS = ['departure', 'arrival'] as const;
export type FlightDirection = (typeof FLIGHT_DIRECTIONS)[number];

const timeSchema = z.iso.datetime({
  offset: true,
  error: 'Expected an ISO 8601 time, such as 2024-09-08T12:00:00Z.',
});

export const liveQuerySchema = z.object({
  icao: z.string('Name an airport by its ICAO code.').toUpperCase(),
  from: timeSchema.optional(),
  to: timeSchema.optional(),
});

export const liveFlightSchema = z.object({
  direction: z.enum(FLIGHT_DIRECTIONS),
  /** The airport's wall-clock time, with its UTC offset. */
  time: timeSchema,
  flightNumber: z.string(),
  airlineId: z.string().optional(),
  /** Given when the airline is not in the reference tables. */
  airlineName: z.string().optional(),
  otherIcao: z.string().optional(),
  /** Given when the other airport is not in the reference tables. */
  otherName: z.string().optional(),
  typeCode: z.string().optional(),
  registration: z.string().optional(),
  /** Not a real flight: the server is in local mode, with no source. */
  isSample: z.boolean().optional(),
  /** The credit that the source asks for. The app shows it and names no provider itself. */
  attribution: z.string().optional(),
});

/** Earliest first. */
export const liveFlightsSchema = z.array(liveFlightSchema);

export type LiveQuery = z.infer<typeof liveQuerySchema>;
export type LiveFlight = z.infer<typeof liveFlightSchema>;

/** 503: this server has no flight source, so trying again will not help. */
export const LIVE_NOT_CONFIGURED = 'live_not_configured';
