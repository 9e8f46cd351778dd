import { idSchema } from '@spotting/core/entry/entry';
import {
  locationsQuerySchema,
  locationsSchema,
  newLocationSchema,
  ratingSchema,
  ratingSummarySchema,
  spottingLocationSchema,
} from '@spotting/core/wire/locations';
import { z } from 'zod';
import { notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { requireAirport } from '../reference/requireAirport';
import { addLocation } from './addLocation';
import { findLocation, listLocations } from './locationQueries';
import { locationRatings } from './tables';

export const locationRoutes: Routes = (app, { db, now }) => {
  async function existingLocation(userId: string, id: string) {
    const location = await findLocation(db, userId, id);
    if (!location) throw notFound('There is no such location.');
    return location;
  }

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
    async ({ account, body }) => {
      await requireAirport(db, 'airportIcao', body.airportIcao);
      return addLocation(db, account.id, body);
    },
  );

  app.put(
    '/locations/:id/rating',
    {
      schema: {
        params: z.object({ id: idSchema }),
        body: ratingSchema,
        response: { 200: ratingSummarySchema },
      },
    },
    async ({ account, params, body }) => {
      await existingLocation(account.id, params.id);
      const rating = { stars: body.stars, note: body.note || null, updatedAt: now() };
      await db
        .insert(locationRatings)
        .values({ locationId: params.id, userId: account.id, ...rating })
        .onConflictDoUpdate({
          target: [locationRatings.locationId, locationRatings.userId],
          set: rating,
        });
      const { avgRating, ratingCount } = await existingLocation(account.id, params.id);
      return { avgRating, ratingCount };
    },
  );
};
