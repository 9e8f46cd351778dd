import { idSchema } from '@spotting/core/entry/entry';
import { doneSchema } from '@spotting/core/wire/accounts';
import {
  locationChangeSchema,
  locationsQuerySchema,
  locationsSchema,
  newLocationSchema,
  newRatingSchema,
  ratingSummarySchema,
  spottingLocationSchema,
} from '@spotting/core/wire/locations';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { requireAirport } from '../reference/requireAirport';
import { existingLocation, listLocations } from './locationQueries';
import { addLocation, changeLocation, deleteLocation } from './ownLocations';
import { locationRatings } from './tables';

export const locationRoutes: Routes = (app, { db, now }) => {
  const params = z.object({ id: idSchema });

  app.get(
    '/locations',
    { schema: { querystring: locationsQuerySchema, response: { 200: locationsSchema } } },
    async ({ account, query }) => {
      if (query.airportIcao !== undefined)
        await requireAirport(db, 'airportIcao', query.airportIcao);
      return { locations: await listLocations(db, account.id, query) };
    },
  );

  app.post(
    '/locations',
    {
      config: { access: 'pro' },
      schema: { body: newLocationSchema, response: { 200: spottingLocationSchema } },
    },
    ({ account, body }) => addLocation(db, account.id, body),
  );

  // An author whose Pro has lapsed can still correct or withdraw what they made public.
  app.patch(
    '/locations/:id',
    { schema: { params, body: locationChangeSchema, response: { 200: spottingLocationSchema } } },
    ({ account, params, body }) => changeLocation(db, account.id, params.id, body),
  );

  app.delete(
    '/locations/:id',
    { schema: { params, response: { 200: doneSchema } } },
    async ({ account, params }) => {
      await deleteLocation(db, account.id, params.id);
      return { done: true as const };
    },
  );

  app.put(
    '/locations/:id/rating',
    { schema: { params, body: newRatingSchema, response: { 200: ratingSummarySchema } } },
    async ({ account, params, body }) => {
      await existingLocation(db, account.id, params.id);
      const note = body.keepNote ? undefined : body.note || null;
      const rating = { stars: body.stars, note, updatedAt: now() };
      await db
        .insert(locationRatings)
        .values({ locationId: params.id, userId: account.id, ...rating })
        .onConflictDoUpdate({
          target: [locationRatings.locationId, locationRatings.userId],
          set: rating,
        });
      const { avgRating, ratingCount } = await existingLocation(db, account.id, params.id);
      return { avgRating, ratingCount };
    },
  );
};
