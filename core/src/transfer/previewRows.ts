import { aircraftKeyOf, type Identified } from '../entry/aircraft';
import { UNLISTED } from '../reference/records';
import type { Guess } from './row/draft';
import type { ReadRow } from './row/rowReader';

export type AircraftMark = 'new' | 'seen' | 'notKnown';

/** One unclear name or value, with all the rows that have it. */
export interface GuessGroup extends Guess {
  rows: number[];
}

/**
 * Whether each row's aircraft is new to the user, has been seen (in the logbook, or further up),
 * or is not known to anything, which is how a mistyped registration shows.
 */
export function markAircraft(
  rows: readonly ReadRow[],
  isLogged: (aircraft: Identified) => boolean,
): AircraftMark[] {
  const above = new Set<string>();
  return rows.map(({ fields, registrationKey }) => {
    const { airlineId, operatorName, aircraftTypeCode } = fields;
    const aircraft = { registrationKey, airlineId, operatorName, aircraftTypeCode };
    const key = aircraftKeyOf(aircraft);
    if (!key) return 'notKnown';
    if (above.has(key) || isLogged(aircraft)) return 'seen';
    above.add(key);
    return aircraftTypeCode === UNLISTED ? 'notKnown' : 'new';
  });
}

/** What was guessed at, the commonest first. */
export function groupGuesses(rows: readonly ReadRow[]): GuessGroup[] {
  const groups = new Map<string, GuessGroup>();
  for (const { row, guesses } of rows) {
    for (const guess of guesses) {
      const key = `${guess.field} ${guess.text}`;
      const group = groups.get(key) ?? { ...guess, rows: [] };
      if (group.rows.at(-1) !== row) group.rows.push(row);
      groups.set(key, group);
    }
  }
  return [...groups.values()].sort((a, b) => b.rows.length - a.rows.length);
}
