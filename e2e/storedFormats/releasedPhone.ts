import { build } from 'esbuild';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { openLogbook } from '../../app/src/services/logbook/openLogbook';
import { FIXTURES } from './releases';

const SOURCE = new URL('../../app/src/services/logbook/openLogbook.ts', import.meta.url);

const bundleOf = (version: string) => join(FIXTURES, version, 'syncCode.mjs');

/** Keeps this version's storage and sync code, to run against every later server. */
export const recordSyncCode = (version: string) =>
  build({
    entryPoints: [fileURLToPath(SOURCE)],
    outfile: bundleOf(version),
    bundle: true,
    minify: true,
    format: 'esm',
    external: ['axios', 'zod'],
  });

export const releasedOpenLogbook = async (version: string): Promise<typeof openLogbook> =>
  (await import(bundleOf(version))).openLogbook;
