import { BADGE_DEFINITIONS } from '@spotting/core/badges/definitions';
import { starterFleet } from '@spotting/data/starterFleets';
import { expect, it } from 'vitest';
import { edited, sampleEntry } from '../../../test/sampleEntries';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer();
const HOUR = 3_600_000;

const virgin = starterFleet('VIR')!.aircraft.map(({ registrationDisplay, aircraftTypeCode }) =>
  sampleEntry({ registrationRaw: registrationDisplay, airlineId: 'VIR', aircraftTypeCode }),
);
const ten = virgin.slice(0, 10);
const deleted = (entry: any) => edited(entry, { deletedAt: entry.updatedAt });

const earnedBy = async (user: TestUser) => (await user.get('/badges')).body.earned;
const idsOf = async (user: TestUser) => (await earnedBy(user)).map((one: any) => one.badgeId);
const badgeCountOf = async (user: TestUser) =>
  (await user.get('/leaderboard?tab=badges')).body.me.badgeCount;
const backUp = (user: TestUser, badgeId: string, at = server.now().getTime()) =>
  user.put('/badges', { earned: [{ badgeId, earnedAt: new Date(at).toISOString() }] });

it('serves the seeded definitions, to Pro only', async () => {
  const user = await server.signUpPro();
  expect((await user.get('/badges')).body).toEqual({ definitions: BADGE_DEFINITIONS, earned: [] });
  const free = await server.signUp();
  expect((await free.get('/badges')).status).toBe(403);
  expect((await backUp(free, 'entries-10')).status).toBe(403);
  expect((await server.get('/badges')).status).toBe(401);
});

it('awards "10 aircraft" at the tenth entry, and raises the badge count by 1', async () => {
  const user = await server.signUpPro();
  await user.post('/sync', { entries: ten.slice(0, 9) });
  expect(await badgeCountOf(user)).toBe(0);
  await user.post('/sync', { entries: ten.slice(9) });
  expect(await badgeCountOf(user)).toBe(1);
  expect(await earnedBy(user)).toEqual([
    { userId: user.id, badgeId: 'entries-10', earnedAt: expect.any(String) },
  ]);
});

it('awards the fleet badges from the lists in the database', async () => {
  const user = await server.signUpPro();
  await user.post('/sync', { entries: virgin });
  expect(await idsOf(user)).toEqual(
    expect.arrayContaining(['fleetAircraft-25', 'fleetPercent-100', 'completeTypes-1']),
  );
});

it('keeps a badge whose entries were deleted before anyone looked', async () => {
  const user = await server.signUpPro();
  await user.post('/sync', { entries: ten });
  await user.post('/sync', { entries: ten.map(deleted) });
  expect(await idsOf(user)).toEqual(['entries-10']);
  expect(await badgeCountOf(user)).toBe(1);
});

it('backs up and counts a badge whose entry was deleted before it synced', async () => {
  const user = await server.signUpPro();
  await user.post('/sync', { entries: [...ten.slice(1), deleted(ten[0])] });
  expect(await idsOf(user)).toEqual([]);
  await backUp(user, 'entries-10');
  expect(await idsOf(user)).toEqual(['entries-10']);
  expect(await badgeCountOf(user)).toBe(1);
});

it('backs up a badge that no synced entries bear out, and counts it once they do', async () => {
  const user = await server.signUpPro();
  const { earned } = (await backUp(user, 'entries-10')).body;
  expect(earned).toHaveLength(1);
  expect(await badgeCountOf(user)).toBe(0);
  server.advanceClock(HOUR);
  await user.post('/sync', { entries: ten });
  expect(await badgeCountOf(user)).toBe(1);
  expect(await earnedBy(user)).toEqual(earned);
});

it('keeps the earliest date, within the life of the account', async () => {
  const user = await server.signUpPro();
  const offline = server.now().getTime() + HOUR;
  server.advanceClock(3 * HOUR);
  await user.post('/sync', { entries: ten });
  const dateAfter = async (badgeId: string, at: number) => {
    const { earned } = (await backUp(user, badgeId, at)).body;
    return Date.parse(earned.find((one: any) => one.badgeId === badgeId).earnedAt);
  };
  expect(await dateAfter('entries-10', offline)).toBe(offline);
  expect(await dateAfter('entries-10', offline + HOUR)).toBe(offline);
  expect(await dateAfter('entries-10', 0)).toBe(Date.parse((await user.get('/me')).body.createdAt));
  expect(await dateAfter('days-10', offline + 99 * HOUR)).toBeLessThanOrEqual(+server.now());
});

it('leaves out an unknown badge, and refuses a date that is not one', async () => {
  const user = await server.signUpPro();
  expect((await backUp(user, 'no\u0000such')).body.earned).toEqual([]);
  const reply = await user.put('/badges', { earned: [{ badgeId: 'days-10', earnedAt: 'soon' }] });
  expect(reply.status).toBe(400);
  expect(reply.body.field).toContain('earnedAt');
});
