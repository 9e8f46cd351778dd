import {
  pullEnvelopeSchema,
  pushReplySchema,
  type PullQuery,
  type PushRequest,
} from '@spotting/core/wire/sync';
import type { ApiClient } from './client';

// Allows a large batch about 45 KB a second.
const timeoutFor = (entryCount: number) => 15_000 + entryCount * 10;

export const syncApi = ({ call }: ApiClient) => ({
  push: (data: PushRequest) =>
    call(
      pushReplySchema.refine((reply) => reply.results.length === data.entries.length),
      { method: 'POST', url: '/sync', data, timeout: timeoutFor(data.entries.length) },
    ),
  pull: (params: PullQuery) =>
    call(pullEnvelopeSchema, { url: '/sync', params, timeout: timeoutFor(params.limit / 4) }),
});

export type SyncApi = ReturnType<typeof syncApi>;
