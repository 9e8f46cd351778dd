import { reportAs } from '../../services/diagnostics/reportFailure';
import { hasUserWork, keptReview, workIn, workOn } from '../../services/photos/keptReview';
import type { ReviewPhoto } from '../../services/photos/review';
import { oneAtATime } from '../../utils/oneAtATime';
import { getEntry, useLogbook } from '../logbookStore';
import { useReview } from './reviewStore';

const inTurn = oneAtATime();
let kept = keptReview(undefined);

/** What the user had said of these photos when the app was ended. Call it before a review opens. */
export async function resumeWork(photos: readonly ReviewPhoto[]) {
  kept = keptReview(useLogbook.getState().open?.userId);
  const work = await inTurn(kept.read);
  return work && workOn(photos, work, (id) => getEntry(id) !== undefined);
}

// A review that is closed was confirmed or discarded, so only a kill leaves anything stored.
useReview.subscribe(({ review }, { review: before }) => {
  const last = review ?? before;
  if (review === before || !last || !hasUserWork(last)) return;
  const { write, erase } = kept;
  inTurn(() => (review ? write(workIn(review)) : erase())).catch(reportAs('keep the photo review'));
});
