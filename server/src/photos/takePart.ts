import type { PhotoPart, PhotoPartReply } from '@spotting/core/wire/photos';
import type { Context } from '../context';
import { HttpError, invalidField } from '../http/httpError';
import { assertRoomForPhoto } from '../quota/photoQuota';
import { countReceived, dropParts, joinParts, keepPart } from './partRows';
import { inDecodingTurn, MAX_PHOTO_BYTES, replyIfStored, storePhoto } from './storePhoto';

export function photoTooLarge() {
  const message = `A photo can have at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`;
  return new HttpError(413, 'too_large', message, { field: 'file' });
}

/** Keeps one part of a photo, and stores the photo when that part completes it. */
export async function takePart(
  context: Context,
  userId: string,
  upload: PhotoPart & { id: string },
  content: Buffer,
): Promise<PhotoPartReply> {
  const { db, now } = context;
  const { id: photoId, offset: start, length } = upload;
  if (length > MAX_PHOTO_BYTES) throw photoTooLarge();
  if (start + content.length > length)
    throw invalidField('offset', 'The part ends past the photo.');
  const stored = await replyIfStored(context, userId, upload);
  if (stored) return { received: length, photo: stored };

  const key = { userId, photoId, length };
  const isWhole = content.length === length;
  if (!isWhole) {
    // Said at once, so that a full account does not send a photo just to have it refused.
    if (start === 0) await assertRoomForPhoto(context, userId, length);
    if (content.length > 0) await keepPart(db, { ...key, start, content, receivedAt: now() });
    const received = await countReceived(db, key);
    if (received < length) return { received };
  }

  const store = (file: Buffer) =>
    storePhoto(context, userId, upload, file).catch(async (error: unknown) => {
      if (error instanceof HttpError && error.details.field === 'file') await dropParts(db, key);
      throw error;
    });
  return inDecodingTurn(context, userId, length, async () => {
    const file = isWhole ? content : await joinParts(db, key);
    // Another part may have completed it while this one waited.
    const photo = (await replyIfStored(context, userId, upload)) ?? (file && (await store(file)));
    if (!photo) return { received: 0 };
    await dropParts(db, key);
    return { received: length, photo };
  });
}
