import { dayOf } from '@spotting/core/entry/entry';
import type { LocalEntry } from '../../services/logbook/localEntry';

/** The entries on show of one day, which is YYYY-MM-DD. */
export interface Day {
  day: string;
  entries: readonly LocalEntry[];
}

export type DayRow = Day | { entry: LocalEntry; isFirst: boolean; isLast: boolean };

/** The first `limit` entries under their days. The last day counts those past the limit too. */
export function withDayHeadings(found: readonly LocalEntry[], limit: number): DayRow[] {
  const rows: DayRow[] = [];
  for (let start = 0, end = 0; start < Math.min(found.length, limit); start = end) {
    const day = dayOf(found[start] as LocalEntry);
    while (found[end]?.observedAt.startsWith(day)) end++;
    const entries = found.slice(start, end);
    rows.push({ day, entries });
    entries.slice(0, limit - start).forEach((entry, at) => {
      rows.push({ entry, isFirst: at === 0, isLast: at === entries.length - 1 });
    });
  }
  return rows;
}
