import { memoize } from '../../text/memoize';
import { quoted } from '../cellText';
import { readDate, readPeriod, type DateOrder, type DateReading } from '../dateText';
import { readClock, splitDateAndTime, type ClockReading } from '../timeText';

/** When a row happened, before it is known where, and in which order the file writes dates. */
export interface RowTime {
  dateText: string;
  date: DateReading | undefined;
  /** The text does not name one whole day, so `date` is a guess. */
  isRough?: boolean;
  clock?: ClockReading;
  /** What the time cell says, when it is not a time. */
  unreadTime?: string;
}

export interface TimeHabits {
  isOwnExport?: boolean;
  /** myFlightradar24 writes 00:00:00 for a time that is not known. */
  midnightIsUnknown?: boolean;
  timesAreUtc?: boolean;
}

/** A function that reads a row's date and time, either of which may hold both. */
export function createTimeReader(now: number, habits: TimeHabits = {}) {
  const thisYear = new Date(now).getUTCFullYear();
  const dayOf = memoize((dateText): RowTime => {
    const date = readDate(dateText, thisYear);
    const period = date ? undefined : readPeriod(dateText, thisYear);
    return { dateText, date: date ?? period, isRough: period !== undefined };
  });
  const clockOf = memoize((text) => {
    const clock = readClock(text);
    return clock && habits.timesAreUtc ? { ...clock, offset: clock.offset ?? 'Z' } : clock;
  });

  return (dateCell: string, timeCell: string): RowTime => {
    const inTimeCell = splitDateAndTime(timeCell);
    const inDateCell = splitDateAndTime(dateCell);
    // A flight that left after midnight has its true day in the time cell.
    const hasOwnDay = inTimeCell.time && dayOf(inTimeCell.day).date;
    const day = dayOf(hasOwnDay ? inTimeCell.day : inDateCell.day);

    const timeText = inTimeCell.time || timeCell || inDateCell.time;
    if (!timeText) return day;
    const clock = clockOf(timeText);
    if (!clock) return { ...day, unreadTime: timeText };
    // Programs that store a plain date as a date and time write midnight after it.
    const isFiller =
      clock.time === '00:00' && !habits.isOwnExport && (habits.midnightIsUnknown || !timeCell);
    return isFiller ? day : { dateText: day.dateText, date: day.date, isRough: day.isRough, clock };
  };
}

export function dateProblem({ dateText, date }: RowTime, order: DateOrder | undefined): string {
  if (!dateText) return 'The row has no date.';
  if (!date) return `${quoted(dateText)} is not a real date. Write it like 2024-05-14.`;
  return order
    ? `${quoted(dateText)} is not a real date in the day and month order of this file.`
    : `The file does not settle whether ${quoted(dateText)} has the day or the month first. Choose the order, or write dates like 2024-05-14.`;
}
