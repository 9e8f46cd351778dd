import type { EntryKind } from '@spotting/core/entry/fields';
import { backupStateOf, type LocalEntry } from './localEntry';
import { hasSearchLine, hasTerms, searchLineOf, searchTermsOf } from './searchText';

/** How many entries a list starts with: several screenfuls. */
export const FIRST_WINDOW = 60;

// Half a frame, so that typing stays smooth however large the logbook is.
const SLICE_MS = 8;
const ENTRIES_PER_CLOCK_READ = 32;
const PREPARING = { afterMs: 1000, entriesAtOnce: 500, pauseMs: 16, atMost: 50_000 };

export interface EntryFilter {
  query: string;
  kind?: EntryKind;
  airlineId?: string;
  aircraftTypeCode?: string;
  airportIcao?: string;
  /** The first and last day, as YYYY-MM-DD. */
  from?: string;
  to?: string;
  withPhotos?: boolean;
  refusedOnly?: boolean;
}

export interface SearchRequest {
  entries: readonly LocalEntry[];
  filter: EntryFilter;
  /** The search stops once it has this many. */
  limit: number;
}

export interface Search {
  request: SearchRequest;
  found: readonly LocalEntry[];
  /** How many entries have been looked at. */
  position: number;
  finished: boolean;
}

/** Looks further for one slice of time. */
export function continueSearch({ request, ...soFar }: Search): Search {
  const { entries, filter, limit } = request;
  const { kind, airlineId, refusedOnly } = filter;
  const deadline = performance.now() + SLICE_MS;
  const terms = searchTermsOf(filter.query);
  const found = soFar.found.slice();
  let { position } = soFar;

  while (position < entries.length && found.length < limit) {
    const entry = entries[position++] as LocalEntry;
    const matches =
      (!kind || entry.kind === kind) &&
      (!airlineId || entry.airlineId === airlineId) &&
      (!refusedOnly || backupStateOf(entry) === 'failed') &&
      (terms.length === 0 || hasTerms(searchLineOf(entry), terms));
    if (matches) found.push(entry);
    if (position % ENTRIES_PER_CLOCK_READ === 0 && performance.now() > deadline) break;
  }
  return {
    request,
    found,
    position,
    finished: position === entries.length || found.length === limit,
  };
}

export const startSearch = (request: SearchRequest): Search =>
  continueSearch({ request, found: [], position: 0, finished: false });

/** Builds the search text in the background, ahead of the first search. Returns how to stop. */
export function prepareSearch(entries: readonly LocalEntry[]): () => void {
  const end = Math.min(entries.length, PREPARING.atMost);
  let position = 0;
  function prepareSome(): void {
    // After a save nearly all of it is there, so the search is left to fill in the odd gap.
    while (position < end && hasSearchLine(entries[position] as LocalEntry)) {
      position += PREPARING.entriesAtOnce;
    }
    entries.slice(position, (position += PREPARING.entriesAtOnce)).forEach(searchLineOf);
    if (position < end) timer = setTimeout(prepareSome, PREPARING.pauseMs);
  }
  let timer = setTimeout(prepareSome, PREPARING.afterMs);
  return () => clearTimeout(timer);
}
