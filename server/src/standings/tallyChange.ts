import type { BadgeTally } from '@spotting/core/badges/metrics';
import { dayOf, type Entry } from '@spotting/core/entry/entry';
import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { dayBeginsAfter } from './dueChanges';
import { tallyChanges } from './tables';

/** Entries by key, as stored. In a change a count may be negative. None is 0. */
export type Counts = [key: string, count: number][];

const LISTS = ['kinds', 'airlines', 'aircraftTypes', 'airports', 'days'] as const;

export type StoredTally = Record<(typeof LISTS)[number], Counts>;
export type TallyChange = StoredTally & { registrations: Counts };

const eachList = (make: (name: keyof StoredTally) => Counts) =>
  Object.fromEntries(LISTS.map((name) => [name, make(name)])) as StoredTally;

export const EMPTY_TALLY = eachList(() => []);

function combine(base: Counts, other: Counts, sign: 1 | -1): Counts {
  if (other.length === 0) return base;
  const sums = new Map(base);
  for (const [key, count] of other) sums.set(key, (sums.get(key) ?? 0) + sign * count);
  return [...sums].filter(([, count]) => count !== 0);
}

function countsOf(entries: Iterable<Entry>): TallyChange {
  const tally = new LogbookTally(entries);
  const registrations: Counts = [];
  tally.registrations.forEach((seen, key) => registrations.push([key, seen.spotted + seen.flown]));
  const kinds = Object.entries(tally.entries).filter(([, count]) => count > 0);
  return { ...eachList((name) => (name === 'kinds' ? kinds : [...tally[name]])), registrations };
}

export const withChange = (tally: StoredTally, change: TallyChange): StoredTally =>
  eachList((name) => combine(tally[name], change[name], 1));

interface Pushed {
  change: TallyChange;
  pushedAt: Date;
}

// A push of this many aircraft is worth its own queries, and adding to it would copy it each time.
const JOIN_UP_TO_AIRCRAFT = 500;

const onlyAdds = (change: TallyChange) =>
  Object.values(change).every((counts) => counts.every(([, count]) => count > 0));

/**
 * Joins each push that only adds to the one before it. No count peaks between the two, so no badge
 * is missed, and a day of single sightings is counted in a few queries.
 */
export function joinAdditions(pushes: Pushed[]): Pushed[] {
  const joined: Pushed[] = [];
  for (const { change, pushedAt } of pushes) {
    const last = joined.at(-1);
    if (last && last.change.registrations.length < JOIN_UP_TO_AIRCRAFT && onlyAdds(change)) {
      const registrations = combine(last.change.registrations, change.registrations, 1);
      last.change = { ...withChange(last.change, change), registrations };
      last.pushedAt = pushedAt;
    } else {
      joined.push({ change, pushedAt });
    }
  }
  return joined;
}

export const toBadgeTally = (tally: StoredTally): BadgeTally => ({
  entries: { spotted: 0, flown: 0, ...Object.fromEntries(tally.kinds) },
  airlines: new Map(tally.airlines),
  aircraftTypes: new Map(tally.aircraftTypes),
  airports: new Map(tally.airports),
  days: new Map(tally.days),
});

/** The steps on days that have not begun, by when each begins. */
function daysToCome(before: Entry[], after: Entry[], now: Date): Map<number, Counts> {
  const beginOf = dayBeginsAfter(now);
  const steps = new Map<number, Counts>();
  const note = (sign: 1 | -1) => (entry: Entry) => {
    const begins = !entry.deletedAt && beginOf(entry);
    if (begins) steps.set(begins, combine(steps.get(begins) ?? [], [[dayOf(entry), 1]], sign));
  };
  before.forEach(note(-1));
  after.forEach(note(1));
  return steps;
}

async function writeChange(tx: Database, userId: string, pushedAt: Date, change: TallyChange) {
  if (Object.values(change).every((counts) => counts.length === 0)) return;
  await tx.insert(tallyChanges).values({ userId, pushedAt, json: JSON.stringify(change) });
}

/** One row for each such moment, so that an entry deleted before its day never counts for it. */
async function putOff(tx: Database, userId: string, until: Date, steps: Counts) {
  const [waiting] = await tx
    .delete(tallyChanges)
    .where(and(eq(tallyChanges.userId, userId), eq(tallyChanges.pushedAt, until)))
    .returning();
  const days = combine(waiting ? (JSON.parse(waiting.json) as TallyChange).days : [], steps, 1);
  await writeChange(tx, userId, until, { ...EMPTY_TALLY, registrations: [], days });
}

/**
 * All that a push does for the standings: one row, and none if no count has changed. An entry that
 * is dated ahead counts at once, but its day waits in a row that is dated for when it begins.
 */
export async function recordTallyChange(
  tx: Database,
  userId: string,
  { held, changed }: Record<'held' | 'changed', ReadonlyMap<string, Entry>>,
  pushedAt: Date,
): Promise<void> {
  const replaced = [...held.values()].filter(({ id }) => changed.has(id));
  const written = [...changed.values()];
  const [before, after] = [countsOf(replaced), countsOf(written)];
  const change: TallyChange = {
    ...eachList((name) => combine(after[name], before[name], -1)),
    registrations: combine(after.registrations, before.registrations, -1),
  };
  for (const [begins, steps] of daysToCome(replaced, written, pushedAt)) {
    change.days = combine(change.days, steps, -1);
    await putOff(tx, userId, new Date(begins), steps);
  }
  await writeChange(tx, userId, pushedAt, change);
}
