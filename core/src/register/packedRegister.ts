import { z } from 'zod';

/**
 * A register as it is bundled, sent and stored: long strings that are searched as they are.
 * Registrations that differ only in their last two characters make a block, and `stems`, `tails`
 * and `details` have a line for each block.
 */
export const packedRegisterSchema = z.object({
  /** What a block's registrations start with, as it is spelt: `PH-B`. Sorted by key. */
  stems: z.string(),
  /** Their last two characters, run together: `XAXBXC`. */
  tails: z.string(),
  /** For each, the number of its kind and any construction number: `0;0;1f|29131`. */
  details: z.string(),
  /** A line for each type and operator that occur together, commonest first: `B738|KLM|`. */
  kinds: z.string(),
  typeNames: z.record(z.string(), z.string()),
});

export type PackedRegister = z.infer<typeof packedRegisterSchema>;

export const TAIL_LENGTH = 2;
export const KIND_RADIX = 36;

export const withoutSeparators = (spelling: string): string => spelling.replace(/[-+]/g, '');
