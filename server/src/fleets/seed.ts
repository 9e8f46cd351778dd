import { isStarterList } from '@spotting/core/fleets/listOrder';
import { unpackAircraft, type PackedFleet } from '@spotting/core/fleets/packedFleet';
import { packedStarterFleets } from '@spotting/data/starterFleets';
import { inArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Seed } from '../db/seeding';
import { insertAircraft, lockFleets, readAirlines } from './fleetRows';
import { fleetAircraft, fleetAirlines } from './tables';

/** Leaves alone every list that the operator has changed, and every aircraft in such a list. */
export async function writeStarterFleets(tx: Database, starters: readonly PackedFleet[]) {
  await lockFleets(tx);
  const operators = (await readAirlines(tx)).filter((airline) => !isStarterList(airline));
  const fleets = starters.filter(({ airline }) => !operators.some(({ id }) => id === airline.id));

  for (const { airline } of fleets) {
    const row = { ...airline, fleetUpdatedAt: new Date(airline.fleetUpdatedAt) };
    await tx
      .insert(fleetAirlines)
      .values(row)
      .onConflictDoUpdate({ target: fleetAirlines.id, set: row });
  }
  const ids = fleets.map(({ airline }) => airline.id);
  await tx.delete(fleetAircraft).where(inArray(fleetAircraft.airlineId, ids));
  await insertAircraft(tx, fleets.flatMap(unpackAircraft));
}

export const fleetSeed: Seed = {
  name: 'starter fleets',
  content: () => packedStarterFleets,
  write: (tx) => writeStarterFleets(tx, packedStarterFleets),
};
