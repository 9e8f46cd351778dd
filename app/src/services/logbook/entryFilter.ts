import { isToFinish } from '@spotting/core/entry/aircraft';
import { dayOf } from '@spotting/core/entry/entry';
import type { EntryKind } from '@spotting/core/entry/fields';
import { backupStateOf, type LocalEntry } from './localEntry';
import { queryTest } from './searchQuery';

export interface EntryFilter {
  query: string;
  kind?: EntryKind;
  airlineId?: string;
  aircraftTypeCode?: string;
  airportIcao?: string;
  /** The first and last day, as YYYY-MM-DD. */
  from?: string;
  to?: string;
  newOnly?: boolean;
  withPhotos?: boolean;
  toFinish?: boolean;
  refusedOnly?: boolean;
}

export type EntryTest = (entry: LocalEntry) => boolean;

/** What a filter needs to know besides the entry. */
export interface FilterContext {
  /** YYYY-MM-DD. */
  today: string;
  isNew: EntryTest;
}

export const isFiltered = ({ query, ...rest }: EntryFilter): boolean =>
  query.trim() !== '' || Object.values(rest).some(Boolean);

/** The tests that an entry must all pass, the cheapest first. */
export function testsOf(filter: EntryFilter, { today, isNew }: FilterContext): EntryTest[] {
  const { from = '', to = '' } = filter;
  const same = (name: 'kind' | 'airlineId' | 'aircraftTypeCode' | 'airportIcao'): EntryTest => {
    const wanted = filter[name];
    return (entry) => entry[name] === wanted;
  };
  const tests: Record<keyof EntryFilter, EntryTest | undefined> = {
    kind: same('kind'),
    airlineId: same('airlineId'),
    aircraftTypeCode: same('aircraftTypeCode'),
    airportIcao: same('airportIcao'),
    from: (entry) => entry.observedAt >= from,
    to: (entry) => dayOf(entry) <= to,
    withPhotos: (entry) => entry.photoIds.length > 0,
    toFinish: isToFinish,
    refusedOnly: (entry) => backupStateOf(entry) === 'failed',
    newOnly: isNew,
    query: filter.query ? queryTest(filter.query, today) : undefined,
  };
  return (Object.keys(tests) as (keyof EntryFilter)[]).flatMap(
    (name) => (filter[name] && tests[name]) || [],
  );
}
