import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sampleEntry } from '../../../test/sampleEntries';
import { useTestServer } from '../../../test/useTestServer';
import { ADMIN_PASSWORD, adminClient } from '../../admin/__tests__/adminClient';
import { locationRatings } from '../../locations/tables';
import { asHttpError } from '../errorHandler';

const server = await useTestServer({ env: { ADMIN_PASSWORD, LOG_LEVEL: 'silent' } });
const user = await server.signUpPro();
const { email, password } = user;
const id = randomUUID();
const location = { id, airportIcao: 'EGLL', name: 'Myrtle Avenue', lat: 51.46, lon: -0.42 };
await user.post('/locations', location);

const BAD_TEXTS = ['', 'a\0b', '\ud83d', '-1', '1e99', '__proto__', '<x-y>', 'x'.repeat(3000)];
const BAD_STAMPS = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59'];
const BAD_VALUES = [...BAD_TEXTS, ...BAD_STAMPS, null, 1e99, true, [], [null], {}];

type Fields = Record<string, any>;

/** The fields with one at a time replaced by each bad value. */
const spoilt = (fields: Fields, values: unknown[]) =>
  Object.keys(fields).flatMap((name) => values.map((value) => ({ ...fields, [name]: value })));

const stamp = new Date().toISOString();
const listOf = (name: string, item: Fields) =>
  spoilt(item, BAD_VALUES).map((bad) => ({ [name]: [bad] }));

test.each<[string, Fields, Fields[]?]>([
  ['POST /auth/signin', { method: 'apple', idToken: 'a', nonceSecret: 'a', displayName: 'Abc' }],
  ['POST /auth/reset-code', { email }],
  ['POST /me/email/confirm', { code: '12345678' }],
  ['PUT /me/email', { email, password }],
  ['PATCH /me', { displayName: 'Abc', homeAirportIcao: 'EGLL' }],
  ['POST /billing/entitlement', { store: 'google', proof: 'a' }],
  ['POST /sync', { entries: [], since: '', mark: '', omitIds: true }],
  ['POST /photos/held', { ids: [id] }],
  ['POST /locations', location],
  [`PATCH /locations/${id}`, location],
  [`PUT /locations/${id}/rating`, { stars: 4, note: 'Good', keepNote: false }],
  ['PUT /badges', { earned: [] }, listOf('earned', { badgeId: 'a', earnedAt: stamp })],
  [
    'PUT /tracked-fleets',
    { changes: [] },
    listOf('changes', { airlineId: 'BAW', tracked: true, updatedAt: stamp }),
  ],
])('%s takes or refuses any body', async (call, fields, more = []) => {
  const [method, path] = call.split(' ');
  for (const body of [null, [], ...spoilt(fields, BAD_VALUES), ...more]) {
    expect((await user.send(method, path, body)).status, JSON.stringify(body)).toBeLessThan(500);
  }
});

test('any value in an entry is judged alone, and leaves the account readable', async () => {
  const entry = sampleEntry({
    ...{ photoIds: [id], removedPhotoIds: [], notes: 'a', markings: 'a', baseUpdatedAt: stamp },
    ...{ revisions: ['a'], coverChoices: ['a'], clearedFields: ['a'], photosOnly: undefined },
  });
  const values = [...BAD_VALUES, ...BAD_TEXTS.map((text) => [text])];
  const entries = [entry, { ...entry, deletedAt: stamp, erased: true, unseenPhotos: true }].flatMap(
    (one) => spoilt(one, values),
  );
  const apart = entries.map((one) => ({ ...one, id: randomUUID() }));
  for (const batch of [entries, apart]) {
    expect((await user.post('/sync', { entries: batch })).body.results).toHaveLength(batch.length);
  }
  for (const path of ['/sync', '/me', '/leaderboard', '/badges']) {
    expect((await user.get(path)).status, path).toBe(200);
  }
});

test.each<[string, Fields]>([
  ['GET /sync', { since: '', mark: '', limit: 1 }],
  ['GET /live', { icao: 'EGLL', from: stamp, to: stamp }],
  ['GET /locations', { lat: 0, lon: 0, own: false }],
  ['GET /locations', { airportIcao: 'EGLL' }],
  ['GET /leaderboard', { tab: 'streak' }],
  ['GET /photos/:id', { id, size: 'full' }],
  ['PUT /photos/:id/parts', { id, entryId: id, length: 9, offset: 0, mark: '' }],
  ['GET /accounts/:id', { id }],
  ['GET /register/:id', { id }],
  ['PUT /locations/:id/report', { id }],
  ['PUT /leaderboard/:id/report', { id }],
])('%s takes or refuses any address', async (call, fields) => {
  const [method, path] = call.split(' ');
  for (const { id = '', ...query } of spoilt(fields, [...BAD_TEXTS, ...BAD_STAMPS])) {
    const address = `${path.replace(':id', encodeURIComponent(id.toWellFormed()))}?${new URLSearchParams(query)}`;
    expect((await user.send(method, address)).status, address).toBeLessThan(500);
  }
});

test.each<[string, Fields]>([
  ['/delete-account', { email: 'nobody@example.com', password }],
  ['/delete-account/google', { id_token: 'a' }],
  ['/delete-account/confirm', { token: 'a', withdrawLocations: 'false' }],
  ['/admin/reports', { kind: 'location', id, action: 'rename', name: 'Hill' }],
  ['/admin/reports', { kind: 'name', id: user.id, action: 'rename', name: 'Hill' }],
  ['/admin/register', { file: 'a' }],
  ['/admin/register/apply', { seen: '', version: 'a', credit: '' }],
  ['/admin/register/remove', { seen: '' }],
  ['/admin/fleets/BAW', { registration: 'G-ZZZY', type: 'A320', status: 'active', back: 'fleets' }],
  ['/admin/pro', { userId: user.id, until: '2999-01-01' }],
])('the form at %s takes or refuses any text, and never shows it as markup', async (path, form) => {
  for (const fields of spoilt(form, BAD_TEXTS)) {
    const { status, markup } = await adminClient(server.url).post(path, fields);
    expect(status, JSON.stringify(fields)).toBeLessThan(500);
    expect(markup).not.toContain('<x-y>');
  }
});

test('a write for something that was removed meanwhile is a 404', async () => {
  const late = { locationId: randomUUID(), userId: user.id, stars: 4, updatedAt: new Date() };
  const error = await server.db
    .insert(locationRatings)
    .values(late)
    .catch((cause) => cause);
  expect(asHttpError(error).statusCode).toBe(404);
});
