import type { AircraftType, Airline, Airport } from './records';

export interface SearchOptions {
  /** Codes that the user chose lately, most recent first. */
  recent?: readonly string[];
  limit?: number;
  /**
   * How much of a record the query must give: the start of its words (the default, for typing),
   * whole words, or exactly one of its codes or known names.
   */
  match?: 'prefix' | 'words' | 'exact';
  /** Only the busiest airports, or the biggest airlines. */
  wellKnown?: boolean;
}

/** Best first. An empty query gives the recent choices, then the biggest. */
export type Search<Found> = (query: string, options?: SearchOptions) => Found[];

/** The bundled reference tables. Look-ups give undefined for an unknown code, and for `ZZZZ`. */
export interface Catalog {
  airport(icao: string): Airport | undefined;
  airline(id: string): Airline | undefined;
  aircraftType(code: string): AircraftType | undefined;
  allAirports(): Airport[];
  allAirlines(): Airline[];
  allAircraftTypes(): AircraftType[];
  searchAirports: Search<Airport>;
  searchAirlines: Search<Airline>;
  searchAircraftTypes: Search<AircraftType>;
  /** The airline of `BA117`, `baw 117` or `U2 8123`. */
  airlineOfFlightNumber(flightNumber: string): Airline | undefined;
}
