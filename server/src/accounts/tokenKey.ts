import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';

/** TOKEN_SECRET, or in local mode a secret that is made once and kept in DATA_DIR. */
export async function loadTokenKey({ TOKEN_SECRET, DATA_DIR }: Settings): Promise<Uint8Array> {
  if (TOKEN_SECRET) return Buffer.from(TOKEN_SECRET);
  const file = join(DATA_DIR, 'token-secret');
  await writeFile(file, randomBytes(32).toString('hex'), { flag: 'wx', mode: 0o600 }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    },
  );
  return readFile(file);
}
