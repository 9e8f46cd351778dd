import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { listing, startFlightSource } from '../../../test/flightSource';
import { clientFor, type TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { buildApp } from '../../http/buildApp';
import type { Settings } from '../../settings';
import { liveRoutes } from '../routes';
import { liveBoards } from '../tables';

const source = await startFlightSource();
afterAll(source.close);
const limits = { LIVE_CALLS_PER_DAY: '6', LIVE_CALLS_PER_ACCOUNT_PER_DAY: '4' };
const server = await useTestServer({ env: { ...source.env, ...limits } });
const [ann, bob] = [await server.signUpPro(), await server.signUpPro()];

beforeEach(() => {
  source.reset();
  server.advanceClock(25 * 3_600_000);
});

/** Another copy of the server, which shares nothing with the first but the database. */
async function anotherCopy({ token }: TestUser, changes: Partial<Settings> = {}) {
  const settings = { ...server.context.settings, ...changes };
  const app = await buildApp({ ...server.context, settings }, [liveRoutes], server.app.log);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return clientFor(() => url, token);
}

const statusAt = async (user: Pick<TestUser, 'get'>, icao: string) =>
  (await user.get(`/live?icao=${icao}`)).status;

test('one fetch serves every user of every copy, for 5 minutes', async () => {
  source.listings = [listing('departures', 60)];
  source.delayMs = 300;
  const users = [ann, bob, await anotherCopy(ann), await anotherCopy(bob)];
  const statuses = await Promise.all([...users, ...users].map((user) => statusAt(user, 'EHAM')));
  expect(statuses).toEqual(Array(8).fill(200));
  server.advanceClock(4 * 60_000);
  await statusAt(bob, 'EHAM');
  expect(source.calls).toHaveLength(2);

  server.advanceClock(61_000);
  await statusAt(bob, 'EHAM');
  expect(source.calls).toHaveLength(4);
});

test('the daily cap holds when copies ask at once, and lifts a day later', async () => {
  const users = [ann, await anotherCopy(bob)];
  const airports = ['EHAM', 'EGLL', 'KJFK', 'KLAX', 'VHHH', 'EDDF'];
  const statuses = await Promise.all(airports.map((icao, n) => statusAt(users[n % 2]!, icao)));
  expect(statuses.sort()).toEqual([200, 200, 200, 503, 503, 503]);
  expect(source.calls).toHaveLength(6);
  expect(await statusAt(ann, source.calls[0]!.icao)).toBe(200);

  server.advanceClock(25 * 3_600_000);
  expect(await statusAt(ann, 'LFPG')).toBe(200);
  expect(await server.db.select({ icao: liveBoards.icao }).from(liveBoards)).toEqual([
    { icao: 'LFPG' },
  ]);
});

test('one account cannot use up the day for the others', async () => {
  await statusAt(ann, 'EHAM');
  await statusAt(ann, 'EGLL');
  expect(await statusAt(ann, 'KJFK')).toBe(503);
  expect(await statusAt(bob, 'KJFK')).toBe(200);
});

test('a fetch left by a copy that died is taken over', async () => {
  const expiresAt = new Date(server.now().getTime() + 500);
  await server.db
    .insert(liveBoards)
    .values({ icao: 'RJTT', state: 'fetching', expiresAt, flights: [] });
  expect(await statusAt(ann, 'RJTT')).toBe(200);
  expect(source.calls).toHaveLength(2);
});

test.each([
  ['direct', 'x-api-key'],
  ['apimarket', 'x-api-market-key'],
] as const)('the %s channel gets its key in %s', async (AERODATABOX_CHANNEL, header) => {
  expect(await statusAt(await anotherCopy(ann, { AERODATABOX_CHANNEL }), 'EHAM')).toBe(200);
  expect(source.calls[0]!.headers[header]).toBe(source.env.AERODATABOX_KEY);
});

test('RapidAPI gets its own headers, and one call a second', async () => {
  const changes = { AERODATABOX_CHANNEL: 'rapidapi', LIVE_CALLS_PER_SECOND: 1 } as const;
  const copy = await anotherCopy(ann, changes);
  const started = Date.now();
  expect(await statusAt(copy, 'EHAM')).toBe(200);
  expect(source.calls[1]!.at - started).toBeGreaterThan(1000);
  expect(source.calls[0]!.headers).toMatchObject({
    'x-rapidapi-key': source.env.AERODATABOX_KEY,
    'x-rapidapi-host': 'aerodatabox.p.rapidapi.com',
  });
});

test('with no key, local mode gives labelled samples and production gives an error', async () => {
  const local = await anotherCopy(ann, { AERODATABOX_KEY: undefined });
  const { body } = await local.get('/live?icao=egll');
  expect(body.length).toBeGreaterThan(40);
  expect(body.every((flight: any) => flight.isSample)).toBe(true);

  const production = await anotherCopy(ann, { AERODATABOX_KEY: undefined, mode: 'production' });
  expect(await production.get('/live?icao=EGLL')).toMatchObject({
    status: 503,
    body: { code: 'live_not_configured' },
  });
  expect(source.calls).toEqual([]);
});
