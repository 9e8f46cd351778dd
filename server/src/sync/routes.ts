import { HOUR_MS } from '@spotting/core/time/durations';
import {
  MAX_ENTRIES_PER_CALL,
  pushedEntrySchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@spotting/core/wire/sync';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { repeatJob } from '../jobs/repeatJob';
import { expireDeleted } from './expireDeleted';
import { pullEntries } from './pull';
import { pushEntries } from './push';
import { PushShape } from './pushShape';
import { readPush } from './readPush';

const PUSH_LIMIT_BYTES = 16 * 1024 * 1024;

// Entries are checked one by one later. This only shows their shape in the OpenAPI document.
const { properties, required } = z.toJSONSchema(pushedEntrySchema, { io: 'input' });
const describedRequestSchema = pushRequestSchema.extend({
  entries: z
    .array(z.unknown().meta({ type: 'object', properties, required }))
    .max(MAX_ENTRIES_PER_CALL),
});

const holderOf = ({ account }: FastifyRequest) => `push ${account.id}`;

export const syncRoutes: Routes = (app, context) => {
  repeatJob(app, HOUR_MS, (stop) => expireDeleted(context, stop));

  const { heavyWork } = context;
  // A push stays bytes until its turn comes, and `readPush` checks it then.
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser('application/json', (request: FastifyRequest, body: Readable) =>
    heavyWork.receive(holderOf(request), body, {
      maxBytes: PUSH_LIMIT_BYTES,
      inspect: new PushShape().inspect,
    }),
  );
  // Entries were checked on the way in, so the reply schemas here only describe.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  app.post(
    '/sync',
    {
      config: { access: 'pro' },
      validatorCompiler: () => () => true,
      schema: {
        summary: 'Upload entries',
        body: describedRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    (request) => {
      const body = request.body as unknown as Buffer | undefined;
      return heavyWork.run(holderOf(request), body?.length ?? 0, () =>
        pushEntries(context, request.account.id, readPush(body)),
      );
    },
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Download the entries written since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ account, query }, reply) => {
      const json = await pullEntries(context, account.id, query);
      // Fastify sends a string of this type as it is.
      return reply
        .type('application/json')
        .header('cache-control', 'no-store')
        .send(json as never);
    },
  );
};
