import { sessionSchema, signInSchema, signUpSchema } from '@spotting/core/wire/accounts';
import { invalidField } from '../http/httpError';
import type { Routes } from '../http/routes';
import { createAccount } from './accountRows';
import { hashPassword, signInWithPassword } from './passwords';
import { openSession } from './sessions';

export const accountRoutes: Routes = (app, context) => {
  const config = { access: 'public' } as const;
  const response = { 200: sessionSchema };

  app.post(
    '/auth/signup',
    { config, schema: { body: signUpSchema, response } },
    async ({ body }) => {
      const { password, ...fields } = body;
      const passwordHash = await hashPassword(password);
      return openSession(context, await createAccount(context, { ...fields, passwordHash }));
    },
  );

  app.post(
    '/auth/signin',
    { config, schema: { body: signInSchema, response } },
    async ({ body }) => {
      if (body.method !== 'email')
        throw invalidField('method', 'This server does not offer that sign-in.');
      return openSession(context, await signInWithPassword(context, body.email, body.password));
    },
  );
};
