import type { Entry } from '@spotting/core/entry/entry';

const RECENT_LIMIT = 6;

export type ChoiceField =
  'airlineId' | 'operatorName' | 'aircraftTypeCode' | 'airportIcao' | 'originIcao' | 'destIcao';

/** The values of `fields` in the entries saved last, whatever day those entries are about. */
export function recentChoices(entries: readonly Entry[], fields: readonly ChoiceField[]): string[] {
  const lastSaved = new Map<string, string>();
  for (const field of fields) {
    for (let at = 0; at < entries.length; at++) {
      const entry = entries[at] as Entry;
      const value = entry[field];
      if (value && entry.updatedAt > (lastSaved.get(value) ?? '')) {
        lastSaved.set(value, entry.updatedAt);
      }
    }
  }
  return [...lastSaved]
    .sort(([, a], [, b]) => (a === b ? 0 : a < b ? 1 : -1))
    .slice(0, RECENT_LIMIT)
    .map(([value]) => value);
}
