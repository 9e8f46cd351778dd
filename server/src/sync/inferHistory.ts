import type { Entry } from '@spotting/core/entry/entry';
import { chosenCoverOf, coverChoicesAfter } from '@spotting/core/sync/cover';
import { withFieldsFrom } from '@spotting/core/sync/laterFields';
import { revisionOf, revisionsAfter } from '@spotting/core/sync/revisions';
import { isLater, sameContent } from '@spotting/core/sync/versions';
import { randomUUID } from 'node:crypto';
import type { Pushed } from './checkPushed';

// A client of the API may leave revisions and cover choices out, or send back those that it pulled.
// A 0.1.0 phone keeps no cover choices. Their edits get them here, so that they merge as any other.

const hasSeen = ({ baseUpdatedAt }: Pushed, held: Entry) =>
  (baseUpdatedAt ?? held.updatedAt) === held.updatedAt;

function revisionsOf(pushed: Pushed, held: Entry) {
  const { entry, sentRevisions } = pushed;
  const lacksOwn = !sentRevisions || (entry.revisions && revisionOf(entry) === revisionOf(held));
  return lacksOwn && hasSeen(pushed, held) && !sameContent(withFieldsFrom(entry, held), held)
    ? revisionsAfter(held.revisions ?? [], 'fields', randomUUID())
    : entry.revisions;
}

/** The choices that the pushed cover replaces, or undefined when nobody can have chosen it. */
function replacedCovers(pushed: Pushed, held: Entry, cover: string): string[] | undefined {
  const { entry, sentCoverChoices } = pushed;
  if (sentCoverChoices) {
    return entry.photoIds.indexOf(chosenCoverOf(entry) ?? '') > 0 ? entry.coverChoices : undefined;
  }
  if (!isLater(entry, held) || cover === (held.photoIds[0] ?? cover)) return undefined;
  if (hasSeen(pushed, held)) return held.coverChoices ?? [];
  return held.photoIds.includes(cover) ? undefined : [];
}

export function withInferredHistory(pushed: Pushed, held: Entry): Entry {
  const { entry } = pushed;
  const [cover] = entry.photoIds;
  const replaced = cover && replacedCovers(pushed, held, cover);
  return {
    ...entry,
    revisions: revisionsOf(pushed, held),
    ...(replaced && { coverChoices: coverChoicesAfter(replaced, cover, entry.updatedAt) }),
  };
}
