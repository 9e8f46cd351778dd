import { aircraftKeyOf } from '../entry/aircraft';
import type { Entry } from '../entry/entry';
import { UNLISTED } from '../reference/records';

export interface Counts {
  entries: number;
  /** Aircraft seen for the first time. */
  newAircraft: number;
}

/** The counts of each day that has entries, by YYYY-MM-DD, oldest first. */
export function countsByDay(newestFirst: readonly Entry[]): Map<string, Counts> {
  const days = new Map<string, Counts>();
  const seen = new Set<string>();
  let day = '-';
  let counts: Counts = { entries: 0, newAircraft: 0 };
  for (let at = newestFirst.length - 1; at >= 0; at--) {
    const entry = newestFirst[at] as Entry;
    if (!entry.observedAt.startsWith(day)) {
      day = entry.observedAt.slice(0, 10);
      days.set(day, (counts = { entries: 0, newAircraft: 0 }));
    }
    counts.entries++;
    const key = aircraftKeyOf(entry);
    if (key !== undefined && seen.size < seen.add(key).size) counts.newAircraft++;
  }
  return days;
}

/** Adds days up into the periods that `periodOf` names, leaving out those that it gives none. */
export function countsByPeriod(
  days: ReadonlyMap<string, Counts>,
  periodOf: (day: string) => string | undefined,
): Map<string, Counts> {
  const periods = new Map<string, Counts>();
  days.forEach(({ entries, newAircraft }, day) => {
    const period = periodOf(day);
    if (period === undefined) return;
    const total = periods.get(period) ?? { entries: 0, newAircraft: 0 };
    total.entries += entries;
    total.newAircraft += newAircraft;
    periods.set(period, total);
  });
  return periods;
}

export const RANKED_FIELDS = ['aircraftTypeCode', 'airlineId', 'airportIcao'] as const;
export type RankedField = (typeof RANKED_FIELDS)[number];

/** The codes that most entries have in a field, with their counts. Unlisted ones are not ranked. */
export function mostLogged(
  entries: readonly Entry[],
  field: RankedField,
  limit: number,
): [code: string, entries: number][] {
  const counts = new Map<string, number>();
  for (let at = 0; at < entries.length; at++) {
    const code = (entries[at] as Entry)[field];
    if (code && code !== UNLISTED) counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).slice(0, limit);
}
