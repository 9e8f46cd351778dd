import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleEntry } from '../../../test/sampleEntries';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { ADMIN_PASSWORD, adminClient } from '../../admin/__tests__/adminClient';

const server = await useTestServer({ env: { ADMIN_PASSWORD } });
const admin = adminClient(server.url);
const [reporter, other] = [await server.signUpPro(), await server.signUpPro()];

const decide = (kind: string, id: string, action: string, name = '') =>
  admin.post('/admin/reports', { kind, id, action, name });

async function addLocation(author: TestUser, name: string) {
  const id = randomUUID();
  await author.post('/locations', { id, airportIcao: 'EGLL', name, lat: 51.46, lon: -0.43 });
  return id;
}

async function namesSeenBy(user: TestUser, query = '') {
  return (await user.get(`/locations${query}`)).body.locations.map(({ name }: any) => name);
}

test('a reported location is hidden from its reporter, and the operator decides on it', async () => {
  const ids = [];
  for (const name of ['<b>Rude</b>', 'Spam', 'Harmless']) ids.push(await addLocation(other, name));
  for (const id of [...ids, ...ids]) await reporter.put(`/locations/${id}/report`, undefined);
  expect(await namesSeenBy(reporter)).toEqual([]);
  expect(await namesSeenBy(reporter, '?airportIcao=EGLL')).toEqual([]);
  expect(await namesSeenBy(other)).toHaveLength(3);
  expect((await admin.get('/admin/reports')).text).toContain('<b>Rude</b> Reports: 1,');

  expect((await decide('location', ids[0], 'rename', '\u200b')).status).toBe(400);
  await decide('location', ids[0], 'rename', 'The fence');
  await decide('location', ids[1], 'remove');
  expect((await decide('location', ids[2], 'dismiss')).text).not.toContain('Reports:');
  expect(await namesSeenBy(other)).toEqual(['Harmless', 'The fence']);
  expect(await namesSeenBy(reporter)).toEqual(['The fence']);
});

test('a reported name keeps its rank but is not shown, until the operator removes it', async () => {
  const rude = await server.signUpPro({ displayName: 'Rude name' });
  await rude.post('/sync', { entries: [sampleEntry()] });
  const firstFor = async (user: TestUser) => (await user.get('/leaderboard')).body.rows[0];
  await firstFor(rude);
  await reporter.put(`/leaderboard/${rude.id}/report`, undefined);
  expect(await firstFor(reporter)).toMatchObject({ rank: 1, displayName: 'Hidden name' });
  expect((await firstFor(other)).displayName).toBe('Rude name');

  expect((await decide('name', rude.id, 'rename', other.displayName)).text).toContain('is taken');
  expect((await admin.get('/admin/reports')).text).toContain('Rude name');
  await decide('name', rude.id, 'remove');
  expect((await firstFor(reporter)).displayName).toMatch(/^Spotter \w{8}$/);
});

test('a report needs an account, and a subject that is someone else’s', async () => {
  const report = (id: string) => reporter.put(`/leaderboard/${id}/report`, undefined);
  expect((await server.put(`/leaderboard/${other.id}/report`, undefined)).status).toBe(401);
  expect((await report(reporter.id)).status).toBe(400);
  expect((await report(randomUUID())).status).toBe(404);
});

test.each([
  ['blank fillers', '\u3164\u3164\u3164'],
  ['blank Braille', '\u2800\u2800\u2800'],
  ['joiners alone', '\u200d\u200d\u200d'],
  ['accents alone', '\u0301\u0301\u0301'],
  ['one letter, padded', 'A\u200d\u200d'],
  ['a direction override', 'Ann\u202eevil'],
  ['a direction isolate', 'Ann\u2067evil'],
  ['a zero-width space', 'An\u200bn'],
  ['a line separator', 'Ann\u2028B'],
])('a display name of %s is refused', async (_kind, displayName) => {
  const reply = await other.patch('/me', { displayName });
  expect(reply).toMatchObject({ status: 400, body: { field: 'displayName' } });
});

test('joiners are kept where a name needs them, but do not make it another name', async () => {
  for (const displayName of ['علی\u200cرضا', 'Pilot 👩\u200d✈️']) {
    expect((await other.patch('/me', { displayName })).body.displayName).toBe(displayName);
    const lookalike = displayName.replace(/\u200c|\u200d/, '');
    expect((await reporter.patch('/me', { displayName: lookalike })).status).toBe(409);
  }
});
