import { isToFinish } from '@spotting/core/entry/aircraft';
import { dayOf } from '@spotting/core/entry/entry';
import type { EntryKind } from '@spotting/core/entry/fields';
import { splitDates } from '@spotting/core/time/dateQuery';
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

/** Whether `next` can match nothing that `last` does not: it only has more letters. */
export function narrows(next: EntryFilter, last: EntryFilter, today: string): boolean {
  const names = Object.keys({ ...last, ...next }) as (keyof EntryFilter)[];
  return (
    next.query.length > last.query.length &&
    next.query.startsWith(last.query) &&
    names.every((name) => name === 'query' || next[name] === last[name]) &&
    // "202" does not find all that "2024" does.
    [next, last].every(({ query }) => splitDates(query, today).dates.length === 0)
  );
}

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
