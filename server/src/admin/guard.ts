import basicAuth from '@fastify/basic-auth';
import type { FastifyRequest } from 'fastify';
import { createHash, timingSafeEqual } from 'node:crypto';
import { HttpError, tooManyRequests } from '../http/httpError';
import type { App } from '../http/routes';

const WRONG_PASSWORDS = { max: 20, timeWindow: 15 * 60_000 };

const digest = (text: string) => createHash('sha256').update(text.normalize('NFKC')).digest();

/** A browser sends the password with any site's form, and says in these headers whose it was. */
function isFromAnotherSite({ headers, host }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin' && site !== 'none';
  return headers.origin !== undefined && headers.origin.replace(/^https?:\/\//, '') !== host;
}

/** Puts every route that is then added to `app` behind the admin password, in place of a session. */
export async function guardConsole(app: App, password: string): Promise<void> {
  const countTry = app.createRateLimit(WRONG_PASSWORDS);
  await app.register(basicAuth, {
    authenticate: { realm: "Operator's console" },
    async validate(_name, given, request) {
      const limit = await countTry(request);
      if (!limit.isAllowed && limit.isExceeded) throw tooManyRequests(limit.ttl);
      if (!timingSafeEqual(digest(given), digest(password))) {
        throw new HttpError(401, 'wrong_credentials', 'That is not the admin password.');
      }
      await countTry(request, { refund: true });
    },
  });

  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
    route.schema = { ...route.schema, hide: true };
  });
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    if (request.method === 'POST' && isFromAnotherSite(request)) {
      throw new HttpError(403, 'cross_site', 'The console takes only its own forms.');
    }
  });
  app.addHook('onRequest', app.basicAuth);
}
