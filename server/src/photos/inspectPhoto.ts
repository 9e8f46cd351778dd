import { THUMBNAIL_LONG_EDGE } from '@spotting/core/wire/photos';
import sharp from 'sharp';
import { HttpError } from '../http/httpError';

const MAX_MEGAPIXELS = 25;

// Each photo is decoded once, so a cache would only hold memory.
sharp.cache(false);
// Uploads never reach the parsers of other formats.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });

function notAJpeg(): never {
  throw new HttpError(415, 'not_a_jpeg', 'The file is not a whole JPEG image.', { field: 'file' });
}

/** Checks an upload by decoding it, and makes its thumbnail. */
export async function inspectPhoto(file: Buffer) {
  if (file.length === 0) notAJpeg();
  const image = sharp(file, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = (await image.metadata().catch(notAJpeg)).autoOrient;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`;
    throw new HttpError(413, 'too_large', message, { field: 'file' });
  }
  const thumbnail = await image
    .autoOrient()
    .resize(THUMBNAIL_LONG_EDGE, THUMBNAIL_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch(notAJpeg);
  return { width, height, thumbnail };
}
