import { photoReplySchema, type PhotoSize, type PhotoUpload } from '@spotting/core/wire/photos';
import { z } from 'zod';
import type { ApiClient } from './client';

const TRANSFER_TIMEOUT_MS = 120_000;

/** React Native sends a file by its address; a browser sends a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

// A Wi-Fi portal's page must never be kept as a photo.
const jpegSchema = z
  .custom<ArrayBuffer>()
  .transform((body) => new Uint8Array(body))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8);

export const photosApi = ({ call }: ApiClient) => ({
  upload({ id, entryId, mark }: PhotoUpload, file: UploadPart) {
    const data = new FormData();
    data.append('id', id);
    data.append('entryId', entryId);
    if (mark) data.append('mark', mark);
    data.append('file', file as Blob);
    return call(photoReplySchema, {
      method: 'POST',
      url: '/photos',
      data,
      timeout: TRANSFER_TIMEOUT_MS,
    });
  },
  download: (id: string, size: PhotoSize) =>
    call(jpegSchema, {
      url: `/photos/${id}`,
      params: { size },
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
});

export type PhotosApi = ReturnType<typeof photosApi>;
