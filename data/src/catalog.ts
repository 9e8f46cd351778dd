import type { Catalog } from '@spotting/core/reference/catalog';
import { airlineCodeOfFlightNumber } from '@spotting/core/reference/flightNumber';
import { openTable } from '@spotting/core/reference/packedTable';
import type {
  AircraftType,
  Airline,
  Airport,
  NamedOperator,
} from '@spotting/core/reference/records';
import { codesAround } from './airportsAround';
import packedAircraftTypes from '../tables/aircraftTypes.json';
import packedAirlines from '../tables/airlines.json';
import packedAirports from '../tables/airports.json';
import packedNamedOperators from '../tables/namedOperators.json';

const airports = openTable<Airport>(
  packedAirports,
  (icao, [iata, name = '', city = '', country = '', lat, lon, zone]) => ({
    icao,
    ...(iata ? { iata } : {}),
    name,
    city,
    country,
    lat: Number(lat),
    lon: Number(lon),
    timeZone: packedAirports.timeZones[Number(zone)] ?? 'UTC',
  }),
);

const airlines = openTable<Airline>(packedAirlines, (id, [iata, name = '', country = '']) => ({
  id,
  name,
  ...(iata ? { iata } : {}),
  country,
}));

const aircraftTypes = openTable<AircraftType>(
  packedAircraftTypes,
  (code, [name = '', manufacturer = '']) => ({ code, name, manufacturer }),
);

const namedOperators = openTable<NamedOperator>(packedNamedOperators, (name, [country = '']) => ({
  name,
  country,
}));

function airlineOfCode(code: string | undefined): Airline | undefined {
  if (code === undefined) return undefined;
  if (code.length === 3) return airlines.get(code);
  return airlines.search(code, { match: 'exact' }).find((airline) => airline.iata === code);
}

function airportsNear(icao: string, limit: number): Airport[] {
  const home = airports.get(icao);
  const codes = home ? codesAround(packedAirports, home).slice(0, limit) : [];
  return codes.flatMap((code) => airports.get(code) ?? []);
}

export const catalog: Catalog = {
  airport: airports.get,
  airline: airlines.get,
  aircraftType: aircraftTypes.get,
  allAirports: airports.all,
  allAirlines: airlines.all,
  allAircraftTypes: aircraftTypes.all,
  searchAirports: airports.search,
  searchAirlines: airlines.search,
  searchAircraftTypes: aircraftTypes.search,
  searchNamedOperators: namedOperators.search,
  searchLine: {
    airport: airports.indexLineOf,
    airline: airlines.indexLineOf,
    aircraftType: aircraftTypes.indexLineOf,
  },
  airportsNear,
  isAirliner: aircraftTypes.isWellKnown,
  airlineOfCode,
  airlineOfFlightNumber: (flightNumber) => airlineOfCode(airlineCodeOfFlightNumber(flightNumber)),
};
