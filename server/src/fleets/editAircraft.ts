import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { HttpError, notFound } from '../http/httpError';
import {
  aircraftChecker,
  asInput,
  type AircraftInput,
  type CheckedAircraft,
} from './aircraftInput';
import { applyChanges } from './fleetChanges';
import { lockFleets } from './fleetRows';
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

/** What a form carries, to tell whether its aircraft has changed since the form was shown. */
export const stateOf = (aircraft: FleetAircraft): string =>
  Object.values(asInput(aircraft)).join(', ');

interface Shown {
  key: string;
  seen?: string;
}

async function readUnchanged(tx: Database, { key, seen }: Shown): Promise<FleetAircraft> {
  const aircraft = await readAircraft(tx, key);
  if (seen === undefined || seen === stateOf(aircraft)) return aircraft;
  throw new HttpError(
    409,
    'invalid_request',
    `The aircraft has changed since you opened that page, and is now ${stateOf(aircraft)}. Open it again.`,
  );
}

/** Adds an aircraft or, given `replaced`, puts it in the place of that one. */
export async function saveAircraft(
  { db, now }: Context,
  input: AircraftInput,
  replaced?: Shown,
): Promise<CheckedAircraft> {
  const { aircraft: after, problem } = (await aircraftChecker(db))(input);
  return db.transaction(async (tx) => {
    await lockFleets(tx);
    const before = replaced && (await readUnchanged(tx, replaced));
    if (!after) return { problem };

    const twin = await findAircraft(tx, after.registrationKey);
    if (twin && twin.registrationKey !== replaced?.key) {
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

export function removeAircraft({ db, now }: Context, shown: Shown): Promise<FleetAircraft> {
  return db.transaction(async (tx) => {
    await lockFleets(tx);
    const aircraft = await readUnchanged(tx, shown);
    await applyChanges(
      tx,
      { airlineIds: [aircraft.airlineId], added: [], changed: [], removed: [aircraft] },
      now(),
    );
    return aircraft;
  });
}
