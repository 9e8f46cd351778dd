import { z } from 'zod';

const count = z.coerce.number('must be a whole number').int('must be a whole number');

export const liveSettings = {
  AERODATABOX_KEY: z.string().optional(),
  AERODATABOX_CHANNEL: z.enum(['direct', 'rapidapi', 'apimarket']).default('direct'),
  /** Replaces the channel's own address. */
  AERODATABOX_URL: z.url({ protocol: /^https?$/, error: 'must be a web address' }).optional(),
  LIVE_CALLS_PER_DAY: count.min(0).default(600),
  LIVE_CALLS_PER_ACCOUNT_PER_DAY: count.min(0).default(150),
  LIVE_CALLS_PER_SECOND: count.min(1).default(1),
};
