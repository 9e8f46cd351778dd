import { badgesReached } from '@spotting/core/badges/evaluate';
import { dayOf, type Entry } from '@spotting/core/entry/entry';
import { LogbookTally } from '@spotting/core/tally/logbookTally';
import type { BadgeDef, EarnedBadge } from '@spotting/core/wire/badges';
import { catalog } from '@spotting/data/catalog';
import type { Account } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { readFleetShares } from '../standings/countedAircraft';
import { countPushesOf, withAccountLock, writeStanding } from '../standings/countPushes';
import { dayBeginsAfter } from '../standings/dueChanges';
import { readPage } from '../sync/entryRows';
import { readHead } from '../sync/history';
import { readBadges, writeBadges } from './badgeRows';

const ENTRIES_PER_PAGE = 5000;

/** Counts deleted entries too: one may have earned a badge and been deleted before it synced. */
async function reachedByAllEverSynced(
  tx: Database,
  userId: string,
  claimed: BadgeDef[],
  now: Date,
) {
  const tally = new LogbookTally();
  const isDatedAhead = dayBeginsAfter(now);
  const upTo = (await readHead(tx, userId)).seq;
  for (let after = 0; after < upTo;) {
    const page = await readPage(tx, userId, { after, upTo, limit: ENTRIES_PER_PAGE });
    for (const entry of JSON.parse(page.json) as Entry[]) {
      tally.add({ ...entry, deletedAt: undefined });
      if (isDatedAhead(entry)) tally.days.delete(dayOf(entry));
    }
    after = page.readUpTo;
  }
  const fleets = await readFleetShares(tx, userId, [...tally.registrations.keys()]);
  return badgesReached(claimed, { tally, fleets, catalog });
}

/** Keeps the badges that a phone has earned. Ids that this server does not define are left out. */
export async function backUpBadges(context: Context, account: Account, sent: EarnedBadge[]) {
  const { db, now } = context;
  const userId = account.id;
  // A phone's clock may be wrong, and no badge is older than its account.
  const believed = (stamp: string) =>
    Math.min(Math.max(Date.parse(stamp), account.createdAt.getTime()), now().getTime());
  const dates = new Map<string, number>();
  for (const { badgeId, earnedAt } of sent) {
    dates.set(badgeId, Math.min(believed(earnedAt), dates.get(badgeId) ?? Infinity));
  }

  await countPushesOf(context, userId);
  await withAccountLock(db, userId, async (tx) => {
    const { definitions, earned } = await readBadges(tx, userId);
    const claimed = definitions.filter(({ id }) => dates.has(id));
    // Each badge is new once, so an account's logbook is reread at most once a badge.
    const news = claimed.filter(({ id }) => !earned.some(({ badgeId }) => badgeId === id));
    const borneOut = news.length > 0 ? await reachedByAllEverSynced(tx, userId, news, now()) : [];
    await writeBadges(
      tx,
      claimed.map((badge) => ({
        userId,
        badgeId: badge.id,
        earnedAt: new Date(dates.get(badge.id) as number),
        confirmed: borneOut.includes(badge),
      })),
    );
    if (borneOut.length > 0) await writeStanding(tx, userId, {});
  });
}
