import { z } from 'zod';
import { idSchema } from '../entry/entry';
import { historyFields, pushRequestSchema } from './sync';

export const PHOTO_LONG_EDGE = 2048;
export const THUMBNAIL_LONG_EDGE = 320;
export const MAX_PART_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTOS_CHECKED = 500;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The multipart fields that come before the file. */
export const photoUploadSchema = z.object({
  id: idSchema,
  entryId: idSchema,
  mark: pushRequestSchema.shape.mark,
});

export const photoReplySchema = z.object({
  id: z.string(),
  remotePath: z.string(),
  width: z.number(),
  height: z.number(),
  ...historyFields,
});

/** The query of one part of a photo. The body is its bytes from `offset` on, or some of them. */
export const photoPartSchema = photoUploadSchema.omit({ id: true }).extend({
  length: z.coerce.number().int().min(0).describe('Of the whole photo, in bytes.'),
  offset: z.coerce.number().int().min(0),
});

export const photoPartReplySchema = z.object({
  received: z.number().describe('The server has every byte before this offset.'),
  photo: photoReplySchema.optional().describe('Present once the whole photo is stored.'),
});

export const photoIdsSchema = z.object({ ids: z.array(idSchema).max(MAX_PHOTOS_CHECKED) });

export type PhotoPart = z.infer<typeof photoPartSchema>;
export type PhotoPartReply = z.infer<typeof photoPartReplySchema>;
export type PhotoUpload = z.infer<typeof photoUploadSchema>;
export type PhotoReply = z.infer<typeof photoReplySchema>;
