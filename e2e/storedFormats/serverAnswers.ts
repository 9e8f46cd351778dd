import type { Reply } from '../../server/test/testClient';

interface Caller {
  get: (path: string) => Promise<Reply>;
  put: (path: string, body: unknown) => Promise<Reply>;
}

/** All that a server holds for an account and its operator, as the API gives it. */
export async function serverAnswers(owner: Caller) {
  const read = async (path: string) => (await owner.get(path)).body;
  const { entries } = await read('/sync');
  const { id, displayName, homeAirportIcao, proExpiresAt, bestStreak } = await read('/me');
  const photos: Record<string, string> = {};
  for (const photoId of entries.flatMap((entry: any) => entry.photoIds)) {
    photos[photoId] = (await read(`/photos/${photoId}`)).toString('base64');
  }
  return {
    user: { id, displayName, homeAirportIcao, proExpiresAt, bestStreak },
    entries,
    photos,
    earned: (await read('/badges')).earned,
    standing: (await read('/leaderboard')).me,
    tracked: (await owner.put('/tracked-fleets', { changes: [] })).body.airlineIds,
    locations: (await read('/locations?airportIcao=EGLL')).locations,
    operatorFleet: await read('/fleets/VIR'),
  };
}
