import { offsetAtInstant, offsetAtWallClock } from './zoneOffset';

const NOON = '12:00';

/** What a calendar and a clock at the place show. */
export interface WallClock {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm, or absent when it is unknown. */
  time?: string;
}

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

/** "+05:30" as minutes east of UTC. */
export const zoneMinutes = (offset: string): number =>
  (offset.startsWith('-') ? -1 : 1) * (Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4)));

export function formatOffset(minutes: number): string {
  const size = Math.abs(minutes);
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/**
 * The `observedAt` of a wall clock in an IANA zone. No time means local noon, and no zone means
 * the phone's. A date or time that is not real gives a value that the entry's check refuses.
 */
export function toObservedAt({ date, time }: WallClock, timeZone?: string): string {
  const local = `${date}T${time || NOON}:00`;
  const wallClock = Date.parse(`${local}Z`);
  if (Number.isNaN(wallClock)) return local;
  return local + formatOffset(offsetAtWallClock(wallClock, timeZone));
}

/** The date and time that an entry shows, the same on every device. */
export function wallClockOf(entry: { observedAt: string; dateOnly?: boolean }): WallClock {
  const date = entry.observedAt.slice(0, 10);
  return entry.dateOnly ? { date } : { date, time: entry.observedAt.slice(11, 16) };
}

/** The UTC offset that an `observedAt` carries, such as `-07:00`. */
export const utcOffsetOf = (observedAt: string): string =>
  observedAt.endsWith('Z') ? '+00:00' : observedAt.slice(-6);

/** What the clocks of a zone show at an instant, such as `Date.now()`. No zone means the phone's. */
export function wallClockAt(instant: number, timeZone?: string): Required<WallClock> {
  const shifted = new Date(instant + offsetAtInstant(instant, timeZone) * 60_000).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export const wallClockNow = (timeZone?: string): Required<WallClock> =>
  wallClockAt(Date.now(), timeZone);

/** The `observedAt` of an instant, to the minute. It is right in the hour that a clock repeats. */
export function observedAtInstant(instant: number, timeZone?: string): string {
  const { date, time } = wallClockAt(instant, timeZone);
  return `${date}T${time}:00${formatOffset(offsetAtInstant(instant, timeZone))}`;
}
