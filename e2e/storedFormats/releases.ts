import { PGlite } from '@electric-sql/pglite';
import { readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { spawnServer } from '../../server/test/serverProcess';
import { removeFolder } from '../../server/test/testData';
import type { PhoneStore } from './browserStore';

export const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

export const OWNER = { email: 'fixture@example.com', password: 'over the fence' };

/** What each release stored. A folder here is never changed once it is released. */
export const releases = () =>
  readdirSync(FIXTURES).map((version) => {
    const read = (name: string) => JSON.parse(readFileSync(join(FIXTURES, version, name), 'utf8'));
    return { version, phone: read('phone.json') as PhoneStore, expected: read('expected.json') };
  });

/** Today's server on a copy of a release's DATA_DIR, with its owner signed in. */
export async function serveRelease(version: string) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'spotting-release-'));
  const archive = brotliDecompressSync(readFileSync(join(FIXTURES, version, 'database.tar.br')));
  const loadDataDir = new Blob([archive], { type: 'application/x-tar' });
  await (await PGlite.create(join(DATA_DIR, 'database'), { loadDataDir })).close();
  await cp(join(FIXTURES, version, 'photos'), join(DATA_DIR, 'photos'), { recursive: true });

  const server = await spawnServer({ DATA_DIR, PORT: '0' });
  const { token, user } = (await server.post('/auth/signin', { method: 'email', ...OWNER })).body;
  const close = () => server.kill().then(() => removeFolder(DATA_DIR));
  return { url: server.url, owner: { id: user.id, token, ...server.withToken(token) }, close };
}
