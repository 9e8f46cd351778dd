import { bigserial, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

const figure = () => integer().notNull().default(0);

/** What each push did to its account's counts, until that is counted into the tables below. */
export const tallyChanges = pgTable(
  'tally_changes',
  {
    userId: ownerId(),
    id: bigserial({ mode: 'number' }),
    pushedAt: instant().notNull(),
    json: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Entries by kind, airline, type, airport and day. These lists stay short as a logbook grows. */
export const tallies = pgTable('tallies', {
  userId: ownerId().primaryKey(),
  json: text().notNull(),
});

/** Entries by registration. This list grows with the logbook, so it is updated row by row. */
export const countedAircraft = pgTable(
  'counted_aircraft',
  { userId: ownerId(), registrationKey: text().notNull(), entries: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.registrationKey] })],
);

export const standings = pgTable(
  'standings',
  {
    userId: ownerId().primaryKey(),
    aircraftCount: figure(),
    airlineCount: figure(),
    bestStreak: figure(),
    badgeCount: figure(),
  },
  ({ userId, aircraftCount, airlineCount, bestStreak, badgeCount }) =>
    Object.entries({
      aircraft: aircraftCount,
      airlines: airlineCount,
      streak: bestStreak,
      badges: badgeCount,
    }).map(([tab, ranked]) => index(`standings_by_${tab}`).on(ranked.desc().nullsFirst(), userId)),
);
