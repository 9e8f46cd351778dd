import { QUOTA_EXCEEDED } from '@spotting/core/wire/errors';
import { ApiError, isApiFailure } from '../../api/apiError';
import { t } from '../../i18n/t';
import { acceptHistory } from './history';
import { PartSender, type Upload } from './partSender';
import { afterPhotoUpload } from './photoNews';
import type { PhotoTurn } from './photoTurn';
import type { SyncContext } from './syncContext';

/** A long queue stops this often, between two photos, for news from other phones. */
const TURN_MS = 30_000;
/** After this many in a row, the fault is not in the photos. */
const FAILURES_PER_TURN = 3;

class PhotoFileError extends Error {}

/** Whether the next photo could fare better. */
function mayConcernOnePhoto(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof PhotoFileError;
  const { failure, details } = error;
  if (details.retryAfterMs || details.code === QUOTA_EXCEEDED) return false;
  return failure !== 'unauthorized' && failure !== 'needsPro';
}

export class PhotoUploader {
  private readonly parts: PartSender;
  private readonly begun = new Map<string, Upload>();
  /** Photos that got nowhere, the latest last. They go after the others. */
  private readonly setBack = new Set<string>();
  private uploadedSinceEmpty = 0;

  constructor(private readonly context: SyncContext) {
    this.parts = new PartSender(context);
  }

  /** Uploads queued photos, one at a time so that marks stay in order, until the turn is over. */
  async upload(turn: PhotoTurn): Promise<void> {
    const { now } = this.context;
    const turnEnd = now() + TURN_MS;
    let [failuresInARow, fault] = [0, undefined as unknown];
    for (const upload of this.queue()) {
      if (turn.isOver || now() > turnEnd) return;
      const before = upload.received;
      try {
        await this.uploadOne(upload, turn);
        failuresInARow = 0;
      } catch (error) {
        // A photo that was on its way when the link went keeps its place.
        const wasCutOff = upload.received > before && error instanceof ApiError && error.isOffline;
        if (wasCutOff || !mayConcernOnePhoto(error)) throw error;
        this.setBack.delete(upload.id);
        this.setBack.add(upload.id);
        fault = error;
        if (++failuresInARow === FAILURES_PER_TURN) break;
      }
    }
    if (fault) throw fault;
  }

  private queue(): Upload[] {
    const { logbook, outbox } = this.context;
    const queued = new Map<string, Upload>();
    for (const entryId of outbox.withUnsentPhotos) {
      for (const id of logbook.get(entryId)?.unsentPhotoIds ?? []) {
        queued.set(id, { id, entryId, received: this.begun.get(id)?.received ?? 0 });
      }
    }
    const last = [...this.setBack].flatMap((id) => queued.get(id) ?? []);
    return [...queued.values()].filter(({ id }) => !this.setBack.has(id)).concat(last);
  }

  private async uploadOne(upload: Upload, turn: PhotoTurn): Promise<void> {
    const { logbook, outbox, onProgress } = this.context;
    const { id, entryId } = upload;
    if (!logbook.get(entryId)?.unsentPhotoIds?.includes(id)) return;
    const done = this.uploadedSinceEmpty;
    onProgress({ task: 'photos', done, total: done + outbox.unsentPhotoCount });

    this.begun.set(id, upload);
    const outcome = await this.send(upload, turn);
    if (!outcome) return;
    await logbook.update(
      [{ id: entryId }],
      (current) => current && afterPhotoUpload(current, id, outcome.refusal),
    );
    this.begun.delete(id);
    this.setBack.delete(id);
    this.uploadedSinceEmpty = outbox.unsentPhotoCount > 0 ? done + 1 : 0;
  }

  /** Undefined when the turn ended first. A `refusal` says why the photo can never go as it is. */
  private async send(upload: Upload, turn: PhotoTurn): Promise<{ refusal?: string } | undefined> {
    const file = await this.context.photoFiles.readOriginal(upload.id).catch((cause: Error) => {
      throw new PhotoFileError(cause.message, { cause });
    });
    if (!file?.length) return { refusal: t('sync.photoFileGone') };
    try {
      const stored = await this.parts.send(upload, file, turn);
      if (stored) await acceptHistory(this.context, stored);
      return stored && {};
    } catch (error) {
      // Any other refusal is of the account or the request, and the photo stays in the queue.
      if (isApiFailure(error, 'refused') && error.details.field === 'file') {
        return { refusal: error.message };
      }
      throw error;
    }
  }
}
