import type { Entry } from '@spotting/core/entry/entry';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { uuidArray } from '../db/arrays';
import type { Database } from '../db/database';
import { photos } from './tables';

const among = (userId: string, ids: string[]) =>
  and(eq(photos.userId, userId), sql`${photos.id} = any(${uuidArray(ids)})`);

export async function findPhoto(db: Database, userId: string, id: string) {
  const [row] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.id, id)));
  return row;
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
  if (named.length === 0) return [];

  const restored = and(among(userId, inUse), isNotNull(photos.releasedAt));
  await tx.update(photos).set({ releasedAt: null }).where(restored);
  const rows = await tx.select({ id: photos.id }).from(photos).where(among(userId, named));
  const stored = new Set(rows.map((row) => row.id));
  return named.filter((id) => !stored.has(id));
}
