import {
  narrows,
  testsOf,
  type EntryFilter,
  type EntryTest,
  type FilterContext,
} from './entryFilter';
import type { LocalEntry } from './localEntry';
import { hasSearchLine, searchLineOf } from './searchLine';

/** How many entries a list starts with: several screenfuls. */
export const FIRST_WINDOW = 60;

// Half a frame, so that typing stays smooth however large the logbook is.
const SLICE_MS = 8;
const ENTRIES_PER_CLOCK_READ = 32;
const PREPARING = { afterMs: 1000, entriesAtOnce: 500, pauseMs: 16, atMost: 50_000 };

type Entries = readonly LocalEntry[];

export interface SearchRequest extends FilterContext {
  entries: Entries;
  filter: EntryFilter;
}

export interface Search {
  request: SearchRequest;
  tests: readonly EntryTest[];
  /** The entries to look at, and how many of them have been. */
  candidates: Entries;
  position: number;
  found: Entries;
  finished: boolean;
}

// The next letter need look only at what the last one found.
const lastFinished = new WeakMap<Entries, Search>();

/** Looks further for one slice of time, or until it has found `enough` in all. */
export function continueSearch(soFar: Search, enough = Infinity): Search {
  const { candidates, tests } = soFar;
  const deadline = performance.now() + SLICE_MS;
  const found = soFar.found.slice();
  let { position } = soFar;

  while (position < candidates.length && found.length < enough) {
    const entry = candidates[position++] as LocalEntry;
    let passed = 0;
    while (tests[passed]?.(entry)) passed++;
    if (passed === tests.length) found.push(entry);
    if (position % ENTRIES_PER_CLOCK_READ === 0 && performance.now() > deadline) break;
  }
  const search = { ...soFar, found, position, finished: position === candidates.length };
  if (search.finished) lastFinished.set(search.request.entries, search);
  return search;
}

/** Finds only the first rows, so that a keystroke never waits for the count. */
export function startSearch(request: SearchRequest): Search {
  const { entries, filter, today } = request;
  const tests = testsOf(filter, request);
  const last = lastFinished.get(entries);
  const candidates = last && narrows(filter, last.request.filter, today) ? last.found : entries;
  const search = { request, tests, candidates, position: 0, found: [], finished: false };
  return tests.length === 0
    ? { ...search, found: entries, finished: true }
    : continueSearch(search, FIRST_WINDOW);
}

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
