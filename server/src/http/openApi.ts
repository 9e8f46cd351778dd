import swagger from '@fastify/swagger';
import { errorReplySchema } from '@spotting/core/wire/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './routes';

/** Serves /openapi.json, made from the schemas of the routes that are added after this. */
export async function describeApi(app: App) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Aircraft Spotting Logbook', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: ({ schema, ...input }) => {
      const access = input.route.config?.access;
      return jsonSchemaTransform({
        ...input,
        schema: {
          ...(access === 'pro' && { description: 'Needs Pro.' }),
          ...schema,
          security: access === 'public' ? [] : [{ session: [] }],
          response: { ...(schema?.response as object), default: errorReplySchema },
        },
      });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
