import { memoize } from '../text/memoize';
import { toObservedAt, wallClockAt } from '../time/observedAt';
import { firstFilled, quoted } from './cellText';
import { readDate, type DateOrder, type DateReading } from './dateText';
import type { Layout } from './logbookColumns';
import { readClock, readOffset, splitDateAndTime, type ClockReading } from './timeText';

/** When a row happened, before it is known where, and in which order the file writes dates. */
export interface RowTime {
  dateText: string;
  date: DateReading | undefined;
  clock?: ClockReading;
  /** What the time cell says, when it is not a time. */
  unreadTime?: string;
}

export function createTimeReader({ columns, midnightIsUnknown, isOwnExport }: Layout, now: number) {
  const thisYear = new Date(now).getUTCFullYear();
  const dateOf = memoize((text) => readDate(text, thisYear));
  const clockOf = memoize(readClock);

  return (cells: string[]): RowTime => {
    const timeCell = firstFilled(cells, columns.time);
    const { day: dayInTimeCell, time: timeAfterDay } = splitDateAndTime(timeCell);
    const dateCell = splitDateAndTime(firstFilled(cells, columns.date));
    // A flight that left after midnight has its true day in the time cell.
    const dateText = timeAfterDay && dateOf(dayInTimeCell) ? dayInTimeCell : dateCell.day;
    const date = dateOf(dateText);

    const timeText = timeAfterDay || timeCell || dateCell.time;
    if (!timeText) return { dateText, date };
    const clock = clockOf(timeText);
    if (!clock) return { dateText, date, unreadTime: timeText };
    // Programs that store a plain date as a date and time write midnight after it.
    const isFiller = clock.time === '00:00' && !isOwnExport && (midnightIsUnknown || !timeCell);
    return isFiller ? { dateText, date } : { dateText, date, clock };
  };
}

export function dateProblem({ dateText, date }: RowTime, order: DateOrder | undefined): string {
  if (!dateText) return 'The row has no date.';
  if (!date) return `${quoted(dateText)} is not a real date. Write it like 2024-05-14.`;
  return order
    ? `${quoted(dateText)} is not a real date in the day and month order of this file.`
    : `The file does not settle whether ${quoted(dateText)} has the day or the month first. Choose the order, or write dates like 2024-05-14.`;
}

/** The entry's `observedAt`: local to the place, unless our own export says exactly what it was. */
export function observedAtOf(
  date: string,
  clock: ClockReading | undefined,
  offsetCell: string,
  timeZone: string | undefined,
  { isOwnExport, timesAreUtc }: Layout,
): string {
  const offset = clock?.offset ?? readOffset(offsetCell) ?? (timesAreUtc ? 'Z' : undefined);
  let local = { date, time: clock?.time };
  if (offset && (clock || isOwnExport)) {
    const stated = `${date}T${clock?.time ?? '12:00'}${clock?.seconds || ':00'}${offset}`;
    if (isOwnExport || !timeZone) return stated;
    local = wallClockAt(Date.parse(stated), timeZone);
  }
  const observedAt = toObservedAt(local, timeZone);
  return clock?.seconds
    ? observedAt.slice(0, 16) + clock.seconds + observedAt.slice(19)
    : observedAt;
}
