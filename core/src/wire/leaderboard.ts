import { z } from 'zod';

export const LEADERBOARD_TABS = ['aircraft', 'airlines', 'streak', 'badges'] as const;
export const LEADERBOARD_LENGTH = 100;

export const leaderboardQuerySchema = z.object({
  tab: z
    .enum(LEADERBOARD_TABS, `The tab is one of ${LEADERBOARD_TABS.join(', ')}.`)
    .default('aircraft'),
});

const leaderboardRowSchema = z.object({
  rank: z.number().describe('Equal figures share a rank: 1, 2, 2, 4.'),
  userId: z.string(),
  displayName: z.string(),
  isHidden: z.boolean().optional().describe('The caller reported this name, so it is not given.'),
  aircraftCount: z.number(),
  airlineCount: z.number(),
  bestStreak: z.number(),
  badgeCount: z.number(),
});

export const leaderboardSchema = z.object({
  rows: z.array(leaderboardRowSchema),
  me: leaderboardRowSchema,
});

export type LeaderboardTab = (typeof LEADERBOARD_TABS)[number];
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;

/** The figure that each tab ranks by. */
export const RANKED_FIGURE = {
  aircraft: 'aircraftCount',
  airlines: 'airlineCount',
  streak: 'bestStreak',
  badges: 'badgeCount',
} as const satisfies Record<LeaderboardTab, keyof LeaderboardRow>;
