import type { Entry } from '@spotting/core/entry/entry';
import { findFleetAircraft, useFleetStore } from '../store/fleetStore';

type Registered = Pick<Entry, 'registrationKey' | 'registrationRaw'>;

/** The fleet list's spelling when it has the aircraft, or else what was typed, in capitals. */
export const registrationOf = (entry: Registered): string =>
  findFleetAircraft(entry.registrationKey)?.registrationDisplay ??
  entry.registrationRaw.trim().toUpperCase();

export const useRegistration = (entry: Registered): string =>
  useFleetStore(() => registrationOf(entry));
