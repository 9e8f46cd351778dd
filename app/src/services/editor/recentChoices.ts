import type { Entry } from '@spotting/core/entry/entry';

const RECENT_LIMIT = 6;
const ENTRIES_CONSULTED = 400;

export type ChoiceField =
  'airlineId' | 'operatorName' | 'aircraftTypeCode' | 'airportIcao' | 'originIcao' | 'destIcao';

const lastSavedFirst = (a: Entry, b: Entry) =>
  a.updatedAt === b.updatedAt ? 0 : a.updatedAt < b.updatedAt ? 1 : -1;

const lastSavedOf = new WeakMap<readonly Entry[], Entry[]>();

/** One comparison for most entries, since sorting a whole logbook would hold the picker up. */
function lastSaved(entries: readonly Entry[]): Entry[] {
  const known = lastSavedOf.get(entries);
  if (known) return known;
  const kept: Entry[] = [];
  let floor = '';
  for (const entry of entries) {
    if (entry.updatedAt <= floor || kept.push(entry) < 2 * ENTRIES_CONSULTED) continue;
    floor = kept.sort(lastSavedFirst).splice(ENTRIES_CONSULTED)[0]?.updatedAt ?? '';
  }
  const latest = kept.sort(lastSavedFirst).slice(0, ENTRIES_CONSULTED);
  lastSavedOf.set(entries, latest);
  return latest;
}

const lastLoggedOf = new WeakMap<readonly Entry[], Entry | undefined>();

/** The entry that was added last, whatever day it is about. */
export function lastLogged(entries: readonly Entry[]): Entry | undefined {
  if (lastLoggedOf.has(entries)) return lastLoggedOf.get(entries);
  let last: Entry | undefined;
  for (const entry of entries) if (entry.createdAt > (last?.createdAt ?? '')) last = entry;
  lastLoggedOf.set(entries, last);
  return last;
}

/** The values of `fields` in the entries saved last, whatever day those entries are about. */
export function recentChoices(entries: readonly Entry[], fields: readonly ChoiceField[]): string[] {
  const values = new Set(
    lastSaved(entries).flatMap((entry) => fields.flatMap((field) => entry[field] || [])),
  );
  return [...values].slice(0, RECENT_LIMIT);
}
