import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

/** The airlines that have a fleet list, with that list's date and source. */
export const fleetAirlines = pgTable('fleet_airlines', {
  id: text().primaryKey(),
  name: text().notNull(),
  iata: text(),
  country: text().notNull(),
  fleetUpdatedAt: instant().notNull(),
  fleetSource: text({ enum: ['model-compiled', 'faa-register', 'operator'] }).notNull(),
});

const airlineId = () =>
  text()
    .notNull()
    .references(() => fleetAirlines.id);

/** An aircraft is in one fleet at a time. */
export const fleetAircraft = pgTable(
  'fleet_aircraft',
  {
    airlineId: airlineId(),
    registrationKey: text().primaryKey(),
    registrationDisplay: text().notNull(),
    aircraftTypeCode: text().notNull(),
    status: text({ enum: ['active', 'stored'] }).notNull(),
  },
  (table) => [index().on(table.airlineId)],
);

export const trackedFleets = pgTable(
  'tracked_fleets',
  {
    userId: ownerId(),
    airlineId: airlineId(),
    tracked: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.airlineId] })],
);
