import { registerReplySchema } from '@spotting/core/wire/register';
import { z } from 'zod';
import { notFound } from '../http/httpError';
import type { Routes } from '../http/routes';
import { loadedRegister } from './loadedRegister';
import { readRegisterInfo } from './registerRows';

export const registerRoutes: Routes = (app, { db }) => {
  app.get(
    '/register',
    { config: { access: 'public' }, schema: { response: { 200: registerReplySchema } } },
    async () => ({ register: await readRegisterInfo(db) }),
  );

  // Compressed once for every phone, and not for each.
  app.get(
    '/register/:version',
    {
      config: { access: 'public' },
      compress: false,
      schema: { params: z.object({ version: z.string() }) },
    },
    async ({ params, headers }, reply) => {
      const loaded = await loadedRegister(db);
      if (loaded?.version !== params.version) throw notFound('That register is not in use.');
      void reply.type('application/json').header('vary', 'accept-encoding');
      if (!headers['accept-encoding']?.includes('gzip')) return reply.send(loaded.json);
      return reply.header('content-encoding', 'gzip').send(loaded.gzipped);
    },
  );
};
