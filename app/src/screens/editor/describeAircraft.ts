import type { Identity } from '../../services/editor/knownAircraft';
import { aircraftTypeLabel, operatorLabel } from '../../utils/referenceNames';

/** "British Airways Airbus A319". */
export const describeAircraft = (aircraft: Identity): string =>
  [operatorLabel(aircraft), aircraftTypeLabel(aircraft.aircraftTypeCode)].filter(Boolean).join(' ');
