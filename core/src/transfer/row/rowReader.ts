import { headingKey } from '../../csv/columns';
import type { EntryFields, EntryKind, FieldName } from '../../entry/fields';
import { registrationKey, UNKNOWN } from '../../entry/registration';
import { UNLISTED } from '../../reference/records';
import { memoize } from '../../text/memoize';
import { quoted } from '../cellText';
import type { DateOrder } from '../dateText';
import type { ImportChoices, ImportSources, RowWords, SourceRow, WordName } from '../source';
import { markGuess, type Draft, type Guess } from './draft';
import { createNames } from './names';
import { createObservedAt } from './observedAt';
import { isTotal, readRegistrationCell, type RegistrationCell } from './registrationCell';
import { createAircraftReader } from './rowAircraft';
import { finishDraft } from './rowNotes';
import { readPlaces } from './rowPlaces';
import { dateProblem } from './rowTime';

export interface ReadRow extends Pick<SourceRow, 'row'> {
  fields: EntryFields;
  registrationKey: string;
  guesses: Guess[];
  /** Its airline or type was missing, and comes from a list, a register or the user's logbook. */
  isFilled: boolean;
  /** The fields whose cells are empty in our own export, where that means that they have no value. */
  emptied?: FieldName[];
  /** The files that our export with photos names for it. */
  photoNames?: string[];
}

const FLOWN = /flown|^(?:flew|flight|fly|flying|both|passenger|onboard|f|yes|y|true|x|1)$/;
const SPOTTED = /^(?:spot(?:ted|ting)?|seen|sighting|photo(?:graphed)?|s|no|n|false|0)$/;
const CANCELLED = /^(?:true|yes|y|1|wahr|vrai|waar|cancell?ed)$/i;
const NO_AIRCRAFT: RegistrationCell = { registrations: [] };

export function readKind(text: string): EntryKind | undefined {
  const word = headingKey(text);
  return FLOWN.test(word) ? 'flown' : SPOTTED.test(word) ? 'spotted' : undefined;
}

const OPTIONAL_WORDS: [WordName, FieldName][] = [
  ['airline', 'airlineId'],
  ['origin', 'originIcao'],
  ['destination', 'destIcao'],
  ...(
    [
      'operatorName',
      'flightNumber',
      'notes',
      'constructionNumber',
      'markings',
      'placeName',
    ] as const
  ).map((name): [WordName, FieldName] => [name, name]),
];

const emptiedIn = (words: RowWords) =>
  OPTIONAL_WORDS.filter(([word]) => words[word] === '').map(([, field]) => field);

const saysWhatItWas = (words: RowWords) =>
  words.type || words.airline || words.flightNumber || (words.origin && words.destination);

/** The aircraft that a row is about, or why it is about none. */
function aircraftIn(words: RowWords): RegistrationCell | string {
  const { registration: written, cancelled } = words;
  if (cancelled && CANCELLED.test(cancelled)) {
    return 'The flight was cancelled, so it was not flown.';
  }
  if (!written) return saysWhatItWas(words) ? NO_AIRCRAFT : 'The row has no registration.';
  if (words.isExact || written === UNKNOWN) return { registrations: [written] };
  const cell = readRegistrationCell(written);
  if (cell.registrations[0] !== written && isTotal(written)) return 'The row is a total.';
  const isPartlyRead = written.includes('?');
  return cell.registrations.length > 0 || isPartlyRead || saysWhatItWas(words)
    ? cell
    : `${quoted(written)} is not a registration.`;
}

/** A function that turns a row's words into entries, or says why it cannot. */
export function createRowReader(sources: ImportSources, choices: ImportChoices) {
  const { catalog, now } = sources;
  const names = createNames(catalog, choices);
  const readAircraft = createAircraftReader(sources, names);
  const observedAtOf = createObservedAt();
  const kindNamed = memoize(readKind);

  function draftOf(words: RowWords, date: string, cell: RegistrationCell, at: number): Draft {
    const { when, kind: kindText, constructionNumber, placeName } = words;
    const kind = kindText ? kindNamed(kindText) : undefined;
    const registrationRaw = cell.registrations[at] ?? UNKNOWN;
    const fields: Draft['fields'] = {
      kind: kind ?? (words.likelyKind ? (choices.kind ?? words.likelyKind) : 'spotted'),
      registrationRaw,
    };
    const key = registrationKey(registrationRaw);
    const draft: Draft = { words, key, date, fields, guesses: [], keptWords: [], isFilled: false };
    const markings = cell.code ? [cell.code, words.markings].join(' ').trim() : words.markings;
    if (markings) fields.markings = markings;
    if (constructionNumber) fields.constructionNumber = constructionNumber;
    if (placeName) fields.placeName = placeName;

    if (words.registration && cell.registrations.length === 0) {
      markGuess(draft, 'Registration', { field: 'registration', text: words.registration });
    }
    if (when.isRough) markGuess(draft, 'Date', { field: 'date', text: when.dateText });
    if (kindText && !kind) markGuess(draft, 'Kind', { field: 'kind', text: kindText });
    readPlaces(draft, names, choices.airportIcao);
    readAircraft(draft);
    if (when.unreadTime) markGuess(draft, 'Time', { field: 'time', text: when.unreadTime });
    if (cell.name) draft.keptWords.push(`Name: ${cell.name}`);

    const zone = catalog.airport(fields.airportIcao ?? UNLISTED)?.timeZone;
    fields.observedAt = observedAtOf(date, words, zone);
    if (!when.clock) fields.dateOnly = true;
    return draft;
  }

  /** Adds the entries to `rows`, and returns the problem if there is one. */
  return (words: RowWords, row: number, order: DateOrder | undefined, rows: ReadRow[]) => {
    const cell = aircraftIn(words);
    if (typeof cell === 'string') return cell;
    const { when } = words;
    const stated = typeof when.date === 'object' ? order && when.date[order] : when.date;
    const date = when.dateText ? stated : choices.date;
    if (!date) return dateProblem(when, order);

    for (let at = 0; at === 0 || at < cell.registrations.length; at++) {
      const draft = draftOf(words, date, cell, at);
      const problem = finishDraft(draft, now);
      if (problem) return problem;
      const { key, guesses, isFilled } = draft;
      const fields = draft.fields as EntryFields;
      const emptied = words.isExact ? emptiedIn(words) : undefined;
      const photoNames = words.photos ? words.photos.split('|') : undefined;
      rows.push({ row, fields, registrationKey: key, guesses, isFilled, emptied, photoNames });
    }
    return undefined;
  };
}
