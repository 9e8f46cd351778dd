import { doneSchema } from '@spotting/core/wire/accounts';
import { sql } from 'drizzle-orm';
import type { Routes } from './routes';

export const statusRoutes: Routes = (app, { db }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, logLevel: 'warn', schema: { response: { 200: doneSchema } } },
    async () => {
      await db.execute(sql`select 1`);
      return { done: true as const };
    },
  );
};
