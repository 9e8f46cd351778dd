import { removePhotoFiles } from '../photos/photoCleanup';
import { Logbook, SIGNED_OUT_OWNER } from './logbook';
import { moveEntries } from './moveEntries';
import type { LogbookHost } from './openLogbook';

/** Ends the logbook of an account that no longer exists. No logbook may be open meanwhile. */
export async function releaseLogbook(
  { storage, photoFiles }: Pick<LogbookHost, 'storage' | 'photoFiles'>,
  userId: string,
  { keepEntries }: { keepEntries: boolean },
): Promise<void> {
  const logbook = await Logbook.open(storage, userId);
  if (keepEntries) {
    await moveEntries(logbook, await Logbook.open(storage, SIGNED_OUT_OWNER));
  } else {
    await removePhotoFiles(
      photoFiles,
      logbook.filter().flatMap((entry) => entry.photoIds),
    );
  }
  await logbook.erase();
}
