import { compareLists } from '@spotting/core/fleets/listOrder';
import { packAircraft, type PackedFleet } from '@spotting/core/fleets/packedFleet';
import { fleetAirlineSchema, type FleetAirline } from '@spotting/core/wire/fleets';
import { packedStarterFleets } from '@spotting/data/starterFleets';
import { z } from 'zod';
import type { FleetsApi } from '../../api/fleets';
import { storedValue } from '../storage/storedValue';

const downloadedLists = storedValue(
  'fleets/lists',
  z.array(z.object({ airline: fleetAirlineSchema, packed: z.string() })),
);

/** Downloaded lists, unless an update of the app has brought a better one. */
export async function readLists(): Promise<PackedFleet[]> {
  const downloaded = (await downloadedLists.read()) ?? [];
  return packedStarterFleets.map((starter) => {
    const kept = downloaded.find(({ airline }) => airline.id === starter.airline.id);
    return kept && compareLists(kept.airline, starter.airline) > 0 ? kept : starter;
  });
}

export const keepLists = (fleets: readonly PackedFleet[]): Promise<void> =>
  downloadedLists.write(fleets.filter((fleet) => !packedStarterFleets.includes(fleet)));

async function listToUse(api: FleetsApi, held: PackedFleet, offered: FleetAirline | undefined) {
  if (!offered || compareLists(offered, held.airline) === 0) return held;
  const starter = packedStarterFleets.find(({ airline }) => airline.id === offered.id);
  if (starter && compareLists(offered, starter.airline) <= 0) return starter;
  const { airline, aircraft } = await api.fleet(offered.id);
  return { airline, packed: packAircraft(aircraft) };
}

/** Downloads the lists that have changed. One that fails stays as it is until the next time. */
export async function updateLists(
  api: FleetsApi,
  held: readonly PackedFleet[],
): Promise<PackedFleet[]> {
  const offered = new Map((await api.airlines()).airlines.map((airline) => [airline.id, airline]));
  return Promise.all(
    held.map((fleet) => listToUse(api, fleet, offered.get(fleet.airline.id)).catch(() => fleet)),
  );
}
