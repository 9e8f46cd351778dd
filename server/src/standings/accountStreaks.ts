import { streaksOf, type Streaks } from '@spotting/core/tally/streaks';
import { wallClockAt } from '@spotting/core/time/observedAt';
import { catalog } from '@spotting/data/catalog';
import { sql } from 'drizzle-orm';
import type { Account } from '../accounts/tables';
import type { Context } from '../context';
import { isDue } from './dueChanges';

/**
 * From the synced entries. Today is the home airport's, or with none UTC's. The days of pushes that
 * wait to be counted are added here, so that signing in never waits for that.
 */
export async function readStreaks({ db, now }: Context, account: Account): Promise<Streaks> {
  const { rows } = await db.execute<{ day: string }>(sql`
    select step ->> 0 as day
    from (
      select json from tallies where user_id = ${account.id}
      union all select json from tally_changes where ${isDue(now(), account.id)}
    ) as parts, json_array_elements(parts.json::json -> 'days') as step
    group by day having sum((step ->> 1)::int) > 0`);
  const timeZone = catalog.airport(account.homeAirportIcao ?? '')?.timeZone ?? 'UTC';
  const days = rows.map(({ day }) => day);
  // Each of these days has begun where it was logged, which may be ahead of home.
  const atHome = wallClockAt(now().getTime(), timeZone).date;
  return streaksOf(
    days,
    days.reduce((latest, day) => (day > latest ? day : latest), atHome),
  );
}
