import { catalog } from '@spotting/data/catalog';
import { tableSeed } from '../db/tableSeed';
import { aircraftTypes, airlines, airports } from './tables';

export const referenceSeeds = [
  tableSeed(airports, airports.icao, catalog.allAirports),
  tableSeed(airlines, airlines.id, catalog.allAirlines),
  tableSeed(aircraftTypes, aircraftTypes.code, catalog.allAircraftTypes),
];
