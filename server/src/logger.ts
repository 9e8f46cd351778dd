import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';
import { driverErrorOf } from './db/driverError';
import type { Settings } from './settings';

/** JSON lines, with no request's headers, query or body, and no SQL query's values. */
export const createLogger = (
  { mode, LOG_LEVEL }: Settings,
  output?: DestinationStream,
): FastifyBaseLogger =>
  pino(
    {
      level: LOG_LEVEL ?? (mode === 'production' ? 'info' : 'warn'),
      hooks: {
        logMethod([subject, ...rest], write) {
          write.apply(this, [driverErrorOf(subject) ?? subject, ...rest] as Parameters<
            typeof write
          >);
        },
      },
      serializers: {
        req: ({ method, url, ip }: FastifyRequest) => ({ method, path: url.split('?')[0], ip }),
        // Libraries hang whole requests and connections on their errors.
        err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({
          type: name,
          code,
          message,
          stack,
        }),
      },
    },
    output,
  );
