import { unlessEmpty, type Entry } from '../entry/entry';
import { chosenCoverOf, coverChoiceOf, withCoverFirst } from './cover';
import { withoutText } from './erase';
import { withFieldsFrom } from './laterFields';
import { unseenEditKinds } from './revisions';
import { isLater, outranks, stampsKeeping } from './versions';

function photosOfBoth(winner: Entry, loser: Entry) {
  const removed = new Set([...(winner.removedPhotoIds ?? []), ...(loser.removedPhotoIds ?? [])]);
  const kept = [...new Set([...winner.photoIds, ...loser.photoIds])].filter(
    (id) => !removed.has(id),
  );
  const chooser = (coverChoiceOf(loser) ?? '') > (coverChoiceOf(winner) ?? '') ? loser : winner;
  return {
    photoIds: withCoverFirst(kept, chosenCoverOf(chooser)),
    removedPhotoIds: unlessEmpty([...removed]),
    coverChoices: chooser.coverChoices,
  };
}

/** Whether a photo or a cover goes to the bin that whoever deleted the entry never saw. */
function binsUnseenPhotos(merged: Entry, winner: Entry, loser: Entry): boolean {
  if (winner.unseenPhotos || (loser.unseenPhotos && !isLater(winner, loser))) return true;
  if (loser.deletedAt && !loser.unseenPhotos) return false;
  const seen = new Set(winner.photoIds);
  return (
    merged.photoIds.some((id) => !seen.has(id)) ||
    (merged.coverChoices !== winner.coverChoices && merged.photoIds[0] !== winner.photoIds[0])
  );
}

/**
 * The winning content, with the photos of both, the later cover, and any field that the winner's
 * author did not know. `holder` is the server's side, and keeps a draw.
 */
export function mergeEntries(holder: Entry, challenger: Entry): Entry {
  const [winner, loser] = outranks(challenger, holder)
    ? [challenger, holder]
    : [holder, challenger];
  const merged: Entry = {
    ...withFieldsFrom(winner, loser),
    ...photosOfBoth(winner, loser),
    ...stampsKeeping(winner, (isLater(loser, winner) ? loser : winner).updatedAt),
  };
  if (!merged.deletedAt) return merged;

  if (binsUnseenPhotos(merged, winner, loser)) merged.unseenPhotos = true;
  // A later plain delete must not bring back text that was deleted for good.
  const isErased = winner.erased || (loser.erased && unseenEditKinds(loser, winner).has('erase'));
  return isErased ? withoutText(merged) : merged;
}
