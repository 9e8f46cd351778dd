import { z } from 'zod';
import { idSchema } from '../entry/entry';
import { publicName } from '../text/publicName';

const MAX_LOCATION_NAME_LENGTH = 60;
const MAX_RATING_NOTE_LENGTH = 200;
export const STAR_CHOICES = [1, 2, 3, 4, 5] as const;
/** The most locations in one reply. */
export const MAX_LOCATIONS_LISTED = 300;

const degrees = (name: string, limit: number) => {
  const message = `${name} is a number from -${limit} to ${limit}.`;
  return z.number(message).min(-limit, message).max(limit, message);
};
const latSchema = degrees('A latitude', 90);
const lonSchema = degrees('A longitude', 180);
const airportSchema = z.string('Choose an airport.').toUpperCase();

export const newLocationSchema = z.object({
  id: idSchema,
  airportIcao: airportSchema,
  name: publicName(
    z
      .string('Give the location a name.')
      .trim()
      .min(1, 'Give the location a name.')
      .max(MAX_LOCATION_NAME_LENGTH, `A name has at most ${MAX_LOCATION_NAME_LENGTH} characters.`),
    1,
    'A name has only visible characters.',
  ),
  lat: latSchema,
  lon: lonSchema,
});

export const locationChangeSchema = newLocationSchema.omit({ id: true }).partial();

export const ratingSchema = z.object({
  stars: z.literal(STAR_CHOICES, 'Choose 1 to 5 stars.'),
  note: z
    .string('A note must be text.')
    .trim()
    .max(MAX_RATING_NOTE_LENGTH, `A note has at most ${MAX_RATING_NOTE_LENGTH} characters.`)
    .refine((note) => !note.includes('\0'), 'A note cannot hold a NUL character.')
    .optional(),
});

export const newRatingSchema = ratingSchema.extend({
  keepNote: z.boolean().optional().describe('Leaves the stored note as it is.'),
});

export const ratingSummarySchema = z.object({
  /** To one decimal place. It is 0, and not shown, while there are no ratings. */
  avgRating: z.number(),
  ratingCount: z.number(),
});

export const spottingLocationSchema = z.object({
  id: z.string(),
  airportIcao: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** Given only to the account that added the location. */
  createdBy: z.string().optional(),
  ...ratingSummarySchema.shape,
  myRating: ratingSchema.optional(),
});

/** One airport's locations, best rated first, or else those nearest to a point. */
export const locationsQuerySchema = z.object({
  airportIcao: airportSchema.optional(),
  own: z.stringbool().optional().describe('Only those that the caller added.'),
  lat: z.coerce.number().pipe(latSchema).default(0),
  lon: z.coerce.number().pipe(lonSchema).default(0),
});

export const locationsSchema = z.object({ locations: z.array(spottingLocationSchema) });

export type NewLocation = z.infer<typeof newLocationSchema>;
export type LocationChange = z.infer<typeof locationChangeSchema>;
export type NewRating = z.infer<typeof newRatingSchema>;
export type RatingSummary = z.infer<typeof ratingSummarySchema>;
export type SpottingLocation = z.infer<typeof spottingLocationSchema>;
export type LocationsQuery = z.infer<typeof locationsQuerySchema>;
