import { MAX_COVER_CHOICES, type Entry } from '../entry/entry';

// The cover is chosen apart from the fields, so that a later note never brings an old cover back.
// A choice is written "<stamp> <photo id>", and so the later of two sorts last.

export const coverChoiceOf = (entry: Entry): string | undefined => entry.coverChoices?.at(-1);

export const chosenCoverOf = (entry: Entry): string | undefined =>
  coverChoiceOf(entry)?.split(' ')[1];

export const coverChoicesAfter = (replaced: readonly string[], photoId: string, stamp: string) =>
  [...new Set(replaced), `${new Date(stamp).toISOString()} ${photoId}`].slice(-MAX_COVER_CHOICES);

export const withCoverFirst = (photoIds: string[], coverId: string | undefined): string[] =>
  coverId && photoIds.includes(coverId)
    ? [coverId, ...photoIds.filter((id) => id !== coverId)]
    : photoIds;

/** The first of `photoIds`, if somebody must have put it ahead of the cover of `before`. */
export function coverPickedIn(photoIds: readonly string[], before: Entry): string | undefined {
  const unpicked = before.photoIds.find((id) => photoIds.includes(id));
  return unpicked && unpicked !== photoIds[0] ? photoIds[0] : undefined;
}
