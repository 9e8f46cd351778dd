import { PHOTO_SIZES } from '@spotting/core/wire/photos';
import { and, eq, lt, notExists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { photoPath, type FileStore } from './fileStore';
import { photoFolders, photos } from './tables';

const KEPT_AFTER_DELETE_MS = 90 * 86_400_000;

/** The row stays locked while its files go, so a restore sees the photo as whole or as missing. */
function removeOneReleasedBefore(db: Database, files: FileStore, limit: Date): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [photo] = await tx
      .select()
      .from(photos)
      .where(lt(photos.releasedAt, limit))
      .limit(1)
      .for('update', { skipLocked: true });
    if (!photo) return false;
    for (const size of PHOTO_SIZES) await files.remove(photoPath(photo.userId, photo.id, size));
    await tx.delete(photos).where(and(eq(photos.userId, photo.userId), eq(photos.id, photo.id)));
    return true;
  });
}

/** Removes the files of long-deleted photos and of deleted accounts. Copies may run it at once. */
export async function sweepPhotos({ db, now }: Context, files: FileStore): Promise<void> {
  const limit = new Date(now().getTime() - KEPT_AFTER_DELETE_MS);
  while (await removeOneReleasedBefore(db, files, limit));

  const owner = db.select().from(users).where(eq(users.id, photoFolders.userId));
  for (const { userId } of await db.select().from(photoFolders).where(notExists(owner))) {
    await files.removeFolder(userId);
    await db.delete(photoFolders).where(eq(photoFolders.userId, userId));
  }
}
