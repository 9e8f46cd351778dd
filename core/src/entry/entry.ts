import { z } from 'zod';
import { ENTRY_FIELD_NAMES, entryFieldsSchema, type EntryFields } from './fields';

/** How many photos the editor lets a user add. A merge may leave more. */
export const MAX_PHOTOS_PER_ENTRY = 6;
export const MAX_REVISIONS = 100;
export const MAX_PHOTO_IDS = 1000;
export const MAX_COVER_CHOICES = 20;
const MAX_CLEARED_FIELDS = 100;

export const idSchema = z.guid('An id is a UUID.').toLowerCase();
export const stampSchema = z.iso.datetime({ offset: true, error: 'Expected an ISO 8601 time.' });
const photoIdsSchema = z.array(idSchema).max(MAX_PHOTO_IDS);

export const entrySchema = z.object({
  id: idSchema,
  ...entryFieldsSchema.shape,
  registrationKey: z.string(),
  /** The first is the cover. */
  photoIds: photoIdsSchema,
  removedPhotoIds: photoIdsSchema.optional(),
  createdAt: stampSchema,
  updatedAt: stampSchema,
  deletedAt: stampSchema.optional(),
  /** A random id for each edit that led to this version, oldest first. */
  revisions: z.array(z.string().max(16)).max(MAX_REVISIONS).optional(),
  /** Only photos changed at this `updatedAt`. The rest is as it was at `contentUpdatedAt`. */
  photosOnly: z.object({ updatedAt: stampSchema, contentUpdatedAt: stampSchema }).optional(),
  /** Each choice of cover that led to this version, oldest first. */
  coverChoices: z.array(z.string().max(64)).max(MAX_COVER_CHOICES).optional(),
  /** Deleted by somebody who had not seen all its photos, or its cover. */
  unseenPhotos: z.literal(true).optional(),
  /** Deleted for good: its free text is gone. */
  erased: z.literal(true).optional(),
  /** Fields added since the first release that were emptied, and not just left out. */
  clearedFields: z.array(z.string().max(40)).max(MAX_CLEARED_FIELDS).optional(),
});

export type Entry = z.infer<typeof entrySchema>;

/** Empty lists are left out of an entry. */
export const unlessEmpty = <Item>(items: Item[]): Item[] | undefined =>
  items.length > 0 ? items : undefined;

function picker<Shape>(names: readonly (keyof Shape)[]) {
  return (source: Shape): Shape => {
    const picked: Partial<Shape> = {};
    for (const name of names) if (source[name] !== undefined) picked[name] = source[name];
    return picked as Shape;
  };
}

/** Only what the spotter entered. */
export const fieldsOf = picker<EntryFields>(ENTRY_FIELD_NAMES);

/** Only the entry, from a record that holds more. */
export const entryOf = picker<Entry>(entrySchema.keyof().options);

/** The calendar day at the place, as YYYY-MM-DD. */
export const dayOf = (entry: Pick<Entry, 'observedAt'>): string => entry.observedAt.slice(0, 10);
