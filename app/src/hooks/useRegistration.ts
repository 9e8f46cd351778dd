import type { Entry } from '@spotting/core/entry/entry';
import { findFleetAircraft, useFleetStore } from '../store/fleets/fleetStore';
import { aircraftLookup, useRegisters } from '../store/registerStore';

type Registered = Pick<Entry, 'registrationKey' | 'registrationRaw'>;

// A register is asked only about what may lack its hyphen, which spares a list of entries the work.
const SPELT_OUT = /[-+]|^N\d|^\d+$/;

/** The lists' spelling when they have the aircraft, or else what was typed, in capitals. */
export function registrationOf({ registrationKey, registrationRaw }: Registered): string {
  const typed = registrationRaw.trim().toUpperCase();
  const listed =
    findFleetAircraft(registrationKey) ??
    (SPELT_OUT.test(typed) ? undefined : aircraftLookup.find(registrationKey)[0]);
  return listed?.registrationDisplay ?? typed;
}

export function useRegistration(entry: Registered): string {
  useRegisters(() => registrationOf(entry));
  return useFleetStore(() => registrationOf(entry));
}
