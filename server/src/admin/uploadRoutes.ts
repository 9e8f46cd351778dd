import { CsvError } from '@spotting/core/csv/csvError';
import { decodeCsv } from '@spotting/core/csv/decodeCsv';
import type { FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../context';
import { aircraftChecker } from '../fleets/aircraftInput';
import { applyChanges, planReplacement } from '../fleets/fleetChanges';
import { MAX_FLEET_FILE_BYTES, readFleetCsv, writeFleetCsv } from '../fleets/fleetCsv';
import { lockFleets } from '../fleets/fleetRows';
import type { Routes } from '../http/routes';
import { sendPage, type Page } from './layout';
import { badRowsPage, previewPage, summaryOf, UPLOAD_PAGE } from './uploadPages';

const applyForm = z.object({ csv: z.string(), digest: z.string() });

async function uploadedText(request: FastifyRequest): Promise<string> {
  const file = await request.file({ limits: { fileSize: MAX_FLEET_FILE_BYTES + 1 } });
  if (!file) throw new CsvError('Choose a CSV file.');
  // A file that was cut short is one byte over the limit, which `decodeCsv` then names.
  return decodeCsv(await file.toBuffer(), MAX_FLEET_FILE_BYTES);
}

/** Previews the file's changes, or applies them if they are exactly those that were approved. */
async function takeUpload({ db, now }: Context, text: string, approved?: string): Promise<Page> {
  const { aircraft, problems } = readFleetCsv(text, await aircraftChecker(db));
  if (problems.length > 0) return badRowsPage(problems);

  return db.transaction(async (tx) => {
    await lockFleets(tx);
    const changes = await planReplacement(tx, aircraft);
    const digest = createHash('sha256').update(JSON.stringify(changes)).digest('hex');
    if (digest === approved) {
      await applyChanges(tx, changes, now());
      return { ...UPLOAD_PAGE, notice: `Applied. ${summaryOf(changes)}` };
    }
    const problem = approved && 'The lists have changed since your preview. Check it again.';
    return { ...previewPage(changes, { csv: writeFleetCsv(aircraft), digest }), problem };
  });
}

function explainUnreadable(error: unknown): Page {
  if (error instanceof CsvError) return { ...UPLOAD_PAGE, problem: error.message };
  throw error;
}

export const uploadRoutes: Routes = (app, context) => {
  app.get('/admin/upload', (_request, reply) => sendPage(reply, UPLOAD_PAGE));

  app.post('/admin/upload', async (request, reply) => {
    const preview = uploadedText(request).then((text) => takeUpload(context, text));
    return sendPage(reply, await preview.catch(explainUnreadable));
  });

  app.post(
    '/admin/upload/apply',
    { bodyLimit: MAX_FLEET_FILE_BYTES, schema: { body: applyForm } },
    async ({ body }, reply) =>
      sendPage(reply, await takeUpload(context, body.csv, body.digest).catch(explainUnreadable)),
  );
};
