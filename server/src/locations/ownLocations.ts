import { visibleText } from '@spotting/core/text/publicName';
import type { LocationChange, NewLocation } from '@spotting/core/wire/locations';
import { and, eq, ne } from 'drizzle-orm';
import { lockAccount } from '../accounts/accountRows';
import type { Database } from '../db/database';
import { HttpError, invalidField } from '../http/httpError';
import { requireAirport } from '../reference/requireAirport';
import { existingLocation } from './locationQueries';
import { spottingLocations } from './tables';

export const MAX_LOCATIONS_PER_ACCOUNT = 200;

async function checkAgainstAirport(db: Database, { id, airportIcao, name }: NewLocation) {
  await requireAirport(db, 'airportIcao', airportIcao);
  const others = await db
    .select({ name: spottingLocations.name })
    .from(spottingLocations)
    .where(and(eq(spottingLocations.airportIcao, airportIcao), ne(spottingLocations.id, id)));
  const reading = visibleText(name);
  if (others.some((other) => other.name !== name && visibleText(other.name) === reading)) {
    throw invalidField('name', 'Another location here has this name, but for hidden characters.');
  }
}

/** Sent again by its author, as after a lost reply, a location takes the new details. */
export const addLocation = (db: Database, userId: string, location: NewLocation) =>
  db.transaction(async (tx) => {
    // One addition at a time for each account, so that the count below is exact.
    await lockAccount(tx, userId);
    await checkAgainstAirport(tx, location);
    const isOwn = eq(spottingLocations.createdBy, userId);
    const [stored] = await tx
      .insert(spottingLocations)
      .values({ ...location, createdBy: userId })
      .onConflictDoUpdate({ target: spottingLocations.id, set: location, setWhere: isOwn })
      .returning({ id: spottingLocations.id });

    if (!stored) {
      throw new HttpError(409, 'id_taken', 'Another location has this id.', { field: 'id' });
    }
    if ((await tx.$count(spottingLocations, isOwn)) > MAX_LOCATIONS_PER_ACCOUNT) {
      const message = `An account can add at most ${MAX_LOCATIONS_PER_ACCOUNT} locations.`;
      throw new HttpError(409, 'too_many_locations', message);
    }
    return existingLocation(tx, userId, location.id);
  });

async function ownLocation(db: Database, userId: string, id: string) {
  const location = await existingLocation(db, userId, id);
  if (location.createdBy === userId) return location;
  throw new HttpError(403, 'not_the_author', 'Only the spotter who added it can change it.');
}

export async function changeLocation(
  db: Database,
  userId: string,
  id: string,
  change: LocationChange,
) {
  await checkAgainstAirport(db, { ...(await ownLocation(db, userId, id)), ...change });
  await db
    .update(spottingLocations)
    .set({ ...change, id })
    .where(eq(spottingLocations.id, id));
  return existingLocation(db, userId, id);
}

export async function deleteLocation(db: Database, userId: string, id: string): Promise<void> {
  await ownLocation(db, userId, id);
  await db.delete(spottingLocations).where(eq(spottingLocations.id, id));
}

export async function withdrawLocations(tx: Database, userId: string): Promise<void> {
  await tx.delete(spottingLocations).where(eq(spottingLocations.createdBy, userId));
}
