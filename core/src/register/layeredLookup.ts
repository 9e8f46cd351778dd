import { fleetLookup, type FleetIndex } from '../fleets/fleetIndex';
import { combineLookups, type AircraftLookup } from './aircraftLookup';

interface Layers {
  fleets: FleetIndex;
  loaded?: AircraftLookup;
  builtIn?: readonly AircraftLookup[];
}

/** The order of trust: the fleet lists, the operator's register, then the built-in ones. */
export const layeredLookup = ({ fleets, loaded, builtIn = [] }: Layers): AircraftLookup =>
  combineLookups([fleetLookup(fleets), ...(loaded ? [loaded] : []), ...builtIn]);
