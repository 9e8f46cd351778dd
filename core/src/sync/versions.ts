import type { Entry } from '../entry/entry';
import { ENTRY_FIELD_NAMES, type EntryFields } from '../entry/fields';

// How two versions of one entry compare. Its content is its fields, and whether it is deleted.

type Content = EntryFields & Pick<Entry, 'deletedAt' | 'erased'>;

export const sameFields = (a: EntryFields, b: EntryFields): boolean =>
  ENTRY_FIELD_NAMES.every((name) => a[name] === b[name]);

export const sameContent = (a: Content, b: Content): boolean =>
  !a.deletedAt === !b.deletedAt && sameFields(a, b);

export const sameIds = (a: readonly string[] = [], b: readonly string[] = []): boolean =>
  a.length === b.length && a.every((id, index) => id === b[index]);

/** When the content was last changed. A client that stamps an edit of its own outdates the note. */
const contentStampOf = ({ updatedAt, photosOnly }: Entry): string =>
  photosOnly?.updatedAt === updatedAt ? photosOnly.contentUpdatedAt : updatedAt;

/** The stamps of a version of `updatedAt` whose content is that of `source`. */
export function stampsKeeping(source: Entry, updatedAt: string) {
  const contentUpdatedAt = contentStampOf(source);
  const photosOnly = contentUpdatedAt === updatedAt ? undefined : { updatedAt, contentUpdatedAt };
  return { updatedAt, photosOnly };
}

export function sameVersion(a: Entry, b: Entry): boolean {
  return (
    a.updatedAt === b.updatedAt &&
    contentStampOf(a) === contentStampOf(b) &&
    sameContent(a, b) &&
    a.erased === b.erased &&
    a.unseenPhotos === b.unseenPhotos &&
    sameIds(a.photoIds, b.photoIds) &&
    sameIds(a.removedPhotoIds, b.removedPhotoIds) &&
    sameIds(a.coverChoices, b.coverChoices) &&
    sameIds(a.clearedFields, b.clearedFields) &&
    sameIds(a.revisions, b.revisions)
  );
}

export const isLater = (a: Entry, b: Entry): boolean =>
  Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

// A delete sorts last, so it wins a tie.
const contentKey = (entry: Content) =>
  JSON.stringify([
    entry.erased ? 2 : entry.deletedAt ? 1 : 0,
    ...ENTRY_FIELD_NAMES.map((name) => entry[name]),
  ]);

/**
 * The latest change wins. A change to photos alone says nothing of the fields, but does outrank a
 * delete. Equal stamps are decided by content, the same way everywhere.
 */
export function outranks(challenger: Entry, holder: Entry): boolean {
  const stampOf =
    challenger.deletedAt || holder.deletedAt ? (one: Entry) => one.updatedAt : contentStampOf;
  const lead = Date.parse(stampOf(challenger)) - Date.parse(stampOf(holder));
  return lead === 0 ? contentKey(challenger) > contentKey(holder) : lead > 0;
}
