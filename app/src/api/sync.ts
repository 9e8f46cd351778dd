import {
  pullEnvelopeSchema,
  pushReplySchema,
  type PullQuery,
  type PushRequest,
} from '@spotting/core/wire/sync';
import { SILENCE_MS, type ApiClient } from './client';
import { gzipBody } from './gzipBody';

/** Less than this is a few packets as it is. */
const COMPRESS_FROM_LENGTH = 4000;
/** A large batch is also silent while it waits in the system's buffers, and on the server. */
const SILENCE_PER_ENTRY_MS = 2;

export const syncApi = ({ call }: ApiClient) => ({
  /**
   * Packs a push, and returns the way to send it, once. So a batch can be packed while the one
   * before it, whose reply gives the position, is still on its way.
   */
  packPush(entries: PushRequest['entries']) {
    const start = `{"entries":${JSON.stringify(entries)},`;
    const compress = start.length >= COMPRESS_FROM_LENGTH ? gzipBody(start) : undefined;
    const replySchema = pushReplySchema.refine(({ results }) => results.length === entries.length);

    return async (position: Pick<PushRequest, 'since' | 'mark'>, onLeaving?: () => void) => {
      const end = JSON.stringify({ ...position, omitIds: true }).slice(1);
      return call(replySchema, {
        method: 'POST',
        url: '/sync',
        headers: {
          'Content-Type': 'application/json',
          ...(compress && { 'Content-Encoding': 'gzip' }),
        },
        data: compress ? await compress(end) : start + end,
        // Otherwise axios parses the text, to see whether it is JSON.
        transformRequest: [],
        timeout: SILENCE_MS + entries.length * SILENCE_PER_ENTRY_MS,
        onUploadProgress: onLeaving,
      });
    };
  },
  pull: (params: PullQuery) => call(pullEnvelopeSchema, { url: '/sync', params }),
});

export type SyncApi = ReturnType<typeof syncApi>;
