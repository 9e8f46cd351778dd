import { isServiceSerial } from '@spotting/core/entry/aircraft';
import type { Entry } from '@spotting/core/entry/entry';
import { isPartialKey, registrationProblem } from '@spotting/core/entry/registration';
import { UNLISTED } from '@spotting/core/reference/records';
import type { Draft } from './draft';
import { draftValues, keyOf, type DraftValues } from './draftValues';
import { guessesFor, type Guess } from './guesses';
import type { AircraftSources, KnownAircraft } from './knownAircraft';
import { otherVersions } from './offers';
import { suggestAircraft } from './suggestions';

/** With this many suggestions, the registration is probably still being typed. */
const STILL_TYPING = 3;
const NONE: never[] = [];

/** What the form shows of a draft, and what it offers. */
export interface DraftReading {
  values: DraftValues;
  suggestions: KnownAircraft[];
  guesses: Guess[];
  otherVersions: KnownAircraft[];
}

const orNone = <Item>(items: Item[]) => (items.length > 0 ? items : NONE);
const lacksType = ({ aircraftTypeCode = UNLISTED }: DraftValues) => aircraftTypeCode === UNLISTED;

/** What a change leaves alone is taken from `before`, so that it is neither found nor drawn again. */
export function readDraft(
  draft: Draft,
  sources: AircraftSources,
  entries: readonly Entry[],
  before?: DraftReading,
): DraftReading {
  const now = Date.now();
  const values = draftValues(draft, sources, now);
  const key = keyOf(values);
  const same = before && keyOf(before.values) === key ? before : undefined;
  const suggestions = same?.suggestions ?? orNone(suggestAircraft(key, sources));

  const isWhole =
    !registrationProblem(key) && (suggestions.length < STILL_TYPING || isServiceSerial(key));
  const isOpenToGuesses = lacksType(values) && (isWhole || isPartialKey(key));
  const keptGuesses = same && lacksType(same.values) ? same.guesses : undefined;
  return {
    values,
    suggestions,
    guesses: isOpenToGuesses ? (keptGuesses ?? orNone(guessesFor(key, sources, entries))) : NONE,
    otherVersions: orNone(otherVersions(draft, values, sources, now)),
  };
}
