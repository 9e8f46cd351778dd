import { utcOffsetOf, zoneMinutes } from '../time/observedAt';
import type { Sighting } from './shots';

/** Beyond this, a photo is never of an entry, unless it names it. */
const REACH_S = 15 * 60;
const TAIL_SHARE = 0.1;
const TAIL_S = 180;
const NEIGHBOURS = 4;
const LONGEST_WAIT_S = 3600;

/** How likely a photo is to be `lag` seconds from its entry, per second, if most are within `spread`. */
export function lagDensity(lag: number, spread: number): number {
  const near = Math.exp(-0.5 * (lag / spread) ** 2) / (spread * Math.sqrt(2 * Math.PI));
  const far = Math.exp(-Math.abs(lag) / TAIL_S) / (2 * TAIL_S);
  return (1 - TAIL_SHARE) * near + TAIL_SHARE * far;
}

export interface Moment {
  entry: Sighting;
  order: number;
  /** On the clock of the place, in seconds. */
  time: number;
}

/** The entries that have a time, in order, on one clock: that of the place where most were seen. */
export class Timeline {
  /** Minutes east of UTC. */
  readonly zone?: number;
  readonly moments: Moment[];
  /** Aircraft per second. The busier the day, the less a near miss proves. */
  readonly rate: number;

  constructor(entries: readonly Sighting[], zoneWithNoEntries?: number) {
    const zones = entries.map(({ observedAt }) => zoneMinutes(utcOffsetOf(observedAt)));
    this.zone = zones.sort((a, b) => a - b)[zones.length >> 1] ?? zoneWithNoEntries;
    const timed = entries
      .filter(({ dateOnly }) => !dateOnly)
      .map((entry) => ({ entry, time: this.timeOf(entry) }))
      .sort((a, b) => a.time - b.time || a.entry.createdAt.localeCompare(b.entry.createdAt));
    this.moments = timed.map((moment, order) => ({ ...moment, order }));
    const gaps = timed.map(({ time }, at) => time - (timed[at - 1]?.time ?? -Infinity));
    const watched = gaps.reduce((sum, gap) => sum + Math.min(gap, LONGEST_WAIT_S), 0);
    this.rate = Math.max(1, timed.length) / Math.max(watched, LONGEST_WAIT_S);
  }

  timeOf({ observedAt }: Sighting): number {
    return Date.parse(observedAt) / 1000 + (this.zone ?? 0) * 60;
  }

  /** The index of the first moment at or after `time`. */
  indexAt(time: number): number {
    let [low, high] = [0, this.moments.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.moments[middle]?.time ?? 0) < time) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The few moments on either side of `time` that are within reach, in order. */
  near(time: number): Moment[] {
    const at = this.indexAt(time);
    return this.moments
      .slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS)
      .filter((moment) => Math.abs(moment.time - time) <= REACH_S);
  }
}
