import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A row is written only after its files, so a photo is backed up unless its row says `isLost`. */
export const photos = pgTable(
  'photos',
  {
    userId: ownerId(),
    id: uuid().notNull(),
    entryId: uuid().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** When the server learnt that the photo was removed or its entry deleted. */
    releasedAt: instant(),
    /** The size of its full-size file. Null for one from 0.1.0, until its file is first checked. */
    bytes: integer(),
    /** Its file was not there at the last look. The row stays, since a disk may come back. */
    isLost: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('photos_released').on(table.releasedAt).where(isNotNull(table.releasedAt)),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;

/** Uploads under way. They are here and not among the files, so that any copy can carry one on. */
export const photoParts = pgTable(
  'photo_parts',
  {
    userId: ownerId(),
    photoId: uuid().notNull(),
    /** Of the whole photo, so that two different files under one id are never joined. */
    length: integer().notNull(),
    start: integer().notNull(),
    content: bytea().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.photoId, table.length, table.start] })],
);

/** Accounts that may have files. A row outlives its account, until the files are surely gone. */
export const photoFolders = pgTable('photo_folders', { userId: uuid().primaryKey() });
