import { z } from 'zod';
import { stampSchema } from '../entry/entry';

export const BADGE_CATEGORIES = [
  'logging',
  'fleets',
  'airlines',
  'types',
  'streaks',
  'explorer',
] as const;

const MAX_BADGES_PER_CALL = 500;

export const badgeDefSchema = z.object({
  id: z.string(),
  category: z.enum(BADGE_CATEGORIES),
  /** Any text, since a newer server may know a metric that this app does not. */
  metric: z.string(),
  threshold: z.number(),
  title: z.string(),
});

const earnedBadgeSchema = z.object({ badgeId: z.string().max(64), earnedAt: stampSchema });

export const badgeBackupSchema = z.object({
  earned: z.array(earnedBadgeSchema).max(MAX_BADGES_PER_CALL),
});

export const badgesReplySchema = z.object({
  definitions: z.array(badgeDefSchema),
  earned: z.array(earnedBadgeSchema.extend({ userId: z.string() })),
});

export type BadgeCategory = (typeof BADGE_CATEGORIES)[number];
export type BadgeDef = z.infer<typeof badgeDefSchema>;
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;
export type BadgesReply = z.infer<typeof badgesReplySchema>;
