import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { notFound } from '../http/httpError';
import { aircraftChecker, type AircraftInput, type CheckedAircraft } from './aircraftInput';
import { applyChanges } from './fleetChanges';
import { lockFleets, readAirlines } from './fleetRows';
import { fleetAircraft } from './tables';

async function findAircraft(db: Database, key: string): Promise<FleetAircraft | undefined> {
  const [row] = await db.select().from(fleetAircraft).where(eq(fleetAircraft.registrationKey, key));
  return row;
}

export async function readAircraft(db: Database, key: string): Promise<FleetAircraft> {
  const aircraft = await findAircraft(db, key);
  if (!aircraft) throw notFound('No fleet list holds that aircraft. It may have been removed.');
  return aircraft;
}

/** Adds an aircraft or, given `replacedKey`, puts it in the place of that one. */
export function saveAircraft(
  { db, now }: Context,
  input: AircraftInput,
  replacedKey?: string,
): Promise<CheckedAircraft> {
  return db.transaction(async (tx) => {
    await lockFleets(tx);
    const before = replacedKey === undefined ? undefined : await readAircraft(tx, replacedKey);
    const { aircraft: after, problem } = aircraftChecker(await readAirlines(tx))(input);
    if (!after) return { problem };

    const twin = await findAircraft(tx, after.registrationKey);
    if (twin && twin.registrationKey !== replacedKey) {
      return {
        problem: `${twin.registrationDisplay} is already in the ${twin.airlineId} list. Edit it there.`,
      };
    }
    const removed = before ? [before] : [];
    await applyChanges(
      tx,
      { airlineIds: [after.airlineId], added: [after], changed: [], removed },
      now(),
    );
    return { aircraft: after };
  });
}

export function removeAircraft({ db, now }: Context, key: string): Promise<FleetAircraft> {
  return db.transaction(async (tx) => {
    await lockFleets(tx);
    const aircraft = await readAircraft(tx, key);
    await applyChanges(
      tx,
      { airlineIds: [aircraft.airlineId], added: [], changed: [], removed: [aircraft] },
      now(),
    );
    return aircraft;
  });
}
