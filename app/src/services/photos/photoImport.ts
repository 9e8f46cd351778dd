import { PHOTO_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@spotting/core/wire/photos';
import { oneAtATime } from '../../utils/oneAtATime';
import type { PickedFile } from '../storage/pickedFile';
import { decodePicture } from './decodePicture';
import { removePhotoFiles } from './photoCleanup';
import { photoFiles } from './photoFiles';

const JPEG_QUALITY = 0.85;

export class UnreadablePhotoError extends Error {}

/** A picked file, or the bytes of a photo from an export. */
export type PhotoSource = PickedFile | Uint8Array<ArrayBuffer>;

const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;

async function store(id: string, source: PhotoSource): Promise<void> {
  const picture = await decodePicture(source).catch((cause: unknown) => {
    throw new UnreadablePhotoError('The picture could not be decoded.', { cause });
  });
  try {
    if ('uri' in source || !isJpeg(source) || picture.longEdge > PHOTO_LONG_EDGE) {
      await picture.store(id, 'full', PHOTO_LONG_EDGE, JPEG_QUALITY);
    } else {
      await photoFiles.write(id, 'full', source);
    }
    await picture.store(id, 'thumbnail', THUMBNAIL_LONG_EDGE, JPEG_QUALITY);
  } catch (error) {
    await removePhotoFiles(photoFiles, [id]);
    throw error;
  } finally {
    picture.release();
  }
}

// A decoded photo can take 100 MB.
const inTurn = oneAtATime();

/**
 * Stores a picture for good, in both sizes. A picked file is encoded afresh from its pixels, which
 * turns HEIC into JPEG and leaves the GPS position and all other metadata behind. An exported photo
 * has been through that, and is kept as it is.
 */
export const importPhoto = (id: string, source: PhotoSource): Promise<void> =>
  inTurn(() => store(id, source));
