import { MAX_PHOTO_IDS, type Entry } from '@spotting/core/entry/entry';
import { mergeEntries, outranks, sameContent, sameVersion } from '@spotting/core/sync/merge';
import { isUnseenBy, revisionOf, revisionsAfter } from '@spotting/core/sync/revisions';
import type { PushResult } from '@spotting/core/wire/sync';
import { randomUUID } from 'node:crypto';
import { tooManyIds, type Pushed } from './checkPushed';

/**
 * A client of the API may leave revisions out, or send back the ones that it pulled. Its edit gets
 * one here, so that a phone can tell whether that edit was overwritten.
 */
function withRevision({ entry, baseUpdatedAt, sentRevisions }: Pushed, held: Entry): Entry {
  const sawHeld = (baseUpdatedAt ?? held.updatedAt) === held.updatedAt;
  const lacksOwn = !sentRevisions || (entry.revisions && revisionOf(entry) === revisionOf(held));
  if (!lacksOwn || !sawHeld || sameContent(entry, held)) return entry;
  return { ...entry, revisions: revisionsAfter([held], randomUUID()) };
}

/** The answer to one pushed entry, and the version to write if the server's has to change. */
export function judgePushed(
  pushed: Pushed,
  held: Entry | undefined,
): { result: PushResult; toWrite?: Entry } {
  const { sentId: id, entry: sent, baseUpdatedAt } = pushed;
  if (!held) return { result: { id, status: 'stored' }, toWrite: sent };

  const merged = mergeEntries(held, withRevision(pushed, held));
  if (Math.max(merged.photoIds.length, merged.removedPhotoIds?.length ?? 0) > MAX_PHOTO_IDS) {
    return { result: tooManyIds(id) };
  }
  const editedMeanwhile = held.updatedAt !== baseUpdatedAt && !sameContent(held, sent);
  return {
    result: {
      id,
      status: outranks(held, sent) ? 'superseded' : 'stored',
      entry: sameVersion(merged, sent) ? undefined : merged,
      conflict: editedMeanwhile || isUnseenBy(held, sent) ? held : undefined,
    },
    toWrite: sameVersion(merged, held) ? undefined : merged,
  };
}
