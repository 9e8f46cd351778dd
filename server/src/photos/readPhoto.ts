import type { PhotoSize } from '@spotting/core/wire/photos';
import type { Context } from '../context';
import { checkFiles } from './checkFiles';
import { photoPath } from './fileStore';
import { inspectPhoto } from './inspectPhoto';
import { findPhoto } from './photoRows';
import { inDecodingTurn } from './storePhoto';

/** Reading is also how a lost file gets noticed, and how a lost thumbnail gets made again. */
export async function readPhoto(context: Context, userId: string, id: string, size: PhotoSize) {
  const { db, files } = context;
  const read = (which: PhotoSize) => files.get(photoPath(userId, id, which));
  const row = await findPhoto(db, userId, id);
  if (!row) return undefined;
  const jpeg = await read(size);
  const isAsRecorded = size === 'full' ? jpeg?.length === row.bytes : jpeg?.length;
  if (isAsRecorded && !row.isLost) return jpeg;

  const [whole] = await checkFiles(db, files, userId, [id]);
  if (size === 'full') return whole && jpeg;
  if (isAsRecorded) return jpeg;
  if (!whole) return undefined;
  return inDecodingTurn(context, userId, row.bytes ?? 0, async () => {
    const original = await read('full');
    const thumbnail = original && (await inspectPhoto(original)).thumbnail;
    if (thumbnail) await files.put(photoPath(userId, id, 'thumbnail'), thumbnail);
    return thumbnail;
  });
}
