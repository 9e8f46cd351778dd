import { dayOf, type Entry } from '@spotting/core/entry/entry';
import { clockIdOf, matchPhotos, type Matching } from '@spotting/core/photos/matchPhotos';
import { planReview, type Correction, type PlanRow } from '@spotting/core/photos/reviewPlan';
import { secondsOnClock } from '@spotting/core/photos/shots';
import { offsetAtWallClock } from '@spotting/core/time/zoneOffset';
import { catalog } from '@spotting/data/catalog';
import type { InspectedPhoto } from './inspectPhoto';

export interface ReviewPhoto extends InspectedPhoto {
  names: string[];
  heldBy?: string;
}

/** A shoot under review. Nothing in it has been written. */
export interface Review extends Matching {
  /** The days whose entries the photos may go to. */
  days: readonly string[];
  photos: readonly ReviewPhoto[];
  /** The names of files that are no pictures. */
  skipped: string[];
  /** How many were picked beyond the limit. */
  overLimit: number;
  /** Where new entries start. */
  airportIcao?: string;
  chosenShifts: Readonly<Record<string, number>>;
  corrections: Readonly<Record<number, Correction | undefined>>;
  newEntries: readonly NewFromPhoto[];
}

export interface NewFromPhoto extends Entry {
  /** The photo whose time it has. It follows a change of that camera's clock. */
  timedBy?: number;
}

export type ReviewRow = PlanRow<Entry>;

export const entriesOn = <Logged extends Entry>(days: readonly string[], all: readonly Logged[]) =>
  all.filter((entry) => days.includes(dayOf(entry)));

/** The review with its matching worked out afresh. The user's corrections stand. */
export function matched(review: Omit<Review, keyof Matching>, logged: readonly Entry[]): Review {
  const { photos, days, chosenShifts, airportIcao = '' } = review;
  const takenAt = photos.find((photo) => photo.takenAt)?.takenAt;
  const timeZone = catalog.airport(airportIcao)?.timeZone;
  const placeZone =
    takenAt && timeZone ? offsetAtWallClock(secondsOnClock(takenAt) * 1000, timeZone) : undefined;
  const options = { chosenShifts, placeZone };
  return { ...review, ...matchPhotos(photos, entriesOn(days, logged), options) };
}

export const shifted = (takenAt: string, minutes: number): string =>
  new Date((secondsOnClock(takenAt) + minutes * 60) * 1000).toISOString().slice(0, 19);

/** When a photo was taken, on the clocks of the place. */
export function timeOfPhoto({ photos, clocks }: Review, index: number): string | undefined {
  const photo = photos[index];
  const clock = photo && clocks.find(({ id }) => id === clockIdOf(photo));
  return photo?.takenAt && shifted(photo.takenAt, clock?.shiftMinutes ?? 0);
}

/** `holders` tells which pictures the logbook has, by print. */
export function rowsOf(
  review: Review,
  logged: readonly Entry[],
  holders: ReadonlyMap<string, string>,
): ReviewRow[] {
  const photos = review.photos.map(({ print }, index) => ({
    burst: index,
    ...review.placements[index],
    print,
    time: timeOfPhoto(review, index),
    isHeld: holders.has(print),
  }));
  return planReview(photos, review.corrections, [
    ...entriesOn(review.days, logged),
    ...review.newEntries,
  ]);
}
