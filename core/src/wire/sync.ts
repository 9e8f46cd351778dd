import { z } from 'zod';
import { entrySchema, stampSchema, type Entry } from '../entry/entry';

export const MAX_ENTRIES_PER_CALL = 10_000;

const positionFields = {
  since: z.string().max(200).nullish().describe('The last cursor.'),
  mark: z.string().max(200).nullish().describe('The last mark.'),
};

export const pushedEntrySchema = entrySchema.extend({
  registrationKey: z.string().optional().describe('Ignored: the server derives it.'),
  photoIds: entrySchema.shape.photoIds.default([]),
  baseUpdatedAt: stampSchema.optional().describe('The server version that this was edited from.'),
});

export const pushRequestSchema = z.object({
  // Checked one by one, so that a bad entry is refused alone.
  entries: z.array(z.unknown()).max(MAX_ENTRIES_PER_CALL),
  ...positionFields,
  omitIds: z.boolean().nullish().describe('Results have null ids, and are matched by their order.'),
});

export const pullQuerySchema = z.object({
  ...positionFields,
  limit: z.coerce.number().int().min(1).max(MAX_ENTRIES_PER_CALL).default(MAX_ENTRIES_PER_CALL),
});

const pushResultSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(['stored', 'superseded', 'refused']),
  reason: z.string().optional(),
  entry: entrySchema.optional().describe('What the server now holds, if not what was sent.'),
  conflict: entrySchema.optional().describe('Another edit that the server had taken meanwhile.'),
});

/** In every reply that may move a phone forward in the server's history. */
export const historyFields = {
  mark: z.string().describe('A point in the history of this server; send it with the next call.'),
  reset: z.boolean().optional().describe('The server went back in time: upload everything again.'),
  serverTime: z.number().describe('Milliseconds since 1970.'),
};

const missingPhotoIds = z
  .array(z.string())
  .describe('The photos of these entries that the server does not have.');

export const pushReplySchema = z.object({
  results: z.array(pushResultSchema),
  cursor: z.string().optional().describe('Present when there is nothing else to pull.'),
  missingPhotoIds,
  ...historyFields,
});

export const pullReplySchema = z.object({
  entries: z.array(entrySchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  remaining: z.number().describe('At most this many entries follow this page.'),
  missingPhotoIds: missingPhotoIds.optional(),
  ...historyFields,
});

/** For phones. The server checked each entry when it took it, so only the envelope is checked. */
export const pullEnvelopeSchema = pullReplySchema.extend({
  entries: z.custom<Entry[]>(Array.isArray),
});

export type PushedEntry = Entry & { baseUpdatedAt?: string };
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type HistoryFields = Pick<PullReply, keyof typeof historyFields>;
