import type { Entry } from '@spotting/core/entry/entry';
import { and, eq, isNotNull, isNull, not, sql } from 'drizzle-orm';
import { uuidArray } from '../db/arrays';
import type { Database } from '../db/database';
import { photos } from './tables';

/** A photo released then goes at the next sweep. */
const LONG_AGO = new Date(0);

export const among = (userId: string, ids: string[]) =>
  and(eq(photos.userId, userId), sql`${photos.id} = any(${uuidArray(ids)})`);

export async function findPhoto(db: Database, userId: string, id: string) {
  const [row] = await db
    .select()
    .from(photos)
    .where(among(userId, [id]));
  return row;
}

export async function missingAmong(db: Database, userId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const isHeld = and(among(userId, ids), not(photos.isLost));
  const rows = await db.select({ id: photos.id }).from(photos).where(isHeld);
  const held = new Set(rows.map((row) => row.id));
  return ids.filter((id) => !held.has(id));
}

/**
 * Starts or stops the countdown to removal for the photos of these entries, and returns the ids
 * of those that the server does not have.
 */
export async function followEntries(
  tx: Database,
  userId: string,
  versions: Entry[],
  now: Date,
): Promise<string[]> {
  const named = versions.flatMap((entry) => entry.photoIds);
  const inUse = versions.flatMap((entry) => (entry.deletedAt ? [] : entry.photoIds));
  const released = versions.flatMap((entry) =>
    (entry.removedPhotoIds ?? []).concat(entry.deletedAt ? entry.photoIds : []),
  );
  if (released.length > 0) {
    const notYet = and(among(userId, released), isNull(photos.releasedAt));
    await tx.update(photos).set({ releasedAt: now }).where(notYet);
  }
  // Not those that it still names, which a conflict or a late restore may yet bring back.
  const erased = versions.flatMap((entry) => (entry.erased && entry.removedPhotoIds) || []);
  if (erased.length > 0) {
    await tx.update(photos).set({ releasedAt: LONG_AGO }).where(among(userId, erased));
  }
  if (named.length === 0) return [];

  const restored = and(among(userId, inUse), isNotNull(photos.releasedAt));
  await tx.update(photos).set({ releasedAt: null }).where(restored);
  return missingAmong(tx, userId, named);
}
