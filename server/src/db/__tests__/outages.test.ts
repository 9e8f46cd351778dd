import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../../scripts/lib/testServices.js';
import { photoForm, sampleEntry, sampleJpeg } from '../../../test/sampleEntries';
import { spawnServer } from '../../../test/serverProcess';
import { createTestBucket } from '../../../test/testBucket';
import type { TestUser } from '../../../test/testClient';
import { createTestData, removeFolder, type Env } from '../../../test/testData';
import { untilTaken } from '../../../test/untilTaken';

const RESTARTS = 60;
const PATIENCE = { timeout: 60_000 };
const jpeg = await sampleJpeg(64, 48);

async function startCopy(env: Env) {
  const server = await spawnServer({ ...env, LOG_LEVEL: 'silent' });
  onTestFinished(async () => void (await server.kill('SIGKILL')));
  return server;
}

async function connect(url: string | undefined) {
  const client = new pg.Client({ connectionString: url }).on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Saves an entry, and at times its photo, and remembers what the server acknowledged. */
function spotter(user: Pick<TestUser, 'get' | 'post'>) {
  const [entryIds, photoIds] = [[], []] as [string[], string[]];
  return {
    entryIds,
    async save(withPhoto = false) {
      const entry = sampleEntry({ photoIds: withPhoto ? [randomUUID()] : [] });
      await untilTaken(() => user.post('/sync', { entries: [entry] }));
      entryIds.push(entry.id);
      for (const id of entry.photoIds) {
        await untilTaken(() => user.post('/photos', photoForm({ id, entryId: entry.id }, jpeg)));
        photoIds.push(id);
      }
    },
    async expectNothingLost() {
      const { entries } = (await untilTaken(() => user.get('/sync'))).body;
      expect(entries.map(({ id }: any) => id)).toEqual(expect.arrayContaining(entryIds));
      for (const id of photoIds) {
        expect((await untilTaken(() => user.get(`/photos/${id}`))).body).toEqual(jpeg);
      }
    },
  };
}

describe.runIf(process.env.TEST_DATABASE_URL)('on PostgreSQL', () => {
  test(`${RESTARTS} restarts under load lose nothing`, { timeout: 600_000 }, async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const { env } = await createTestData(postgres.env.TEST_DATABASE_URL);
    onTestFinished(() => removeFolder(env.DATA_DIR));
    const server = await startCopy({ ...env, ...(await createTestBucket()) });
    const spotters = [];
    while (spotters.length < 12) spotters.push(spotter(await server.signUpPro()));

    let isOver = false;
    const load = Promise.all(
      spotters.map(async ({ save }) => {
        for (let turn = 0; !isOver; turn++) await save(turn % 10 === 0);
      }),
    );
    const saved = () => spotters.flatMap(({ entryIds }) => entryIds).length;
    for (let restart = 1; restart <= RESTARTS; restart++) {
      // SIGINT is a fast shutdown, and SIGQUIT is a crash.
      await postgres.restart(restart % 10 === 0 ? 'SIGQUIT' : 'SIGINT');
      const recovered = expect.poll(saved, PATIENCE).toBeGreaterThan(saved() + spotters.length);
      await Promise.race([load, recovered]);
    }
    isOver = true;
    await load;

    for (const one of spotters) await one.expectNothingLost();
    // A stop waits for every connection, so one that had leaked would fail this.
    expect(await server.kill('SIGTERM')).toBe(0);
  });

  test('a copy frozen in a push holds up only that account, and only for a while', async () => {
    const data = await createTestData();
    onTestFinished(data.remove);
    const env = { ...data.env, ...(await createTestBucket()) };
    const [frozen, healthy] = await Promise.all([startCopy(env), startCopy(env)]);
    const user = await healthy.signUpPro();
    const [onFrozen, onHealthy] = [spotter(frozen.withToken(user.token)), spotter(user)];
    const bystander = spotter(await healthy.signUpPro());
    await onFrozen.save(true);

    // The push stops at this lock, while it holds its account's.
    const blocker = await connect(env.DATABASE_URL);
    await blocker.query('begin; lock table entries');
    const interrupted = onFrozen.save();
    const waiting = `select from pg_locks where not granted and relation = 'entries'::regclass`;
    await expect.poll(async () => (await blocker.query(waiting)).rowCount, PATIENCE).toBeTruthy();
    process.kill(frozen.pid, 'SIGSTOP');
    await blocker.query('commit');

    const heldUp = Array.from({ length: 30 }, () => onHealthy.save());
    for (let turn = 0; turn < 5; turn++) await bystander.save(true);
    expect(onHealthy.entryIds).toEqual([]);
    await Promise.all(heldUp);

    process.kill(frozen.pid, 'SIGCONT');
    await interrupted;
    for (const one of [onFrozen, onHealthy, bystander]) await one.expectNothingLost();
  });

  test('so does one frozen half-way through sending a statement', async () => {
    const data = await createTestData();
    onTestFinished(data.remove);
    const user = await (await startCopy(data.env)).signUpPro();
    const { save, expectNothingLost } = spotter(user);
    await save();

    const frozen: any = await connect(data.env.DATABASE_URL);
    await frozen.query(`set application_name = 'aircraft-spotting-logbook'`);
    await frozen.query('begin; select from sync_heads for update');
    frozen.connection.parse({ text: 'select 1' });
    await save();
    await expectNothingLost();
  });
});
