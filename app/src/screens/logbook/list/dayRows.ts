import { dayOf } from '@spotting/core/entry/entry';
import type { LocalEntry } from '../../../services/logbook/localEntry';

/** The entries on show of one day, which is YYYY-MM-DD. */
export interface Day {
  day: string;
  entries: readonly LocalEntry[];
}

export type DayRow = Day | { entry: LocalEntry; isFirst: boolean; isLast: boolean };

/** The first `limit` entries, and the rest of the last one's day, which its heading counts. */
export function wholeDaysOf(found: readonly LocalEntry[], limit: number): LocalEntry[] {
  const last = found[limit - 1];
  return found.slice(0, last ? endOfDay(found, limit - 1) : limit);
}

function endOfDay(entries: readonly LocalEntry[], from: number): number {
  const day = dayOf(entries[from] as LocalEntry);
  let end = from;
  while (entries[end]?.observedAt.startsWith(day)) end++;
  return end;
}

/** The first `limit` entries under their days. */
export function withDayHeadings(found: readonly LocalEntry[], limit: number): DayRow[] {
  const rows: DayRow[] = [];
  for (let start = 0; start < Math.min(found.length, limit);) {
    const entries = found.slice(start, endOfDay(found, start));
    rows.push({ day: dayOf(found[start] as LocalEntry), entries });
    entries.slice(0, limit - start).forEach((entry, at) => {
      rows.push({ entry, isFirst: at === 0, isLast: at === entries.length - 1 });
    });
    start += entries.length;
  }
  return rows;
}
