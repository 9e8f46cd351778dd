import type { NewLocation } from '@spotting/core/wire/locations';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Database } from '../db/database';
import { HttpError } from '../http/httpError';
import { findLocation } from './locationQueries';
import { spottingLocations } from './tables';

export const MAX_LOCATIONS_PER_ACCOUNT = 200;

/** Sent again, a location is answered as it was first stored. */
export const addLocation = (db: Database, userId: string, location: NewLocation) =>
  db.transaction(async (tx) => {
    // One addition at a time for each account, so that the count below is exact.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
    await tx
      .insert(spottingLocations)
      .values({ ...location, createdBy: userId })
      .onConflictDoNothing();

    const stored = await findLocation(tx, userId, location.id);
    if (stored?.createdBy !== userId) {
      throw new HttpError(409, 'id_taken', 'Another location has this id.', { field: 'id' });
    }
    const added = await tx.$count(spottingLocations, eq(spottingLocations.createdBy, userId));
    if (added > MAX_LOCATIONS_PER_ACCOUNT) {
      const message = `An account can add at most ${MAX_LOCATIONS_PER_ACCOUNT} locations.`;
      throw new HttpError(409, 'too_many_locations', message);
    }
    return stored;
  });
