import type { Entry } from '@spotting/core/entry/entry';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Settings } from '../settings';
import { entries } from '../sync/tables';
import { entrySpace } from './tables';

async function bytesWrittenAfter(tx: Database, userId: string, seq: number): Promise<number> {
  const [written] = await tx
    .select({ bytes: sql`coalesce(sum(octet_length(${entries.json})), 0)`.mapWith(Number) })
    .from(entries)
    .where(and(eq(entries.userId, userId), gt(entries.seq, seq)));
  return written?.bytes ?? 0;
}

/**
 * Adds only what was written since the last push, so an edit counts twice. Everything is measured
 * afresh before the account is called full.
 */
async function isFull(tx: Database, userId: string, seq: number, quota: number) {
  const [last] = await tx.select().from(entrySpace).where(eq(entrySpace.userId, userId));
  if (last?.seq === seq) return last.bytes >= quota;
  let bytes = (last?.bytes ?? 0) + (await bytesWrittenAfter(tx, userId, last?.seq ?? 0));
  if (last && bytes >= quota) bytes = await bytesWrittenAfter(tx, userId, 0);
  await tx
    .insert(entrySpace)
    .values({ userId, bytes, seq })
    .onConflictDoUpdate({ target: entrySpace.userId, set: { bytes, seq } });
  return bytes >= quota;
}

const sizeOf = (entry: Entry | undefined) => (entry ? JSON.stringify(entry).length : 0);

/**
 * Gives the check that says why a version cannot be stored, if it cannot. A full account can still
 * delete. The caller holds the lock on the account's head, which stands at `seq`.
 */
export async function entryQuota(tx: Database, settings: Settings, userId: string, seq: number) {
  const megabytes = settings.ENTRY_QUOTA_MB;
  const full = await isFull(tx, userId, seq, megabytes * 1e6);
  return (version: Entry, held: Entry | undefined): string | undefined => {
    const isDelete =
      held && ((version.deletedAt && !held.deletedAt) || (version.erased && !held.erased));
    if (!full || isDelete || sizeOf(version) <= sizeOf(held)) return undefined;
    return `Your backup is full: it has room for ${megabytes} MB of entries. This one is kept on your phone.`;
  };
}
