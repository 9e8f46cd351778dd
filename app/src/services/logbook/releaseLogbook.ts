import { removePhotoFiles } from '../photos/photoCleanup';
import { copyEntries } from './copyEntries';
import { Logbook, SIGNED_OUT_OWNER } from './logbook';
import type { LogbookHost } from './openLogbook';

/** Ends an account's logbook on this phone, or makes it part of the signed-out one. Neither may be open. */
export async function releaseLogbook(
  { storage, photoFiles }: Pick<LogbookHost, 'storage' | 'photoFiles'>,
  userId: string,
  { keepEntries }: { keepEntries: boolean },
): Promise<void> {
  const logbook = await Logbook.open(storage, userId);
  if (keepEntries) {
    await copyEntries(logbook.filter(), await Logbook.open(storage, SIGNED_OUT_OWNER));
  } else {
    await removePhotoFiles(
      photoFiles,
      logbook.filter().flatMap((entry) => entry.photoIds),
    );
  }
  await logbook.erase();
}
