import type { TrackingChoice } from '../wire/fleets';

const stampOf = ({ updatedAt }: TrackingChoice) => Date.parse(updatedAt);

/** The latest choice about each airline. In a tie, tracking wins. */
export function latestChoices(choices: readonly TrackingChoice[]): TrackingChoice[] {
  const oldestFirst = [...choices].sort(
    (a, b) => stampOf(a) - stampOf(b) || Number(a.tracked) - Number(b.tracked),
  );
  return [...new Map(oldestFirst.map((choice) => [choice.airlineId, choice])).values()];
}

/** The new choice is stamped after the one that it replaces, so a slow clock cannot undo it. */
export function withChoice(
  choices: readonly TrackingChoice[],
  { airlineId, tracked }: Omit<TrackingChoice, 'updatedAt'>,
  now: number,
): TrackingChoice[] {
  const previous = choices.find((choice) => choice.airlineId === airlineId);
  const updatedAt = new Date(Math.max(now, previous ? stampOf(previous) + 1 : 0)).toISOString();
  return latestChoices([...choices, { airlineId, tracked, updatedAt }]);
}

export function trackedAirlineIds(choices: readonly TrackingChoice[]): string[] {
  return choices.flatMap(({ airlineId, tracked }) => (tracked ? [airlineId] : [])).sort();
}
