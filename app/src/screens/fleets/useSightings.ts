import type { Sightings } from '@spotting/core/fleets/progress';
import type { LogbookTally } from '@spotting/core/tally/logbookTally';
import { useTally } from '../../hooks/useTally';

const wrapSightings = ({ registrations }: LogbookTally) => ({ sightings: registrations });

/** The user's entry counts by registration, in a wrapper that is new whenever they may have changed. */
export const useSightings = (): { sightings: Sightings } => useTally(wrapSightings);
