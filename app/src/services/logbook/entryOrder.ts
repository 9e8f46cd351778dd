import type { LocalEntry } from './localEntry';
import type { EntryChange } from './logbook';

// Searching for one entry's place costs about as much as noting those of this many.
const SEARCH_COST = 25;

/** Handed on from list to list while nothing moves, as all through a first backup. */
const placesIn = new WeakMap<readonly LocalEntry[], Map<string, number>>();

function placesById(ordered: readonly LocalEntry[]) {
  const places = new Map<string, number>();
  ordered.forEach((entry, place) => places.set(entry.id, place));
  return places;
}

/** Newest first, by the wall clock at the place, so that each day's entries stay together. */
export function newestFirst(a: LocalEntry, b: LocalEntry): number {
  if (a.observedAt !== b.observedAt) return a.observedAt < b.observedAt ? 1 : -1;
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id === b.id ? 0 : a.id < b.id ? 1 : -1;
}

function placeOf(entry: LocalEntry, ordered: readonly LocalEntry[], from: number): number {
  let [low, high] = [from, ordered.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (newestFirst(ordered[middle] as LocalEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Maps each changed entry's latest version to the one that is in the list, if any is. */
function netChanges(changes: EntryChange[]): Map<LocalEntry, LocalEntry | undefined> {
  const listedBefore = new Map<LocalEntry, LocalEntry | undefined>();
  for (const { before, after } of changes) {
    const first = before && listedBefore.has(before) ? listedBefore.get(before) : before;
    if (before) listedBefore.delete(before);
    listedBefore.set(after, first?.deletedAt ? undefined : first);
  }
  return listedBefore;
}

function merge(ordered: readonly LocalEntry[], leaving: Set<LocalEntry>, arriving: LocalEntry[]) {
  if (leaving.size + arriving.length === 0) return ordered.slice();
  const result: LocalEntry[] = [];
  let next = 0;
  const copyUpTo = (end: number) => {
    for (; next < end; next++) result.push(ordered[next] as LocalEntry);
  };
  for (const entry of [...leaving, ...arriving].sort(newestFirst)) {
    copyUpTo(placeOf(entry, ordered, next));
    if (leaving.has(entry)) next++;
    else result.push(entry);
  }
  copyUpTo(ordered.length);
  return result;
}

/** A new list with `changes` applied. Only entries that arrive or move are sorted. */
export function reorder(ordered: readonly LocalEntry[], changes: EntryChange[]): LocalEntry[] {
  const inPlace: LocalEntry[] = [];
  const leaving = new Set<LocalEntry>();
  const arriving: LocalEntry[] = [];
  netChanges(changes).forEach((before, after) => {
    if (before && !after.deletedAt && newestFirst(before, after) === 0) {
      inPlace.push(after);
      return;
    }
    if (before) leaving.add(before);
    if (!after.deletedAt) arriving.push(after);
  });

  const result = merge(ordered, leaving, arriving);
  let places = leaving.size + arriving.length === 0 ? placesIn.get(ordered) : undefined;
  if (!places && inPlace.length * SEARCH_COST > result.length) places = placesById(result);
  if (places) placesIn.set(result, places);
  for (const entry of inPlace) result[places?.get(entry.id) ?? placeOf(entry, result, 0)] = entry;
  return result;
}
