import { DAY_MS } from '../time/durations';

export interface Streaks {
  current: number;
  best: number;
}

const dayNumber = (day: string) => Date.parse(day) / DAY_MS;

function runsOf(days: Iterable<string>, yesterday: number): Streaks {
  let best = 0;
  let run = 0;
  let last = -Infinity;
  for (const day of Float64Array.from(days, dayNumber).sort()) {
    run = day === last + 1 ? run + 1 : 1;
    last = day;
    best = Math.max(best, run);
  }
  return { current: last >= yesterday ? run : 0, best };
}

/**
 * Runs of consecutive days, from distinct days written YYYY-MM-DD. The latest run is current
 * while it reaches yesterday, since today is not over. A later day counts once it has come.
 */
export function streaksOf(days: Iterable<string>, today: string): Streaks {
  const begun = [...days].filter((day) => day <= today);
  return runsOf(begun, dayNumber(today) - 1);
}

/** The longest run among days that have all begun. */
export const bestStreakOf = (days: Iterable<string>): number => runsOf(days, 0).best;

/** Entries by day, without the days that are still to come. */
export function daysUpTo(days: ReadonlyMap<string, number>, today: string) {
  const isAhead = [...days.keys()].some((day) => day > today);
  return isAhead ? new Map([...days].filter(([day]) => day <= today)) : days;
}
