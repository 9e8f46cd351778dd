import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';
import { instant } from '../db/columns';

/** Each reason that an account has, or had, for being Pro. */
export const entitlements = pgTable(
  'entitlements',
  {
    source: text({ enum: ['local', 'operator', 'apple', 'google'] }).notNull(),
    /** Apple's environment and original transaction id, Google's purchase token, or else the account's id. */
    purchaseId: text().notNull(),
    userId: ownerId(),
    expiresAt: instant().notNull(),
    willRenew: boolean().notNull().default(false),
    /** When to ask its store about it again, if ever. */
    recheckAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.source, table.purchaseId] }), index().on(table.userId)],
);
