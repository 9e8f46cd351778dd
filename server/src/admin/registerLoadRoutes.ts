import { CsvError } from '@spotting/core/csv/csvError';
import { readRegisterFile } from '@spotting/core/register/readRegisterFile';
import { MAX_REGISTER_BYTES, type FileBytes } from '@spotting/core/register/registerBytes';
import { MAX_CREDIT_LENGTH } from '@spotting/core/wire/register';
import { catalog } from '@spotting/data/catalog';
import type { FastifyRequest } from 'fastify';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { z } from 'zod';
import type { Context } from '../context';
import type { Routes } from '../http/routes';
import {
  applyPreview,
  keepPreview,
  readRegisterInfo,
  removeRegister,
} from '../register/registerRows';
import { withSpooledUpload } from '../register/spooledUpload';
import { sendPage, type Page } from './layout';
import { registerPage, registerPreviewPage, removeRegisterPage } from './registerPages';

const removeForm = z.object({ seen: z.string() });
const applyForm = removeForm.extend({
  version: z.string(),
  credit: z.string().trim().max(MAX_CREDIT_LENGTH).default(''),
});

async function readWhileServing(file: FileBytes) {
  const steps = readRegisterFile(file, catalog);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await letOthersIn();
  }
}

async function preview(context: Context, request: FastifyRequest): Promise<Page> {
  // A larger file is cut off one byte over the limit, which the reader then names.
  const upload = await request.file({ limits: { fileSize: MAX_REGISTER_BYTES + 1 } });
  if (!upload) throw new CsvError('Choose a register file.');
  const reading = await withSpooledUpload(upload.file, (file) =>
    context.heavyWork.run('register', file.length, () => readWhileServing(file)),
  );
  const version = await keepPreview(context, reading);
  return registerPreviewPage(reading, version, await readRegisterInfo(context.db));
}

export const registerLoadRoutes: Routes = (app, context) => {
  const { db } = context;
  const home = async (outcome?: Pick<Page, 'notice' | 'problem'>): Promise<Page> => ({
    ...registerPage(await readRegisterInfo(db)),
    ...outcome,
  });

  app.get('/admin/register', async (_request, reply) => sendPage(reply, await home()));

  app.post('/admin/register', async (request, reply) => {
    const page = await preview(context, request).catch((error: unknown) => {
      if (error instanceof CsvError)
        return home({ problem: `Nothing was changed. ${error.message}` });
      throw error;
    });
    return sendPage(reply, page);
  });

  app.post('/admin/register/apply', { schema: { body: applyForm } }, async ({ body }, reply) => {
    await applyPreview(context, body);
    return sendPage(
      reply,
      await home({ notice: 'Loaded. Phones download it when they next connect.' }),
    );
  });

  app.get('/admin/register/remove', async (_request, reply) => {
    const inUse = await readRegisterInfo(db);
    return sendPage(reply, inUse ? removeRegisterPage(inUse) : registerPage(inUse));
  });

  app.post('/admin/register/remove', { schema: { body: removeForm } }, async ({ body }, reply) => {
    await removeRegister(db, body.seen);
    return sendPage(reply, await home({ notice: 'Removed.' }));
  });
};
