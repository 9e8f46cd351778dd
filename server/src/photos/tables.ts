import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

/** A row is written only after its files, so a row means that the photo is backed up. */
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
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('photos_released').on(table.releasedAt).where(isNotNull(table.releasedAt)),
  ],
);

/** Accounts that may have files. A row outlives its account, until the files are surely gone. */
export const photoFolders = pgTable('photo_folders', { userId: uuid().primaryKey() });
