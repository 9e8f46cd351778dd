import { badgesReplySchema, type EarnedBadge } from '@spotting/core/wire/badges';
import type { ApiClient } from './client';

export const badgesApi = ({ call }: ApiClient) => ({
  read: () => call(badgesReplySchema, { url: '/badges' }),
  backUp: (earned: EarnedBadge[]) =>
    call(badgesReplySchema, { method: 'PUT', url: '/badges', data: { earned } }),
});

export type BadgesApi = ReturnType<typeof badgesApi>;
