import { StoredBatch } from '../batch/storedBatch';
import { removePhotoFiles } from '../photos/photoCleanup';
import { copyEntries } from './copyEntries';
import { isPastRestoring } from './localEntry';
import { Logbook, SIGNED_OUT_OWNER } from './logbook';
import type { LogbookHost } from './openLogbook';
import { bucketOf, StoredLogbook } from './storedFormat';

/**
 * Moves what was logged signed out into an account's logbook. What was deleted stays behind until
 * it expires, since whoever deleted it did not mean it for anyone's backup.
 *
 * Copies first and erases after, so a move that is cut short loses nothing and can be rerun.
 */
export async function adoptEntries({ storage, photoFiles, now }: LogbookHost, account: Logbook) {
  const signedOut = await Logbook.open(storage, SIGNED_OUT_OWNER);
  // After a move that was cut short, a delete has to follow its entry.
  const moving = new Set(signedOut.filter(({ id, deletedAt }) => !deletedAt || account.get(id)));
  const expired = signedOut.filter((entry) => !moving.has(entry) && isPastRestoring(entry, now()));
  const leaving = new Set([...moving, ...expired]);
  if (leaving.size === 0) return;

  await copyEntries([...moving], account);
  await removePhotoFiles(
    photoFiles,
    expired.flatMap((entry) => entry.photoIds),
  );
  const staying = signedOut.filter((entry) => !leaving.has(entry));
  if (staying.length === 0) return signedOut.erase();

  await new StoredBatch(storage, SIGNED_OUT_OWNER).erase();
  const stored = new StoredLogbook(storage, SIGNED_OUT_OWNER);
  for (const bucket of new Set([...leaving].map(({ id }) => bucketOf(id)))) {
    await stored.writeBucket(
      bucket,
      staying.filter(({ id }) => bucketOf(id) === bucket),
    );
  }
}
