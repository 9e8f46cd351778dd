import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { openLogbook } from '../app/src/services/logbook/openLogbook';
import { photoForm, sampleEntry, sampleJpeg } from '../server/test/sampleEntries';
import { spawnServer } from '../server/test/serverProcess';
import { createTestBucket } from '../server/test/testBucket';
import { createTestData, removeFolder } from '../server/test/testData';
import { startTestServer } from '../server/test/testServer';
import { nodeHost } from './support/nodeHost';
import { seededRandom } from './support/seededRandom';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Follows the cursor to the end, noting every id on the way. */
async function readOn(api: { get: (path: string) => Promise<any> }, seen: Set<string>, since = '') {
  for (let hasMore = true; hasMore;) {
    const { body } = await api.get(`/sync?since=${since}`);
    expect(body.reset).toBeUndefined();
    for (const entry of body.entries) seen.add(entry.id);
    ({ hasMore, cursor: since } = body);
  }
  return since;
}

test(
  'no acknowledged entry is missing after 20 kills during pushes',
  { timeout: 600_000 },
  async () => {
    const data = await createTestData();
    let server = await spawnServer(data.env);
    onTestFinished(() => server.kill().then(data.remove));
    const { token } = await server.signUpPro();
    const random = seededRandom(20);
    const acknowledged: string[] = [];

    async function pushOnce() {
      const entries = Array.from({ length: 1 + random.below(80) }, () => sampleEntry());
      const { body } = await server.withToken(token).post('/sync', { entries });
      acknowledged.push(...body.results.map((result: any) => result.id));
    }
    async function pushUntilKilled() {
      for (;;) await pushOnce();
    }

    for (let kill = 0; kill < 20; kill++) {
      await pushOnce();
      const writers = Promise.allSettled([pushUntilKilled(), pushUntilKilled()]);
      await sleep(random.below(120));
      await server.kill('SIGKILL');
      await writers;
      server = await spawnServer(data.env);
    }

    const stored = new Set<string>();
    await readOn(server.withToken(token), stored);
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  },
);

test.runIf(onPostgres)('two copies take pushes at once, and a reader misses no row', async () => {
  const [data, bucket] = [await createTestData(), await createTestBucket()];
  // With a bucket, the copies share no folder.
  const envOf = (copy: number) =>
    bucket.S3_BUCKET
      ? { ...data.env, ...bucket, DATA_DIR: `${data.env.DATA_DIR}/${copy}` }
      : data.env;
  const copies = await Promise.all([0, 1].map((copy) => spawnServer(envOf(copy))));
  onTestFinished(() => Promise.all(copies.map((copy) => copy.kill())).then(data.remove));
  const { token } = await copies[0].signUpPro();
  const apis = copies.map((copy) => copy.withToken(token));

  const pushed: string[] = [];
  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 6 }, async (_, writer) => {
      for (let push = 0; push < 50; push++) {
        const entries = Array.from({ length: push % 10 ? 1 : 200 }, () => sampleEntry());
        expect((await apis[writer % 2].post('/sync', { entries })).status).toBe(200);
        pushed.push(...entries.map((entry) => entry.id));
      }
    }),
  ).finally(() => (writing = false));

  const seen = new Set<string>();
  let cursor = '';
  for (let read = 0; writing; read++) cursor = await readOn(apis[read % 2], seen, cursor);
  await writers;
  await readOn(apis[0], seen, cursor);
  expect([...seen].sort()).toEqual(pushed.sort());

  const [id, jpeg] = [randomUUID(), await sampleJpeg()];
  await apis[0].post('/photos', photoForm({ id, entryId: pushed[0] }, jpeg));
  expect((await apis[1].get(`/photos/${id}`)).body).toEqual(jpeg);
});

test.runIf(!onPostgres)('a phone refills a server restored from an older DATA_DIR', async () => {
  const server = await startTestServer();
  const { DATA_DIR } = server.env;
  onTestFinished(() => server.close().then(() => removeFolder(`${DATA_DIR}.copy`)));
  const account = await server.signUpPro();
  await server.restart(() => cp(DATA_DIR, `${DATA_DIR}.copy`, { recursive: true }));

  const host = nodeHost(server.url, account);
  const phone = await openLogbook(host, account.id);
  const [id, photoId, jpeg] = [randomUUID(), randomUUID(), await sampleJpeg()];
  await host.photoFiles.write(photoId, 'full', new Uint8Array(jpeg));
  await phone.writer.add([{ id, fields: sampleEntry(), photoIds: [photoId] }]);
  await phone.engine!.syncNow();
  expect(phone.syncStatus().state).toBe('backedUp');

  await server.restart(async () => {
    await removeFolder(DATA_DIR);
    await cp(`${DATA_DIR}.copy`, DATA_DIR, { recursive: true });
  });
  expect((await account.get('/sync')).body.entries).toEqual([]);
  await phone.engine!.syncNow();
  expect((await account.get('/sync')).body.entries).toMatchObject([{ id }]);
  expect((await account.get(`/photos/${photoId}`)).body).toEqual(jpeg);
});
