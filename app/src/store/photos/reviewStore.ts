import { fieldsOf, type Entry } from '@spotting/core/entry/entry';
import type { EntryFields } from '@spotting/core/entry/fields';
import type { Correction } from '@spotting/core/photos/reviewPlan';
import { createEntry } from '@spotting/core/sync/edit';
import { toObservedAt } from '@spotting/core/time/observedAt';
import { catalog } from '@spotting/data/catalog';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { matched, timeOfPhoto, type Review } from '../../services/photos/review';
import { useLogbook } from '../logbookStore';

interface ReviewState {
  review?: Review;
  /** It has the corrections of a review that the app's end cut short. */
  isResumed?: boolean;
  /** What went wrong when it was last confirmed. */
  problem?: string;
  /** The logbook as it was on confirming. The screen keeps to it, so that no row moves meanwhile. */
  confirmedOn?: readonly Entry[];
}

export const useReview = create<ReviewState>(() => ({}));

function update(change: (review: Review) => Partial<Review>): void {
  useReview.setState(({ review }) => ({ review: review && { ...review, ...change(review) } }));
}

// Above the ranks of a review that is resumed.
let lastRank = Date.now();

function correct(photos: readonly number[], change: Correction): void {
  update(({ corrections }) => {
    const changed = photos.map((index) => [index, { ...corrections[index], ...change }] as const);
    return { corrections: { ...corrections, ...Object.fromEntries(changed) } };
  });
}

/** A photo that the user put on an entry gets a place there ahead of those that were matched. */
export const movePhotos = (photos: readonly number[], entryId: string): void =>
  correct(photos, { entryId, isLeftOut: false, rank: ++lastRank });

export const leaveOut = (photos: readonly number[]): void => correct(photos, { isLeftOut: true });

/** The `observedAt` of an aircraft in that photo. Undefined for a photo with no time. */
export function observedAtOfPhoto(review: Review, index: number, airportIcao = '') {
  const taken = timeOfPhoto(review, index);
  const clock = taken && { date: taken.slice(0, 10), time: taken.slice(11, 16) };
  return clock ? toObservedAt(clock, catalog.airport(airportIcao)?.timeZone) : undefined;
}

const rematched = (review: Review) => matched(review, useLogbook.getState().entries);

export function setClock(id: string, shiftMinutes: number): void {
  update((before) => {
    const chosenShifts = { ...before.chosenShifts, [id]: shiftMinutes };
    const review = rematched({ ...before, chosenShifts });
    const newEntries = review.newEntries.map((entry) => {
      const observedAt = observedAtOfPhoto(review, entry.timedBy ?? -1, entry.airportIcao);
      return observedAt ? { ...entry, observedAt } : entry;
    });
    return { ...review, newEntries };
  });
}

/** The place decides what a photo's own zone means, on a day with no entries. */
export const setPlace = (airportIcao: string): void =>
  update((review) => rematched({ ...review, airportIcao }));

/** Plans a new entry for these photos. It is written when the review is confirmed. */
export function planEntry(id: string, fields: EntryFields, photos: readonly number[]): void {
  update((review) => {
    const [first = -1] = photos;
    const hasItsTime = fields.observedAt === observedAtOfPhoto(review, first, fields.airportIcao);
    const entry = createEntry(
      { id, fields: fieldsOf(fields) },
      { now: Date.now, newId: randomUUID },
    );
    const timedBy = hasItsTime ? first : undefined;
    return { newEntries: [...review.newEntries, { ...entry, timedBy }] };
  });
  movePhotos(photos, id);
}

/** Its photos are without an entry again. */
export const dropPlannedEntry = (id: string): void =>
  update(({ newEntries }) => ({ newEntries: newEntries.filter((entry) => entry.id !== id) }));
