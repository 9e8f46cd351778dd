import { streaksOf, type Streaks } from '@spotting/core/tally/streaks';
import { wallClockAt } from '@spotting/core/time/observedAt';
import { catalog } from '@spotting/data/catalog';
import type { Account } from '../accounts/tables';
import type { Context } from '../context';
import { readTally, countPushesOf } from './countPushes';

/** From the synced entries. Today is the home airport's, or with none UTC's. */
export async function readStreaks({ db, now }: Context, account: Account): Promise<Streaks> {
  await countPushesOf(db, account.id);
  const { days } = await readTally(db, account.id);
  const timeZone = catalog.airport(account.homeAirportIcao ?? '')?.timeZone ?? 'UTC';
  return streaksOf(
    days.map(([day]) => day),
    wallClockAt(now().getTime(), timeZone).date,
  );
}
