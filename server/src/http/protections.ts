import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Settings } from '../settings';
import { tooManyRequests } from './httpError';
import type { App } from './routes';

/** Each caller costs a few dozen bytes to remember. */
const CALLERS_REMEMBERED = 100_000;

/** Counted in each copy's memory: by account when signed in, and otherwise by address. */
export async function limitRates(app: App, settings: Settings) {
  await app.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: 60_000,
    cache: CALLERS_REMEMBERED,
    keyGenerator: (request) => request.account?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}

export async function addSecurityHeaders(app: App, { mode }: Settings) {
  // Local mode is also reached over plain http on a LAN, where browsers complain of these.
  const expectsHttps = mode === 'production';
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The browser build keeps photos as blobs, and writes its styles at run time.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // With no referrer at all, browsers also blank the Origin of our own forms.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: expectsHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: expectsHttps,
    originAgentCluster: expectsHttps,
  });
}
