import { registrationKey } from '../entry/registration';
import type { Catalog } from './catalog';

// An American registration, or the call sign of an army or National Guard aircraft.
const TAIL_NUMBER = /^(?:N\d|[GR]\d{5}$)/;
const FLIGHT_NUMBER = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])[\s-]*\d[A-Z\d]{0,4}$/;

/** The IATA or ICAO airline code that starts a flight number or a call sign such as `BAW17K`. */
export const airlineCodeOfFlightNumber = (flightNumber: string): string | undefined =>
  FLIGHT_NUMBER.exec(flightNumber.normalize('NFKC').trim().toUpperCase())?.[1];

/**
 * The code of the airline that flies an aircraft under a flight number. Light and military aircraft
 * use their registration or serial as a call sign, and `N4122D` is then no flight of airline `N4`.
 */
export function airlineCodeOfFlight(
  catalog: Catalog,
  flightNumber: string,
  aircraft: { registrationKey: string; aircraftTypeCode?: string },
): string | undefined {
  const code = airlineCodeOfFlightNumber(flightNumber);
  const callSign = registrationKey(flightNumber);
  if (!code || callSign === aircraft.registrationKey) return undefined;

  const type = catalog.aircraftType(aircraft.aircraftTypeCode ?? '');
  if (!type) return TAIL_NUMBER.test(callSign) ? undefined : code;
  if (catalog.isAirliner(type.code)) return code;
  // Air forces and business-jet firms fly under their three-letter codes.
  const [operator] = catalog.searchAirlines(code, { match: 'exact', wellKnown: true, limit: 1 });
  return operator?.id === code ? code : undefined;
}
