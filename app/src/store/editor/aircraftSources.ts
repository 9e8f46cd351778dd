import type { AircraftSources } from '../../services/editor/knownAircraft';
import { findFleetAircraft, suggestFleetAircraft } from '../fleetStore';
import { getSightings } from '../logbookStore';

/** The open logbook and this phone's fleet lists, as they are at each call. */
export const aircraftSources: AircraftSources = {
  get sightings() {
    return getSightings();
  },
  findListed: findFleetAircraft,
  suggestListed: suggestFleetAircraft,
};
