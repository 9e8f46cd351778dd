import { build } from 'esbuild';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import type { openLogbook } from '../../app/src/services/logbook/openLogbook';
import { inRoot } from '../../scripts/lib/processes.js';
import { FIXTURES } from './releases';

const bundleOf = (version: string) => join(FIXTURES, version, 'syncCode.mjs.br');

/** Keeps this version's storage and sync code, to run against every later server. */
export async function recordSyncCode(version: string) {
  const { outputFiles } = await build({
    entryPoints: [inRoot('app/src/services/logbook/openLogbook.ts')],
    write: false,
    bundle: true,
    minify: true,
    format: 'esm',
    external: ['axios', 'zod'],
  });
  await writeFile(bundleOf(version), brotliCompressSync(outputFiles[0].contents));
}

export async function releasedOpenLogbook(version: string): Promise<typeof openLogbook> {
  // From here it finds axios and zod.
  const folder = inRoot('node_modules/.cache');
  const file = join(folder, `${randomUUID()}.mjs`);
  await mkdir(folder, { recursive: true });
  await writeFile(file, brotliDecompressSync(await readFile(bundleOf(version))));
  return (await import(file).finally(() => rm(file))).openLogbook;
}
