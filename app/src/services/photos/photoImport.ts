import { PHOTO_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '@spotting/core/wire/photos';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { removePhotoFiles } from './photoCleanup';
import { photoFiles } from './photoFiles';

const JPEG_QUALITY = 0.85;

export class UnreadablePhotoError extends Error {}

/** Decodes `source` upright and, if `size` is given, scales it. The caller releases the result. */
async function render(source: string | ImageRef, size?: { width: number } | { height: number }) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** `resize` would enlarge a small image, and stretch one that is given both sides. */
async function shrink(image: ImageRef, longEdge: number): Promise<ImageRef> {
  if (Math.max(image.width, image.height) <= longEdge) return image;
  const size = image.width >= image.height ? { width: longEdge } : { height: longEdge };
  const smaller = await render(image, size);
  image.release();
  return smaller;
}

/**
 * Stores a picture for good, in both sizes. Each is encoded afresh from its pixels, which turns
 * HEIC into JPEG and leaves the GPS position and all other metadata behind.
 */
export async function importPhoto(id: string, sourceUri: string): Promise<void> {
  // The picker's own width and height can be 0, or from before the rotation.
  let image = await render(sourceUri).catch((cause: unknown) => {
    throw new UnreadablePhotoError('The picture could not be decoded.', { cause });
  });
  try {
    for (const [size, longEdge] of [
      ['full', PHOTO_LONG_EDGE],
      ['thumbnail', THUMBNAIL_LONG_EDGE],
    ] as const) {
      image = await shrink(image, longEdge);
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      await photoFiles.adopt(id, size, uri);
    }
  } catch (error) {
    await removePhotoFiles(photoFiles, [id]);
    throw error;
  } finally {
    image.release();
  }
}
