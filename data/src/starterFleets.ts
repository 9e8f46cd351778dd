import { unpackAircraft, type PackedFleet } from '@spotting/core/fleets/packedFleet';
import type { Fleet, FleetAirline } from '@spotting/core/wire/fleets';

import table from '../tables/fleets.json';

/** The 48 starter lists, by airline name. `createFleetIndex` takes them as they are. */
export const packedStarterFleets = table as readonly PackedFleet[];

export function starterAirlines(): FleetAirline[] {
  return packedStarterFleets.map(({ airline }) => airline);
}

export function starterFleet(airlineId: string): Fleet | undefined {
  const fleet = packedStarterFleets.find(({ airline }) => airline.id === airlineId);
  return fleet && { airline: fleet.airline, aircraft: unpackAircraft(fleet) };
}
