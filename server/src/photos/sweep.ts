import { PHOTO_SIZES } from '@spotting/core/wire/photos';
import { and, eq, lt, notExists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { repeatJob } from '../http/repeatJob';
import type { Routes } from '../http/routes';
import { checkFolder } from './checkFiles';
import { dropUploadsIdleSince } from './partRows';
import { photoPath, type FileStore } from './fileStore';
import { photoFolders, photos } from './tables';

const HOUR_MS = 3_600_000;
const KEPT_AFTER_DELETE_MS = 90 * 24 * HOUR_MS;
const UPLOAD_KEPT_MS = 7 * 24 * HOUR_MS;
const CHECK_EVERY_MS = 24 * HOUR_MS;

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

/** Removes long-deleted photos, deleted accounts' files and abandoned uploads. */
export async function sweepPhotos({ db, files, now }: Context): Promise<void> {
  await dropUploadsIdleSince(db, new Date(now().getTime() - UPLOAD_KEPT_MS));
  const limit = new Date(now().getTime() - KEPT_AFTER_DELETE_MS);
  while (await removeOneReleasedBefore(db, files, limit));

  const owner = db.select().from(users).where(eq(users.id, photoFolders.userId));
  for (const { userId } of await db.select().from(photoFolders).where(notExists(owner))) {
    await files.removeFolder(userId);
    await db.delete(photoFolders).where(eq(photoFolders.userId, userId));
  }
}

/** Compares every account's files with its rows, and removes what killed writes left. */
export async function checkFolders({ db, files, now }: Context, stop?: AbortSignal): Promise<void> {
  for (const { userId } of await db.select().from(photoFolders)) {
    if (stop?.aborted) return;
    await files.removeLeftovers?.(userId, new Date(now().getTime() - HOUR_MS));
    await checkFolder(db, files, userId);
  }
}

/** Runs both at start, and from then on by the clock. Copies may run them at once. */
export const sweepInBackground: Routes = (app, context) => {
  const logFailure = (error: unknown) => app.log.warn(error, 'Could not tidy the photo files');
  // If this fails, or an upload is still under way, the sweep finishes the job.
  context.afterAccountDeletion.push((id) => context.files.removeFolder(id).catch(logFailure));

  repeatJob(app, HOUR_MS, () => sweepPhotos(context));
  repeatJob(app, CHECK_EVERY_MS, (stop) => checkFolders(context, stop));
};
