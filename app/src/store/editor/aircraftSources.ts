import type { AircraftSources } from '../../services/editor/knownAircraft';
import { getSightings } from '../logbookStore';
import { aircraftLookup } from '../registerStore';

/** The open logbook and this phone's fleet lists and registers, as they are at each call. */
export const aircraftSources: AircraftSources = {
  get sightings() {
    return getSightings();
  },
  lookup: aircraftLookup,
};
