import {
  doneSchema,
  resetRequestSchema,
  resetSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from '@spotting/core/wire/accounts';
import { withCurrentEntitlement } from '../billing/purchases';
import type { Routes } from '../http/routes';
import { createAccount } from './accountRows';
import { claimAddress, sendConfirmationCode } from './emailAddress';
import { resetPassword, sendResetCode } from './passwordReset';
import { hashPassword, signInWithPassword } from './passwords';
import { endSession, openSession } from './sessions';
import { signInWithProvider } from './socialSignIn';
import type { Account } from './tables';

/** For each route, from one address: room for a club on one Wi-Fi, while hashing stays bounded. */
const CALLS_PER_MINUTE = 600;

export const SIGN_IN_CONFIG = { access: 'public', rateLimit: { max: CALLS_PER_MINUTE } } as const;

export const signInRoutes: Routes = (app, context) => {
  const config = SIGN_IN_CONFIG;
  const response = { 200: sessionSchema };
  const resume = async (account: Account) =>
    openSession(context, await withCurrentEntitlement(context, account));

  app.post(
    '/auth/signup',
    { config, schema: { body: signUpSchema, response } },
    async ({ body }) => {
      const account = await createAccount(context, {
        ...(await claimAddress(context, body.email)),
        displayName: body.displayName,
        passwordHash: await hashPassword(body.password),
      });
      // Not awaited: the account stands without it, and the app can ask for another code.
      sendConfirmationCode(context, account).catch((error: Error) => context.log.warn(error));
      return openSession(context, account);
    },
  );

  app.post(
    '/auth/signin',
    { config, schema: { body: signInSchema, response } },
    async ({ body }) => {
      const account =
        body.method === 'email'
          ? await signInWithPassword(context, body.email, body.password)
          : await signInWithProvider(context, body);
      return resume(account);
    },
  );

  app.post(
    '/auth/renew',
    { config: { access: 'unconfirmed' }, schema: { response } },
    ({ account, sessionId }) => openSession(context, account, sessionId),
  );

  app.post(
    '/auth/signout',
    { config: { access: 'unconfirmed' }, schema: { response: { 200: doneSchema } } },
    async ({ account, sessionId }) => {
      await endSession(context, account.id, sessionId);
      return { done: true as const };
    },
  );

  app.post(
    '/auth/reset-code',
    { config, schema: { body: resetRequestSchema, response: { 200: doneSchema } } },
    async ({ body }) => {
      await sendResetCode(context, body.email);
      return { done: true as const };
    },
  );

  app.post('/auth/reset', { config, schema: { body: resetSchema, response } }, async ({ body }) =>
    resume(await resetPassword(context, body)),
  );
};
