import { randomUUID } from 'node:crypto';
import { MAX_LOCATIONS_LISTED } from '@spotting/core/wire/locations';
import { expect, test } from 'vitest';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { MAX_LOCATIONS_PER_ACCOUNT } from '../ownLocations';
import { spottingLocations } from '../tables';

const server = await useTestServer();
const pro = await server.signUpPro();
const free = await server.signUp();

const place = (changes = {}) => ({
  id: randomUUID(),
  airportIcao: 'EGLL',
  name: 'Myrtle Avenue',
  lat: 51.4636,
  lon: -0.4262,
  ...changes,
});
const add = async (user: TestUser) => (await user.post('/locations', place())).body.id as string;
const rate = (user: TestUser, id: string, stars: unknown, note?: string) =>
  user.put(`/locations/${id}/rating`, { stars, note });
const seenBy = async (user: TestUser, id: string) =>
  (await user.get('/locations?airportIcao=EGLL')).body.locations.find((at: any) => at.id === id);

test('a new rating replaces the old one, and its note', async () => {
  const id = await add(pro);
  expect((await rate(free, id, 4, 'Bring a ladder')).body).toEqual({
    avgRating: 4,
    ratingCount: 1,
  });
  expect((await seenBy(free, id)).myRating).toEqual({ stars: 4, note: 'Bring a ladder' });
  expect((await rate(free, id, 2)).body).toEqual({ avgRating: 2, ratingCount: 1 });
  expect((await seenBy(free, id)).myRating).toEqual({ stars: 2 });
});

test('ratings made at once count once each, and leave with their account', async () => {
  const author = await server.signUpPro();
  const id = await add(author);
  const raters = [author, pro, free];
  await Promise.all([1, 2, 3].flatMap(() => raters.map((user, n) => rate(user, id, [1, 5, 2][n]))));
  expect(await seenBy(free, id)).toMatchObject({ avgRating: 2.7, ratingCount: 3 });

  expect((await author.delete('/me')).status).toBe(200);
  expect(await seenBy(free, id)).toMatchObject({ avgRating: 3.5, ratingCount: 2 });
});

test('nobody sees who added or rated a location, or their note', async () => {
  const location = place();
  expect((await pro.post('/locations', location)).body.createdBy).toBe(pro.id);
  await rate(pro, location.id, 5, 'My secret parking place');
  expect(await seenBy(free, location.id)).toEqual({ ...location, avgRating: 5, ratingCount: 1 });
});

test('adding is idempotent, and never changes another account’s location', async () => {
  const location = place();
  const [first, repeat] = await Promise.all([1, 2].map(() => pro.post('/locations', location)));
  expect(first!.body).toEqual({ ...location, createdBy: pro.id, avgRating: 0, ratingCount: 0 });
  expect(repeat!.body).toEqual(first!.body);

  const other = await server.signUpPro();
  const taken = await other.post('/locations', { ...location, name: 'Mine now' });
  expect(taken).toMatchObject({ status: 409, body: { field: 'id' } });
  expect(await seenBy(pro, location.id)).toEqual(first!.body);
});

test('a rating can leave its note as it is', async () => {
  const id = await add(pro);
  await rate(free, id, 4, 'Written on another phone');
  await free.put(`/locations/${id}/rating`, { stars: 5, keepNote: true });
  expect((await seenBy(free, id)).myRating).toEqual({ stars: 5, note: 'Written on another phone' });
});

test('adding again after a lost reply stores the corrected name', async () => {
  const location = place({ name: 'Mirtle Avenue' });
  await pro.post('/locations', location);
  await pro.post('/locations', { ...location, name: 'Myrtle Avenue' });
  expect((await seenBy(free, location.id)).name).toBe('Myrtle Avenue');
});

