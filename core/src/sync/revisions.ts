import { MAX_REVISIONS, type Entry } from '../entry/entry';
import { sameContent } from './merge';

// Stamps cannot tell an edit that was built on from one that was overwritten; revisions can.

const REVISION_LENGTH = 8;

/** The id of the edit that made this version. An entry that was never edited has none. */
export const revisionOf = (entry: Entry): string | undefined => entry.revisions?.at(-1);

/** The revisions of a new edit whose author has seen every version in `seen`. */
export function revisionsAfter(seen: readonly Entry[], randomId: string): string[] {
  const earlier = new Set(seen.flatMap((version) => version.revisions ?? []));
  return [...earlier, randomId.slice(-REVISION_LENGTH)].slice(-MAX_REVISIONS);
}

/** Whether `version` holds an edit that the author of `kept` never saw. */
export function isUnseenBy(version: Entry, kept: Entry): boolean {
  const revision = revisionOf(version);
  if (revision === undefined || kept.revisions?.includes(revision)) return false;
  return !(version.deletedAt && kept.deletedAt) && !sameContent(version, kept);
}

/** Those of `versions` that lost to `kept`, less any that a later one of them builds on. */
export function lostEditsAmong(versions: readonly Entry[], kept: Entry): Entry[] {
  const unseen = versions.filter((version) => isUnseenBy(version, kept));
  const distinct = [...new Map(unseen.map((version) => [revisionOf(version), version])).values()];
  const builtOn = new Set(distinct.flatMap((version) => version.revisions?.slice(0, -1)));
  return distinct.filter((version) => !builtOn.has(revisionOf(version)));
}
