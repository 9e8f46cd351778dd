import type { LiveFlight } from '@spotting/core/wire/live';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../db/columns';

/** The latest answer for each airport, shared by every user and every copy of the server. */
export const liveBoards = pgTable('live_boards', {
  icao: text().primaryKey(),
  state: text({ enum: ['fetching', 'ready', 'failed'] }).notNull(),
  /** Until then the state stands, and nobody asks the source about this airport. */
  expiresAt: instant().notNull(),
  flights: jsonb().$type<LiveFlight[]>().notNull(),
});

/** The calls to the flight source in the last 24 hours, and those about to be made. */
export const liveCalls = pgTable(
  'live_calls',
  {
    at: instant().notNull(),
    /** Whose request caused it. The call still counts once the account is gone. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.at)],
);
