import { alignBursts, type Fit } from './alignBursts';
import type { Burst } from './shots';
import type { Timeline } from './timeline';

const MINUTE = 60;
const HOUR = 3600;
const SPREADS = [25, 45, 80, 140];
const USUAL_SPREAD = 80;
/** Many spotters log only some of what they photograph, which must not hide their clock. */
const MAYBE_UNLOGGED = 0.22;
const PEAKS = 24;
const FINALISTS = 3;
/** Enough to find the clock. It keeps the search as quick for 500 photos as for 100. */
const SAMPLE = 80;
/** The score of "these photos have nothing to do with these entries". */
const UNRELATED = -2;
const SURE_MARGIN = 3;
/** Logging takes a moment, so a clock that seems this far out is right. */
const LOGGING_LAG = 2 * MINUTE;

export interface ClockFit extends Fit {
  /** No other setting of the clock fits nearly as well. */
  isSure: boolean;
}

/** How much better a shift must fit before it is believed: clocks are mostly whole hours out. */
function suspicion(shift: number, stated: readonly number[]): number {
  const error = Math.min(...stated.map((one) => Math.abs(shift - one)));
  if (error <= LOGGING_LAG) return 0;
  if (error <= 20 * MINUTE) return 3;
  if (error > 26 * HOUR) return 10;
  return Math.abs(error - Math.round(error / HOUR) * HOUR) <= 15 * MINUTE ? 5 : 6;
}

/** The shifts that would put most bursts beside an entry. */
function likelyShifts(bursts: readonly Burst[], timeline: Timeline): number[] {
  const votes = new Map<number, number>();
  const vote = (lag: number, weight: number) => {
    const minute = Math.round(lag / MINUTE);
    for (const step of [-1, 0, 1]) {
      votes.set(minute + step, (votes.get(minute + step) ?? 0) + (step ? weight / 2 : weight));
    }
  };
  for (const { start, named } of bursts) {
    if (!named) for (const { time } of timeline.moments) vote(time - start, 1);
    for (const entry of named ?? []) {
      if (!entry.dateOnly) vote(timeline.timeOf(entry) - start, bursts.length);
    }
  }
  const peaks: number[] = [];
  for (const [minute] of [...votes].sort((a, b) => b[1] - a[1])) {
    if (peaks.every((peak) => Math.abs(peak - minute) > 1) && peaks.push(minute) === PEAKS) break;
  }
  return peaks.map((minute) => minute * MINUTE);
}

const scoreOf = (bursts: readonly Burst[], timeline: Timeline, fit: Fit) =>
  alignBursts(bursts, timeline, fit, MAYBE_UNLOGGED).score;

const bestFirst = <Scored extends { score: number }>(fits: Scored[]) =>
  fits.sort((a, b) => b.score - a.score);

/** The best fit within a minute of `shift`. */
export function refineFit(bursts: readonly Burst[], timeline: Timeline, shift: number) {
  const scored = (fit: Fit) => ({ ...fit, score: scoreOf(bursts, timeline, fit) });
  const best = (fits: Fit[]) => fits.map(scored).reduce((a, b) => (b.score > a.score ? b : a));
  const centre = best(
    [0, -20, 20, -40, 40, -60, 60].map((step) => ({ shift: shift + step, spread: USUAL_SPREAD })),
  );
  return best(SPREADS.map((spread) => ({ shift: centre.shift, spread })));
}

/** `stated` holds the shifts that need no evidence. The first is used when nothing fits. */
export function fitClock(
  allBursts: readonly Burst[],
  timeline: Timeline,
  stated: readonly [number, ...number[]],
): ClockFit {
  const named = allBursts.filter((burst) => burst.named).slice(0, SAMPLE / 4);
  const unnamed = allBursts.filter((burst) => !burst.named);
  const from = Math.max(0, (unnamed.length - SAMPLE) >> 1);
  const bursts = [...named, ...unnamed.slice(from, from + SAMPLE)];

  const rough = bestFirst(
    likelyShifts(bursts, timeline).map((shift) => ({
      shift,
      score: scoreOf(bursts, timeline, { shift, spread: USUAL_SPREAD }) - suspicion(shift, stated),
    })),
  );
  // Some shift puts a lone burst on any entry at all.
  const finalists = unnamed.length > 1 || named.length > 0 ? rough.slice(0, FINALISTS) : [];
  const shifts = [...stated, ...finalists.map(({ shift }) => shift)];
  const [best, ...others] = bestFirst(
    shifts.map((shift) => {
      const fit = refineFit(bursts, timeline, shift);
      return { ...fit, score: fit.score - suspicion(shift, stated) };
    }),
  );
  if (!best || best.score <= UNRELATED) {
    return { shift: stated[0], spread: USUAL_SPREAD, isSure: true };
  }
  const rival = others.find(({ shift }) => Math.abs(shift - best.shift) > LOGGING_LAG);
  const isStated = suspicion(best.shift, stated) === 0;
  const margin = best.score - Math.max(UNRELATED, rival?.score ?? UNRELATED);
  return { ...best, isSure: isStated || margin >= SURE_MARGIN };
}

/** The stated shift that a fit bears out, if any. */
export const statedShiftOf = ({ shift }: Fit, stated: readonly number[]): number | undefined =>
  stated.find((one) => Math.abs(shift - one) <= LOGGING_LAG);
