import { doneSchema } from '@spotting/core/wire/accounts';
import { serverConfigSchema } from '@spotting/core/wire/serverConfig';
import { sql } from 'drizzle-orm';
import type { Routes } from './routes';

export const statusRoutes: Routes = (app, { db, settings, stores, identityProviders }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, logLevel: 'warn', schema: { response: { 200: doneSchema } } },
    async () => {
      await db.execute(sql`select 1`);
      return { done: true as const };
    },
  );

  app.get(
    '/config',
    { config: { access: 'public' }, schema: { response: { 200: serverConfigSchema } } },
    () => ({
      stores: [...Object.keys(stores), ...(settings.mode === 'local' ? ['local'] : [])],
      signInProviders: Object.keys(identityProviders),
    }),
  );
};
