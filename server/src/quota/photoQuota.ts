import { QUOTA_EXCEEDED } from '@spotting/core/wire/errors';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { HttpError } from '../http/httpError';
import { photos } from '../photos/tables';

/** For a photo's thumbnail and its row. */
const OVERHEAD_BYTES = 20_000;

/** Deleted photos count for as long as their files are kept. */
export async function assertRoomForPhoto({ db, settings }: Context, userId: string, bytes: number) {
  const taken = sql`coalesce(sum(coalesce(${photos.bytes}, 0) + ${OVERHEAD_BYTES}), 0)`;
  const [used] = await db
    .select({ bytes: taken.mapWith(Number) })
    .from(photos)
    .where(and(eq(photos.userId, userId), not(photos.isLost)));
  const gigabytes = settings.PHOTO_QUOTA_GB;
  if ((used?.bytes ?? 0) + bytes <= gigabytes * 1e9) return;
  throw new HttpError(
    403,
    QUOTA_EXCEEDED,
    `Your backup is full: it has room for ${gigabytes} GB of photos. New ones are kept on your phone, and go up when there is room.`,
  );
}
