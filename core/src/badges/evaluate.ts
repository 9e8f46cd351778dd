import type { PackedFleet } from '../fleets/packedFleet';
import { fleetProgress, progressTotals, type Sightings } from '../fleets/progress';
import type { BadgeDef } from '../wire/badges';
import { measurer, type BadgeTotals, type Share } from './metrics';

/** Those of `candidates` whose threshold the totals reach. The phone and the server both use this. */
export function badgesReached(candidates: readonly BadgeDef[], totals: BadgeTotals): BadgeDef[] {
  const valueOf = measurer(totals);
  return candidates.filter(({ metric, threshold }) => valueOf(metric) >= threshold);
}

/** A share for each type of one fleet. */
export const fleetShares = (
  { packed }: Pick<PackedFleet, 'packed'>,
  sightings: Sightings,
): Share[] => [...fleetProgress(packed, sightings).byType.values()].map(progressTotals);
