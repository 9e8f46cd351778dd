import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

const counter = () => bigint({ mode: 'number' }).notNull();

export const entries = pgTable(
  'entries',
  {
    /** No foreign key, whose check per row slows a first backup. See `eraseEntryRows`. */
    userId: uuid().notNull(),
    id: uuid().notNull(),
    /** The owner's counter when this version was written. */
    seq: counter(),
    /** Text, not jsonb: it is served unparsed, and its escapes carry what jsonb rejects, as NUL. */
    json: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    // Always true. It keeps a planner that thinks this logbook small from using the index to find
    // ids, which would make a first backup quadratic.
    index('entries_by_seq')
      .on(table.userId, table.seq)
      .where(sql`seq > 0`),
  ],
);

/** Each account's counter. Every write locks this row, so writes commit in counter order. */
export const syncHeads = pgTable('sync_heads', {
  userId: ownerId().primaryKey(),
  seq: counter(),
  token: text().notNull(),
});

/** The last head of each run of the account's writes. A restored database lacks the later ones. */
export const syncHistory = pgTable(
  'sync_history',
  { userId: ownerId(), seq: counter(), token: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.seq] })],
);

/** Deleted entries that still hold their text, and when to see whether they are past restoring. */
export const binnedEntries = pgTable(
  'binned_entries',
  { userId: ownerId(), id: uuid().notNull(), lookAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('binned_entries_due').on(table.lookAt),
  ],
);
