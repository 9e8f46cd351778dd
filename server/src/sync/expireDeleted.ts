import type { Entry } from '@spotting/core/entry/entry';
import { hasFreeText, isExpired, withoutText } from '@spotting/core/sync/erase';
import { DAY_MS } from '@spotting/core/time/durations';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { uuidArray } from '../db/arrays';
import type { Database } from '../db/database';
import { workThrough } from '../jobs/workThrough';
import { readEntries, writeEntries } from './entryRows';
import { advanceHead, lockHead } from './history';
import { binnedEntries } from './tables';

const ENTRIES_AT_ONCE = 2000;

const holdsText = (entry: Entry) => entry.deletedAt && hasFreeText(entry);

/** Has the sweep look at these versions, if they are deleted, from `lookAt` on. */
export async function noteDeleted(
  tx: Database,
  userId: string,
  versions: Iterable<Entry>,
  lookAt: Date,
) {
  const ids = [...versions].filter(holdsText).map((entry) => entry.id);
  if (ids.length === 0) return;
  await tx.execute(sql`
    insert into binned_entries (user_id, id, look_at)
    select ${userId}, id, ${lookAt.toISOString()} from unnest(${uuidArray(ids)}) as id
    on conflict do nothing`);
}

/** Says whether more may be due. */
async function expireSome(tx: Database, userId: string, now: Date): Promise<boolean> {
  const head = await lockHead(tx, userId);
  const isOwn = eq(binnedEntries.userId, userId);
  const due = await tx
    .select({ id: binnedEntries.id })
    .from(binnedEntries)
    .where(and(isOwn, lte(binnedEntries.lookAt, now)))
    .limit(ENTRIES_AT_ONCE);
  const ids = due.map(({ id }) => id);
  await tx.delete(binnedEntries).where(and(isOwn, sql`id = any(${uuidArray(ids)})`));

  const held = await readEntries(tx, userId, ids);
  const changed = new Map<string, Entry>();
  for (const [id, entry] of held) {
    if (holdsText(entry) && isExpired(entry, now.getTime())) changed.set(id, withoutText(entry));
  }
  const later = new Date(now.getTime() + DAY_MS);
  await noteDeleted(tx, userId, new Map([...held, ...changed]).values(), later);
  if (changed.size > 0) {
    // The stamps stay, so that a restore which a phone has yet to send still wins.
    await writeEntries(tx, userId, head.seq, { held, changed });
    await advanceHead(tx, userId, head.seq + changed.size);
  }
  return ids.length === ENTRIES_AT_ONCE;
}

/** Erases the free text of entries that can no longer be restored. Copies may run it at once. */
export async function expireDeleted(context: Context, stop?: AbortSignal): Promise<void> {
  const { db } = context;
  const startedAt = context.now();
  const due = await db
    .selectDistinct({ userId: binnedEntries.userId })
    .from(binnedEntries)
    .where(lte(binnedEntries.lookAt, startedAt));
  await workThrough(context, due, stop, async ({ userId }) => {
    while (!stop?.aborted && (await db.transaction((tx) => expireSome(tx, userId, startedAt))));
  });
}
