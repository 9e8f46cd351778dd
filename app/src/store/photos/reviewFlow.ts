import { dayOf, fieldsOf } from '@spotting/core/entry/entry';
import { namedAircraft } from '@spotting/core/photos/namedAircraft';
import { holdersByPrint } from '@spotting/core/photos/photoId';
import { explainError } from '../../api/explainError';
import { t } from '../../i18n/t';
import { knownAircraft } from '../../services/editor/knownAircraft';
import { inspectPhoto, type InspectedPhoto } from '../../services/photos/inspectPhoto';
import { entriesOn, matched, type ReviewRow } from '../../services/photos/review';
import { MAX_PHOTOS_AT_ONCE } from '../../services/photos/shootPicker';
import { discardPickedCopy } from '../../services/storage/pickedCopy';
import type { PickedFile } from '../../services/storage/pickedFile';
import { joinSentences } from '../../utils/joinText';
import { describeUnreadable, listNames } from '../../utils/listNames';
import { pause } from '../../utils/pause';
import { runBatch } from '../batch/batchStore';
import { showUndoToast } from '../batch/undoBatch';
import { aircraftSources } from '../editor/aircraftSources';
import { getHomeAirport } from '../homeAirportStore';
import { getEntry, useLogbook } from '../logbookStore';
import { cancelTask, runTask, type Report } from '../taskStore';
import { attachPhotos } from './attachPhotos';
import { resumeWork } from './keepReview';
import { useReview } from './reviewStore';

export const READING_TASK = 'readingPhotos';
const PAUSE_EVERY_MS = 50;

let pickedFiles: readonly PickedFile[] = [];
let attaching: Promise<unknown> = Promise.resolve();

async function inspectAll(files: readonly PickedFile[], report: Report) {
  const inspected: InspectedPhoto[] = [];
  const skipped: string[] = [];
  let pauseAt = 0;
  for (const [done, file] of files.entries()) {
    report(done / files.length);
    const photo = await inspectPhoto(file);
    if (photo) inspected.push(photo);
    else skipped.push(file.name);
    if (Date.now() < pauseAt) continue;
    // A phone reads files without ever yielding to the screen.
    await pause();
    pauseAt = Date.now() + PAUSE_EVERY_MS;
  }
  return { inspected, skipped };
}

/** Reads and matches the files. With no `day`, they may go to any day that one was taken on. */
export async function openReview(files: readonly PickedFile[], day?: string): Promise<void> {
  closeReview();
  pickedFiles = files;
  const taken = files.slice(0, MAX_PHOTOS_AT_ONCE);
  await runTask({ name: READING_TASK, label: t('photos.reading') }, async (report) => {
    const { inspected, skipped } = await inspectAll(taken, report);
    const { entries } = useLogbook.getState();
    const takenOn = inspected.flatMap(({ takenAt }) => takenAt?.slice(0, 10) ?? []);
    const days = day ? [day] : [...new Set(takenOn)];
    const logged = entriesOn(days, entries);
    const keys = new Set(logged.map((entry) => entry.registrationKey));
    const known = {
      isLogged: (key: string) => keys.has(key),
      isAircraft: (key: string) => knownAircraft(key, aircraftSources) !== undefined,
    };
    const holders = holdersByPrint(entries);
    const photos = inspected.map((photo) => ({
      ...photo,
      names: namedAircraft(photo.name, photo.texts, known),
      heldBy: holders.get(photo.print),
    }));
    const airportIcao = logged[0]?.airportIcao ?? getHomeAirport();
    const overLimit = files.length - taken.length;
    const untouched = { chosenShifts: {}, corrections: {}, newEntries: [] };
    const resumed = await resumeWork(photos);
    report(1);
    const review = { days, photos, skipped, overLimit, airportIcao, ...untouched, ...resumed };
    useReview.setState({ review: matched(review, entries), isResumed: resumed !== undefined });
  });
}

/** Attaching carries on, and the picker's copies are kept until it has ended. */
export function closeReview(): void {
  cancelTask(READING_TASK);
  const files = pickedFiles;
  pickedFiles = [];
  void attaching.then(() => files.forEach(({ uri }) => discardPickedCopy(uri)));
  useReview.setState({}, true);
}

async function attachRows(rows: readonly ReviewRow[]): Promise<boolean> {
  const { review } = useReview.getState();
  if (!review) return false;
  const attachments = rows.flatMap(({ entry, chosen }) => {
    if (!entry) return [];
    const photos = chosen.flatMap((index) => review.photos[index] ?? []);
    return {
      entryId: entry.id,
      fields: getEntry(entry.id) ? undefined : fieldsOf(entry),
      photos: photos.map((photo) => ({ ...photo, source: () => photo })),
    };
  });
  const wanted = attachments.flatMap(({ photos }) => photos);
  const words = { label: t('photos.batch'), progress: t('photos.attaching') };

  let unreadable: string[] = [];
  let cause = '';
  const isDone = await runBatch(words, async (write, report) => {
    unreadable = await attachPhotos(attachments, report, write);
  }).catch((error: unknown) => {
    cause = t('photos.notStored', { cause: explainError(error) });
    return false;
  });

  const { entries } = useLogbook.getState();
  const holders = holdersByPrint(entries);
  const left = wanted.filter(({ print }) => !holders.has(print)).map(({ name }) => name);
  const attached = t('photos.attached', { count: wanted.length - left.length });
  const problem = isDone
    ? describeUnreadable(unreadable)
    : joinSentences(t('photos.stopped', { count: left.length, names: listNames(left) }), cause);
  if (!problem || useReview.getState().review?.photos !== review.photos) {
    showUndoToast(joinSentences(attached, problem));
    return true;
  }

  const written = review.newEntries.flatMap(({ id }) => getEntry(id) ?? []);
  useReview.setState(({ review: shown = review }) => ({
    problem: `${attached} ${problem}`,
    review: {
      ...shown,
      days: [...shown.days, ...written.map(dayOf)],
      newEntries: shown.newEntries.filter(({ id }) => !getEntry(id)),
    },
    confirmedOn: undefined,
  }));
  return false;
}

/** Writes the plan under one Undo. Resolves to whether the review has nothing left to tell. */
export function confirmReview(rows: readonly ReviewRow[]): Promise<boolean> {
  useReview.setState({ problem: undefined, confirmedOn: useLogbook.getState().entries });
  const running = attachRows(rows);
  attaching = Promise.allSettled([running]);
  return running;
}
