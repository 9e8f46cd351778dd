import { reportFailure } from '../diagnostics/reportFailure';
import type { Logbook } from '../logbook/logbook';
import type { PhotoFileStore } from './photoFileStore';

export async function removePhotoFiles(files: PhotoFileStore, ids: string[]): Promise<void> {
  try {
    for (const id of ids) await files.remove(id);
  } catch (error) {
    // A file left behind costs only space.
    reportFailure('remove a photo file', error);
  }
}

/** Frees the files of photos as they are removed. */
export function cleanUpPhotoFiles(logbook: Logbook, files: PhotoFileStore): void {
  logbook.subscribe((changes) => {
    for (const { before, after } of changes) {
      if (!before || !after.removedPhotoIds) continue;
      const removed = before.photoIds.filter((id) => !after.photoIds.includes(id));
      void removePhotoFiles(files, removed);
    }
  });
}
