import { entryOf, fieldsOf } from '@spotting/core/entry/entry';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import type { LogbookHost } from '../app/src/services/logbook/openLogbook';
import { backoffMs } from '../app/src/services/sync/backoff';
import { edited, sampleEntry, sampleJpeg } from '../server/test/sampleEntries';
import { useTestServer } from '../server/test/useTestServer';
import { answer, http, interceptedPhone, noSignal } from './support/interceptedPhone';
import { MemoryStorage } from './support/memoryStorage';

const server = await useTestServer();
const jpeg = await sampleJpeg();
const newPhone = interceptedPhone.bind(null, server.url);

test('of three queued entries the refused one shows why, and can be fixed and resent', async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.add();
  const { id } = await phone.add({ observedAt: '2999-01-01T00:00:00Z' });
  await phone.add();
  expect(await phone.sync()).toMatchObject({
    state: 'failed',
    waitingEntries: 0,
    failedEntries: 1,
    reason: expect.stringContaining('48 hours'),
  });
  await phone.writer.edit(phone.logbook.get(id)!, fieldsOf(sampleEntry()), []);
  expect(await phone.sync()).toMatchObject({ state: 'backedUp', failedEntries: 0 });
});

test('an entry deleted while its upload is under way stays deleted on both phones', async () => {
  const account = await server.signUpPro();
  const [phone, other] = [await newPhone(account), await newPhone(account)];
  const { id } = await phone.add();
  phone.network.intercept = (config) =>
    phone.writer.setDeleted([id], true).then(() => http(config));
  await phone.sync();
  await other.sync();
  for (const { logbook } of [phone, other]) expect(logbook.get(id)?.deletedAt).toBeDefined();
});

test('a photo that got a 503 is sent after a restart, and is not backed up until then', async () => {
  const account = await server.signUpPro();
  const phone = await newPhone(account);
  const { photoIds } = await phone.add({}, jpeg);
  phone.network.intercept = (config) =>
    config.url.endsWith('/parts') ? answer(config, 503) : undefined;
  expect(await phone.sync()).toMatchObject({
    state: 'failed',
    waitingEntries: 0,
    waitingPhotos: 1,
  });

  const restarted = await phone.relaunch();
  expect(restarted.syncStatus().state).toBe('waiting');
  phone.network.intercept = () => undefined;
  expect((await restarted.sync()).state).toBe('backedUp');

  const other = await newPhone(account);
  await other.sync();
  await Promise.all([1, 2].map(() => other.loadPhoto(photoIds[0], 'thumbnail')));
  await other.loadPhoto(photoIds[0], 'thumbnail');
  expect(other.network.calls).toEqual(['get /sync', `get /photos/${photoIds[0]}`]);
});

