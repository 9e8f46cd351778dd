import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId, users } from '../accounts/tables';
import { instant } from '../db/columns';

export const spottingLocations = pgTable(
  'spotting_locations',
  {
    id: uuid().primaryKey(),
    airportIcao: text().notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    /** A location outlives the account that added it, since others have rated it. */
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.airportIcao), index().on(table.createdBy)],
);

export const locationRatings = pgTable(
  'location_ratings',
  {
    locationId: uuid()
      .notNull()
      .references(() => spottingLocations.id, { onDelete: 'cascade' }),
    userId: ownerId(),
    stars: smallint().$type<1 | 2 | 3 | 4 | 5>().notNull(),
    note: text(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.locationId, table.userId] }), index().on(table.userId)],
);
