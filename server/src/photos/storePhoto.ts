import type { PhotoReply, PhotoUpload } from '@spotting/core/wire/photos';
import type { Context } from '../context';
import { readEntries } from '../sync/entryRows';
import { advanceHead, locate, lockHead, markOf } from '../sync/history';
import { photoPath, type FileStore } from './fileStore';
import { inspectPhoto } from './inspectPhoto';
import { findPhoto, followEntries } from './photoRows';
import { photoFolders, photos } from './tables';

/** Idempotent: the first upload of an id stands, and a repeat gets the same answer. */
export async function storePhoto(
  { db, now }: Context,
  files: FileStore,
  userId: string,
  upload: PhotoUpload & { file: Buffer },
): Promise<PhotoReply> {
  const { id, entryId, file } = upload;

  async function storeFiles() {
    const { thumbnail, ...size } = await inspectPhoto(file);
    await db.insert(photoFolders).values({ userId }).onConflictDoNothing();
    await Promise.all([
      files.put(photoPath(userId, id, 'full'), file),
      files.put(photoPath(userId, id, 'thumbnail'), thumbnail),
    ]);
    return size;
  }
  const known = await findPhoto(db, userId, id);
  const { width, height } = known ?? (await storeFiles());

  return db.transaction(async (tx) => {
    let head = await lockHead(tx, userId);
    const reset = (await locate(tx, userId, head, upload)) === undefined || undefined;
    if (!known) {
      await tx.insert(photos).values({ userId, id, entryId, width, height }).onConflictDoNothing();
      // Its entry may have arrived first, and may be deleted already.
      const entry = await readEntries(tx, userId, [entryId]);
      await followEntries(tx, userId, [...entry.values()], now());
      head = await advanceHead(tx, userId, head.seq + 1);
    }
    const history = { mark: markOf(head), reset, serverTime: now().getTime() };
    return { id, remotePath: `/photos/${id}`, width, height, ...history };
  });
}
