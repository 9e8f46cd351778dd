import { expandRun, outlineOf, registrationShape } from '../registrationShapes';
import type { ListNames } from './listNames';

export interface Word {
  text: string;
  /** What comes before it. */
  gap: 'space' | 'comma' | 'column';
}

const FORMER = /^(?:ex|ex\.|formerly|really|as)$/i;
const PARTLY_READ = /^(?:[A-Z\d]{1,2}-|N\d)[A-Z\d]*\?[A-Z\d?]*$/i;
const NOT_READ = /^(?:unknown|unid\w*)$/i;
// MH434 is a Spitfire as well as a flight to Kuala Lumpur.
export const BRITISH_SERIAL = /^[A-Z]{2}\d{3}$/;

export const isConnector = ({ text }: Word): boolean => /^(?:and|&|\+|plus|[-?/]+)$/i.test(text);

const firstOf = ({ text }: Word) => expandRun(text).registrations[0] ?? '';
const isNumber = (word: Word) => !/[a-z]/i.test(firstOf(word));

/** Which words are registrations. One that could be something else has to earn its place. */
export function findRegistrations(words: Word[], names: ListNames): Set<Word> {
  const isKnown = (word: Word) => names.isKnownAircraft(firstOf(word));
  const isFlight = (word: Word, standsAlone = false) =>
    !word.text.includes('-') && names.isFlightNumber(word.text, standsAlone) && !isKnown(word);
  const namesType = (but: Word) =>
    words.some((word) => word !== but && names.isExactType(word.text));

  function shapeOf(word: Word, at: number) {
    if (FORMER.test(words[at - 1]?.text ?? '')) return undefined;
    if (PARTLY_READ.test(word.text) && !registrationShape(word.text.slice(0, -1))) return 'sure';
    if (at === 0 && words.length > 1 && NOT_READ.test(word.text)) return 'sure';
    const text = firstOf(word);
    const shape = registrationShape(text);
    if (shape === 'sure') return names.isExactType(text) ? undefined : shape;
    if (!shape) return undefined;
    // 205 is a serial in "205 Rafale", and otherwise a Bell.
    if (/\d/.test(text))
      return !names.isSureType(text) || (at === 0 && isNumber(word) && namesType(word))
        ? shape
        : undefined;
    // DELTA and Miami have the shape of D-ELTA and M-IAMI.
    const isName =
      names.isAirline(text, false) || names.isBigAirport(text) || names.isExactType(text);
    return !isName && (text === text.toUpperCase() || isKnown(word)) ? shape : undefined;
  }

  const shapes = words.map(shapeOf);
  const sure = words.filter((_, at) => shapes[at] === 'sure');
  const possible = words.filter((_, at) => shapes[at] === 'maybe');

  if (words.every((word, at) => shapes[at] ?? isConnector(word))) {
    // Beside a single registration is its construction number, its flight or the serial it wears.
    const isDetail = (word: Word) =>
      sure.length === 1 &&
      (/^\d+$/.test(word.text) ||
        (word.gap === 'column' && !isKnown(word)) ||
        (word.gap === 'space' && isFlight(word, true)));
    return new Set([...sure, ...possible.filter((word) => !isFlight(word) && !isDetail(word))]);
  }
  if (sure.length > 0) {
    const isNextItem = (word: Word) =>
      word.gap === 'comma' &&
      !isNumber(word) &&
      (isKnown(word) || (sure.length > 1 && !isFlight(word)));
    return new Set([...sure, ...possible.filter(isNextItem)]);
  }

  // A serial starts its column, unless a type comes before it, and its like may follow.
  const serials = possible.filter(
    (word) => !isNumber(word) || /^\d{5,}$/.test(word.text) || namesType(word),
  );
  const first =
    serials.find(
      (word) => word === words[0] && (!isFlight(word) || BRITISH_SERIAL.test(word.text)),
    ) ??
    serials.find(
      (word) => !isFlight(word) && (word.gap !== 'space' || /^[A-Z]{2}/.test(word.text)),
    );
  const isAlike = (word: Word) =>
    first &&
    !isNumber(word) &&
    !isFlight(word) &&
    outlineOf(firstOf(word)) === outlineOf(firstOf(first));
  return new Set(serials.filter((word) => word === first || isAlike(word)));
}
