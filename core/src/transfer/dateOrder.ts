import { DATE_ORDERS, type DateOrder, type DateReading } from './dateText';
import type { RowSource } from './source';

/** A date from the file that could be read in more than one way, and what each way gives. */
export interface DateExample {
  text: string;
  readings: Exclude<DateReading, string>;
}

/** The one order that fits the file's dates, or undefined when the user has to say. */
export function* decideDateOrder(source: RowSource): Generator<number, DateOrder | undefined> {
  let possible: readonly DateOrder[] = DATE_ORDERS;
  const seen = new Set<Exclude<DateReading, string>>();
  for (const { rows } of source()) {
    for (const { words } of rows) {
      const date = words?.[0]?.when.date;
      if (typeof date !== 'object' || seen.has(date)) continue;
      seen.add(date);
      possible = possible.filter((order) => date[order]);
      if (possible.length <= 1) return possible[0];
    }
    yield 0;
  }
  // 05/05/2024 is the same day either way.
  const matters = [...seen].some((date) => new Set(possible.map((order) => date[order])).size > 1);
  return matters ? undefined : possible[0];
}

export const isAmbiguous = (readings: DateExample['readings']): boolean =>
  new Set(Object.values(readings).filter(Boolean)).size > 1;
