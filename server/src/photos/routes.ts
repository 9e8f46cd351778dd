import { idSchema } from '@spotting/core/entry/entry';
import { PHOTO_SIZES, photoIdsSchema } from '@spotting/core/wire/photos';
import { z } from 'zod';
import { notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { checkFiles } from './checkFiles';
import { readPhoto } from './readPhoto';
import { sweepInBackground } from './sweep';
import { photoUploadRoutes } from './uploadRoutes';

export const photoRoutes: Routes = async (app, context) => {
  await photoUploadRoutes(app, context);
  await sweepInBackground(app, context);

  app.get(
    '/photos/:id',
    {
      schema: {
        summary: 'Download one of your photos',
        params: z.object({ id: idSchema }),
        querystring: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
      },
    },
    async ({ account, params, query }, reply) => {
      const jpeg = await readPhoto(context, account.id, params.id, query.size);
      if (!jpeg) throw notFound('There is no such photo in your backup.');
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );

  app.post(
    '/photos/held',
    {
      schema: {
        summary: 'Find which of these photos the server has the whole files of',
        body: photoIdsSchema,
        response: { 200: photoIdsSchema },
      },
    },
    async ({ account, body }) => {
      const whole = await checkFiles(context.db, context.files, account.id, body.ids);
      return { ids: whole.flatMap((row) => (row.releasedAt ? [] : row.id)) };
    },
  );
};
