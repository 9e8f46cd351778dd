import { unlessEmpty, type Entry } from '../entry/entry';
import { ENTRY_FIELD_NAMES, type EntryFields, type FieldName } from '../entry/fields';

// A phone drops the fields that its release does not know. So for a field added since the first
// release, being left out says nothing, and only `clearedFields` empties it.

/** Every phone knows these. The list never changes. */
const FIRST_FIELDS: readonly FieldName[] = [
  ...(['kind', 'registrationRaw', 'airlineId', 'operatorName', 'aircraftTypeCode'] as const),
  ...(['airportIcao', 'originIcao', 'destIcao', 'flightNumber'] as const),
  ...(['observedAt', 'dateOnly', 'notes'] as const),
];

export const LATER_FIELDS = ENTRY_FIELD_NAMES.filter((name) => !FIRST_FIELDS.includes(name));

const speaksOf = (version: Entry, name: FieldName) =>
  version[name] !== undefined || version.clearedFields?.includes(name);

/** The `clearedFields` of a version that replaces `previous` with these fields. */
export const clearedAfter = (previous: Entry, fields: EntryFields): string[] | undefined =>
  unlessEmpty(
    LATER_FIELDS.filter((name) => fields[name] === undefined && speaksOf(previous, name)),
  );

/** `version`, with what `other` says of each later field that it is silent on. */
export function withFieldsFrom(version: Entry, other: Entry): Entry {
  let filled = version;
  for (const name of LATER_FIELDS) {
    if (speaksOf(version, name) || !speaksOf(other, name)) continue;
    filled =
      other[name] === undefined
        ? { ...filled, clearedFields: [...(filled.clearedFields ?? []), name] }
        : { ...filled, [name]: other[name] };
  }
  return filled;
}
