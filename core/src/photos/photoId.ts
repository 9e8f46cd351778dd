import type { Entry } from '../entry/entry';

export const PRINT_LENGTH = 12;
const DERIVED = /^.{14}8/;

/**
 * What tells one picture from another, on every phone. An id made by `photoIdFor` starts with it.
 * An older, random id has none, so its end stands in.
 */
export function printOf(photoId: string): string {
  const digits = photoId.replaceAll('-', '');
  return DERIVED.test(photoId) ? digits.slice(0, PRINT_LENGTH) : digits.slice(-PRINT_LENGTH);
}

/**
 * The id of a picture on an entry: a version 8 UUID of its print, a count and the end of the
 * entry's id. Two phones that attach one picture therefore agree, and their merge holds it once.
 * The count steps over `taken`, since an id that was removed from an entry can never return to it.
 */
export function photoIdFor(print: string, entryId: string, taken: readonly string[] = []): string {
  for (let count = 0; ; count++) {
    const id = [
      print.slice(0, 8),
      print.slice(8, PRINT_LENGTH),
      `8${count.toString(16).padStart(3, '0')}`,
      `8${entryId.slice(0, 3)}`,
      entryId.slice(-12),
    ].join('-');
    if (!taken.includes(id)) return id;
  }
}

/** The id of the entry that holds each picture, by print. */
export function holdersByPrint(
  entries: readonly Pick<Entry, 'id' | 'photoIds'>[],
): Map<string, string> {
  const holders = new Map<string, string>();
  for (const { id, photoIds } of entries) {
    for (const photoId of photoIds) holders.set(printOf(photoId), id);
  }
  return holders;
}
