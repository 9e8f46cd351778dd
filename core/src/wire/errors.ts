import { z } from 'zod';

/** The body of every 4xx and 5xx. `field` names the input at fault, when one is. */
export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;

/** 403: the call needs a current Pro subscription. */
export const PRO_REQUIRED = 'pro_required';
/** 401: the token is sound, but this server has no such account. */
export const ACCOUNT_UNKNOWN = 'account_unknown';
/** 403: the account has no room for this photo. */
export const QUOTA_EXCEEDED = 'quota_exceeded';
