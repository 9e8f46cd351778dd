import { createFleetIndex, type FleetIndex } from '@spotting/core/fleets/fleetIndex';
import type { PackedFleet } from '@spotting/core/fleets/packedFleet';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { packedStarterFleets } from '@spotting/data/starterFleets';
import { create } from 'zustand';
import { fleetsApi } from '../../api/fleets';
import { keepLists, readLists, updateLists } from '../../services/fleets/fleetLists';
import { oneAtATime } from '../../utils/oneAtATime';
import { api } from '../sessionStore';

interface FleetState {
  /** The newest list of each airline that this phone has, by airline name. */
  fleets: readonly PackedFleet[];
}

export const useFleetStore = create<FleetState>(() => ({ fleets: packedStarterFleets }));

let indexed: { fleets: readonly PackedFleet[]; index: FleetIndex } | undefined;

export function currentFleetIndex(): FleetIndex {
  const { fleets } = useFleetStore.getState();
  if (indexed?.fleets !== fleets) indexed = { fleets, index: createFleetIndex(fleets) };
  return indexed.index;
}

export function findFleetAircraft(registrationKey: string): FleetAircraft | undefined {
  return currentFleetIndex().find(registrationKey);
}

function showLists(fleets: readonly PackedFleet[]): boolean {
  const shown = useFleetStore.getState().fleets;
  const changed = fleets.some((fleet, at) => fleet !== shown[at]);
  if (changed) useFleetStore.setState({ fleets });
  return changed;
}

const inTurn = oneAtATime();
let hasReadStorage = false;

/** Shows the lists kept on this phone, then any that have changed on the server. */
export const refreshFleets = (): Promise<void> =>
  inTurn(async () => {
    if (!hasReadStorage) showLists(await readLists());
    hasReadStorage = true;
    const fleets = await updateLists(fleetsApi(api), useFleetStore.getState().fleets);
    if (showLists(fleets)) await keepLists(fleets);
  });
