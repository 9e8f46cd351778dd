import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { removeFolder } from '../../../test/testData';
import { useTestServer } from '../../../test/useTestServer';

const SCRIPT = `index-${'0123456789abcdef'.repeat(2)}.js`;
const WEB_DIR = mkdtempSync(join(tmpdir(), 'spotting-web-'));
writeFileSync(join(WEB_DIR, 'index.html'), '<title>Logbook</title>');
writeFileSync(join(WEB_DIR, `${SCRIPT}.gz`), gzipSync('start()'));
afterAll(() => removeFolder(WEB_DIR));

const server = await useTestServer({ env: { WEB_DIR } });

test('the page is always fetched afresh, and works over plain http', async () => {
  const { headers, body } = await server.get('/');
  expect(`${body}`).toContain('Logbook');
  expect(headers.get('cache-control')).toBe('no-cache');
  expect(headers.get('content-security-policy')).toContain("img-src 'self' blob: data:");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('a script that is named by its content is sent compressed, and cached', async () => {
  const { headers, body } = await server.get(`/${SCRIPT}`);
  expect(`${body}`).toBe('start()');
  expect(headers.get('cache-control')).toContain('immutable');
});

test.each(['/missing.js', '/%00', `/${'a'.repeat(5000)}`])(
  'a file that cannot exist is a 4xx (%#)',
  async (path) => {
    const { status, body } = await server.get(path);
    expect([400, 404]).toContain(status);
    expect(body.code).toBeTypeOf('string');
  },
);
