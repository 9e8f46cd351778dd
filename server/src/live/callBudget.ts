import { HOUR_MS } from '@spotting/core/time/durations';
import { count, lt, max, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { liveCalls } from './tables';

const MAX_QUEUE_MS = 8000;
/** A second and a margin, since calls do not arrive as evenly as they leave. */
const SAFE_SECOND_MS = 1100;

/** The source may not be called now. The message names the setting that forbids it. */
export class OverBudget extends Error {}

/**
 * Books calls to the source within the daily caps and the plan's rate, across all copies of the
 * server, and returns the instant at which each may be made. Call it in a transaction.
 */
export async function bookCalls({ db, now, settings }: Context, userId: string, wanted: number) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('live calls'))`);
  const time = now().getTime();
  await db.delete(liveCalls).where(lt(liveCalls.at, new Date(time - 24 * HOUR_MS)));
  const [{ all, own, latest } = { all: 0, own: 0, latest: null }] = await db
    .select({
      all: count(),
      own: count(sql`case when ${liveCalls.userId} = ${userId} then 1 end`),
      latest: max(liveCalls.at),
    })
    .from(liveCalls);

  const gap = Math.ceil(SAFE_SECOND_MS / settings.LIVE_CALLS_PER_SECOND);
  const first = Math.max(time, (latest?.getTime() ?? 0) + gap);
  if (all + wanted > settings.LIVE_CALLS_PER_DAY) throw new OverBudget('LIVE_CALLS_PER_DAY');
  if (own + wanted > settings.LIVE_CALLS_PER_ACCOUNT_PER_DAY) {
    throw new OverBudget('LIVE_CALLS_PER_ACCOUNT_PER_DAY');
  }
  if (first - time > MAX_QUEUE_MS) throw new OverBudget('LIVE_CALLS_PER_SECOND');

  const turns = Array.from({ length: wanted }, (_, index) => first + index * gap);
  await db.insert(liveCalls).values(turns.map((at) => ({ at: new Date(at), userId })));
  return turns;
}
