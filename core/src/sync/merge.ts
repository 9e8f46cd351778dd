import type { Entry } from '../entry/entry';
import { ENTRY_FIELD_NAMES, type EntryFields } from '../entry/fields';
import { withFieldsFrom } from './laterFields';

type Content = EntryFields & Pick<Entry, 'deletedAt'>;

// A delete sorts last, so it wins a tie.
const contentKey = (entry: Content) =>
  JSON.stringify([entry.deletedAt ? 1 : 0, ...ENTRY_FIELD_NAMES.map((name) => entry[name])]);

/** Whether two versions say the same, photos and stamps aside. */
export const sameContent = (a: Content, b: Content): boolean => contentKey(a) === contentKey(b);

export const sameIds = (a: readonly string[] = [], b: readonly string[] = []): boolean =>
  a.length === b.length && a.every((id, index) => id === b[index]);

export function sameVersion(a: Entry, b: Entry): boolean {
  return (
    a.updatedAt === b.updatedAt &&
    sameContent(a, b) &&
    sameIds(a.photoIds, b.photoIds) &&
    sameIds(a.removedPhotoIds, b.removedPhotoIds) &&
    sameIds(a.clearedFields, b.clearedFields) &&
    sameIds(a.revisions, b.revisions)
  );
}

/** The latest `updatedAt` wins. Equal stamps are decided by content, the same way everywhere. */
export function outranks(challenger: Entry, holder: Entry): boolean {
  const lead = Date.parse(challenger.updatedAt) - Date.parse(holder.updatedAt);
  return lead === 0 ? contentKey(challenger) > contentKey(holder) : lead > 0;
}

/**
 * The winning version, with the photos of both and any field that its author did not know.
 * `holder` is the server's side, and keeps a draw.
 */
export function mergeEntries(holder: Entry, challenger: Entry): Entry {
  const [winner, loser] = outranks(challenger, holder)
    ? [challenger, holder]
    : [holder, challenger];
  const removed = new Set([...(winner.removedPhotoIds ?? []), ...(loser.removedPhotoIds ?? [])]);
  const photoIds = [...new Set([...winner.photoIds, ...loser.photoIds])];
  return {
    ...withFieldsFrom(winner, loser),
    photoIds: photoIds.filter((id) => !removed.has(id)),
    ...(removed.size > 0 && { removedPhotoIds: [...removed] }),
  };
}
