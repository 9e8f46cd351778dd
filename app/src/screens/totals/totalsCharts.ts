import type { Entry } from '@spotting/core/entry/entry';
import {
  countsByPeriod,
  mostLogged,
  type Counts,
  type RankedField,
} from '@spotting/core/tally/totals';
import dayjs from 'dayjs';
import { codeLabel } from '../../components/entries/entryLines';
import type { EntryFilter } from '../../services/logbook/entryFilter';

const TOP = 5;
const NONE: Counts = { entries: 0, newAircraft: 0 };

type Days = ReadonlyMap<string, Counts>;

export interface Bar {
  label: string;
  entries: number;
  newAircraft?: number;
  /** Shows the bar's entries in the Logbook. */
  filter: Partial<EntryFilter>;
}

const daysOf = (year: string) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** Each year that has entries, the latest first. */
export const yearBars = (days: Days): Bar[] =>
  [...countsByPeriod(days, (day) => day.slice(0, 4))]
    .reverse()
    .map(([year, counts]) => ({ label: year, ...counts, filter: daysOf(year) }));

/** Back from the last month with entries to the first: at most that year or, with none, twelve. */
export function monthBars(days: Days, year = ''): Bar[] {
  const months = countsByPeriod(days, (day) =>
    day.startsWith(year) ? day.slice(0, 7) : undefined,
  );
  const last = [...months.keys()].at(-1);
  if (!last) return [];
  const [first] = countsByPeriod(days, (day) => day.slice(0, 7)).keys();
  const sinceFirst = dayjs(`${last}-01`).diff(`${first}-01`, 'month') + 1;
  const length = Math.min(sinceFirst, year ? Number(last.slice(5)) : 12);
  return Array.from({ length }, (_, back) => {
    const start = dayjs(`${last}-01`).subtract(back, 'month');
    const month = start.format('YYYY-MM');
    const filter = { from: `${month}-01`, to: `${month}-${start.daysInMonth()}` };
    return { label: start.format('MMM YYYY'), ...(months.get(month) ?? NONE), filter };
  });
}

/** The most logged of a year, or with none of the whole logbook. */
export function topBars(entries: readonly Entry[], field: RankedField, year?: string): Bar[] {
  const within = year ? entries.filter(({ observedAt }) => observedAt.startsWith(year)) : entries;
  return mostLogged(within, field, TOP).map(([code, count]) => ({
    label: codeLabel(field, code),
    entries: count,
    filter: { [field]: code, ...(year && daysOf(year)) },
  }));
}

/** A year beside the one before. A year under way is set against the same part of the last. */
export function compareYears(days: Days, year: string, today: string) {
  const lastYear = String(Number(year) - 1);
  const isUnderWay = today.startsWith(year);
  const lastDay = lastYear + (isUnderWay ? today.slice(4) : '-12-31');
  const years = countsByPeriod(days, (day) =>
    day <= lastDay || day.startsWith(year) ? day.slice(0, 4) : undefined,
  );
  return {
    lastYear,
    isUnderWay,
    now: years.get(year) ?? NONE,
    before: years.get(lastYear) ?? NONE,
  };
}
