import {
  MAX_ENTRIES_PER_CALL,
  pushedEntrySchema,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@spotting/core/wire/sync';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { pullEntries } from './pull';
import { pushEntries } from './push';

const PUSH_LIMIT_BYTES = 16 * 1024 * 1024;

// Entries are checked one by one later. This only shows their shape in the OpenAPI document.
const { properties, required } = z.toJSONSchema(pushedEntrySchema, { io: 'input' });
const describedRequestSchema = pushRequestSchema.extend({
  entries: z
    .array(z.unknown().meta({ type: 'object', properties, required }))
    .max(MAX_ENTRIES_PER_CALL),
});

export const syncRoutes: Routes = (app, context) => {
  // Entries were checked on the way in, so the reply schemas here only describe.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  app.post(
    '/sync',
    {
      config: { access: 'pro' },
      bodyLimit: PUSH_LIMIT_BYTES,
      schema: {
        summary: 'Upload entries',
        body: describedRequestSchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ account, body }) => pushEntries(context, account.id, body),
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
