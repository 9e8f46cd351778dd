import type { Entry } from '@spotting/core/entry/entry';
import { ENTRY_FIELD_NAMES, type FieldName } from '@spotting/core/entry/fields';
import { foldText } from '@spotting/core/text/foldText';
import { catalog } from '@spotting/data/catalog';

/*
 * An entry is searched as one line of folded text:
 *
 *     geuoa ba117| baw ba british airways a319 airbus a319 egll lhr london heathrow airport
 *
 * Before the bar come the registration and flight number, which match anywhere. The words after it
 * match from their start, so that "ana" does not find Canada.
 */
export const WORDS_MARK = '|';
const PUNCTUATION = /[!-/:-@[-`{-~\u00ad\u058a\u200b-\u2027\u2043\u2060\u2212\u2e3a\u2e3b\u30fc]/g;
const SPACES = /\s+/g;
const PICKER_SEPARATORS = /[| ]+/;
const LINE_BREAKS = /[\t-\r]/g;
const NOT_PLAIN = /[^a-z0-9 ]/;

/** Both ways of reading punctuation, so that "orly" and "paris-orly" find Paris-Orly. */
function searchable(text: string): string {
  const lowered = text.toLowerCase();
  if (!NOT_PLAIN.test(lowered)) return ` ${lowered}`;
  const folded = foldText(text).replace(LINE_BREAKS, ' ');
  const joined = folded.replace(PUNCTUATION, '');
  return joined === folded ? ` ${folded}` : ` ${joined} ${folded.replace(PUNCTUATION, ' ')}`;
}

export const unpunctuated = (text: string) => foldText(text).replace(PUNCTUATION, '');

/** A record's own names, then the short forms and nicknames that the pickers know it by. */
function wordsByCode(
  namesOf: (code: string) => (string | undefined)[],
  pickerLineOf: (code: string) => string | undefined,
) {
  const known = new Map<string, string>();
  return (code: string): string => {
    let words = known.get(code);
    if (words === undefined) {
      words = searchable(namesOf(code).join(' '));
      for (const word of pickerLineOf(code)?.toLowerCase().split(PICKER_SEPARATORS) ?? []) {
        if (!words.includes(` ${word}`)) words += ` ${word}`;
      }
      known.set(code, words);
    }
    return words;
  };
}

const airlineWords = wordsByCode((id) => {
  const airline = catalog.airline(id);
  return [id, airline?.iata, airline?.name];
}, catalog.searchLine.airline);

const airportWords = wordsByCode((icao) => {
  const airport = catalog.airport(icao);
  return [icao, airport?.iata, airport?.city, airport?.name];
}, catalog.searchLine.airport);

const typeWords = wordsByCode((code) => {
  const name = catalog.aircraftType(code)?.name;
  // Spotters write a Boeing 787 as B787.
  return [
    code,
    name,
    name
      ?.match(/^(\w)\w* (\d\S*)/)
      ?.slice(1)
      .join(''),
  ];
}, catalog.searchLine.aircraftType);

export const wordsOfCode = {
  airlineId: airlineWords,
  airportIcao: airportWords,
  aircraftTypeCode: typeWords,
};

type Words = (value: string, entry: Entry) => string;

/** What each field adds after the bar. Null where it stands before the bar, or is not searched. */
const FIELD_WORDS: Record<FieldName, Words | null> = {
  kind: null,
  registrationRaw: null,
  flightNumber: null,
  observedAt: null,
  dateOnly: null,
  aircraftTypeCode: typeWords,
  airportIcao: airportWords,
  airlineId: airlineWords,
  operatorName: searchable,
  originIcao: (icao, { airportIcao }) => (icao === airportIcao ? '' : airportWords(icao)),
  destIcao: airportWords,
  notes: searchable,
  constructionNumber: searchable,
  markings: searchable,
  placeName: searchable,
};

const SEARCHED = ENTRY_FIELD_NAMES.flatMap((name) => {
  const wordsOf = FIELD_WORDS[name];
  return wordsOf ? { name, wordsOf } : [];
});

function buildLine(entry: Entry): string {
  let line = entry.registrationKey.toLowerCase();
  if (entry.flightNumber) line += ` ${unpunctuated(entry.flightNumber).replace(SPACES, '')}`;
  line += WORDS_MARK;
  for (const { name, wordsOf } of SEARCHED) {
    const value = entry[name];
    if (value) line += wordsOf(String(value), entry);
  }
  return line;
}

// A changed entry is a new object, so a line never goes stale.
const lines = new WeakMap<Entry, string>();

export const hasSearchLine = (entry: Entry): boolean => lines.has(entry);

export function searchLineOf(entry: Entry): string {
  let line = lines.get(entry);
  if (line === undefined) lines.set(entry, (line = buildLine(entry)));
  return line;
}
