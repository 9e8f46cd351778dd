import {
  photoIdsSchema,
  photoPartReplySchema,
  type PhotoPart,
  type PhotoSize,
} from '@spotting/core/wire/photos';
import { z } from 'zod';
import type { ApiClient } from './client';

// A Wi-Fi portal's page must never be kept as a photo.
const jpegSchema = z
  .custom<ArrayBuffer>()
  .transform((body) => new Uint8Array(body))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8);

export const photosApi = ({ call }: ApiClient) => ({
  sendPart: (id: string, params: PhotoPart, bytes: Uint8Array, signal?: AbortSignal) =>
    call(photoPartReplySchema, {
      method: 'PUT',
      url: `/photos/${id}/parts`,
      params,
      headers: { 'Content-Type': 'application/octet-stream' },
      // A copy, since axios sends the whole buffer behind a view.
      data: new Uint8Array(bytes).buffer,
      signal,
    }),
  download: (id: string, size: PhotoSize) =>
    call(jpegSchema, { url: `/photos/${id}`, params: { size }, responseType: 'arraybuffer' }),
  /** Those of the photos whose files the server has just looked at and found whole. */
  heldAmong: async (ids: string[]) =>
    (await call(photoIdsSchema, { method: 'POST', url: '/photos/held', data: { ids } })).ids,
});

export type PhotosApi = ReturnType<typeof photosApi>;
