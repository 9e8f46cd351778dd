import multipart, { type MultipartFile } from '@fastify/multipart';
import { idSchema } from '@spotting/core/entry/entry';
import {
  MAX_PART_BYTES,
  photoPartReplySchema,
  photoPartSchema,
  photoReplySchema,
  photoUploadSchema,
} from '@spotting/core/wire/photos';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { inDecodingTurn, MAX_PHOTO_BYTES, replyIfStored, storePhoto } from './storePhoto';
import { photoTooLarge, takePart } from './takePart';

const bytesSchema = (advice: string) =>
  z.custom<Buffer>(Buffer.isBuffer, advice).meta({ format: 'binary' });

export const photoUploadRoutes: Routes = async (app, context) => {
  const receive = ({ account }: FastifyRequest, body: Readable, maxBytes: number) =>
    context.heavyWork.receive(`photo ${account.id}`, body, { maxBytes });

  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 256 },
    async onFile(this: FastifyRequest, part: MultipartFile) {
      const value = await receive(this, part.file, MAX_PHOTO_BYTES);
      if (part.file.truncated) throw photoTooLarge();
      Object.assign(part, { value });
    },
  });
  app.addContentTypeParser('application/octet-stream', (request: FastifyRequest, body: Readable) =>
    receive(request, body, MAX_PART_BYTES),
  );

  app.post(
    '/photos',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'Upload a JPEG photo',
        consumes: ['multipart/form-data'],
        body: photoUploadSchema.extend({ file: bytesSchema('Attach the photo as "file".') }),
        response: { 200: photoReplySchema },
      },
    },
    ({ account: { id: userId }, body }) =>
      inDecodingTurn(
        context,
        userId,
        body.file.length,
        async () =>
          (await replyIfStored(context, userId, body)) ??
          storePhoto(context, userId, body, body.file),
      ),
  );

  app.put(
    '/photos/:id/parts',
    {
      config: { access: 'pro' },
      schema: {
        summary: 'Upload part of a JPEG photo',
        consumes: ['application/octet-stream'],
        params: z.object({ id: idSchema }),
        querystring: photoPartSchema,
        body: bytesSchema('Send the part as application/octet-stream.').nullish(),
        response: { 200: photoPartReplySchema },
      },
    },
    ({ account, params, query, body }) =>
      takePart(context, account.id, { ...query, ...params }, body ?? Buffer.alloc(0)),
  );
};
