import type { Entry } from '../entry/entry';
import { chosenCoverOf, coverChoiceOf } from './cover';
import { unseenEditKinds } from './revisions';
import { sameFields } from './versions';

/** Whether `version` says something, other than `kept` does, that the author of `kept` never saw. */
export function isContentLost(version: Entry, kept: Entry): boolean {
  const unseen = unseenEditKinds(version, kept);
  if (!version.deletedAt !== !kept.deletedAt) return unseen.size > 0;
  if (kept.erased || sameFields(version, kept)) return false;
  return unseen.has(version.erased ? 'erase' : 'fields');
}

export function isCoverLost(version: Entry, kept: Entry): boolean {
  const choice = coverChoiceOf(version);
  if (!choice || kept.coverChoices?.includes(choice)) return false;
  return kept.photoIds.indexOf(chosenCoverOf(version) ?? '') > 0;
}

function lastSteps(lost: Entry[], historyOf: (version: Entry) => string[] | undefined): Entry[] {
  const distinct = new Map(lost.map((version) => [historyOf(version)?.at(-1), version]));
  for (const version of lost)
    historyOf(version)
      ?.slice(0, -1)
      .forEach((id) => distinct.delete(id));
  return [...distinct.values()];
}

/** Those of `versions` that lost to `kept`, less any that a later one of them builds on. */
export function lostEditsAmong(versions: readonly Entry[], kept: Entry): Entry[] {
  const contents = versions.filter((version) => isContentLost(version, kept));
  const covers = versions.filter((version) => isCoverLost(version, kept));
  return [
    ...new Set([
      ...lastSteps(contents, (version) => version.revisions),
      ...lastSteps(covers, (version) => version.coverChoices),
    ]),
  ];
}
