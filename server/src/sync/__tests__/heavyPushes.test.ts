import { pushedEntrySchema } from '@spotting/core/wire/sync';
import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished, vi } from 'vitest';
import { sampleEntry } from '../../../test/sampleEntries';
import { useTestServer } from '../../../test/useTestServer';
import { PushShape } from '../pushShape';

const server = await useTestServer();
const user = await server.signUpPro();

const pushGzipped = (json: string) =>
  fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync(json),
  });

it.each([
  ['millions of entries', () => `${'{},'.repeat(5e6)}{}`, 400],
  ['millions of objects in one entry', () => `{"a":[${'{},'.repeat(5e6)}{}]}`, 413],
  ['millions of numbers in one entry', () => `{"a":[${'0,'.repeat(7e6)}0]}`, 413],
  ['a million fields', () => `{${'"a":0,'.repeat(1e6)}"a":0}`, 413],
  ['deep nesting', () => '['.repeat(1e6) + ']'.repeat(1e6), 413],
])('refuses %s without parsing them', async (_name, entries, status) => {
  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());
  expect((await pushGzipped(`{"entries":[${entries()}]}`)).status).toBe(status);
  expect(parse.mock.calls.filter(([text]) => String(text).length > 1e6).length).toBe(0);
});

it.each([0, ''])('describes only the first of a thousand ids such as %j', async (bad) => {
  const check = vi.spyOn(pushedEntrySchema, 'safeParse');
  onTestFinished(() => check.mockRestore());
  const entries = [sampleEntry({ photoIds: [randomUUID(), ...Array(999).fill(bad)] })];
  expect((await user.post('/sync', { entries })).body.results).toMatchObject([
    { status: 'refused', reason: 'An id is a UUID. (photoIds.1)' },
  ]);
  expect(check.mock.results.map(({ value }) => value.error.issues.length)).toEqual([1]);
});

it.each(['', '{"entries":[', 'null'])('refuses the body %j', async (json) => {
  expect((await pushGzipped(json)).status).toBe(400);
});

it('counts nothing inside text, wherever a chunk ends', () => {
  const commas = ','.repeat(10_001);
  const json = Buffer.from(JSON.stringify({ entries: [`"${commas}`, '\\', commas] }));
  for (let cut = 0; cut < json.length; cut++) {
    const { inspect } = new PushShape();
    if (json[cut] === commas.charCodeAt(0)) continue;
    expect(() => [json.subarray(0, cut), json.subarray(cut)].forEach(inspect)).not.toThrow();
  }
});

it('asks a large push to come back while the server is full, and takes a small one', async () => {
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const jobs = ['one', 'two'].map((holder) =>
    server.context.heavyWork.run(holder, Infinity, () => finished),
  );
  const large = { entries: Array.from({ length: 2000 }, () => sampleEntry()) };

  const refused = await user.post('/sync', large);
  expect(refused).toMatchObject({ status: 503, body: { code: 'server_busy' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await user.post('/sync', { entries: [sampleEntry()] })).status).toBe(200);

  finish();
  await Promise.all(jobs);
  expect((await user.post('/sync', large)).status).toBe(200);
});
