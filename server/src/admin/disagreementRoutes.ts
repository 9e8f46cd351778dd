import { setImmediate as letOthersIn } from 'node:timers/promises';
import { readAirlines, readFleet } from '../fleets/fleetRows';
import type { Routes } from '../http/routes';
import { compareWithRegisters } from '../register/disagreements';
import { disagreementsOverview, disagreementsPage } from './disagreementPages';
import { noticeOf, ofFleet, outcome } from './fleetEditRoutes';
import { sendPage } from './layout';

/** The fixes are the forms of `fleetEditRoutes`, already filled in. */
export const disagreementRoutes: Routes = (app, { db }) => {
  app.get('/admin/disagreements', async (_request, reply) => {
    const compare = await compareWithRegisters(db);
    const all: Parameters<typeof disagreementsOverview>[0] = [];
    for (const airline of await readAirlines(db)) {
      all.push([airline, compare(airline.id)]);
      await letOthersIn();
    }
    return sendPage(reply, disagreementsOverview(all));
  });

  app.get(
    '/admin/disagreements/:airlineId',
    { schema: { params: ofFleet, querystring: outcome } },
    async ({ params, query }, reply) => {
      const { airline } = await readFleet(db, params.airlineId);
      const compare = await compareWithRegisters(db);
      const page = disagreementsPage(airline, compare(airline.id));
      return sendPage(reply, { ...page, notice: noticeOf(query) });
    },
  );
};
