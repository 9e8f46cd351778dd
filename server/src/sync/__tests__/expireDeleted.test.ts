import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { edited, sampleEntry } from '../../../test/sampleEntries';
import { useTestServer } from '../../../test/useTestServer';
import { grantPro } from '../../billing/entitlements';
import { expireDeleted } from '../expireDeleted';
import { entries } from '../tables';

const server = await useTestServer({ env: { LOG_LEVEL: 'silent' } });
const text = { notes: 'Private', flightNumber: 'BA117', markings: 'Retro', placeName: 'Home' };

async function sweepAfter(days: number) {
  server.advanceClock(days * 86_400_000);
  await expireDeleted(server.context);
}

test('free text goes once an entry is past restoring, and only then', async () => {
  const account = await server.signUpPro();
  await grantPro(server.db, account.id, new Date('2999-01-01'));
  const now = server.now().toISOString();
  const [gone, restored, disputed] = [{}, {}, { unseenPhotos: true }].map((more) =>
    sampleEntry({ ...text, updatedAt: now, deletedAt: now, ...more }),
  );
  await account.post('/sync', { entries: [gone, restored, disputed] });
  await sweepAfter(29);
  await account.post('/sync', { entries: [edited(restored, { deletedAt: undefined })] });
  const { entries: pulled, cursor } = (await account.get('/sync')).body;
  expect(pulled).toMatchObject([text, text, text]);

  await sweepAfter(2);
  const changed = (await account.get(`/sync?since=${cursor}`)).body.entries;
  expect(changed).toMatchObject([{ id: gone.id, updatedAt: now, erased: true }]);
  expect(JSON.stringify(changed)).not.toMatch(/Private|BA117|Retro|Home/);

  const { results } = (await account.post('/sync', { entries: [gone] })).body;
  expect(results[0].entry.notes, 'a repeated push does not bring it back').toBeUndefined();
  const late = edited(gone, { deletedAt: undefined });
  await account.post('/sync', { entries: [late] });
  expect((await account.get('/sync')).body.entries.at(-1)).toMatchObject({ id: gone.id, ...text });
});

test('an account whose entries cannot be read holds up no other', async () => {
  const now = server.now().toISOString();
  const accounts = [await server.signUpPro(), await server.signUpPro(), await server.signUpPro()];
  for (const account of accounts) {
    await account.post('/sync', { entries: [sampleEntry({ ...text, deletedAt: now })] });
  }
  await server.db.update(entries).set({ json: '{' }).where(eq(entries.userId, accounts[1].id));
  await sweepAfter(31);
  for (const account of [accounts[0], accounts[2]]) {
    expect((await account.get('/sync')).body.entries).toMatchObject([{ erased: true }]);
  }
});
