import { entryOf, fieldsOf, unlessEmpty, type Entry } from '../entry/entry';
import type { EntryFields } from '../entry/fields';
import { registrationKey } from '../entry/registration';
import { coverChoicesAfter, withCoverFirst } from './cover';
import { withoutText } from './erase';
import { clearedAfter } from './laterFields';
import { revisionsAfter, type EditKind } from './revisions';
import { sameContent, sameFields, stampsKeeping } from './versions';

/** Where stamps and ids come from. `now` is already corrected by the server's clock. */
export interface Author {
  now: () => number;
  newId: () => string;
}

export interface NewEntry {
  id: string;
  fields: EntryFields;
  photoIds?: string[];
}

export function createEntry({ id, fields, photoIds = [] }: NewEntry, author: Author): Entry {
  const stamp = new Date(author.now()).toISOString();
  return {
    id,
    ...fieldsOf(fields),
    registrationKey: registrationKey(fields.registrationRaw),
    photoIds,
    createdAt: stamp,
    updatedAt: stamp,
  };
}

export interface Edit {
  fields?: EntryFields;
  deleted?: boolean;
  /** The revisions that the author has seen, when they are not just those of the current version. */
  replaces?: readonly string[];
  addPhotoIds?: readonly string[];
  removePhotoIds?: readonly string[];
  /** `replaces` holds the choices of cover that the author has seen. */
  cover?: { photoId: string; replaces: readonly string[] };
}

function photosAfter(current: Entry, { addPhotoIds, removePhotoIds, cover }: Edit, stamp: string) {
  const removed = new Set([...(current.removedPhotoIds ?? []), ...(removePhotoIds ?? [])]);
  const named = new Set([...current.photoIds, ...(addPhotoIds ?? [])]);
  return {
    photoIds: withCoverFirst(
      [...named].filter((id) => !removed.has(id)),
      cover?.photoId,
    ),
    removedPhotoIds: unlessEmpty([...removed]),
    coverChoices: cover
      ? coverChoicesAfter(cover.replaces, cover.photoId, stamp)
      : current.coverChoices,
  };
}

/** The next version of `current`. It is stamped later than `current` whatever the clock says. */
export function nextVersion(current: Entry, edit: Edit, author: Author, kind?: EditKind): Entry {
  const stamp = new Date(Math.max(author.now(), Date.parse(current.updatedAt) + 1)).toISOString();
  const fields = fieldsOf(edit.fields ?? current);
  const deleted = edit.deleted ?? current.deletedAt !== undefined;
  const content = { ...fields, deletedAt: deleted ? (current.deletedAt ?? stamp) : undefined };
  const keepsFields = sameFields(fields, current);
  const isPhotosOnly = !edit.replaces && sameContent(content, current);
  return entryOf({
    ...content,
    id: current.id,
    registrationKey: registrationKey(fields.registrationRaw),
    ...photosAfter(current, edit, stamp),
    clearedFields: clearedAfter(current, fields),
    erased: deleted && keepsFields ? current.erased : undefined,
    createdAt: current.createdAt,
    ...(isPhotosOnly
      ? { ...stampsKeeping(current, stamp), revisions: current.revisions }
      : {
          updatedAt: stamp,
          revisions: revisionsAfter(
            edit.replaces ?? current.revisions ?? [],
            kind ?? (keepsFields && !edit.replaces ? 'bin' : 'fields'),
            author.newId(),
          ),
        }),
  });
}

/** The version that deletes `current` for good, with whatever `seen` versions had to say. */
export function erasedVersion(current: Entry, seen: readonly Entry[], author: Author): Entry {
  const replaces = seen.flatMap((version) => version.revisions ?? []);
  const edit = { deleted: true, replaces, removePhotoIds: current.photoIds };
  return entryOf(withoutText(nextVersion(current, edit, author, 'erase')));
}
