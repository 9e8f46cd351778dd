const FLIGHT_NUMBER = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])[\s-]*\d[A-Z\d]{0,4}$/;

/** The IATA or ICAO airline code that starts a flight number or a call sign such as `BAW17K`. */
export const airlineCodeOfFlightNumber = (flightNumber: string): string | undefined =>
  FLIGHT_NUMBER.exec(flightNumber.normalize('NFKC').trim().toUpperCase())?.[1];
