import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

export const airports = pgTable('airports', {
  icao: text().primaryKey(),
  iata: text(),
  name: text().notNull(),
  city: text().notNull(),
  country: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  timeZone: text().notNull(),
});

export const airlines = pgTable('airlines', {
  id: text().primaryKey(),
  name: text().notNull(),
  iata: text(),
  country: text().notNull(),
});

export const aircraftTypes = pgTable('aircraft_types', {
  code: text().primaryKey(),
  name: text().notNull(),
  manufacturer: text().notNull(),
});
