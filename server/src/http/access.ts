import { EMAIL_UNCONFIRMED } from '@spotting/core/wire/accounts';
import { PRO_REQUIRED } from '@spotting/core/wire/errors';
import { authenticate } from '../accounts/sessions';
import { isUnconfirmed, type Account } from '../accounts/tables';
import { isPro } from '../billing/entitlements';
import type { Context } from '../context';
import { HttpError } from './httpError';
import type { App } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Who may call the route. Left out, it is any signed-in account, though one whose address is
     * not confirmed may only read. With `unconfirmed`, it may write too.
     */
    access?: 'public' | 'unconfirmed' | 'pro';
  }
  interface FastifyRequest {
    /** The caller. Not set on public routes. */
    account: Account;
    sessionId: string;
  }
}

const READS = ['GET', 'HEAD'];

/** Checks each route's `config.access` before its body is read. */
export function guardRoutes(app: App, context: Context) {
  app.decorateRequest('account');
  app.decorateRequest('sessionId');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    Object.assign(request, await authenticate(context, request.headers.authorization));
    const needsAddress = access !== 'unconfirmed' && !READS.includes(request.method);
    if (needsAddress && isUnconfirmed(request.account)) {
      const advice =
        'Confirm your e-mail address first, in Profile. Update the app if it does not ask.';
      throw new HttpError(403, EMAIL_UNCONFIRMED, advice);
    }
    if (access === 'pro' && !isPro(request.account, context.now())) {
      throw new HttpError(403, PRO_REQUIRED, 'This needs a Pro subscription.');
    }
  });
}
