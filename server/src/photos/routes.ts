import multipart from '@fastify/multipart';
import { idSchema } from '@spotting/core/entry/entry';
import { PHOTO_SIZES, photoReplySchema, photoUploadSchema } from '@spotting/core/wire/photos';
import { z } from 'zod';
import { notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { photoPath } from './fileStore';
import { openFileStore } from './openFileStore';
import { findPhoto } from './photoRows';
import { storePhoto } from './storePhoto';
import { sweepPhotos } from './sweep';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const SWEEP_EVERY_MS = 3_600_000;

const uploadSchema = photoUploadSchema.extend({
  file: z.custom<Buffer>(Buffer.isBuffer, 'Attach the photo as "file".').meta({ format: 'binary' }),
});

export const photoRoutes: Routes = async (app, context) => {
  const files = await openFileStore(context.settings);
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 256 },
  });

  app.post(
    '/photos',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'Upload a JPEG photo',
        consumes: ['multipart/form-data'],
        body: uploadSchema,
        response: { 200: photoReplySchema },
      },
    },
    ({ account, body }) => storePhoto(context, files, account.id, body),
  );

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
      const photo = await findPhoto(context.db, account.id, params.id);
      const jpeg = photo && (await files.get(photoPath(account.id, photo.id, query.size)));
      if (!jpeg) throw notFound('There is no such photo in your backup.');
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );

  const logFailure = (error: unknown) => app.log.warn(error, 'Could not remove photo files');
  // If this fails, or an upload is still under way, the sweep finishes the job.
  context.afterAccountDeletion.push((userId) => files.removeFolder(userId).catch(logFailure));

  let sweeping = Promise.resolve();
  const sweep = () => {
    sweeping = sweeping.then(() => sweepPhotos(context, files)).catch(logFailure);
  };
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  sweep();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
};
