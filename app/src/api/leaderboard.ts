import { doneSchema } from '@spotting/core/wire/accounts';
import { leaderboardSchema, type LeaderboardTab } from '@spotting/core/wire/leaderboard';
import type { ApiClient } from './client';

export const leaderboardApi = ({ call }: ApiClient) => ({
  read: (tab: LeaderboardTab) => call(leaderboardSchema, { url: '/leaderboard', params: { tab } }),
  report: (userId: string) =>
    call(doneSchema, { method: 'PUT', url: `/leaderboard/${userId}/report` }),
});
