import { boolean, index, pgTable, primaryKey, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { ownerId, users } from '../accounts/tables';
import { instant } from '../db/columns';
import { spottingLocations } from '../locations/tables';

/** A report also hides its subject from the account that made it, whatever the operator decides. */
const reportsOf = (name: string, subject: () => PgColumn) =>
  pgTable(
    name,
    {
      userId: ownerId(),
      subjectId: uuid().notNull().references(subject, { onDelete: 'cascade' }),
      reportedAt: instant().notNull(),
      isDismissed: boolean().notNull().default(false),
    },
    (table) => [
      primaryKey({ columns: [table.userId, table.subjectId] }),
      index().on(table.subjectId),
    ],
  );

export const locationReports = reportsOf('location_reports', () => spottingLocations.id);
export const nameReports = reportsOf('name_reports', () => users.id);
