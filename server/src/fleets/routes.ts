import { trackedAirlineIds } from '@spotting/core/fleets/tracking';
import {
  fleetAirlinesSchema,
  fleetSchema,
  trackingReplySchema,
  trackingRequestSchema,
} from '@spotting/core/wire/fleets';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { readAirlines, readFleet } from './fleetRows';
import { applyTracking } from './trackedFleets';

export const fleetRoutes: Routes = (app, { db }) => {
  app.get(
    '/fleets',
    { config: { access: 'public' }, schema: { response: { 200: fleetAirlinesSchema } } },
    async () => ({ airlines: await readAirlines(db) }),
  );

  app.get(
    '/fleets/:airlineId',
    {
      config: { access: 'public' },
      schema: { params: z.object({ airlineId: z.string() }), response: { 200: fleetSchema } },
    },
    ({ params }) => readFleet(db, params.airlineId),
  );

  app.put(
    '/tracked-fleets',
    { schema: { body: trackingRequestSchema, response: { 200: trackingReplySchema } } },
    async ({ account, body }) => {
      const choices = await applyTracking(db, account.id, body.changes);
      return { airlineIds: trackedAirlineIds(choices), choices };
    },
  );
};
