import {
  LEADERBOARD_LENGTH,
  RANKED_FIGURE,
  type Leaderboard,
  type LeaderboardRow,
  type LeaderboardTab,
} from '@spotting/core/wire/leaderboard';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Account } from '../accounts/tables';
import type { Context } from '../context';
import { countPushesOf } from '../standings/countPushes';
import { isDue } from '../standings/dueChanges';

type Reading = {
  /** A push of the reader's is not yet in these figures. Other accounts' are counted later. */
  stale: boolean;
  top: Omit<LeaderboardRow, 'rank'>[] | null;
  /** The accounts whose names the reader has reported. */
  hidden: string[] | null;
  mine: Omit<LeaderboardRow, 'rank' | 'userId' | 'displayName'> | null;
  ahead: number;
};

const FIGURES = sql.raw(
  Object.values(RANKED_FIGURE)
    .map((figure) => `${toSnakeCase(figure)} as "${figure}"`)
    .join(', '),
);

const HIDDEN_NAME = { displayName: 'Hidden name', isHidden: true };
const NOTHING_SYNCED = { aircraftCount: 0, airlineCount: 0, bestStreak: 0, badgeCount: 0 };

/** One statement, so that all of it comes from one moment and in one round trip. */
async function read({ db, now }: Context, userId: string, tab: LeaderboardTab): Promise<Reading> {
  const ranked = sql.identifier(toSnakeCase(RANKED_FIGURE[tab]));
  const { rows } = await db.execute<Reading>(sql`
    select
      exists (select from tally_changes where ${isDue(now(), userId)}) as stale,
      (select json_agg(top) from (
        select user_id as "userId", ${FIGURES},
          (select display_name from users where id = user_id) as "displayName"
        from standings
        where aircraft_count > 0 or best_streak > 0 or badge_count > 0
        order by ${ranked} desc, user_id
        limit ${LEADERBOARD_LENGTH}
      ) as top) as top,
      (select json_agg(subject_id) from name_reports where user_id = ${userId}) as hidden,
      (select to_json(mine) from (
        select ${FIGURES} from standings where user_id = ${userId}
      ) as mine) as mine,
      (select count(*)::int from standings
        where ${ranked} > coalesce((select ${ranked} from standings where user_id = ${userId}), 0)
      ) as ahead`);
  return rows[0] as Reading;
}

export async function readLeaderboard(
  context: Context,
  { id: userId, displayName }: Account,
  tab: LeaderboardTab,
): Promise<Leaderboard> {
  let reading = await read(context, userId, tab);
  if (reading.stale) {
    await countPushesOf(context, userId);
    reading = await read(context, userId, tab);
  }

  const figure = RANKED_FIGURE[tab];
  const hidden = new Set(reading.hidden);
  let rank = 0;
  const rows = (reading.top ?? []).map((row, place, top) => {
    if (row[figure] !== top[place - 1]?.[figure]) rank = place + 1;
    return { rank, ...row, ...(hidden.has(row.userId) && HIDDEN_NAME) };
  });
  const me = { rank: reading.ahead + 1, userId, displayName, ...(reading.mine ?? NOTHING_SYNCED) };
  return { rows, me };
}
