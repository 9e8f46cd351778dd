import { readFileSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sampleEntry } from '../../../test/sampleEntries';
import { useTestServer } from '../../../test/useTestServer';
import { countedAircraft, standings } from '../tables';

const server = await useTestServer();
const MIGRATION = new URL('../../../migrations/0006_unidentified_aircraft.sql', import.meta.url);

it('counts no aircraft for UNKNOWN, and takes back the one that 0.1.0 counted', async () => {
  const user = await server.signUpPro();
  const entries = ['UNKNOWN', 'BB+237', 'BB237'].map((raw) =>
    sampleEntry({ registrationRaw: raw }),
  );
  await user.post('/sync', { entries });
  const standing = async () => (await user.get('/leaderboard')).body.me;
  const { userId, aircraftCount } = await standing();
  expect(aircraftCount).toBe(1);

  await server.db
    .insert(countedAircraft)
    .values({ userId, registrationKey: 'UNKNOWN', entries: 1 });
  await server.db.update(standings).set({ aircraftCount: 2 }).where(eq(standings.userId, userId));
  await server.db.execute(sql.raw(readFileSync(MIGRATION, 'utf8')));
  expect((await standing()).aircraftCount).toBe(1);
});
