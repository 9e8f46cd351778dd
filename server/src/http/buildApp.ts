import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { guardRoutes } from './access';
import { sendError } from './errorHandler';
import { notFound } from './httpError';
import type { App, Routes } from './routes';

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 256 * 1024;

export async function buildApp(
  context: Context,
  features: Routes[],
  log: FastifyBaseLogger,
): Promise<App> {
  const app = Fastify({
    loggerInstance: log,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address.');
  });

  await app.register(async (api: App) => {
    guardRoutes(api, context);
    for (const routes of features) await api.register(async (scope: App) => routes(scope, context));
  });
  return app;
}
