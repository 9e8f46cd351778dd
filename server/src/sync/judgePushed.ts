import { MAX_PHOTO_IDS, type Entry } from '@spotting/core/entry/entry';
import { lostEditsAmong } from '@spotting/core/sync/lostEdits';
import { mergeEntries } from '@spotting/core/sync/merge';
import { isLater, outranks, sameContent, sameVersion } from '@spotting/core/sync/versions';
import type { PushResult } from '@spotting/core/wire/sync';
import { tooManyIds, type Pushed } from './checkPushed';
import { withInferredHistory } from './inferHistory';

/** The answer to one pushed entry, and the version to write if the server's has to change. */
export function judgePushed(
  pushed: Pushed,
  held: Entry | undefined,
): { result: PushResult; toWrite?: Entry } {
  const { sentId: id, entry: sent, baseUpdatedAt } = pushed;
  if (!held) return { result: { id, status: 'stored' }, toWrite: sent };

  const merged = mergeEntries(held, withInferredHistory(pushed, held));
  if (Math.max(merged.photoIds.length, merged.removedPhotoIds?.length ?? 0) > MAX_PHOTO_IDS) {
    return { result: tooManyIds(id) };
  }
  const editedMeanwhile = held.updatedAt !== baseUpdatedAt && !sameContent(held, sent);
  return {
    result: {
      id,
      status: outranks(held, sent) && !isLater(sent, held) ? 'superseded' : 'stored',
      entry: sameVersion(merged, sent) ? undefined : merged,
      conflict: editedMeanwhile || lostEditsAmong([held], sent).length > 0 ? held : undefined,
    },
    toWrite: sameVersion(merged, held) ? undefined : merged,
  };
}
