import { badgesReached } from '@spotting/core/badges/evaluate';
import { bestStreakOf } from '@spotting/core/tally/streaks';
import { catalog } from '@spotting/data/catalog';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { lockAccount } from '../accounts/accountRows';
import { confirmedBadgesOf, readUnconfirmed, writeBadges } from '../badges/badgeRows';
import { userBadges } from '../badges/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { turnsByKey } from '../http/turnsByKey';
import { countAircraft, readFleetShares } from './countedAircraft';
import { isDue } from './dueChanges';
import { standings, tallies, tallyChanges } from './tables';
import {
  EMPTY_TALLY,
  joinAdditions,
  toBadgeTally,
  withChange,
  type StoredTally,
  type TallyChange,
} from './tallyChange';

/** About one large push. It keeps the account's lock and a connection for a moment only. */
const BYTES_PER_PART = 100_000;

/** So that however many wait for an account, they take one connection between them. */
const inTurn = turnsByKey();

/** Runs `work` in one server copy at a time, unless the account has been deleted. */
export function withAccountLock<Result>(
  db: Database,
  userId: string,
  work: (tx: Database) => Promise<Result>,
): Promise<Result | undefined> {
  return inTurn(userId, () =>
    db.transaction(async (tx) => ((await lockAccount(tx, userId)) ? work(tx) : undefined)),
  );
}

async function readTally(db: Database, userId: string): Promise<StoredTally> {
  const [row] = await db.select().from(tallies).where(eq(tallies.userId, userId));
  return row ? (JSON.parse(row.json) as StoredTally) : EMPTY_TALLY;
}

/** Sets the given figures, and counts the badges afresh. */
export async function writeStanding(
  tx: Database,
  userId: string,
  figures: PgUpdateSetSource<typeof standings>,
): Promise<void> {
  await tx.insert(standings).values({ userId }).onConflictDoNothing();
  await tx
    .update(standings)
    .set({ ...figures, badgeCount: tx.$count(userBadges, confirmedBadgesOf(userId)) })
    .where(eq(standings.userId, userId));
}

function takeOldestChanges(tx: Database, userId: string, now: Date) {
  const isOwn = isDue(now, userId);
  const oldest = sql`(
    select id from (
      select id, sum(octet_length(json)) over (order by id) - octet_length(json) as bytes_before
      from tally_changes where ${isOwn}
    ) as waiting where bytes_before < ${BYTES_PER_PART})`;
  return tx
    .delete(tallyChanges)
    .where(and(isOwn, inArray(tallyChanges.id, oldest)))
    .returning();
}

/** Says whether more may be waiting. */
async function applyChanges(tx: Database, userId: string, now: Date): Promise<boolean> {
  const changes = await takeOldestChanges(tx, userId, now);
  if (changes.length === 0) return false;

  let tally = await readTally(tx, userId);
  let candidates = await readUnconfirmed(tx, userId);
  let aircraftGained = 0;
  const pushes = changes
    .sort((a, b) => a.id - b.id)
    .map(({ json, pushedAt }) => ({ change: JSON.parse(json) as TallyChange, pushedAt }));
  // Push by push, so that a badge is earned even if a later push took its entries away.
  for (const { change, pushedAt } of joinAdditions(pushes)) {
    tally = withChange(tally, change);
    const { gained, inFleets } = await countAircraft(tx, userId, change.registrations);
    aircraftGained += gained;

    const fleets = inFleets ? await readFleetShares(tx, userId) : [];
    const reached = badgesReached(candidates, { tally: toBadgeTally(tally), fleets, catalog });
    candidates = candidates.filter((badge) => !reached.includes(badge));
    await writeBadges(
      tx,
      reached.map(({ id }) => ({ userId, badgeId: id, earnedAt: pushedAt, confirmed: true })),
    );
  }

  const json = JSON.stringify(tally);
  await tx
    .insert(tallies)
    .values({ userId, json })
    .onConflictDoUpdate({ target: tallies.userId, set: { json: sql`excluded.json` } });
  await writeStanding(tx, userId, {
    aircraftCount: sql`${standings.aircraftCount} + ${aircraftGained}`,
    airlineCount: tally.airlines.length,
    bestStreak: bestStreakOf(tally.days.map(([day]) => day)),
  });
  return changes.reduce((bytes, one) => bytes + Buffer.byteLength(one.json), 0) >= BYTES_PER_PART;
}

export const countSomePushes = ({ db, now }: Context, userId: string) =>
  withAccountLock(db, userId, (tx) => applyChanges(tx, userId, now()));

/** Brings one account's counts, badges and standing up to its last push. */
export async function countPushesOf(context: Context, userId: string): Promise<void> {
  if ((await context.db.$count(tallyChanges, isDue(context.now(), userId))) === 0) return;
  while (await countSomePushes(context, userId));
}
