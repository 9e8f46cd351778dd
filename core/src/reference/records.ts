/** Stands for an unlisted aircraft type or place, as it does in a flight plan. */
export const UNLISTED = 'ZZZZ';

export interface Airport {
  icao: string;
  iata?: string;
  name: string;
  city: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  lat: number;
  lon: number;
  /** IANA zone name. */
  timeZone: string;
}

export interface Airline {
  /** ICAO code. */
  id: string;
  name: string;
  iata?: string;
  country: string;
}

/** An operator or a brand with no ICAO code, which an entry holds as its `operatorName`. */
export interface NamedOperator {
  name: string;
  country: string;
}

export interface AircraftType {
  /** ICAO designator. */
  code: string;
  name: string;
  manufacturer: string;
}
