import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createApiClient } from '../app/src/api/client';
import { noisyJpeg, sampleEntry, sampleJpeg } from '../server/test/sampleEntries';
import { useTestServer } from '../server/test/useTestServer';
import { answer, http, interceptedPhone, noSignal } from './support/interceptedPhone';

const server = await useTestServer();
const newPhone = interceptedPhone.bind(null, server.url);
const [small, large] = [await sampleJpeg(), await noisyJpeg(700, 500)];
const PATIENCE = { timeout: 20_000 };

const isPart = (config: any) => config.url.endsWith('/parts');
const sizeOf = (config: any) => config.data?.byteLength ?? config.data?.length ?? 0;
const manyEntries = (length: number) =>
  Array.from({ length }, () => ({ id: randomUUID(), fields: sampleEntry() }));

test('an upload goes on from where it stopped, after a restart of the app', async () => {
  const account = await server.signUpPro();
  const phone = await newPhone(account);
  const { photoIds } = await phone.add({}, large);
  const reached = large.length - 5000;
  phone.network.intercept = (config) => {
    if (!isPart(config)) return undefined;
    if (config.params.offset >= reached) return noSignal(config);
    return http({ ...config, data: config.data.slice(0, reached - config.params.offset) });
  };
  expect(await phone.sync()).toMatchObject({ state: 'offline', waitingPhotos: 1 });

  let sent = 0;
  phone.network.intercept = (config) => void (sent += sizeOf(config));
  expect((await (await phone.relaunch()).sync()).state).toBe('backedUp');
  expect(sent).toBeLessThan(large.length / 4);
  expect((await account.get(`/photos/${photoIds[0]}`)).body).toEqual(large);
});

test('a link that keeps being cut, but gets further each time, is tried again at once', async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.add({}, large);
  let parts = 0;
  phone.network.intercept = (config) =>
    isPart(config) && ++parts % 4 === 0 ? noSignal(config) : undefined;
  expect((await phone.sync()).state).toBe('backedUp');
  expect(parts).toBeGreaterThanOrEqual(4);
});

test('an entry does not wait for a photo that hangs, or for its Retry-After', async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.add({}, small);
  const hang = (config: any) => once(config.signal, 'abort').then(() => noSignal(config));
  const busy = (config: any) => answer(config, 503, { 'retry-after': '3600' });
  phone.engine!.start();
  for (const fault of [hang, busy]) {
    const onPart = vi.fn(fault);
    phone.network.intercept = (config) => (isPart(config) ? onPart(config) : undefined);
    void phone.sync();
    await vi.waitFor(() => expect(onPart).toHaveBeenCalled(), PATIENCE);
    await phone.add();
    await vi.waitFor(() => expect(phone.syncStatus().waitingEntries).toBe(0), { timeout: 12_000 });
  }
  expect(phone.syncStatus().waitingPhotos).toBe(1);
});

test("a photo added during another's Retry-After waits it out quietly", async () => {
  const phone = await newPhone(await server.signUpPro());
  const first = await phone.add({}, small);
  phone.network.intercept = (config) =>
    isPart(config) ? answer(config, 503, { 'retry-after': '3600' }) : undefined;
  await phone.sync();
  await phone.writer.edit(first, first, []);
  await phone.sync();
  phone.network.calls.length = 0;
  await phone.add({}, small);
  expect(await phone.sync()).toMatchObject({ waitingEntries: 0, waitingPhotos: 1 });
  expect(phone.network.calls).toEqual(['post /sync']);
});

test.each([
  ['a server error', (config: any) => answer(config, 500)],
  ['a dropped connection', noSignal],
])('photos that always meet %s hold up no other', async (_, fault) => {
  const phone = await newPhone(await server.signUpPro());
  const stuck: string[] = [];
  for (let count = 0; count < 4; count++) stuck.push(...(await phone.add({}, small)).photoIds);
  await phone.add({}, small);
  phone.network.intercept = (config) =>
    stuck.some((id) => config.url.includes(id)) ? fault(config) : undefined;
  await phone.sync();
  expect(await phone.sync()).toMatchObject({ waitingPhotos: 4, failedEntries: 0 });
});

test("entries and photos get through a proxy's size limit in smaller parts", async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.writer.add(manyEntries(1000));
  await phone.add({}, large);
  phone.network.intercept = (config) => (sizeOf(config) > 9000 ? answer(config, 413) : undefined);
  expect((await phone.sync()).state).toBe('backedUp');
});

test.each([
  [413, 'too large'],
  [403, 'HTTP 403'],
  [405, 'HTTP 405'],
])("a proxy's own %i is named, and nothing leaves the queue", async (status, words) => {
  const phone = await newPhone(await server.signUpPro());
  await phone.add({}, large);
  phone.network.intercept = (config) => (isPart(config) ? answer(config, status) : undefined);
  expect(await phone.sync()).toMatchObject({
    state: 'failed',
    reason: expect.stringContaining(words),
    waitingPhotos: 1,
  });
  phone.network.intercept = () => undefined;
  expect((await phone.sync()).state).toBe('backedUp');
});

test('a push is compressed', async () => {
  const phone = await newPhone(await server.signUpPro());
  await phone.writer.add(manyEntries(100));
  let sent = 0;
  phone.network.intercept = (config) => void (sent += sizeOf(config));
  expect((await phone.sync()).state).toBe('backedUp');
  expect(sent).toBeLessThan(JSON.stringify(phone.index.entries).length / 5);
});

test('on mobile data entries go, and photos wait until they are asked for, once', async () => {
  const phone = await newPhone(await server.signUpPro(), { photosMustWait: () => true });
  const waiting = { state: 'waitingForWifi', waitingEntries: 0, waitingPhotos: 1 };
  await phone.add({}, small);
  expect(await phone.sync()).toMatchObject(waiting);
  await phone.engine!.uploadPhotosNow();
  expect(phone.syncStatus().state).toBe('backedUp');
  await phone.add({}, small);
  expect(await phone.sync()).toMatchObject(waiting);
});

test('a request times out on silence, and not on its length', async () => {
  const trickling = createServer((request, response) => {
    let left = 30;
    response.write('"');
    if (request.url === '/silent') return;
    const drip = setInterval(() => (left-- > 0 ? response.write('x') : response.end('"')), 100);
    response.on('close', () => clearInterval(drip));
  }).listen(0, '127.0.0.1');
  await once(trickling, 'listening');
  onTestFinished(() => void trickling.close().closeAllConnections());

  const baseUrl = `http://127.0.0.1:${(trickling.address() as AddressInfo).port}`;
  const { call } = createApiClient({ baseUrl, getToken: () => undefined, onUnauthorized() {} });
  const get = (url: string) => call(z.string(), { url, timeout: 2000 });
  await Promise.all([
    expect(get('/slow')).resolves.toHaveLength(30),
    expect(get('/silent')).rejects.toMatchObject({ failure: 'timedOut' }),
  ]);
});
