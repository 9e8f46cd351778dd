import { sql } from 'drizzle-orm';
import { uuidArray } from '../db/arrays';
import type { Database } from '../db/database';
import { advanceHead, type Head } from './history';

/**
 * Moves entries, unchanged, to the end of the history, so that phones download them again with
 * news of their photos. The caller holds the lock on `head`.
 */
export async function reannounceEntries(tx: Database, userId: string, head: Head, ids: string[]) {
  if (ids.length === 0) return head;
  const distinct = [...new Set(ids)];
  await tx.execute(sql`
    update entries set seq = ${head.seq} + place
    from unnest(${uuidArray(distinct)}) with ordinality as moved (moved_id, place)
    where user_id = ${userId} and id = moved_id`);
  return advanceHead(tx, userId, head.seq + distinct.length);
}
