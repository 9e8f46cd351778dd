import type { LocalEntry } from './localEntry';
import type { EntryChange } from './logbook';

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

/** A new list with `changes` applied. Only the changed entries are sorted. */
export function reorder(ordered: readonly LocalEntry[], changes: EntryChange[]): LocalEntry[] {
  const arriving = new Set<LocalEntry>();
  const leaving = new Set<LocalEntry>();
  for (const { before, after } of changes) {
    if (before && !before.deletedAt && !arriving.delete(before)) leaving.add(before);
    if (!after.deletedAt) arriving.add(after);
  }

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
