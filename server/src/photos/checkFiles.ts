import type { Entry } from '@spotting/core/entry/entry';
import { eq, sql } from 'drizzle-orm';
import { setTimeout as wait } from 'node:timers/promises';
import type { Context } from '../context';
import { textArray, uuidArray } from '../db/arrays';
import type { Database } from '../db/database';
import { reannounceEntries } from '../sync/reannounce';
import { lockHead } from '../sync/history';
import { photoPath, type FileStore } from './fileStore';
import { among } from './photoRows';
import { photos, type PhotoRow } from './tables';

// Files can vanish behind the database's back: a volume that was not kept, a restore of one half.

const CHECKED_AT_ONCE = 32;
const GLANCE_MS = 1000;

const isWhole = ({ bytes }: PhotoRow, size = 0) => size > 0 && size === (bytes ?? size);

const isOutdated = (row: PhotoRow, size: number | undefined) =>
  isWhole(row, size) ? row.isLost || row.bytes === null : !row.isLost;

/** Records what was seen of these files, and has phones download the entries that it affects. */
async function record(db: Database, userId: string, seen: { row: PhotoRow; size?: number }[]) {
  const ids = uuidArray(seen.map(({ row }) => row.id));
  const sizes = textArray(seen.map(({ row, size }) => `${isWhole(row, size) ? size : 0}`));
  const turned = seen.filter(({ row, size }) => row.isLost === isWhole(row, size));
  await db.transaction(async (tx) => {
    const head = await lockHead(tx, userId);
    await tx.execute(sql`
      update photos set is_lost = (size = 0), bytes = coalesce(bytes, nullif(size, 0))
      from unnest(${ids}, ${sizes}::integer[]) as seen (seen_id, size)
      where user_id = ${userId} and id = seen_id`);
    const entryIds = turned.map(({ row }) => row.entryId);
    await reannounceEntries(tx, userId, head, entryIds);
  });
}

/** Looks for the files of these photos, records any news, and returns the rows of the whole ones. */
export async function checkFiles(db: Database, files: FileStore, userId: string, ids: string[]) {
  const whole: PhotoRow[] = [];
  for (let start = 0; start < ids.length; start += CHECKED_AT_ONCE) {
    const some = among(userId, ids.slice(start, start + CHECKED_AT_ONCE));
    const seen = await Promise.all(
      (await db.select().from(photos).where(some)).map(async (row) => ({
        row,
        size: await files.sizeOf(photoPath(userId, row.id, 'full')),
      })),
    );
    const news = seen.filter(({ row, size }) => isOutdated(row, size));
    if (news.length > 0) await record(db, userId, news);
    for (const { row, size } of seen) if (isWhole(row, size)) whole.push(row);
  }
  return whole;
}

/** Checks all of an account's photos, with one listing in place of a look-up for each. */
export async function checkFolder(db: Database, files: FileStore, userId: string): Promise<void> {
  const rows = await db.select().from(photos).where(eq(photos.userId, userId));
  const sizes = await files.list(userId);
  const doubtful = rows.filter((row) =>
    isOutdated(row, sizes.get(photoPath(userId, row.id, 'full'))),
  );
  // A second look, since a long listing can be overtaken by an upload.
  await checkFiles(
    db,
    files,
    userId,
    doubtful.map((row) => row.id),
  );
}

/** Checks the first photos that a push names. Entries never wait long for a store that is down. */
export async function glanceAtFiles({ db, files, log }: Context, userId: string, pushed: Entry[]) {
  const ids = pushed.flatMap((entry) => entry.photoIds).slice(0, CHECKED_AT_ONCE);
  if (ids.length === 0) return;
  await Promise.race([
    checkFiles(db, files, userId, ids).catch((error: unknown) => log.warn(error)),
    wait(GLANCE_MS, undefined, { ref: false }),
  ]);
}
