import { z } from 'zod';
import { idSchema } from '../entry/entry';
import { historyFields, pushRequestSchema } from './sync';

export const PHOTO_LONG_EDGE = 2048;
export const THUMBNAIL_LONG_EDGE = 320;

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

export type PhotoUpload = z.infer<typeof photoUploadSchema>;
export type PhotoReply = z.infer<typeof photoReplySchema>;
