const DAY_MS = 86_400_000;

export interface Streaks {
  current: number;
  best: number;
}

const dayNumber = (day: string) => Date.parse(day) / DAY_MS;

/**
 * Runs of consecutive days, from distinct days written YYYY-MM-DD. The latest run is current
 * while it reaches yesterday, since today is not over.
 */
export function streaksOf(days: Iterable<string>, today: string): Streaks {
  let best = 0;
  let run = 0;
  let last = -Infinity;
  let current = 0;
  const yesterday = dayNumber(today) - 1;
  for (const day of Float64Array.from(days, dayNumber).sort()) {
    run = day === last + 1 ? run + 1 : 1;
    last = day;
    best = Math.max(best, run);
    if (day >= yesterday) current = Math.max(current, run);
  }
  return { current, best };
}

/** The longest run, which is the same whatever today is. */
export const bestStreakOf = (days: Iterable<string>): number => streaksOf(days, '1970-01-01').best;
