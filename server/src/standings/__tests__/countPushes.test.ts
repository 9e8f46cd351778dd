import { BADGE_DEFINITIONS } from '@spotting/core/badges/definitions';
import { badgesReached, fleetShares } from '@spotting/core/badges/evaluate';
import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { streaksOf } from '@spotting/core/tally/streaks';
import { formatOffset } from '@spotting/core/time/observedAt';
import { catalog } from '@spotting/data/catalog';
import { packedStarterFleets, starterFleet } from '@spotting/data/starterFleets';
import { and, eq, gt } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { edited, sampleEntry } from '../../../test/sampleEntries';
import { useTestServer } from '../../../test/useTestServer';
import { countDueAccounts } from '../countInBackground';
import { withAccountLock } from '../countPushes';
import { tallyChanges } from '../tables';

const server = await useTestServer({ env: { LOG_LEVEL: 'silent' } });

const ids = Array.from({ length: 50 }, () => randomUUID());
const listed = starterFleet('VIR')!.aircraft.map((one) => one.registrationDisplay);
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
const stamp = fc
  .nat(40)
  .map((second) => new Date(Date.UTC(2024, 0, 1, 0, 0, second)).toISOString());

// Few ids and stamps, so that pushes edit, delete, restore, repeat and lose to one another.
const version = fc
  .record({
    id: fc.constantFrom(...ids),
    kind: fc.constantFrom('spotted', 'flown'),
    registrationRaw: fc.constantFrom(...listed, 'g euoa', 'G-EUOA', '0123', '123', 'not valid!'),
    airlineId: fc.constantFrom('VIR', 'BAW', 'DLH', 'XXX', undefined),
    aircraftTypeCode: fc.constantFrom('A388', 'B744', 'A320', 'ZZZZ'),
    airportIcao: fc.constantFrom('EGLL', 'EGKK', 'KLAX', 'ZZZZ'),
    observedAt: fc.nat(20).map(daysAgo),
    updatedAt: stamp,
    deletedAt: fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, stamp),
  })
  .map(sampleEntry);

const pushes = fc.array(
  fc.record({ entries: fc.array(version, { maxLength: 25, size: 'max' }), read: fc.boolean() }),
  { minLength: 1, maxLength: 8 },
);

it('gives the figures of a fresh count of the synced entries', { timeout: 120_000 }, async () => {
  const everEarned = new Set<string>();
  await fc.assert(
    fc.asyncProperty(pushes, async (steps) => {
      const user = await server.signUpPro();
      const earned = new Set<string>();
      for (const [at, { entries, read }] of steps.entries()) {
        await user.post('/sync', { entries });
        const tally = new LogbookTally((await user.get('/sync')).body.entries);
        const fleets = packedStarterFleets.map((fleet) => fleetShares(fleet, tally.registrations));
        for (const { id } of badgesReached(BADGE_DEFINITIONS, { tally, fleets, catalog })) {
          earned.add(id);
          everEarned.add(id);
        }
        if (!read && at < steps.length - 1) continue;

        const streaks = streaksOf(tally.days.keys(), daysAgo(0).slice(0, 10));
        expect((await user.get('/leaderboard')).body.me).toMatchObject({
          aircraftCount: tally.registrations.size,
          airlineCount: tally.airlines.size,
          bestStreak: streaks.best,
          badgeCount: earned.size,
        });
        expect((await user.get('/me')).body.currentStreak).toBe(streaks.current);
        const { body } = await user.get('/badges');
        expect(new Set(body.earned.map((one: any) => one.badgeId))).toEqual(earned);
      }
    }),
    { seed: 62, numRuns: 15 },
  );
  expect([...everEarned]).toEqual(
    expect.arrayContaining(['entries-25', 'fleetPercent-25', 'bestStreak-7', 'countries-2']),
  );
});

it('records nothing for an edit that changes no count', async () => {
  const user = await server.signUpPro();
  const entry = sampleEntry();
  await user.post('/sync', { entries: [entry] });
  await user.get('/leaderboard');
  await user.post('/sync', { entries: [edited(entry, { notes: 'New livery' })] });
  expect(await server.db.$count(tallyChanges)).toBe(0);
});

it('keeps a few rows for the days to come, however many UTC offsets they have', async () => {
  const user = await server.signUpPro();
  const tomorrow = daysAgo(-1).slice(0, 10);
  const entries = Array.from({ length: 60 }, (_, minute) =>
    sampleEntry({ observedAt: `${tomorrow}T00:00:00${formatOffset(-60 - minute)}` }),
  );
  await user.post('/sync', { entries });
  const isWaiting = and(eq(tallyChanges.userId, user.id), gt(tallyChanges.pushedAt, server.now()));
  expect(await server.db.$count(tallyChanges, isWaiting)).toBe(5);
});

it('counts other accounts in the background, past one that fails', async () => {
  const [broken, rival, reader] = await Promise.all([1, 2, 3].map(() => server.signUpPro()));
  await server.db
    .insert(tallyChanges)
    .values({ userId: broken.id, pushedAt: new Date(0), json: '{}' });
  const entries = Array.from({ length: 10_000 }, (_, n) =>
    sampleEntry({ registrationRaw: `N${n}X` }),
  );
  await rival.post('/sync', { entries });
  await rival.post('/sync', { entries: [sampleEntry()] });
  expect((await reader.get('/leaderboard')).status).toBe(200);

  server.advanceClock(20_000);
  while (await countDueAccounts(server.context));
  const [first] = (await reader.get('/leaderboard')).body.rows;
  expect(first).toMatchObject({ userId: rival.id, aircraftCount: 10_001 });
  await broken.delete('/me');
});

it.runIf(server.env.DATABASE_URL)(
  'signs in and ranks others while an account is counted',
  async () => {
    const [user, reader] = [await server.signUpPro(), await server.signUpPro()];
    await withAccountLock(server.db, user.id, async () => {
      await user.post('/sync', { entries: [sampleEntry({ observedAt: daysAgo(1) })] });
      const { email, password } = user;
      const { body } = await server.post('/auth/signin', { method: 'email', email, password });
      expect(body.user).toMatchObject({ currentStreak: 1, bestStreak: 1 });
      expect((await reader.get('/leaderboard')).status).toBe(200);
    });
  },
);
