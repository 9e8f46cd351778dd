import {
  MAX_LOCATIONS_LISTED,
  type LocationsQuery,
  type SpottingLocation,
} from '@spotting/core/wire/locations';
import { and, count, desc, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { notFound } from '../http/httpError';
import { locationReports } from '../reports/tables';
import { locationRatings, spottingLocations } from './tables';

// Worked out on each read, so no concurrent rating or deleted account can leave it stale.
const avgRating = sql`coalesce(round(avg(${locationRatings.stars}), 1), 0)`.mapWith(Number);
const ratingCount = count(locationRatings.stars);
const mine = alias(locationRatings, 'mine');

/** Locations as `userId` may see them: no other account's id or note is among the fields. */
async function readLocations(db: Database, userId: string, which: SQL | undefined) {
  const rows = await db
    .select({
      place: spottingLocations,
      avgRating,
      ratingCount,
      stars: mine.stars,
      note: mine.note,
    })
    .from(spottingLocations)
    .leftJoin(locationRatings, eq(locationRatings.locationId, spottingLocations.id))
    .leftJoin(mine, and(eq(mine.locationId, spottingLocations.id), eq(mine.userId, userId)))
    .where(which)
    .groupBy(spottingLocations.id, mine.stars, mine.note)
    .orderBy(desc(avgRating), desc(ratingCount), spottingLocations.name)
    .limit(MAX_LOCATIONS_LISTED);

  return rows.map(({ place, stars, note, ...summary }): SpottingLocation => ({
    ...place,
    ...summary,
    createdBy: place.createdBy === userId ? userId : undefined,
    myRating: stars === null ? undefined : { stars, note: note ?? undefined },
  }));
}

export async function existingLocation(db: Database, userId: string, id: string) {
  const [location] = await readLocations(db, userId, eq(spottingLocations.id, id));
  if (!location) throw notFound('There is no such location.');
  return location;
}

/** Without those that `userId` has reported. */
export function listLocations(db: Database, userId: string, query: LocationsQuery) {
  const { id, airportIcao, createdBy, lat, lon } = spottingLocations;
  if (query.own) return readLocations(db, userId, eq(createdBy, userId));
  const reported = db
    .select({ id: locationReports.subjectId })
    .from(locationReports)
    .where(eq(locationReports.userId, userId));
  const isShown = notInArray(id, reported);
  if (query.airportIcao) {
    return readLocations(db, userId, and(eq(airportIcao, query.airportIcao), isShown));
  }

  const closeness = sql`sind(${lat}) * sind(${query.lat})
    + cosd(${lat}) * cosd(${query.lat}) * cosd(${lon} - ${query.lon})`;
  const nearest = db
    .select({ id })
    .from(spottingLocations)
    .where(isShown)
    .orderBy(desc(closeness))
    .limit(MAX_LOCATIONS_LISTED);
  return readLocations(db, userId, inArray(id, nearest));
}
