import { dayOf } from '@spotting/core/entry/entry';
import type { LocalEntry } from '../../services/logbook/localEntry';

/** A day's heading, as YYYY-MM-DD, or an entry. */
export type DayRow = string | LocalEntry;

export function withDayHeadings(entries: readonly LocalEntry[]): DayRow[] {
  const rows: DayRow[] = [];
  let heading: string | undefined;
  for (const entry of entries) {
    if (dayOf(entry) !== heading) rows.push((heading = dayOf(entry)));
    rows.push(entry);
  }
  return rows;
}
