import { pgTable, text } from 'drizzle-orm/pg-core';

/** A digest of what each seed last wrote. */
export const seedVersions = pgTable('seed_versions', {
  name: text().primaryKey(),
  digest: text().notNull(),
});
