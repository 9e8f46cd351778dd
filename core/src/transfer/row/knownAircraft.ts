import { isServiceSerial, OWN_ENTRY_HOLDS_MS } from '../../entry/aircraft';
import type { EntryFields } from '../../entry/fields';
import { UNKNOWN } from '../../entry/registration';
import { UNLISTED } from '../../reference/records';
import type { ListedAircraft } from '../../register/aircraftLookup';
import type { ImportSources } from '../source';
import type { Draft } from './draft';

export type KnownAircraft = Pick<EntryFields, 'aircraftTypeCode' | 'airlineId' | 'operatorName'>;

/** The user's entries from within two years of the day, then the listed aircraft, then the other entries. */
function byNearness(entries: readonly EntryFields[], listed: KnownAircraft[], date: string) {
  const distance = ({ observedAt }: EntryFields) =>
    Math.abs(Date.parse(observedAt) - Date.parse(date));
  const own = entries
    .filter(({ aircraftTypeCode }) => aircraftTypeCode !== UNLISTED)
    .sort((a, b) => distance(a) - distance(b));
  const near = own.filter((entry) => distance(entry) < OWN_ENTRY_HOLDS_MS);
  return [...near, ...listed, ...own.slice(near.length)];
}

/** What the user's logbook, the lists and the registers say of a row's registration, best first. */
export function knownAircraft(
  { key, date, fields: { airlineId, operatorName, registrationRaw = '' } }: Draft,
  { aircraft, sightings }: Pick<ImportSources, 'aircraft' | 'sightings'>,
): KnownAircraft[] {
  if (key === UNKNOWN) return [];
  // 54+01 is German, and 5401 is anyone's.
  const isSameSerial = (one: ListedAircraft) =>
    one.registrationDisplay.includes('+') === registrationRaw.includes('+') ||
    (airlineId && one.airlineId === airlineId);
  const found = aircraft.find(key).filter((one) => !isServiceSerial(key) || isSameSerial(one));
  const listed = found.length === 1 ? found : [];
  const own = sightings?.(key);
  const known = own ? byNearness(own, listed, date) : listed;
  // Many air forces have a 205, so its number alone does not say which aircraft it is.
  return (airlineId || operatorName) && isServiceSerial(key)
    ? known.filter((one) =>
        airlineId ? one.airlineId === airlineId : one.operatorName === operatorName,
      )
    : known;
}
