import { expect, test } from 'vitest';
import { createApiClient } from '../app/src/api/client';
import { photosApi } from '../app/src/api/photos';
import { backupStateOf } from '../app/src/services/logbook/localEntry';
import { freeUpSpace } from '../app/src/services/photos/freeUpSpace';
import { photoPath } from '../server/src/photos/fileStore';
import { sampleJpeg } from '../server/test/sampleEntries';
import { useTestServer } from '../server/test/useTestServer';
import { interceptedPhone } from './support/interceptedPhone';

const server = await useTestServer();
const newPhone = interceptedPhone.bind(null, server.url);
const jpeg = await sampleJpeg();

const loseFile = (userId: string, id: string) =>
  server.context.files.remove(photoPath(userId, id, 'full'));

test('a second phone says that a photo is missing, until it has arrived', async () => {
  const account = await server.signUpPro();
  const phone = await newPhone(account, { photosMustWait: () => true });
  const other = await newPhone(account);
  const { id } = await phone.add({}, jpeg);
  await phone.sync();
  expect(await other.sync()).toMatchObject({ state: 'photosMissing', missingPhotos: 1 });
  expect((await other.relaunch()).syncStatus().state).toBe('photosMissing');

  const entry = other.logbook.get(id)!;
  await other.writer.edit(entry, { ...entry, notes: 'edited' }, entry.photoIds);
  await other.sync();
  expect(backupStateOf(other.logbook.get(id)!)).toBe('photoMissing');

  await phone.engine!.uploadPhotosNow();
  expect(await other.sync()).toMatchObject({ state: 'backedUp', missingPhotos: 0 });
});

test('a file that the server has lost comes back from the phone that holds it', async () => {
  const account = await server.signUpPro();
  const [phone, other] = [await newPhone(account), await newPhone(account)];
  const [photoId] = (await phone.add({}, jpeg)).photoIds;
  await phone.sync();
  await phone.sync();
  await loseFile(account.id, photoId);

  await expect(other.loadPhoto(photoId, 'full')).rejects.toMatchObject({ failure: 'refused' });
  expect((await other.sync()).state).toBe('photosMissing');
  expect((await phone.sync()).state).toBe('backedUp');
  expect((await other.sync()).state).toBe('backedUp');
  expect((await account.get(`/photos/${photoId}`)).body).toEqual(jpeg);
});

test('freeing space keeps what is unsent, and what the server has lost unnoticed', async () => {
  const account = await server.signUpPro();
  const phone = await newPhone(account);
  const add = async () => (await phone.add({}, jpeg)).photoIds[0];
  const [safe, lost] = [await add(), await add()];
  await phone.sync();
  await loseFile(account.id, lost);
  const ids = [safe, lost, await add()];

  const files = phone.host.photoFiles;
  const client = { baseUrl: server.url, getToken: () => account.token, onUnauthorized() {} };
  const tools = { files, api: photosApi(createApiClient(client)), loadPhoto: phone.loadPhoto };
  expect(await freeUpSpace(ids, tools)).toEqual({ freed: 1, kept: 2 });
  expect(await Promise.all(ids.map((id) => files.has(id, 'full')))).toEqual([false, true, true]);
  expect(await files.has(safe, 'thumbnail')).toBe(true);
});

test('a full backup is explained, and its photos go up by themselves once there is room', async () => {
  const { settings } = server.context;
  const { PHOTO_QUOTA_GB } = settings;
  const phone = await newPhone(await server.signUpPro());
  await phone.add({}, jpeg);
  settings.PHOTO_QUOTA_GB = 1e-9;
  const whileFull = await phone.sync();
  Object.assign(settings, { PHOTO_QUOTA_GB });
  expect(whileFull).toMatchObject({
    state: 'failed',
    reason: expect.stringContaining('Your backup is full'),
    waitingEntries: 0,
    waitingPhotos: 1,
  });
  expect((await phone.sync()).state).toBe('backedUp');
});
