import { entryOf, fieldsOf, type Entry } from '../entry/entry';
import type { EntryFields } from '../entry/fields';
import { registrationKey } from '../entry/registration';
import { clearedAfter } from './laterFields';
import { sameContent } from './merge';
import { revisionsAfter } from './revisions';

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
  /** The versions that the author looked at, when they are not just the current one. */
  seen?: readonly Entry[];
}

/** The next version of `current`. It is stamped later than `current` whatever the clock says. */
export function nextVersion(current: Entry, edit: Edit, author: Author): Entry {
  const stamp = new Date(Math.max(author.now(), Date.parse(current.updatedAt) + 1)).toISOString();
  const fields = fieldsOf(edit.fields ?? current);
  const deleted = edit.deleted ?? current.deletedAt !== undefined;
  const content = { ...fields, deletedAt: deleted ? (current.deletedAt ?? stamp) : undefined };
  // Photos merge as a set, so changing only them can lose nothing and needs no revision.
  const needsRevision = edit.seen !== undefined || !sameContent(content, current);
  return entryOf({
    ...content,
    id: current.id,
    registrationKey: registrationKey(fields.registrationRaw),
    photoIds: current.photoIds,
    removedPhotoIds: current.removedPhotoIds,
    clearedFields: clearedAfter(current, fields),
    createdAt: current.createdAt,
    updatedAt: stamp,
    revisions: needsRevision
      ? revisionsAfter(edit.seen ?? [current], author.newId())
      : current.revisions,
  });
}