test("a download's refusal is told from a lost connection", async () => {
  const account = await server.signUpPro();
  const onUnauthorized = vi.fn();
  const download = async (token: string) =>
    (await newPhone({ ...account, token }, { onUnauthorized })).loadPhoto(randomUUID(), 'full');
  await expect(download(account.token)).rejects.toMatchObject({ details: { code: 'not_found' } });
  await expect(download('expired')).rejects.toMatchObject({ failure: 'unauthorized' });
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('a photo added after a lost reply does not bury an edit from another phone', async () => {
  const account = await server.signUpPro();
  const [phone, other] = [await newPhone(account), await newPhone(account)];
  const entry = await phone.add();
  phone.network.intercept = (config) => http(config).then(() => noSignal(config));
  await phone.sync();
  await other.sync();
  await other.writer.edit(entry, { ...fieldsOf(entry), notes: 'from the other phone' }, []);
  await other.sync();

  const later = await newPhone(account, {
    storage: phone.host.storage,
    now: () => Date.now() + 9000,
  });
  await later.writer.edit(entry, entry, [randomUUID()]);
  await later.sync();
  expect(later.logbook.get(entry.id)).toMatchObject({
    notes: 'from the other phone',
    lostEdits: undefined,
  });
});

test('an edit made through the API is offered when a phone overwrites it unseen', async () => {
  const account = await server.signUpPro();
  let now = Date.now();
  const phone = await newPhone(account, { now: () => now });
  const entry = await phone.add();
  await phone.sync();
  await account.post('/sync', { entries: [edited(entryOf(entry), { notes: 'by script' }, 0.001)] });
  now += 1000;
  await phone.writer.edit(entry, { ...fieldsOf(entry), notes: 'by hand' }, []);
  await phone.sync();
  expect(phone.index.entries).toMatchObject([
    { notes: 'by hand', lostEdits: [{ notes: 'by script' }] },
  ]);
});

test('a refused photo says why, and holds up no other', async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.add({}, Buffer.from('not an image'));
  await phone.add({}, jpeg);
  expect(await phone.sync()).toMatchObject({
    state: 'failed',
    waitingPhotos: 0,
    failedEntries: 1,
    reason: expect.stringContaining('JPEG'),
  });
  await phone.writer.retryFailed();
  expect(phone.syncStatus()).toMatchObject({ waitingPhotos: 1, failedEntries: 0 });
});

test('a save syncs by itself, in one request', async () => {
  const phone = await newPhone(await server.signUpPro());
  phone.engine!.start();
  await phone.sync();
  phone.network.calls.length = 0;
  await phone.add();
  await vi.waitFor(() => expect(phone.syncStatus().state).toBe('backedUp'), { timeout: 20_000 });
  expect(phone.network.calls).toEqual(['post /sync']);
});

test('after a failure it tries again by itself, but not before Retry-After', async () => {
  let now = Date.now();
  const phone = await newPhone(await server.signUpPro(), { now: () => now });
  await phone.add();
  phone.network.intercept = (config) => answer(config, 429, { 'retry-after': '1' });
  phone.engine!.start();
  await phone.sync();
  await phone.sync();
  expect(phone.network.calls).toHaveLength(1);

  phone.network.intercept = () => undefined;
  now += 1000;
  await vi.waitFor(() => expect(phone.syncStatus().state).toBe('backedUp'), { timeout: 20_000 });
});

test('waits double with each failure, with jitter, up to two minutes', () => {
  expect([1, 2, 3, 30].map((failures) => backoffMs(failures, 1))).toEqual([2e3, 4e3, 8e3, 120e3]);
  expect(backoffMs(3, 0)).toBe(4000);
});

test('a link too weak for a large batch still carries the logbook in small ones', async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.writer.add(
    Array.from({ length: 400 }, () => ({ id: randomUUID(), fields: sampleEntry() })),
  );
  phone.network.intercept = (config) =>
    config.data?.byteLength > 3000 ? noSignal(config) : undefined;
  expect((await phone.sync()).state).toBe('offline');
  for (let round = 0; round < 12; round++) await phone.sync();
  expect(phone.syncStatus().state).toBe('backedUp');
});

test('the status names what is in the way, and nothing leaves the queue', async () => {
  const account = await server.signUp();
  const stateWith = async (credentials: LogbookHost['credentials']) => {
    const phone = await newPhone(account, { credentials });
    await phone.add();
    const { state, waitingEntries } = await phone.sync();
    return [state, waitingEntries];
  };
  const session = { userId: account.id, token: account.token };
  expect(await stateWith(() => undefined)).toEqual(['needsSignIn', 1]);
  expect(await stateWith(() => ({ ...session, isPro: false }))).toEqual(['needsPro', 1]);
  expect(await stateWith(() => ({ ...session, isPro: true }))).toEqual(['needsPro', 1]);
});

test('the entries of a damaged bucket come back from the backup', async () => {
  const storage = new MemoryStorage();
  const phone = await newPhone(await server.signUpPro(), { storage });
  const { id } = await phone.add();
  await phone.sync();
  storage.values.set([...storage.values.keys()][0], '{"vers');
  const restarted = await phone.relaunch();
  expect(restarted.logbook.get(id)).toBeUndefined();
  await restarted.sync();
  expect(restarted.logbook.get(id)?.syncState).toBe('synced');
});