test('only its author renames, moves and deletes a location', async () => {
  const id = await add(pro);
  const path = `/locations/${id}`;
  await rate(free, id, 3);
  expect((await free.patch(path, { name: 'Mine now' })).status).toBe(403);
  expect((await free.delete(path)).status).toBe(403);
  expect((await pro.patch(path, { name: '\u202eevil' })).body.field).toBe('name');

  for (const change of [{}, { name: 'The green' }, { lat: 51.5 }]) {
    expect((await pro.patch(path, change)).status).toBe(200);
  }
  const changed = { name: 'The green', lat: 51.5, lon: -0.4262, ratingCount: 1 };
  expect(await seenBy(free, id)).toMatchObject(changed);
  await pro.delete(path);
  expect(await seenBy(free, id)).toBeUndefined();
  expect((await pro.patch(path, { name: 'Gone' })).status).toBe(404);
});

test('an account can take its locations with it', async () => {
  const author = await server.signUpPro();
  const [id, anothers] = [await add(author), await add(pro)];
  expect((await author.get('/locations?own=true')).body.locations).toMatchObject([{ id }]);
  await author.delete('/me?withdrawLocations=true');
  expect(await seenBy(free, id)).toBeUndefined();
  expect(await seenBy(free, anothers)).toBeDefined();
});

test('an account’s limit holds when it adds several at once', async () => {
  const busy = await server.signUpPro();
  const earlier = Array.from({ length: MAX_LOCATIONS_PER_ACCOUNT - 1 }, () =>
    place({ airportIcao: 'EGKK' }),
  );
  await server.db
    .insert(spottingLocations)
    .values(earlier.map((at) => ({ ...at, createdBy: busy.id })));
  const replies = await Promise.all([1, 2, 3].map(() => busy.post('/locations', place())));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await busy.post('/locations', earlier[0])).status).toBe(200);
});

test('the map gets the nearest locations, across the antimeridian too', async () => {
  const crowd = Array.from({ length: MAX_LOCATIONS_LISTED }, () =>
    place({ airportIcao: 'NFFN', lat: -17, lon: 177 }),
  );
  const nearest = place({ airportIcao: 'NFNM', lat: -17, lon: -179.9 });
  await server.db.insert(spottingLocations).values([...crowd, nearest]);
  const { locations } = (await free.get('/locations?lat=-17&lon=179.9')).body;
  expect(locations).toHaveLength(MAX_LOCATIONS_LISTED);
  expect(new Set(locations.map((at: any) => at.airportIcao))).toEqual(new Set(['NFFN', 'NFNM']));
});

test.each([
  [{ lat: 90.1 }, 'lat'],
  [{ lon: -181 }, 'lon'],
  [{ lat: '51' }, 'lat'],
  [{ name: ' ' }, 'name'],
  [{ name: 'x'.repeat(61) }, 'name'],
  [{ name: 'nul\0' }, 'name'],
  [{ name: 'Myrtle\u200d Avenue' }, 'name'],
  [{ airportIcao: 'QQQQ' }, 'airportIcao'],
  [{ id: '7' }, 'id'],
])('a location with %j names %s', async (change, field) => {
  expect(await pro.post('/locations', place(change))).toMatchObject({
    status: 400,
    body: { field },
  });
});

test.each([
  [0, '', 'stars'],
  [6, '', 'stars'],
  [3.5, '', 'stars'],
  ['4', '', 'stars'],
  [4, 'x'.repeat(201), 'note'],
])('bad rating %# names its field', async (stars, note, field) => {
  expect(await rate(free, await add(pro), stars, note)).toMatchObject({
    status: 400,
    body: { field },
  });
});

test('adding needs Pro, reading needs an account, and rating needs a location', async () => {
  expect((await free.post('/locations', place())).status).toBe(403);
  expect((await server.get('/locations')).status).toBe(401);
  expect((await rate(free, randomUUID(), 3)).status).toBe(404);
  expect((await free.get('/locations?airportIcao=QQQQ')).body.field).toBe('airportIcao');
  expect((await free.get('/locations?lat=91')).body.field).toBe('lat');
});
