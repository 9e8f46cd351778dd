import type { Catalog } from '@spotting/core/reference/catalog';
import { airlineCodeOfFlightNumber } from '@spotting/core/reference/flightNumber';
import { openTable } from '@spotting/core/reference/packedTable';
import type { AircraftType, Airline, Airport } from '@spotting/core/reference/records';
import packedAircraftTypes from '../tables/aircraftTypes.json';
import packedAirlines from '../tables/airlines.json';
import packedAirports from '../tables/airports.json';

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

function airlineOfFlightNumber(flightNumber: string): Airline | undefined {
  const code = airlineCodeOfFlightNumber(flightNumber);
  if (code === undefined) return undefined;
  if (code.length === 3) return airlines.get(code);
  return airlines.search(code, { match: 'exact' }).find((airline) => airline.iata === code);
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
  airlineOfFlightNumber,
};
