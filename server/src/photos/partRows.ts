import { and, eq, lt, max, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { photoParts } from './tables';

/** A phone has one photo under way, or a few. An account past either limit starts them again. */
const BYTES_PER_ACCOUNT = 64 * 1024 * 1024;
const PARTS_PER_ACCOUNT = 10_000;

export type UploadKey = Pick<typeof photoParts.$inferSelect, 'userId' | 'photoId' | 'length'>;

const partSize = sql<number>`octet_length(${photoParts.content})`;
const ofPhoto = ({ userId, photoId }: UploadKey) =>
  and(eq(photoParts.userId, userId), eq(photoParts.photoId, photoId));
const ofUpload = (key: UploadKey) => and(ofPhoto(key), eq(photoParts.length, key.length));

/** Parts may come in any order, twice, or overlapping. */
export async function keepPart(db: Database, part: typeof photoParts.$inferInsert) {
  const ofAccount = eq(photoParts.userId, part.userId);
  const isPastLimits = sql<boolean>`
    sum(${partSize}) > ${BYTES_PER_ACCOUNT} or count(*) > ${PARTS_PER_ACCOUNT}`;
  const [held] = await db.select({ isPastLimits }).from(photoParts).where(ofAccount);
  if (held?.isPastLimits) await db.delete(photoParts).where(ofAccount);

  await db
    .insert(photoParts)
    .values(part)
    .onConflictDoUpdate({
      target: [photoParts.userId, photoParts.photoId, photoParts.length, photoParts.start],
      set: { content: sql`excluded.content`, receivedAt: part.receivedAt },
      setWhere: sql`octet_length(excluded.content) > ${partSize}`,
    });
}

/** How far parts that are in order reach from the first byte, before any gap. */
const reachOf = (parts: { start: number; size: number }[]) =>
  parts.reduce(
    (reach, { start, size }) => (start > reach ? reach : Math.max(reach, start + size)),
    0,
  );

const extent = { start: photoParts.start, size: partSize };

export async function countReceived(db: Database, key: UploadKey): Promise<number> {
  return reachOf(
    await db.select(extent).from(photoParts).where(ofUpload(key)).orderBy(extent.start),
  );
}

/** The whole file, or undefined when some of it is not there. */
export async function joinParts(db: Database, key: UploadKey): Promise<Buffer | undefined> {
  const parts = await db
    .select({ ...extent, content: photoParts.content })
    .from(photoParts)
    .where(ofUpload(key))
    .orderBy(extent.start);
  if (reachOf(parts) < key.length) return undefined;
  const file = Buffer.alloc(key.length);
  for (const { start, content } of parts) file.set(content, start);
  return file;
}

export async function dropParts(db: Database, key: UploadKey): Promise<void> {
  await db.delete(photoParts).where(ofPhoto(key));
}

/** Drops the uploads that nothing has been added to since `limit`. */
export async function dropUploadsIdleSince(db: Database, limit: Date): Promise<void> {
  const { userId, photoId, receivedAt } = photoParts;
  const idle = db
    .select({ userId, photoId })
    .from(photoParts)
    .groupBy(userId, photoId)
    .having(lt(max(receivedAt), limit.toISOString()));
  await db.delete(photoParts).where(sql`(${userId}, ${photoId}) in ${idle}`);
}
