import { PRO_REQUIRED } from '@spotting/core/wire/errors';
import { authenticate } from '../accounts/sessions';
import type { Account } from '../accounts/tables';
import { isPro } from '../billing/entitlements';
import type { Context } from '../context';
import { HttpError } from './httpError';
import type { App } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any signed-in account. */
    access?: 'public' | 'pro';
  }
  interface FastifyRequest {
    /** The caller. Not set on public routes. */
    account: Account;
  }
}

/** Checks each route's `config.access` before its body is read. */
export function guardRoutes(app: App, context: Context) {
  app.decorateRequest('account');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    request.account = await authenticate(context, request.headers.authorization);
    if (access === 'pro' && !isPro(request.account, context.now())) {
      throw new HttpError(403, PRO_REQUIRED, 'This needs a Pro subscription.');
    }
  });
}
