import {
  pullEnvelopeSchema,
  pushReplySchema,
  type PullQuery,
  type PushRequest,
} from '@spotting/core/wire/sync';
import { SILENCE_MS, type ApiClient } from './client';
import { gzipBody } from './gzipBody';

/** Less than this fits one packet as it is. */
const COMPRESS_FROM_LENGTH = 1000;
/** A large batch is also silent while it waits in the system's buffers, and on the server. */
const SILENCE_PER_ENTRY_MS = 2;

export const syncApi = ({ call }: ApiClient) => ({
  async push(request: PushRequest) {
    const count = request.entries.length;
    const json = JSON.stringify(request);
    const isLarge = json.length >= COMPRESS_FROM_LENGTH;
    return call(
      pushReplySchema.refine((reply) => reply.results.length === count),
      {
        method: 'POST',
        url: '/sync',
        headers: {
          'Content-Type': 'application/json',
          ...(isLarge && { 'Content-Encoding': 'gzip' }),
        },
        data: isLarge ? await gzipBody(json) : json,
        // Otherwise axios parses the text, to see whether it is JSON.
        transformRequest: [],
        timeout: SILENCE_MS + count * SILENCE_PER_ENTRY_MS,
      },
    );
  },
  pull: (params: PullQuery) => call(pullEnvelopeSchema, { url: '/sync', params }),
});

export type SyncApi = ReturnType<typeof syncApi>;
