import { MAX_PART_BYTES, type PhotoReply } from '@spotting/core/wire/photos';
import { ApiError } from '../../api/apiError';
import type { PhotoTurn } from './photoTurn';
import { RequestSize } from './requestSize';
import type { SyncContext } from './syncContext';

/** One fills the link while the other waits for its answer. */
const PARTS_AT_ONCE = 2;

export interface Upload {
  id: string;
  entryId: string;
  /** What the server last said that it has. After a restart, its first answer says so again. */
  received: number;
}

/** Sends photos in parts that take a few seconds each, so that a cut loses little. */
export class PartSender {
  private readonly partSize = new RequestSize({
    first: 8192,
    smallest: 4096,
    leastUseful: 1024,
    largest: MAX_PART_BYTES,
    aimMs: 2500,
  });

  constructor(private readonly context: SyncContext) {}

  /** Goes on while each pass gets further. Resolves to undefined if the turn ends first. */
  async send(upload: Upload, file: Uint8Array, turn: PhotoTurn): Promise<PhotoReply | undefined> {
    let furthest = upload.received;
    for (let isFirst = true; !turn.isOver; isFirst = false) {
      const { stored, error } = await this.sendRest(upload, file, turn);
      if (stored || turn.isOver) return stored;
      const gotFurther = upload.received > furthest;
      furthest = Math.max(furthest, upload.received);
      if (error && !(gotFurther && error instanceof ApiError && error.isOffline)) throw error;
      // The first pass may find that the server has dropped the earlier parts.
      if (!gotFurther && !isFirst) throw new ApiError('unavailable', 'The parts were not kept.');
    }
    return undefined;
  }

  private async sendRest(upload: Upload, file: Uint8Array, turn: PhotoTurn) {
    const { photosApi, logbook, onHeadway } = this.context;
    const { id, entryId } = upload;
    const { length } = file;
    const outcome: { stored?: PhotoReply; error?: unknown } = {};
    // With every byte there and the photo not yet stored, the last byte asks for that.
    let next = Math.min(upload.received, length - 1);

    async function sendPart(size: number) {
      const offset = next;
      next += size;
      const part = { entryId, length, offset, mark: logbook.position.mark };
      try {
        return await photosApi.sendPart(id, part, file.subarray(offset, next), turn.signal);
      } catch (error) {
        next = Math.min(next, offset);
        throw error;
      }
    }

    const sendParts = async () => {
      while (next < length && !outcome.stored && !outcome.error && !turn.isOver) {
        const { received, photo } = await this.partSize.fit(length - next, sendPart);
        if (received > upload.received) onHeadway();
        upload.received = received;
        next = Math.max(next, received);
        outcome.stored ??= photo;
      }
    };
    await Promise.all(
      Array.from({ length: PARTS_AT_ONCE }, () =>
        sendParts().catch((error: unknown) => (outcome.error ??= error)),
      ),
    );
    return outcome;
  }
}
