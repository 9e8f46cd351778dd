import { entrySchema } from '@spotting/core/entry/entry';
import { z } from 'zod';
import { SIGNED_OUT_OWNER } from '../logbook/logbook';
import { storedValue } from '../storage/storedValue';
import type { Review, ReviewPhoto } from './review';

// The picker's files do not outlast the app, so what the user said of each is kept by its print.

const correctionSchema = z.object({
  entryId: z.string().optional(),
  isLeftOut: z.boolean().optional(),
  rank: z.number().optional(),
});

const keptSchema = z.object({
  prints: z.array(z.string()),
  chosenShifts: z.record(z.string(), z.number()),
  /** By the index into `prints`, as is `timedBy`. */
  corrections: z.record(z.string(), correctionSchema.optional()),
  newEntries: z.array(z.object({ entry: entrySchema, timedBy: z.number().optional() })),
  airportIcao: z.string().optional(),
});

type Kept = z.infer<typeof keptSchema>;
type UserWork = Pick<Review, 'chosenShifts' | 'corrections' | 'newEntries' | 'airportIcao'>;

export const keptReview = (userId: string | undefined) =>
  storedValue(`reviewing/${userId ?? SIGNED_OUT_OWNER}`, keptSchema);

export const hasUserWork = ({ corrections, chosenShifts }: UserWork): boolean =>
  Object.keys({ ...corrections, ...chosenShifts }).length > 0;

export const workIn = (review: Review): Kept => ({
  prints: review.photos.map(({ print }) => print),
  chosenShifts: review.chosenShifts,
  corrections: review.corrections,
  newEntries: review.newEntries.map(({ timedBy, ...entry }) => ({ entry, timedBy })),
  airportIcao: review.airportIcao,
});

/** The part of the kept work that is about these photos. Undefined when they are other ones. */
export function workOn(
  photos: readonly ReviewPhoto[],
  kept: Kept,
  isLogged: (id: string) => boolean,
): UserWork | undefined {
  const keptAt = photos.map(({ print, heldBy }) => (heldBy ? -1 : kept.prints.indexOf(print)));
  if (keptAt.every((at) => at < 0)) return undefined;
  const corrected = keptAt.flatMap((at, index) =>
    kept.corrections[at] ? [[index, kept.corrections[at]] as const] : [],
  );
  const wanted = new Set(corrected.map(([, { entryId }]) => entryId));
  return {
    airportIcao: kept.airportIcao,
    chosenShifts: kept.chosenShifts,
    corrections: Object.fromEntries(corrected),
    newEntries: kept.newEntries
      .filter(({ entry: { id } }) => wanted.has(id) && !isLogged(id))
      .map(({ entry, timedBy }) => ({
        ...entry,
        timedBy: timedBy === undefined ? undefined : keptAt.indexOf(timedBy),
      })),
  };
}
