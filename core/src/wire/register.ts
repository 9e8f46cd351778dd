import { z } from 'zod';

export const MAX_CREDIT_LENGTH = 300;

export const registerInfoSchema = z.object({
  /** A digest of the aircraft, so loading the same file again costs phones no download. */
  version: z.string().regex(/^[0-9a-f]+$/),
  aircraftCount: z.number(),
  /** As the operator wrote it. It may be empty. */
  credit: z.string(),
  loadedAt: z.iso.datetime(),
});

/** `register` is absent while the operator has loaded none. */
export const registerReplySchema = z.object({ register: registerInfoSchema.optional() });

export type RegisterInfo = z.infer<typeof registerInfoSchema>;
