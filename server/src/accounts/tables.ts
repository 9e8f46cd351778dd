import type { Subscription } from '@spotting/core/wire/billing';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import type { AppleGrant } from './appleGrants';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    displayName: text().notNull(),
    /** The name without its case. Folded here, since SQL's `lower` depends on the locale. */
    displayNameKey: text().notNull().unique('users_display_name_unique'),
    /** An account has an e-mail address and a password, or a provider and a subject. */
    email: text().unique('users_email_unique'),
    /** An address that waits for its mailed code. Only a confirmed one is ever in `email`. */
    pendingEmail: text(),
    emailCodeDigest: text(),
    emailCodeExpiresAt: instant(),
    passwordHash: text(),
    provider: text({ enum: ['google', 'apple'] }),
    providerSubject: text(),
    appleGrant: jsonb().$type<AppleGrant>(),
    /** Tokens carry this number, so raising it ends every session. */
    sessionEpoch: integer().notNull().default(0),
    resetCodeDigest: text(),
    resetCodeExpiresAt: instant(),
    homeAirportIcao: text(),
    createdAt: instant().notNull().defaultNow(),
    /** The latest expiry among the account's entitlements. */
    proExpiresAt: instant(),
    /** The earliest time at which one of them is due to be re-read from its store. */
    proRecheckAt: instant(),
    /** Of those from a store, the one that renews, or else the one that ends last. */
    subscription: jsonb().$type<Subscription>(),
  },
  (table) => [
    unique('users_provider_subject_unique').on(table.provider, table.providerSubject),
    index().on(table.pendingEmail),
  ],
);

export type Account = typeof users.$inferSelect;

export const isUnconfirmed = ({ email, pendingEmail }: Account) => !email && pendingEmail !== null;

/** The column of a row that belongs to an account, and goes when the account does. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Sessions that were signed out of, until their last token has expired. */
export const endedSessions = pgTable(
  'ended_sessions',
  { userId: ownerId(), sessionId: text().notNull(), forgetAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.sessionId] }), index().on(table.forgetAt)],
);

/** Recent tries at a password or a code, kept here so that limits hold across server copies. */
export const attempts = pgTable(
  'attempts',
  { key: text().primaryKey(), count: integer().notNull().default(1), endsAt: instant().notNull() },
  (table) => [index().on(table.endsAt)],
);
