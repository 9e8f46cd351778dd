import { expect, it } from 'vitest';
import { matchingScore, SHOOTS } from './support/generatedShoot';

// The matcher's constants were set on seeds below 100.
const SEEDS = Array.from({ length: 25 }, (_, at) => 5000 + at);

const { 'logged up to two minutes either side': hardest, ...usual } = SHOOTS;

it.each(Object.entries(usual))('puts 19 photos in 20 on the right entry: %s', (_, habits) => {
  expect(matchingScore(SEEDS, habits).right).toBeGreaterThanOrEqual(0.95);
});

it.each(['a usual day', 'logged on approach', 'arrivals every 90 seconds'] as const)(
  'marks four in five wrong photos as doubtful: %s',
  (name) => expect(matchingScore(SEEDS, SHOOTS[name]).marked).toBeGreaterThanOrEqual(0.8),
);

it.each([8, 30])(
  'finds the clock when two in five aircraft are not logged: %i entries',
  (entries) => {
    const habits = { ...SHOOTS['a usual day'], entries, unlogged: 0.4 };
    expect(matchingScore(SEEDS, habits).right).toBeGreaterThanOrEqual(0.7);
  },
);

it('still gets most right when entries are as far from their photos as from each other', () => {
  expect(matchingScore(SEEDS, hardest).right).toBeGreaterThanOrEqual(0.75);
});
