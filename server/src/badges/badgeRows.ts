import type { BadgeDef, BadgesReply } from '@spotting/core/wire/badges';
import { and, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { badgeDefs, userBadges } from './tables';

const { position, ...definitionColumns } = getTableColumns(badgeDefs);

export const confirmedBadgesOf = (userId: string) =>
  and(eq(userBadges.userId, userId), eq(userBadges.confirmed, true));

export async function readBadges(db: Database, userId: string): Promise<BadgesReply> {
  const definitions = await db.select(definitionColumns).from(badgeDefs).orderBy(position);
  const rows = await db
    .select()
    .from(userBadges)
    .where(eq(userBadges.userId, userId))
    .orderBy(userBadges.earnedAt, userBadges.badgeId);
  const earned = rows.map(({ badgeId, earnedAt }) => ({
    userId,
    badgeId,
    earnedAt: earnedAt.toISOString(),
  }));
  return { definitions, earned };
}

/** The badges that the account's synced entries have not borne out so far. */
export function readUnconfirmed(db: Database, userId: string): Promise<BadgeDef[]> {
  const confirmed = db
    .select({ id: userBadges.badgeId })
    .from(userBadges)
    .where(confirmedBadgesOf(userId));
  return db.select(definitionColumns).from(badgeDefs).where(notInArray(badgeDefs.id, confirmed));
}

/** Never takes anything away: the earliest date stays, and so does a confirmation. */
export async function writeBadges(tx: Database, badges: (typeof userBadges.$inferInsert)[]) {
  if (badges.length === 0) return;
  await tx
    .insert(userBadges)
    .values(badges)
    .onConflictDoUpdate({
      target: [userBadges.userId, userBadges.badgeId],
      set: {
        earnedAt: sql`least(${userBadges.earnedAt}, excluded.earned_at)`,
        confirmed: sql`${userBadges.confirmed} or excluded.confirmed`,
      },
    });
}
