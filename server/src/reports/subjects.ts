import { displayNameSchema } from '@spotting/core/wire/accounts';
import { newLocationSchema } from '@spotting/core/wire/locations';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { displayNameKey, explainClash } from '../accounts/accountRows';
import { users } from '../accounts/tables';
import type { Database } from '../db/database';
import { spottingLocations } from '../locations/tables';
import { locationReports, nameReports } from './tables';

const renameAccount = (db: Database, id: string, displayName: string) =>
  db
    .update(users)
    .set({ displayName, displayNameKey: displayNameKey(displayName) })
    .where(eq(users.id, id))
    .catch(explainClash);

/** The kinds of public text, with what an operator can do to each. */
export const SUBJECTS = {
  location: {
    reports: locationReports,
    table: spottingLocations,
    text: spottingLocations.name,
    author: spottingLocations.createdBy,
    nameSchema: newLocationSchema.shape.name,
    rename: (db: Database, id: string, name: string) =>
      db.update(spottingLocations).set({ name }).where(eq(spottingLocations.id, id)),
    remove: (db: Database, id: string) =>
      db.delete(spottingLocations).where(eq(spottingLocations.id, id)),
  },
  name: {
    reports: nameReports,
    table: users,
    text: users.displayName,
    author: users.id,
    nameSchema: displayNameSchema,
    rename: renameAccount,
    remove: (db: Database, id: string) =>
      renameAccount(db, id, `Spotter ${randomBytes(4).toString('hex')}`),
  },
};

export type Subject = (typeof SUBJECTS)[keyof typeof SUBJECTS];
