import type { Entry } from '@spotting/core/entry/entry';
import type { WrittenArchive } from '@spotting/core/photos/writeArchive';
import { writeLogbook } from '@spotting/core/transfer/writeLogbook';
import { catalog } from '@spotting/data/catalog';
import { ApiError } from '../../api/apiError';
import { t } from '../../i18n/t';
import { loadPhotoTools } from '../../services/photos/loadPhotoTools';
import { photoFiles } from '../../services/photos/photoFiles';
import { outgoingFile } from '../../services/storage/outgoingFile';
import { pause } from '../../utils/pause';
import { runInSlices } from '../../utils/runInSlices';
import { runTask } from '../taskStore';
import { ensureOriginal } from './originalPhotos';

export const EXPORT_TASK = 'exportPhotos';
/** With no connection, every further photo would wait out a time-out of its own. */
const MAX_FAILURES_IN_A_ROW = 3;

function photoReader() {
  let failures = 0;
  async function download(id: string) {
    try {
      await ensureOriginal(id);
      failures = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      failures++;
    }
  }
  return async (id: string) => {
    // A phone's files answer without ever yielding to the screen.
    await pause();
    const kept = await photoFiles.readOriginal(id);
    if (kept || failures >= MAX_FAILURES_IN_A_ROW) return kept;
    await download(id);
    const jpeg = await photoFiles.readOriginal(id);
    // Keeping every download would take the archive's size a second time.
    await photoFiles.remove(id, ['full']);
    return jpeg;
  };
}

/** Hands over one ZIP file of the entries and their photos. Undefined when it was cancelled. */
export const exportArchive = (name: string, entries: readonly Entry[]) =>
  runTask({ name: EXPORT_TASK, label: t('photos.exporting') }, async (report) => {
    const { writeArchive } = await loadPhotoTools();
    const file = outgoingFile(name, 'application/zip');
    const written: WrittenArchive = await writeArchive(entries, {
      photo: photoReader(),
      table: (photosOf) => runInSlices(writeLogbook(entries, catalog, photosOf), () => report(1)),
      write: file.append,
      onProgress: report,
    }).catch((error: unknown) => {
      file.discard();
      throw error;
    });
    await file.share();
    return written;
  });
