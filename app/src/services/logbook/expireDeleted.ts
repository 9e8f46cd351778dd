import { hasFreeText, withoutText } from '@spotting/core/sync/erase';
import { removePhotoFiles } from '../photos/photoCleanup';
import type { PhotoFileStore } from '../photos/photoFileStore';
import { isPastRestoring } from './localEntry';
import type { Logbook } from './logbook';

/** Erases the text and photo files of entries that can no longer be restored. */
export async function expireDeleted(logbook: Logbook, files: PhotoFileStore, now: number) {
  const expired = logbook.filter((entry) => isPastRestoring(entry, now));
  // Not an edit, and so not queued: the server does the same by its own clock. Photos leave the
  // queue first, so that the uploader never looks for a file that has gone.
  await logbook.update(
    expired.filter((entry) => hasFreeText(entry) || entry.unsentPhotoIds || entry.refusedPhotos),
    (current) =>
      current && isPastRestoring(current, now)
        ? { ...withoutText(current), unsentPhotoIds: undefined, refusedPhotos: undefined }
        : current,
  );
  await removePhotoFiles(
    files,
    expired.flatMap((entry) => entry.photoIds),
  );
}
