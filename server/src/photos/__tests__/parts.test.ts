import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { noisyJpeg, sampleEntry } from '../../../test/sampleEntries';
import { createTestBucket } from '../../../test/testBucket';
import type { TestUser } from '../../../test/testClient';
import { startTestServer } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { sweepPhotos } from '../sweep';
import { photoParts } from '../tables';

const server = await useTestServer({ env: await createTestBucket() });
const jpeg = await noisyJpeg(300, 200);

function uploadOf(user: TestUser, file = jpeg, id = randomUUID(), length = file.length) {
  const entryId = randomUUID();
  async function send(offset: number, end?: number, url = server.url) {
    const query = `entryId=${entryId}&length=${length}&offset=${offset}`;
    const reply = await fetch(`${url}/photos/${id}/parts?${query}`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'application/octet-stream',
      },
      body: file.subarray(offset, end),
    });
    return { status: reply.status, ...(await reply.json()) };
  }
  return { id, entryId, send };
}

const partsOf = async ({ id }: { id: string }) =>
  (await server.db.select().from(photoParts)).filter((part) => part.photoId === id);

test('parts in any order, repeated or overlapping, and across a restart, make the photo', async () => {
  const user = await server.signUpPro();
  const upload = uploadOf(user);
  expect(await upload.send(0, 1000)).toEqual({ status: 200, received: 1000 });
  expect(await upload.send(5000, 9000)).toMatchObject({ received: 1000 });
  expect(await upload.send(0, 10)).toMatchObject({ received: 1000 });
  await server.restart();
  expect(await upload.send(0, 0)).toMatchObject({ received: 1000 });
  expect(await upload.send(500, 6000)).toMatchObject({ received: 9000 });
  const entry = sampleEntry({ id: upload.entryId, photoIds: [upload.id] });
  expect((await user.post('/sync', { entries: [entry] })).body.missingPhotoIds).toHaveLength(1);

  const both = await Promise.all([upload.send(9000, 20_000), upload.send(20_000)]);
  expect(both.find((reply) => reply.photo).photo).toMatchObject({ width: 300, height: 200 });
  expect((await user.get(`/photos/${upload.id}`)).body).toEqual(jpeg);
  expect(await upload.send(0, 10)).toMatchObject({ received: jpeg.length, photo: { width: 300 } });
  expect(await partsOf(upload)).toEqual([]);
});

test.runIf(process.env.TEST_DATABASE_URL)('another copy carries an upload on', async () => {
  const copy = await startTestServer({ env: server.env });
  const user = await server.signUpPro();
  const upload = uploadOf(user);
  await upload.send(0, 1000);
  await upload.send(1000, undefined, copy.url).finally(copy.close);
  expect((await user.get(`/photos/${upload.id}`)).body).toEqual(jpeg);
});

test("another account's parts, and another file's, are never joined", async () => {
  const [user, other] = [await server.signUpPro(), await server.signUpPro()];
  const { id, send } = uploadOf(user);
  await send(0, 1000);
  expect(await uploadOf(other, jpeg, id).send(1000)).toMatchObject({ received: 0 });
  expect(await uploadOf(user, jpeg.subarray(1), id).send(1000)).toMatchObject({ received: 0 });
  expect(await uploadOf(await server.signUp()).send(0)).toMatchObject({ status: 403 });
});

test('what cannot become a photo is refused, and its parts are dropped', async () => {
  const user = await server.signUpPro();
  const text = uploadOf(user, Buffer.alloc(2000, 'x'));
  await text.send(0, 1000);
  expect(await text.send(1000)).toMatchObject({ status: 415, code: 'not_a_jpeg' });
  expect(await partsOf(text)).toEqual([]);
  const claiming = (length: number) => uploadOf(user, jpeg, randomUUID(), length).send(0, 100);
  expect(await claiming(99)).toMatchObject({ status: 400, field: 'offset' });
  expect(await claiming(16 * 2 ** 20)).toMatchObject({ status: 413 });
  expect(await uploadOf(user, Buffer.alloc(0)).send(0)).toMatchObject({ status: 415 });
});

test('an upload is dropped a week after its last part', async () => {
  const user = await server.signUpPro();
  const [abandoned, slow] = [uploadOf(user), uploadOf(user)];
  await abandoned.send(0, 1000);
  await slow.send(0, 1000);
  server.advanceClock(6 * 86_400_000);
  await slow.send(1000, 2000);
  server.advanceClock(2 * 86_400_000);
  await sweepPhotos(server.context);
  expect(await partsOf(abandoned)).toHaveLength(0);
  expect(await partsOf(slow)).toHaveLength(2);
});
