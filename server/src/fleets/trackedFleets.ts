import { latestChoices } from '@spotting/core/fleets/tracking';
import type { TrackingChoice } from '@spotting/core/wire/fleets';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { driverErrorOf } from '../db/driverError';
import { invalidField } from '../http/httpError';
import { trackedFleets } from './tables';

function explainUnknownAirline(error: unknown): never {
  if (driverErrorOf(error)?.constraint?.startsWith('tracked_fleets_airline_id')) {
    throw invalidField('changes', 'Only an airline that has a fleet list can be tracked.');
  }
  throw error;
}

/** Takes each change that is later than the one stored, and returns all the account's choices. */
export async function applyTracking(
  db: Database,
  userId: string,
  changes: TrackingChoice[],
): Promise<TrackingChoice[]> {
  const { airlineId, tracked, updatedAt } = trackedFleets;
  // In one order, so that two phones writing at once cannot deadlock.
  const rows = latestChoices(changes)
    .sort((a, b) => a.airlineId.localeCompare(b.airlineId))
    .map((change) => ({ ...change, userId, updatedAt: new Date(change.updatedAt) }));
  if (rows.length > 0) {
    await db
      .insert(trackedFleets)
      .values(rows)
      .onConflictDoUpdate({
        target: [trackedFleets.userId, airlineId],
        set: { tracked: sql`excluded.tracked`, updatedAt: sql`excluded.updated_at` },
        setWhere: sql`(excluded.updated_at, excluded.tracked) > (${updatedAt}, ${tracked})`,
      })
      .catch(explainUnknownAirline);
  }
  const stored = await db
    .select({ airlineId, tracked, updatedAt })
    .from(trackedFleets)
    .where(eq(trackedFleets.userId, userId));
  return stored.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}
