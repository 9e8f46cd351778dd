import { randomUUID } from 'expo-crypto';
import { checkDraft } from '../../services/editor/checkDraft';
import { startDraft } from '../../services/editor/draft';
import type { Review } from '../../services/photos/review';
import { aircraftSources } from '../editor/aircraftSources';
import { DraftStore } from '../editor/draftStore';
import { EditorSession } from '../editor/editorSession';
import { observedAtOfPhoto, planEntry, setPlace, useReview } from './reviewStore';

// Nothing is written until the review is confirmed, so the editor must not offer to resume this.
const NO_SHELF = { keep: async () => {}, drop: async () => {} };

/** The editor's own draft for a new entry, with what the photos tell of it filled in. */
export function startPhotoDraft(review: Review, photos: readonly number[]): EditorSession {
  const { airportIcao, days } = review;
  const [registrationRaw] = photos.flatMap((index) => review.photos[index]?.names ?? []);
  const draft = startDraft({
    id: randomUUID(),
    prefill: {
      registrationRaw,
      observedAt: observedAtOfPhoto(review, photos[0] ?? -1, airportIcao),
    },
    carried: { kind: 'spotted', airportIcao, date: days[0] },
  });
  const drafts = new DraftStore(NO_SHELF, draft, false);
  drafts.state.subscribe(({ values: { airportIcao: place }, draft: { prefill } }, before) => {
    if (!place || place === before.values.airportIcao) return;
    setPlace(place);
    const observedAt = observedAtOfPhoto(
      useReview.getState().review ?? review,
      photos[0] ?? -1,
      place,
    );
    void drafts.change({ prefill: { ...prefill, observedAt } });
  });
  return new EditorSession(drafts, draft);
}

/** Adds the entry to the review, or shows what is wrong with it. */
export function planPhotoDraft({ drafts }: EditorSession, photos: readonly number[]): boolean {
  const { fields, problems } = checkDraft(drafts.draft, aircraftSources, Date.now());
  if (fields) planEntry(drafts.draft.id, fields, photos);
  else drafts.state.setState({ problems });
  return fields !== undefined;
}
