import type { FleetAircraft } from '@spotting/core/wire/fleets';
import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { insertAircraft } from './fleetRows';
import { fleetAircraft, fleetAirlines } from './tables';

export interface FleetChanges {
  /** The airlines whose lists become the operator's. */
  airlineIds: string[];
  added: FleetAircraft[];
  /** `before` is of another airline when the aircraft moves between fleets. */
  changed: { before: FleetAircraft; after: FleetAircraft }[];
  removed: FleetAircraft[];
}

const isSame = (a: FleetAircraft, b: FleetAircraft) =>
  a.airlineId === b.airlineId &&
  a.registrationDisplay === b.registrationDisplay &&
  a.aircraftTypeCode === b.aircraftTypeCode &&
  a.status === b.status;

/** What it takes for `wanted` to be the whole list of each airline that it names. */
export async function planReplacement(
  db: Database,
  wanted: FleetAircraft[],
): Promise<FleetChanges> {
  const airlineIds = [...new Set(wanted.map(({ airlineId }) => airlineId))];
  const rows = await db.select().from(fleetAircraft).orderBy(fleetAircraft.registrationKey);
  const unmatched = new Map(rows.map((row) => [row.registrationKey, row]));

  const added: FleetChanges['added'] = [];
  const changed: FleetChanges['changed'] = [];
  for (const after of wanted) {
    const before = unmatched.get(after.registrationKey);
    unmatched.delete(after.registrationKey);
    if (!before) added.push(after);
    else if (!isSame(before, after)) changed.push({ before, after });
  }
  const removed = [...unmatched.values()].filter((row) => airlineIds.includes(row.airlineId));
  return { airlineIds, added, changed, removed };
}

/** Call it in the transaction that took `lockFleets` and then worked out the changes. */
export async function applyChanges(tx: Database, changes: FleetChanges, now: Date): Promise<void> {
  const { airlineIds, added, changed, removed } = changes;
  const leaving = [...removed, ...changed.map(({ before }) => before)];
  const keys = leaving.map(({ registrationKey }) => registrationKey);
  await tx
    .delete(fleetAircraft)
    .where(sql`${fleetAircraft.registrationKey} = any(${sql.param(keys)}::text[])`);
  await insertAircraft(tx, [...added, ...changed.map(({ after }) => after)]);

  // Phones fetch a list when its date changes, so the date moves on even if the clock has not.
  const touched = new Set([...airlineIds, ...leaving.map(({ airlineId }) => airlineId)]);
  await tx
    .update(fleetAirlines)
    .set({
      fleetUpdatedAt: sql`greatest(${now.toISOString()}, ${fleetAirlines.fleetUpdatedAt} + interval '1 ms')`,
    })
    .where(inArray(fleetAirlines.id, [...touched]));
  await tx
    .update(fleetAirlines)
    .set({ fleetSource: 'operator' })
    .where(inArray(fleetAirlines.id, airlineIds));
}
