import type { EntryTest } from './entryFilter';
import type { LocalEntry } from './localEntry';
import { hasSearchLine, searchLineOf } from './searchLine';

/** How many entries a list starts with: several screenfuls. */
export const FIRST_WINDOW = 60;

// Half a frame, so that typing stays smooth however large the logbook is.
const SLICE_MS = 8;
const ENTRIES_PER_CLOCK_READ = 32;
const PREPARING = { afterMs: 1000, entriesAtOnce: 500, pauseMs: 16, atMost: 50_000 };

export interface SearchRequest {
  entries: readonly LocalEntry[];
  tests: readonly EntryTest[];
}

export interface Search {
  request: SearchRequest;
  found: readonly LocalEntry[];
  /** How many entries have been looked at. */
  position: number;
  finished: boolean;
}

/** Looks further for one slice of time, or until it has found `enough` in all. */
export function continueSearch({ request, ...soFar }: Search, enough = Infinity): Search {
  const { entries, tests } = request;
  const deadline = performance.now() + SLICE_MS;
  const found = soFar.found.slice();
  let { position } = soFar;

  while (position < entries.length && found.length < enough) {
    const entry = entries[position++] as LocalEntry;
    let passed = 0;
    while (tests[passed]?.(entry)) passed++;
    if (passed === tests.length) found.push(entry);
    if (position % ENTRIES_PER_CLOCK_READ === 0 && performance.now() > deadline) break;
  }
  return { request, found, position, finished: position === entries.length };
}

/** Finds only the first rows, so that a keystroke never waits for the count. */
export function startSearch(request: SearchRequest): Search {
  const { entries, tests } = request;
  return tests.length === 0
    ? { request, found: entries, position: entries.length, finished: true }
    : continueSearch({ request, found: [], position: 0, finished: false }, FIRST_WINDOW);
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
