import { MAX_REVISIONS, type Entry } from '../entry/entry';

// Stamps cannot tell an edit that was built on from one that was overwritten; revisions can.

const REVISION_LENGTH = 8;

/** `bin` is a delete or a restore, and nothing else. The mark leads an id that is otherwise hex. */
const MARKS = { fields: '', bin: 'x', erase: 'z' };
export type EditKind = keyof typeof MARKS;

const kindOf = (revision: string): EditKind =>
  revision.startsWith(MARKS.bin) ? 'bin' : revision.startsWith(MARKS.erase) ? 'erase' : 'fields';

/** The id of the edit that made this version's content. An entry that was never edited has none. */
export const revisionOf = (entry: Entry): string | undefined => entry.revisions?.at(-1);

/** The revisions of a new edit whose author has seen those in `replaced`. */
export const revisionsAfter = (replaced: readonly string[], kind: EditKind, randomId: string) =>
  [...new Set(replaced), MARKS[kind] + randomId.slice(-REVISION_LENGTH)].slice(-MAX_REVISIONS);

/** What kinds of edit led to `version` that the author of `kept` never saw. */
export function unseenEditKinds(version: Entry, kept: Entry): Set<EditKind> {
  const unseen = version.revisions?.filter((revision) => !kept.revisions?.includes(revision)) ?? [];
  return new Set(unseen.at(-1) === revisionOf(version) ? unseen.map(kindOf) : []);
}
