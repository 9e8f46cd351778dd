import { BADGE_CATEGORIES } from '@spotting/core/wire/badges';
import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

export const badgeDefs = pgTable('badge_defs', {
  id: text().primaryKey(),
  category: text({ enum: BADGE_CATEGORIES }).notNull(),
  metric: text().notNull(),
  threshold: integer().notNull(),
  title: text().notNull(),
  position: integer().notNull(),
});

export const userBadges = pgTable(
  'user_badges',
  {
    userId: ownerId(),
    badgeId: text()
      .notNull()
      .references(() => badgeDefs.id),
    earnedAt: instant().notNull(),
    /** Synced entries bear it out. Only such a badge counts on the leaderboard. */
    confirmed: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.badgeId] })],
);
