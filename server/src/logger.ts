import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino } from 'pino';
import type { Settings } from './settings';

/** JSON lines. A request is logged without its headers, query or body, which may hold secrets. */
export const createLogger = ({ mode, LOG_LEVEL }: Settings): FastifyBaseLogger =>
  pino({
    level: LOG_LEVEL ?? (mode === 'production' ? 'info' : 'warn'),
    serializers: {
      req: ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split('?')[0], ip }),
      // Libraries hang whole requests and connections on their errors.
      err: ({ name, message, stack }: Error) => ({ type: name, message, stack }),
    },
  });
