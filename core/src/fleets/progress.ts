import type { KindCounts } from '../tally/logbookTally';
import { unpackGroups, withoutHyphens } from './packedFleet';

/** How many entries of each kind the user has, by registration key. */
export type Sightings = ReadonlyMap<string, KindCounts>;

/** Green, blue, gold and grey in the grid. */
export type CatchState = 'spotted' | 'flown' | 'both' | 'unseen';

/** How many active aircraft are in each state. */
export type Progress = Record<CatchState, number>;

export function catchState(sightings: Sightings, registrationKey: string): CatchState {
  const seen = sightings.get(registrationKey);
  if (!seen) return 'unseen';
  if (seen.spotted === 0) return 'flown';
  return seen.flown === 0 ? 'spotted' : 'both';
}

export interface FleetProgress {
  overall: Progress;
  byType: Map<string, Progress>;
}

const noProgress = (): Progress => ({ spotted: 0, flown: 0, both: 0, unseen: 0 });

/** Goes by registration alone: what an entry says of the airline or type makes no difference. */
export function fleetProgress(packed: string, sightings: Sightings): FleetProgress {
  const overall = noProgress();
  const byType = new Map<string, Progress>();
  for (const { aircraftTypeCode, status, registrations } of unpackGroups(withoutHyphens(packed))) {
    if (status !== 'active') continue;
    const ofType = noProgress();
    for (const key of registrations) {
      const state = catchState(sightings, key);
      ofType[state] += 1;
      overall[state] += 1;
    }
    byType.set(aircraftTypeCode, ofType);
  }
  return { overall, byType };
}

export interface ProgressTotals {
  size: number;
  caught: number;
  /** An aircraft that was both spotted and flown counts under each. */
  spotted: number;
  flown: number;
}

export function progressTotals({ spotted, flown, both, unseen }: Progress): ProgressTotals {
  const caught = spotted + flown + both;
  return { size: caught + unseen, caught, spotted: spotted + both, flown: flown + both };
}
