import type { AircraftType, Airline, Airport, NamedOperator } from './records';

export interface SearchOptions {
  /** Codes that the user chose lately, most recent first. */
  recent?: readonly string[];
  limit?: number;
  /**
   * How much of a record the query must give: the start of its words (the default, for typing),
   * whole words, exactly one of its codes or known names, or one of those within other words.
   */
  match?: 'prefix' | 'words' | 'exact' | 'within';
  /** Only the busiest airports, the best-known operators, or the airliners. */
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
  searchNamedOperators: Search<NamedOperator>;
  /** A record's line in the search index: the names and words that find it. */
  searchLine: Record<'airport' | 'airline' | 'aircraftType', (code: string) => string | undefined>;
  /** An airport, then its neighbours within a day trip: the nearest first, with a pull for big ones. */
  airportsNear(icao: string, limit: number): Airport[];
  isAirliner(typeCode: string): boolean;
  /** The airline that holds an IATA or ICAO code today. */
  airlineOfCode(code: string | undefined): Airline | undefined;
  /** The airline of `BA117`, `baw 117` or `U2 8123`. */
  airlineOfFlightNumber(flightNumber: string): Airline | undefined;
}
