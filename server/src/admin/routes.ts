import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyError } from 'fastify';
import { asHttpError, sendError } from '../http/errorHandler';
import type { Routes } from '../http/routes';
import { disagreementRoutes } from './disagreementRoutes';
import { fleetEditRoutes } from './fleetEditRoutes';
import { guardConsole } from './guard';
import { html } from './html';
import { sendPage } from './layout';
import { proRoutes } from './proRoutes';
import { registerLoadRoutes } from './registerLoadRoutes';
import { reportReviewRoutes } from './reportRoutes';
import { uploadRoutes } from './uploadRoutes';

const PAGES = [
  fleetEditRoutes,
  uploadRoutes,
  registerLoadRoutes,
  disagreementRoutes,
  proRoutes,
  reportReviewRoutes,
];

/** The operator's console. Without ADMIN_PASSWORD, its addresses do not exist. */
export const adminRoutes: Routes = async (app, context) => {
  const password = context.settings.ADMIN_PASSWORD;
  if (!password) return;

  await guardConsole(app, password);
  await app.register(formBody);
  await app.register(multipart, { limits: { parts: 2 }, throwFileSizeLimit: false });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode, message } = asHttpError(error);
    if (statusCode >= 429) return sendError(error, request, reply);
    return sendPage(
      reply,
      { title: 'Nothing was done', problem: message, body: html`` },
      statusCode,
    );
  });
  for (const routes of PAGES) await routes(app, context);
};
