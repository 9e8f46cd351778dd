import type { FleetAircraft } from '@spotting/core/wire/fleets';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { readAircraft, removeAircraft, saveAircraft } from '../fleets/editAircraft';
import { writeFleetCsv } from '../fleets/fleetCsv';
import { readAirlines, readFleet } from '../fleets/fleetRows';
import type { Routes } from '../http/routes';
import { aircraftPage, airlinesPage, fleetPage, removalPage } from './fleetPages';
import { sendPage } from './layout';

export const ofFleet = z.object({ airlineId: z.string() });
const ofAircraft = z.object({ key: z.string() });
/** `back` is the airline's page to return to, and `seen` the aircraft as the form showed it. */
const anyForm = z.object({
  back: z.enum(['fleets', 'disagreements']).default('fleets'),
  seen: z.string().optional(),
});
const newAircraftForm = anyForm.extend({
  registration: z.string(),
  type: z.string(),
  status: z.string(),
});
const aircraftForm = newAircraftForm.extend({ airline: z.string() });

// Only these can be put into a notice through the address.
export const outcome = z.object({
  done: z.enum(['Saved', 'Removed']).optional(),
  aircraft: z
    .string()
    .regex(/^[A-Z0-9-]{2,20}$/)
    .optional(),
});

export const noticeOf = ({ done, aircraft }: z.infer<typeof outcome>): string | undefined =>
  done && aircraft && `${done} ${aircraft}.`;

const goBack = (
  reply: FastifyReply,
  back: string,
  done: 'Saved' | 'Removed',
  aircraft: FleetAircraft,
) =>
  reply.redirect(
    `/admin/${back}/${aircraft.airlineId}?done=${done}&aircraft=${aircraft.registrationDisplay}`,
    303,
  );

export const fleetEditRoutes: Routes = (app, context) => {
  const { db } = context;

  for (const home of ['/admin', '/admin/']) {
    app.get(home, async (_request, reply) => sendPage(reply, airlinesPage(await readAirlines(db))));
  }

  app.get(
    '/admin/fleets/:airlineId',
    { schema: { params: ofFleet, querystring: outcome } },
    async ({ params, query }, reply) => {
      const notice = noticeOf(query);
      return sendPage(reply, { ...fleetPage(await readFleet(db, params.airlineId)), notice });
    },
  );

  app.get(
    '/admin/fleets/:airlineId/csv',
    { schema: { params: ofFleet } },
    async ({ params }, reply) => {
      const { airline, aircraft } = await readFleet(db, params.airlineId);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${airline.id}.csv"`)
        .send(writeFleetCsv(aircraft));
    },
  );

  app.post(
    '/admin/fleets/:airlineId',
    { schema: { params: ofFleet, body: newAircraftForm } },
    async ({ params: { airlineId }, body }, reply) => {
      const { aircraft, problem } = await saveAircraft(context, { ...body, airline: airlineId });
      if (aircraft) return goBack(reply, body.back, 'Saved', aircraft);
      return sendPage(reply, { ...fleetPage(await readFleet(db, airlineId), body), problem });
    },
  );

  app.get('/admin/aircraft/:key', { schema: { params: ofAircraft } }, async ({ params }, reply) =>
    sendPage(reply, aircraftPage(await readAircraft(db, params.key), await readAirlines(db))),
  );

  app.post(
    '/admin/aircraft/:key',
    { schema: { params: ofAircraft, body: aircraftForm } },
    async ({ params: { key }, body }, reply) => {
      const { aircraft, problem } = await saveAircraft(context, body, { key, seen: body.seen });
      if (aircraft) return goBack(reply, body.back, 'Saved', aircraft);
      const page = aircraftPage(await readAircraft(db, key), await readAirlines(db), body);
      return sendPage(reply, { ...page, problem });
    },
  );

  app.get(
    '/admin/aircraft/:key/remove',
    { schema: { params: ofAircraft, querystring: anyForm } },
    async ({ params, query }, reply) =>
      sendPage(reply, removalPage(await readAircraft(db, params.key), query.back)),
  );

  app.post(
    '/admin/aircraft/:key/remove',
    { schema: { params: ofAircraft, body: z.preprocess((form) => form ?? {}, anyForm) } },
    async ({ params: { key }, body: { back, seen } }, reply) =>
      goBack(reply, back, 'Removed', await removeAircraft(context, { key, seen })),
  );
};
