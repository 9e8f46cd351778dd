import { dayOf, type Entry } from '@spotting/core/entry/entry';
import { MINUTE_MS } from '@spotting/core/time/durations';
import { utcOffsetOf } from '@spotting/core/time/observedAt';
import { and, eq, lte } from 'drizzle-orm';
import { tallyChanges } from './tables';

/** A push that another copy stamped a little ahead of this one's clock is still due. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Every real UTC offset is a multiple of this, and made-up ones must not each cost a row. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

const dueBy = (now: Date) => new Date(now.getTime() + CLOCK_TOLERANCE_MS);

/** The changes that can be counted now: everyone's, or one account's. */
export const isDue = (now: Date, userId?: string) =>
  and(lte(tallyChanges.pushedAt, dueBy(now)), userId ? eq(tallyChanges.userId, userId) : undefined);

/** Gives the instant at which an entry's day begins at its place, unless it has begun. */
export function dayBeginsAfter(now: Date): (entry: Entry) => number | undefined {
  const todayInUtc = now.toISOString().slice(0, 10);
  return (entry) => {
    if (entry.observedAt < todayInUtc) return undefined;
    const begins = Date.parse(`${dayOf(entry)}T00:00:00${utcOffsetOf(entry.observedAt)}`);
    if (begins <= dueBy(now).getTime()) return undefined;
    return Math.ceil(begins / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  };
}
