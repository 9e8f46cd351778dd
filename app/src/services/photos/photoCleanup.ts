import { isPastRestoring } from '../logbook/localEntry';
import type { Logbook } from '../logbook/logbook';
import type { PhotoFileStore } from './photoFileStore';

export async function removePhotoFiles(files: PhotoFileStore, ids: string[]): Promise<void> {
  try {
    for (const id of ids) await files.remove(id);
  } catch (error) {
    // A file left behind costs only space.
    console.warn('Could not remove a photo file', error);
  }
}

async function freeExpired(logbook: Logbook, files: PhotoFileStore, now: number): Promise<void> {
  const expired = logbook.filter((entry) => entry.photoIds.length && isPastRestoring(entry, now));
  // Off the queue first, so that the uploader never looks for a file that has gone.
  await logbook.update(expired, (current) =>
    current?.unsentPhotoIds || current?.refusedPhotos
      ? { ...current, unsentPhotoIds: undefined, refusedPhotos: undefined }
      : current,
  );
  const ids = expired.flatMap((entry) => entry.photoIds);
  await removePhotoFiles(files, ids);
}

/** Frees the files of photos as they are removed, and of entries that can no longer be restored. */
export function cleanUpPhotoFiles(logbook: Logbook, files: PhotoFileStore, now: number): void {
  freeExpired(logbook, files, now).catch(console.warn);
  logbook.subscribe((changes) => {
    for (const { before, after } of changes) {
      if (!before || !after.removedPhotoIds) continue;
      const removed = before.photoIds.filter((id) => !after.photoIds.includes(id));
      void removePhotoFiles(files, removed);
    }
  });
}
