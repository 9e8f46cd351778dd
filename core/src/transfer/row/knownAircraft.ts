import { isServiceSerial } from '../../entry/aircraft';
import type { EntryFields } from '../../entry/fields';
import { UNKNOWN } from '../../entry/registration';
import { UNLISTED } from '../../reference/records';
import type { ImportSources } from '../source';
import type { Draft } from './draft';

const OWN_ENTRY_HOLDS_MS = 2 * 365 * 86_400_000;

export type KnownAircraft = Pick<EntryFields, 'aircraftTypeCode' | 'airlineId' | 'operatorName'>;

/**
 * What is known of a row's registration, best first: the user's own entries from within two years
 * of it, the lists and registers, and then the user's other entries.
 */
export function knownAircraft(
  { key, date, fields }: Draft,
  { aircraft, sightings }: ImportSources,
): KnownAircraft[] {
  if (key === UNKNOWN) return [];
  const distance = ({ observedAt }: EntryFields) =>
    Math.abs(Date.parse(observedAt) - Date.parse(date));
  const own = (sightings?.(key) ?? [])
    .filter(({ aircraftTypeCode }) => aircraftTypeCode !== UNLISTED)
    .sort((a, b) => distance(a) - distance(b));
  const near = own.filter((entry) => distance(entry) < OWN_ENTRY_HOLDS_MS);
  const listed = aircraft.find(key);
  const known = [...near, ...(listed.length === 1 ? listed : []), ...own.slice(near.length)];
  if (!isServiceSerial(key)) return known;
  // Many air forces have a 205, so its number alone does not say which aircraft it is.
  const { airlineId, operatorName } = fields;
  return airlineId || operatorName
    ? known.filter((one) =>
        airlineId ? one.airlineId === airlineId : one.operatorName === operatorName,
      )
    : known;
}
