import { beforeEach, expect, it } from 'vitest';
import { edited, sampleEntry } from '../../../test/sampleEntries';
import { apiAt } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { users } from '../../accounts/tables';
import { readSettings } from '../../settings';
import { standings } from '../../standings/tables';
import { startServer } from '../../startServer';

const server = await useTestServer();
beforeEach(async () => void (await server.db.delete(users)));

const DAY = 86_400_000;
const aircraft = (count: number) =>
  Array.from({ length: count }, (_, n) => sampleEntry({ registrationRaw: `G-AA${n}` }));
const daysAgo = (days: number) => new Date(server.now().getTime() - days * DAY).toISOString();

async function spotter(displayName: string, entries: unknown[]) {
  const user = await server.signUpPro({ displayName });
  await user.post('/sync', { entries });
  await user.get('/leaderboard');
  return user;
}

const places = ({ rows }: any) => rows.map((row: any) => `${row.rank} ${row.displayName}`).sort();

it('ranks each tab by its own figure, and lets ties share a rank', async () => {
  const ann = await spotter('Ann', aircraft(10));
  await spotter('Bob', [
    sampleEntry(),
    sampleEntry({ registrationRaw: 'DAIMA', airlineId: 'DLH' }),
  ]);
  await spotter('Cat', [...aircraft(1), sampleEntry({ observedAt: '2024-07-16T00:30:00+12:00' })]);
  await spotter('Dan', [sampleEntry(), sampleEntry({ registrationRaw: 'G EUOA' })]);
  const tab = async (name: string) => places((await ann.get(`/leaderboard?tab=${name}`)).body);

  expect(await tab('aircraft')).toEqual(['1 Ann', '2 Bob', '2 Cat', '4 Dan']);
  expect(await tab('airlines')).toEqual(['1 Bob', '2 Ann', '2 Cat', '2 Dan']);
  expect(await tab('streak')).toEqual(['1 Cat', '2 Ann', '2 Bob', '2 Dan']);
  expect(await tab('badges')).toEqual(['1 Ann', '2 Bob', '2 Cat', '2 Dan']);
});

it('gives the top 100, and the rank of a caller below them', async () => {
  const names = Array.from({ length: 120 }, (_, n) => `rival ${n}`);
  const rivals = await server.db
    .insert(users)
    .values(names.map((name) => ({ displayName: name, displayNameKey: name })))
    .returning();
  await server.db
    .insert(standings)
    .values(rivals.map(({ id }, n) => ({ userId: id, aircraftCount: n + 1 })));
  const me = await spotter('Ann', aircraft(3));

  const { body } = await me.get('/leaderboard?tab=aircraft');
  expect(body.rows).toHaveLength(100);
  expect(body.rows[99]).toMatchObject({ rank: 100, aircraftCount: 21 });
  expect(body.me).toMatchObject({ rank: 118, aircraftCount: 3 });
});

it('shows current display names and nothing else of an account', async () => {
  const ann = await spotter('Ann', aircraft(1));
  const gone = await spotter('Bob', aircraft(2));
  const reader = await server.signUpPro();
  await reader.get('/leaderboard');
  await gone.post('/sync', { entries: aircraft(3) });
  await gone.delete('/me');
  await ann.patch('/me', { displayName: 'Annie' });

  const { body } = await reader.get('/leaderboard');
  const figures = { aircraftCount: 1, airlineCount: 1, bestStreak: 1, badgeCount: 0 };
  expect(body.rows).toEqual([{ rank: 1, userId: ann.id, displayName: 'Annie', ...figures }]);
  expect(body.me).toMatchObject({ rank: 2, userId: reader.id, aircraftCount: 0 });
});

it('counts an aircraft that was not identified as a day and an airline only', async () => {
  const ann = await spotter('Ann', [sampleEntry({ registrationRaw: 'UNKNOWN' })]);
  const { rows } = (await ann.get('/leaderboard?tab=streak')).body;
  expect(rows).toMatchObject([{ aircraftCount: 0, airlineCount: 1, bestStreak: 1 }]);
});

it('takes off a spotter who has deleted their last entry', async () => {
  const entry = sampleEntry({ observedAt: daysAgo(0) });
  const ann = await spotter('Ann', [entry]);
  await ann.post('/sync', { entries: [edited(entry, { deletedAt: entry.updatedAt })] });
  expect((await ann.get('/leaderboard')).body).toMatchObject({ rows: [], me: { bestStreak: 0 } });
  expect((await ann.get('/me')).body).toMatchObject({ currentStreak: 0, bestStreak: 0 });
});

it("feeds the account's streaks, and ends the current one as days pass", async () => {
  const entries = [0, 1, 5, 6, 7].map((days) => sampleEntry({ observedAt: daysAgo(days) }));
  const ann = await spotter('Ann', entries);
  expect((await ann.get('/me')).body).toMatchObject({ currentStreak: 2, bestStreak: 3 });
  server.advanceClock(2 * DAY);
  expect((await ann.get('/me')).body).toMatchObject({ currentStreak: 0, bestStreak: 3 });
});

it('counts a day that was logged ahead once it has begun, unless its entry has gone', async () => {
  // Noon, so that no day begins by itself during the test.
  server.advanceClock(DAY * 1.5 - (server.now().getTime() % DAY));
  const entries = [0, -1, -1.9].map((days) => sampleEntry({ observedAt: daysAgo(days) }));
  const ann = await spotter('Ann', entries);
  const streaks = async () => [
    (await ann.get('/me')).body.currentStreak,
    (await ann.get('/leaderboard')).body.me.bestStreak,
  ];
  await ann.put('/badges', { earned: [{ badgeId: 'bestStreak-3', earnedAt: daysAgo(0) }] });
  expect(await streaks()).toEqual([1, 1]);

  await ann.post('/sync', { entries: [edited(entries[2], { deletedAt: daysAgo(0) })] });
  server.advanceClock(2 * DAY);
  expect(await streaks()).toEqual([2, 2]);
  expect((await ann.get('/leaderboard')).body.me.badgeCount).toBe(0);
});

it('needs Pro, and names a tab that it does not have', async () => {
  expect((await (await server.signUp()).get('/leaderboard')).status).toBe(403);
  const reply = await (await server.signUpPro()).get('/leaderboard?tab=photos');
  expect(reply).toMatchObject({ status: 400, body: { field: 'tab' } });
});

it.runIf(server.env.DATABASE_URL)('is current on another copy while pushes overlap', async () => {
  const other = await startServer(readSettings(server.env), { now: server.now });
  try {
    const ann = await server.signUpPro();
    const copies = [ann, apiAt(() => other.url).withToken(ann.token)];
    let pushed = 0;
    await Promise.all(
      aircraft(30).map(async (entry, n) => {
        await copies[n % 2]!.post('/sync', { entries: [entry] });
        const atLeast = ++pushed;
        const { body } = await copies[(n + 1) % 2]!.get('/leaderboard');
        expect(body.me.aircraftCount).toBeGreaterThanOrEqual(atLeast);
      }),
    );
    expect((await ann.get('/leaderboard')).body.me).toMatchObject({
      aircraftCount: 30,
      badgeCount: 4,
    });
  } finally {
    await other.stop();
  }
});
