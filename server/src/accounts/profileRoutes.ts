import {
  accountStandingSchema,
  deletionSchema,
  profileChangeSchema,
  userSchema,
} from '@spotting/core/wire/accounts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { requireAirport } from '../reference/requireAirport';
import { changeAccount, displayNameKey } from './accountRows';
import { deleteAccount, deletionChoicesSchema } from './deleteAccount';
import { describeUser } from './sessions';
import { users } from './tables';

export const profileRoutes: Routes = (app, context) => {
  const { db } = context;
  const config = { access: 'unconfirmed' } as const;
  const response = { 200: userSchema };

  app.get('/me', { schema: { response } }, ({ account }) => describeUser(context, account));

  app.patch(
    '/me',
    { config, schema: { body: profileChangeSchema, response } },
    async ({ account, body }) => {
      const { displayName, homeAirportIcao } = body;
      if (homeAirportIcao) await requireAirport(db, 'homeAirportIcao', homeAirportIcao);
      if (displayName === undefined && homeAirportIcao === undefined)
        return describeUser(context, account);

      const change = { ...body, displayNameKey: displayName && displayNameKey(displayName) };
      return describeUser(context, await changeAccount(context, account.id, change));
    },
  );

  app.delete(
    '/me',
    { config, schema: { querystring: deletionChoicesSchema, response: { 200: deletionSchema } } },
    ({ account, query }) => deleteAccount(context, account, query),
  );

  // Lets a phone learn that a logbook which was left on it has lost its account.
  app.get(
    '/accounts/:id',
    {
      config: { access: 'public' },
      schema: { params: z.object({ id: z.guid() }), response: { 200: accountStandingSchema } },
    },
    async ({ params }) => ({ exists: (await db.$count(users, eq(users.id, params.id))) > 0 }),
  );
};
