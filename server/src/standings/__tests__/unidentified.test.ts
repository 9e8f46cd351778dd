import { expect, it } from 'vitest';
import { sampleEntry } from '../../../test/sampleEntries';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer();

it('counts no aircraft for UNKNOWN', async () => {
  const user = await server.signUpPro();
  const entries = ['UNKNOWN', 'BB+237', 'BB237'].map((raw) =>
    sampleEntry({ registrationRaw: raw }),
  );
  await user.post('/sync', { entries });
  expect((await user.get('/leaderboard')).body.me.aircraftCount).toBe(1);
});
