import type { Entry } from '@spotting/core/entry/entry';
import { isPartialKey, UNKNOWN } from '@spotting/core/entry/registration';
import { UNLISTED } from '@spotting/core/reference/records';
import { nearestKeys } from '@spotting/core/register/keyPatterns';
import {
  isSameIdentity,
  versionsOf,
  type AircraftSources,
  type Identity,
  type KnownAircraft,
} from './knownAircraft';
import { lastLogged } from './recentChoices';
import { suggestAircraft } from './suggestions';

const NEIGHBOURS_CONSULTED = 4;
const MAX_GUESSES = 2;

/** An operator and type that an aircraft may well have. It is offered, and never filled in. */
export interface Guess extends Identity {
  /** The registration that it is taken from, unless that is the last aircraft logged. */
  like?: string;
}

function neighboursOf(key: string, sources: AircraftSources): KnownAircraft[] {
  if (key === UNKNOWN) return [];
  if (isPartialKey(key)) return suggestAircraft(key, sources);
  const stem = key.slice(0, -2);
  const ownSeries: string[] = [];
  for (const own of sources.sightings.keys()) if (own.startsWith(stem)) ownSeries.push(own);
  const listed = sources.lookup.neighbours(key, NEIGHBOURS_CONSULTED);
  const series = new Set([...ownSeries, ...listed.map((one) => one.registrationKey)]);
  return nearestKeys(key, [...series], NEIGHBOURS_CONSULTED).flatMap(
    (neighbour) => versionsOf(neighbour, sources)[0] ?? [],
  );
}

/** For an aircraft that nothing knows: the same as the last one, then the same as a neighbour. */
export function guessesFor(
  key: string,
  sources: AircraftSources,
  entries: readonly Entry[],
): Guess[] {
  const guessOf = ({ airlineId, operatorName, aircraftTypeCode }: Identity, like?: string) => ({
    airlineId,
    operatorName,
    aircraftTypeCode,
    like,
  });
  const neighbours = neighboursOf(key, sources);
  // The aircraft that fit a partly read registration say more than the last one does.
  const last = isPartialKey(key) && neighbours.length > 0 ? undefined : lastLogged(entries);
  return [
    ...(last ? [guessOf(last)] : []),
    ...neighbours.map((one) => guessOf(one, one.registration)),
  ]
    .filter((guess) => guess.aircraftTypeCode !== UNLISTED)
    .filter((guess, at, all) => all.findIndex((other) => isSameIdentity(guess, other)) === at)
    .slice(0, MAX_GUESSES);
}
