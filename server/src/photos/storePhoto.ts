import type { PhotoReply, PhotoUpload } from '@spotting/core/wire/photos';
import type { Context } from '../context';
import { assertRoomForPhoto } from '../quota/photoQuota';
import { readEntries } from '../sync/entryRows';
import { locate, lockHead, markOf, readHead, type Head } from '../sync/history';
import { reannounceEntries } from '../sync/reannounce';
import { checkFiles } from './checkFiles';
import { photoPath } from './fileStore';
import { inspectPhoto } from './inspectPhoto';
import { followEntries } from './photoRows';
import { photoFolders, photos, type PhotoRow } from './tables';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
// A small file can hold many pixels, so no decoding counts as light work.
const LEAST_DECODING_BYTES = 1024 * 1024;

type Dimensions = Pick<PhotoRow, 'width' | 'height'>;

/** Runs work that holds a photo of this size in memory and decodes it, or answers 503. */
export const inDecodingTurn = <Result>(
  { heavyWork }: Context,
  userId: string,
  bytes: number,
  work: () => Promise<Result>,
) => heavyWork.run(`photo ${userId}`, Math.max(bytes, LEAST_DECODING_BYTES), work);

async function replyAbout(
  { db, now }: Context,
  userId: string,
  upload: PhotoUpload,
  { width, height, head }: Dimensions & { head: Head },
): Promise<PhotoReply> {
  const { id } = upload;
  const reset = (await locate(db, userId, head, upload)) === undefined || undefined;
  const history = { mark: markOf(head), reset, serverTime: now().getTime() };
  return { id, remotePath: `/photos/${id}`, width, height, ...history };
}

/** The first upload of an id stands for as long as its file does, and a repeat gets this answer. */
export async function replyIfStored(context: Context, userId: string, upload: PhotoUpload) {
  const { db, files } = context;
  const [row] = await checkFiles(db, files, userId, [upload.id]);
  return row && replyAbout(context, userId, upload, { ...row, head: await readHead(db, userId) });
}

/** Call it in a decoding turn, for a photo that is not stored yet. */
export async function storePhoto(
  context: Context,
  userId: string,
  upload: PhotoUpload,
  file: Buffer,
): Promise<PhotoReply> {
  const { db, files, now } = context;
  const { id, entryId } = upload;
  await assertRoomForPhoto(context, userId, file.length);
  const { thumbnail, width, height } = await inspectPhoto(file);
  await db.insert(photoFolders).values({ userId }).onConflictDoNothing();
  await Promise.all([
    files.put(photoPath(userId, id, 'full'), file),
    files.put(photoPath(userId, id, 'thumbnail'), thumbnail),
  ]);

  const head = await db.transaction(async (tx) => {
    const before = await lockHead(tx, userId);
    const stored = { entryId, width, height, bytes: file.length, isLost: false };
    await tx
      .insert(photos)
      .values({ userId, id, ...stored })
      .onConflictDoUpdate({ target: [photos.userId, photos.id], set: stored });
    // Its entry may have arrived first, and may be deleted already.
    const entry = await readEntries(tx, userId, [entryId]);
    await followEntries(tx, userId, [...entry.values()], now());
    return reannounceEntries(tx, userId, before, [entryId]);
  });
  return replyAbout(context, userId, upload, { width, height, head });
}
