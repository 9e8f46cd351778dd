import { leaderboardQuerySchema, leaderboardSchema } from '@spotting/core/wire/leaderboard';
import type { Routes } from '../http/routes';
import { readLeaderboard } from './readLeaderboard';

export const leaderboardRoutes: Routes = (app, context) => {
  app.get(
    '/leaderboard',
    {
      config: { access: 'pro' },
      schema: {
        summary: "The top 100, and the caller's own rank",
        querystring: leaderboardQuerySchema,
        response: { 200: leaderboardSchema },
      },
    },
    ({ account, query }) => readLeaderboard(context, account, query.tab),
  );
};
