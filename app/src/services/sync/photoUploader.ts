import { isApiFailure } from '../../api/apiError';
import { afterPhotoUpload } from './absorb';
import { acceptHistory } from './history';
import type { SyncContext } from './syncContext';

const FILE_MISSING = 'The file of a photo is missing from this phone.';

// A long queue gives way this often, so that entries keep moving both ways meanwhile.
const TURN_MS = 20_000;

export class PhotoUploader {
  private uploadedSinceEmpty = 0;

  constructor(private readonly context: SyncContext) {}

  /**
   * Uploads queued photos, one at a time so that marks stay in order. It stops early when an entry
   * is waiting or its turn is over.
   */
  async upload(): Promise<void> {
    const { logbook, outbox, now, onProgress } = this.context;
    const turnEnd = now() + TURN_MS;
    for (const entryId of [...outbox.withUnsentPhotos]) {
      for (const photoId of logbook.get(entryId)?.unsentPhotoIds ?? []) {
        const done = this.uploadedSinceEmpty;
        onProgress({ task: 'photos', done, total: done + outbox.unsentPhotoCount });
        await this.uploadOne(entryId, photoId).catch((error: unknown) => {
          outbox.sendPhotosLast(entryId);
          throw error;
        });
        this.uploadedSinceEmpty = outbox.unsentPhotoCount > 0 ? done + 1 : 0;
        if (outbox.pending.size > 0 || now() > turnEnd) return;
      }
    }
  }

  private async uploadOne(entryId: string, photoId: string): Promise<void> {
    const refusal = await this.send(entryId, photoId);
    await this.context.logbook.update(
      [{ id: entryId }],
      (current) => current && afterPhotoUpload(current, photoId, refusal),
    );
  }

  /** Resolves to the reason when the photo can never be uploaded as it is. */
  private async send(entryId: string, id: string): Promise<string | undefined> {
    const { logbook, photoFiles, photosApi } = this.context;
    const file = await photoFiles.uploadPart(id);
    if (!file) return FILE_MISSING;
    try {
      const reply = await photosApi.upload({ id, entryId, mark: logbook.position.mark }, file);
      await acceptHistory(this.context, reply);
      return undefined;
    } catch (error) {
      if (isApiFailure(error, 'refused')) return error.message;
      throw error;
    }
  }
}
