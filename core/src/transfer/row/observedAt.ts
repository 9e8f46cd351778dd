import { toObservedAt, utcOffsetOf, wallClockAt, type WallClock } from '../../time/observedAt';
import type { RowWords } from '../source';
import { readOffset } from '../timeText';

/** `toObservedAt`, which works out the offset once for a run of rows from one day and zone. */
function createLocalClock() {
  let day: { date: string; timeZone?: string; offset?: string } = { date: '' };
  return (local: WallClock, timeZone: string | undefined): string => {
    const { date, time = '12:00' } = local;
    if (date !== day.date || timeZone !== day.timeZone) {
      day = { date, timeZone };
    } else if (day.offset === undefined) {
      const [first, last] = ['00:00', '23:59'].map((end) =>
        utcOffsetOf(toObservedAt({ date, time: end }, timeZone)),
      );
      day.offset = first === last ? first : '';
    }
    return day.offset ? `${date}T${time}:00${day.offset}` : toObservedAt(local, timeZone);
  };
}

/** A function that gives a row's `observedAt`: local to the place, unless our own export states it. */
export function createObservedAt() {
  const localClock = createLocalClock();
  return (
    date: string,
    { when: { clock }, utcOffset, isExact }: RowWords,
    timeZone: string | undefined,
  ): string => {
    const offset = (utcOffset && readOffset(utcOffset)) || clock?.offset;
    let local = { date, time: clock?.time };
    if (offset && (clock || isExact)) {
      const stated = `${date}T${clock?.time ?? '12:00'}${clock?.seconds || ':00'}${offset}`;
      if (isExact || !timeZone) return stated;
      local = wallClockAt(Date.parse(stated), timeZone);
    }
    const observedAt = localClock(local, timeZone);
    return clock?.seconds
      ? observedAt.slice(0, 16) + clock.seconds + observedAt.slice(19)
      : observedAt;
  };
}
