import fc from 'fast-check';
import { expect, it } from 'vitest';

import { latestChoices, trackedAirlineIds, withChoice } from '../tracking';

const choices = fc.array(
  fc.record({
    airlineId: fc.constantFrom('BAW', 'KLM', 'QFA'),
    tracked: fc.boolean(),
    updatedAt: fc.nat(4).map((ms) => new Date(ms).toISOString()),
  }),
);

it('ends with the same tracked fleets in whichever order choices meet', () => {
  const merged = (first: any[], second: any[]) =>
    trackedAirlineIds(latestChoices([...latestChoices(first), ...second]));
  fc.assert(
    fc.property(choices, choices, (a, b) => void expect(merged(a, b)).toEqual(merged(b, a))),
    { seed: 1 },
  );
});

it('lets a phone whose clock is behind clear a star', () => {
  const starred = [{ airlineId: 'BAW', tracked: true, updatedAt: '2030-01-01T00:00:00.000Z' }];
  const cleared = withChoice(starred, { airlineId: 'BAW', tracked: false }, 0);
  expect(trackedAirlineIds(latestChoices([...cleared, ...starred]))).toEqual([]);
});
