import {
  doneSchema,
  resetRequestSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@spotting/core/wire/accounts';
import { invalidField } from '../http/httpError';
import type { Routes } from '../http/routes';
import { createAccount } from './accountRows';
import { resetPassword, sendResetCode } from './passwordReset';
import { hashPassword, signInWithPassword } from './passwords';
import { openSession } from './sessions';

/** For each route, from one address: room for a club on one Wi-Fi, while hashing stays bounded. */
const CALLS_PER_MINUTE = 600;

export const signInRoutes: Routes = (app, context) => {
  const config = { access: 'public', rateLimit: { max: CALLS_PER_MINUTE } } as const;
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

  app.post('/auth/renew', { schema: { response } }, ({ account }) => openSession(context, account));

  app.post(
    '/auth/reset-code',
    { config, schema: { body: resetRequestSchema, response: { 200: doneSchema } } },
    async ({ body, log }) => {
      await sendResetCode(context, body.email, log);
      return { done: true as const };
    },
  );

  app.post('/auth/reset', { config, schema: { body: resetSchema, response } }, async ({ body }) =>
    openSession(context, await resetPassword(context, body)),
  );
};
