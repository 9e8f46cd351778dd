import compress from '@fastify/compress';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { guardRoutes } from './access';
import { sendConnectionError, sendError } from './errorHandler';
import { notFound } from './httpError';
import { describeApi } from './openApi';
import { addSecurityHeaders, limitRates } from './protections';
import type { App, Routes } from './routes';
import { serveWebApp } from './webApp';

/** Counted after inflating. A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 256 * 1024;
/** To receive one request: enough for a photo over a poor signal. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export async function buildApp(context: Context, features: Routes[]): Promise<App> {
  const { settings, log } = context;
  const app = Fastify({
    loggerInstance: log,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    // Requests that arrive during a stop are served, as the database closes last.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');
  // Many clients label every request as JSON, even a DELETE with no body.
  app.addHook('onRequest', async ({ headers }) => {
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']);
    if (!hasBody) delete headers['content-type'];
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address.');
  });

  await addSecurityHeaders(app, settings);
  await limitRates(app, settings);
  await app.register(compress, {
    encodings: ['gzip', 'identity'],
    requestEncodings: ['gzip', 'deflate', 'identity'],
    zlibOptions: { level: 4 },
  });
  await describeApi(app);
  await serveWebApp(app, settings);

  await app.register(async (api: App) => {
    guardRoutes(api, context);
    for (const routes of features) await api.register(async (scope: App) => routes(scope, context));
  });
  return app;
}
