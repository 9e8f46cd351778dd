import { erasedVersion } from '@spotting/core/sync/edit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { edited, photoForm, sampleEntry, sampleJpeg } from '../../../test/sampleEntries';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer({ env: { ENTRY_QUOTA_MB: '0.002', PHOTO_QUOTA_GB: '0.00004' } });

const push = async (user: TestUser, ...entries: unknown[]) =>
  (await user.post('/sync', { entries })).body.results;

test('a full account is refused new entries, can still delete, and holds up nobody else', async () => {
  const user = await server.signUpPro();
  const entries = Array.from({ length: 8 }, () => sampleEntry());
  await push(user, ...entries);
  const deleted = edited(entries[1], { deletedAt: new Date().toISOString() });
  const grown = edited(entries[2], { notes: 'longer' });
  expect(await push(user, sampleEntry(), entries[0], deleted, grown)).toMatchObject([
    { status: 'refused', reason: expect.stringContaining('Your backup is full') },
    { status: 'stored' },
    { status: 'stored' },
    { status: 'refused' },
  ]);
  const forGood = erasedVersion(deleted, [], { now: Date.now, newId: randomUUID });
  expect(await push(user, forGood)).toMatchObject([{ status: 'stored' }]);
  expect(await push(await server.signUpPro(), sampleEntry())).toMatchObject([{ status: 'stored' }]);
});

test('editing one entry again and again never fills an account', async () => {
  const user = await server.signUpPro();
  const entry = sampleEntry();
  for (let edit = 1; edit < 12; edit++) {
    const version = edited(entry, { notes: 'x'.repeat(edit) }, edit);
    expect(await push(user, version)).toMatchObject([{ status: 'stored' }]);
  }
});

test('a photo past the quota is refused with the reason, and a repeat is not', async () => {
  const [user, jpeg] = [await server.signUpPro(), await sampleJpeg()];
  const upload = (id = randomUUID()) => user.post('/photos', photoForm({ id, entryId: id }, jpeg));
  const { id } = (await upload()).body;
  await upload();
  expect(await upload()).toMatchObject({
    status: 403,
    body: { code: 'quota_exceeded', message: expect.stringContaining('kept on your phone') },
  });
  expect((await upload(id)).status).toBe(200);
});
