import type { Burst, Sighting } from './shots';
import { lagDensity, type Moment, type Timeline } from './timeline';

// How bursts come about, as odds. Only their ratios matter.
const FIRST_OF_ENTRY = 1;
const ANOTHER_OF_ENTRY = 0.12;
const UNLOGGED = 0.06;
const NAME_MISSES = 0.02;
/** The same pass goes on: a pause of about this long, and more of the same aircraft. */
const SAME_PASS = 0.25;
const PAUSE_S = 25;
const OUTING_S = 4 * 3600;
/** With photos this far from their entries, the order of the log says nothing. */
const DISORDERLY_SPREAD_S = 200;

export interface Fit {
  /** Seconds to add to the camera's clock. */
  shift: number;
  /** How far photos usually are from their entry, in seconds. */
  spread: number;
}

interface Path {
  /** The log of this reading's odds. */
  score: number;
  /** The share of all readings so far that end as this one does. */
  share: number;
  /** The latest entry used so far. */
  reached?: Moment;
  /** What the latest burst shows. */
  shown?: Moment;
  before?: Path;
}

/** A burst that names its aircraft says far more about the clock than one that may be of any. */
function namedScore({ start, named = [] }: Burst, timeline: Timeline, { shift, spread }: Fit) {
  const lags = named
    .filter(({ dateOnly }) => !dateOnly)
    .map((entry) => Math.abs(start + shift - timeline.timeOf(entry)));
  if (lags.length === 0) return 0;
  return Math.log(NAME_MISSES + lagDensity(Math.min(...lags), spread) * OUTING_S);
}

/**
 * The likeliest entry of each burst that names none, given that aircraft are photographed in the
 * order that they are logged (the Viterbi algorithm), and a score to compare clocks by: the log
 * of how much likelier the bursts are with this clock than by chance.
 */
export function alignBursts(
  bursts: readonly Burst[],
  timeline: Timeline,
  fit: Fit,
  unlogged = UNLOGGED,
) {
  const claimed = new Set<Sighting>();
  const unnamed: Burst[] = [];
  let score = 0;
  for (const burst of bursts) {
    if (!burst.named) unnamed.push(burst);
    else score += namedScore(burst, timeline, fit);
    if (burst.named?.length === 1 && burst.named[0]) claimed.add(burst.named[0]);
  }

  const { rate } = timeline;
  const outOfOrder = (fit.spread / DISORDERLY_SPREAD_S) ** 2;
  let paths: Path[] = [{ score: 0, share: 1 }];
  let previousEnd = -Infinity;
  for (const { start, end } of unnamed) {
    const time = start + fit.shift;
    const near = timeline.near(time);
    const samePass = (SAME_PASS * Math.exp((previousEnd - start) / PAUSE_S)) / PAUSE_S / rate;
    previousEnd = end;

    const extend = (shown: Moment | undefined, oddsAfter: (before: Path) => number) => {
      const path: Path = { score: -Infinity, share: 0, shown };
      for (const before of paths) {
        const odds = oddsAfter(before);
        const total = before.score + Math.log(odds);
        path.share += before.share * odds;
        if (total <= path.score) continue;
        path.score = total;
        path.before = before;
        path.reached = shown ?? before.reached;
      }
      return path;
    };
    const next = near.map((moment) => {
      const closeness = lagDensity(time - moment.time, fit.spread) / rate;
      const first = claimed.has(moment.entry) ? ANOTHER_OF_ENTRY : FIRST_OF_ENTRY;
      return extend(moment, ({ reached, shown }) => {
        if (reached === moment) return closeness * ANOTHER_OF_ENTRY + (shown ? samePass : 0);
        return closeness * (reached && reached.order > moment.order ? outOfOrder : first);
      });
    });
    paths = [...next, extend(undefined, ({ shown }) => unlogged + (shown ? 0 : samePass))];
    const evidence = paths.reduce((sum, { share }) => sum + share, 0);
    for (const path of paths) path.share /= evidence;
    score += Math.log(evidence / (1 + samePass));
  }

  let path: Path | undefined = paths.reduce((a, b) => (b.score > a.score ? b : a));
  const moments = new Map<Burst, Moment | undefined>();
  for (const burst of unnamed.reverse()) {
    moments.set(burst, path?.shown);
    path = path?.before;
  }
  return { score, moments };
}
