import { matchPhotos } from '@spotting/core/photos/matchPhotos';
import type { Shot, Sighting } from '@spotting/core/photos/shots';
import { seededRandom } from './seededRandom';

/** How a spotter works. Times are in seconds. */
export interface Habits {
  entries: number;
  /** Aircraft are at least `shortest` apart, and `usual` on average, with the odd long lull. */
  gap: { shortest: number; usual: number };
  /** When an aircraft is logged, from its first photo: negative is before it. */
  lag: [earliest: number, latest: number];
  /** The longest pause between two shots of one aircraft. */
  pause: number;
  /** Shares: aircraft photographed and not logged, logged and not photographed, photos named. */
  unlogged: number;
  missed: number;
  named: number;
}

const USUAL: Habits = {
  entries: 40,
  gap: { shortest: 80, usual: 270 },
  lag: [-30, 60],
  pause: 20,
  unlogged: 0.08,
  missed: 0.05,
  named: 0,
};

export const SHOOTS = {
  'a usual day': USUAL,
  'logged after each has passed': { ...USUAL, lag: [20, 100] },
  'logged on approach': { ...USUAL, lag: [-100, -10] },
  'a tenth of the files named': { ...USUAL, named: 0.1 },
  'a quiet field': {
    ...USUAL,
    entries: 12,
    gap: { shortest: 240, usual: 1200 },
    lag: [-150, 240],
    pause: 60,
  },
  'arrivals every 90 seconds': {
    ...USUAL,
    gap: { shortest: 70, usual: 100 },
    lag: [0, 40],
    pause: 10,
  },
  'logged up to two minutes either side': { ...USUAL, lag: [-120, 120] },
} satisfies Record<string, Habits>;

const clockFace = (seconds: number) => new Date(seconds * 1000).toISOString().slice(0, 19);

/** A day at the fence, and a camera whose clock is whole hours and some minutes out. */
export function generatedShoot(seed: number, habits: Habits = USUAL) {
  const random = seededRandom(seed);
  const between = (low: number, high: number) => low + random.next() * (high - low);
  const cameraError = random.pick([0, 0, 1, -1, 1, -1, 2, -5, 8]) * 3600 + between(-720, 720);
  const entries: Sighting[] = [];
  const shots: (Shot & { entryId?: string })[] = [];

  let time = Date.UTC(2024, 4, 14, 8) / 1000;
  while (entries.length < habits.entries) {
    const { shortest, usual } = habits.gap;
    time += shortest - Math.log(1 - random.next()) * (usual - shortest);
    if (random.chance(0.04)) time += between(900, 2400);
    const letters = Array.from({ length: 4 }, () => String.fromCharCode(65 + random.below(26)));
    const registrationKey = `G${letters.join('')}`;
    const entryId = random.chance(habits.unlogged) ? undefined : random.uuid();
    if (entryId) {
      const logged = clockFace(time + between(...habits.lag));
      // The editor keeps the minute, and drops the seconds.
      const observedAt = `${logged.slice(0, 16)}:00+01:00`;
      entries.push({ id: entryId, registrationKey, observedAt, createdAt: `${logged}Z` });
      if (random.chance(habits.missed)) continue;
    }
    let shotAt = time;
    for (let left = 1 + random.below(5); left > 0; left--) {
      const names = random.chance(habits.named) ? [registrationKey] : [];
      shots.push({ takenAt: clockFace(shotAt + cameraError), names, entryId });
      shotAt += random.chance(0.7) ? between(0, 2) : between(2, habits.pause);
    }
  }
  return { entries, shots, cameraErrorMinutes: cameraError / 60 };
}

/** Shares, over the days of these seeds, before any correction. */
export function matchingScore(seeds: readonly number[], habits: Habits) {
  const all = seeds.flatMap((seed) => {
    const { shots, entries } = generatedShoot(seed, habits);
    const { placements } = matchPhotos(shots, entries);
    return shots.map(({ entryId }, at) => ({ truth: entryId, ...placements[at] }));
  });
  type Test = (photo: (typeof all)[number]) => unknown;
  const share = (among: Test, test: Test) =>
    all.filter(among).filter(test).length / all.filter(among).length;
  return {
    /** Of the photos of logged aircraft. */
    right: share(
      ({ truth }) => truth,
      ({ truth, entryId }) => truth === entryId,
    ),
    /** Of the photos of aircraft that were not logged. */
    leftAlone: share(
      ({ truth }) => !truth,
      ({ entryId }) => !entryId,
    ),
    /** Of the photos put on a wrong entry. */
    marked: share(
      ({ truth, entryId }) => entryId && entryId !== truth,
      ({ isDoubtful }) => isDoubtful,
    ),
  };
}
