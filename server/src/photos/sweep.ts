import { DAY_MS, HOUR_MS } from '@spotting/core/time/durations';
import { PHOTO_SIZES } from '@spotting/core/wire/photos';
import { and, eq, lt, notExists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import type { Routes } from '../http/routes';
import { repeatJob } from '../jobs/repeatJob';
import { workThrough } from '../jobs/workThrough';
import { checkFolder } from './checkFiles';
import { photoPath } from './fileStore';
import { dropUploadsIdleSince } from './partRows';
import { among } from './photoRows';
import { photoFolders, photos } from './tables';

const KEPT_AFTER_DELETE_MS = 90 * DAY_MS;
const UPLOAD_KEPT_MS = 7 * DAY_MS;

const before = ({ now }: Context, ms: number) => new Date(now().getTime() - ms);

async function removeReleased(context: Context, stop?: AbortSignal): Promise<void> {
  const { db, files } = context;
  const isDue = lt(photos.releasedAt, before(context, KEPT_AFTER_DELETE_MS));
  const due = await db.select({ userId: photos.userId, id: photos.id }).from(photos).where(isDue);
  // The row stays locked while its files go, so a restore sees the photo as whole or as missing.
  await workThrough(context, due, stop, ({ userId, id }) =>
    db.transaction(async (tx) => {
      const [removed] = await tx
        .delete(photos)
        .where(and(among(userId, [id]), isDue))
        .returning();
      if (removed) for (const size of PHOTO_SIZES) await files.remove(photoPath(userId, id, size));
    }),
  );
}

/** Removes long-deleted photos, deleted accounts' files and abandoned uploads. */
export async function sweepPhotos(context: Context, stop?: AbortSignal): Promise<void> {
  const { db, files } = context;
  await dropUploadsIdleSince(db, before(context, UPLOAD_KEPT_MS));
  await removeReleased(context, stop);

  const owner = db.select().from(users).where(eq(users.id, photoFolders.userId));
  const ownerless = await db.select().from(photoFolders).where(notExists(owner));
  await workThrough(context, ownerless, stop, async ({ userId }) => {
    await files.removeFolder(userId);
    await db.delete(photoFolders).where(eq(photoFolders.userId, userId));
  });
}

/** Compares every account's files with its rows, and removes what killed writes left. */
export async function checkFolders(context: Context, stop?: AbortSignal): Promise<void> {
  const { db, files } = context;
  await workThrough(context, await db.select().from(photoFolders), stop, async ({ userId }) => {
    await files.removeLeftovers?.(userId, before(context, HOUR_MS));
    await checkFolder(db, files, userId);
  });
}

/** Runs both at start, and from then on by the clock. Copies may run them at once. */
export const sweepInBackground: Routes = (app, context) => {
  const logFailure = (error: unknown) => app.log.warn(error, 'Could not tidy the photo files');
  // If this fails, or an upload is still under way, the sweep finishes the job.
  context.afterAccountDeletion.push((id) => context.files.removeFolder(id).catch(logFailure));

  repeatJob(app, HOUR_MS, (stop) => sweepPhotos(context, stop));
  repeatJob(app, DAY_MS, (stop) => checkFolders(context, stop));
};
