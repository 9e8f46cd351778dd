import { bigint, pgTable } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';

/** At least what an account's entries took when its counter stood at `seq`. */
export const entrySpace = pgTable('entry_space', {
  userId: ownerId().primaryKey(),
  bytes: bigint({ mode: 'number' }).notNull(),
  seq: bigint({ mode: 'number' }).notNull(),
});
