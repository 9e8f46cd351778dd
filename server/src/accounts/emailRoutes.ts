import {
  emailChangeSchema,
  emailConfirmationSchema,
  userSchema,
} from '@spotting/core/wire/accounts';
import type { Routes } from '../http/routes';
import { changeAddress, confirmAddress, sendConfirmationCode } from './emailAddress';
import { requirePassword } from './passwords';
import { describeUser } from './sessions';

export const emailRoutes: Routes = (app, context) => {
  const config = { access: 'unconfirmed' } as const;
  const response = { 200: userSchema };

  app.put(
    '/me/email',
    { config, schema: { body: emailChangeSchema, response } },
    async ({ account, body }) => {
      await requirePassword(context, account, body.password);
      return describeUser(context, await changeAddress(context, account, body.email));
    },
  );

  app.post('/me/email/code', { config, schema: { response } }, async ({ account }) => {
    await sendConfirmationCode(context, account);
    return describeUser(context, account);
  });

  app.post(
    '/me/email/confirm',
    { config, schema: { body: emailConfirmationSchema, response } },
    async ({ account, body }) =>
      describeUser(context, await confirmAddress(context, account, body.code)),
  );
};
