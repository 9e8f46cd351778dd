import type { WordName } from '../source';
import { stopsOf } from '../table/tableWords';
import type { ListNames } from './listNames';
import { isSentence } from './prose';

/** Some words of a line, between two separators. */
export interface Phrase {
  text: string;
  /** It has a column, or brackets, to itself. */
  isApart: boolean;
  /** Nothing but a space comes between it and a registration. */
  touches: boolean;
}

export interface Details {
  found: Partial<Record<WordName | 'time' | 'unit', string>>;
  /** What is left once all that the tables know has been taken out. */
  rest: Phrase[];
}

const MAX_WORDS = 12;
const MAX_AIRLINE_WORDS = 6;

/** Marks that say what they are. They are taken out before any name is looked for. */
const MARKS: [keyof Details['found'] | undefined, RegExp][] = [
  [
    'time',
    /(?:^| )(?:at |@ ?)?((?:[01]?\d|2[0-3])(?::[0-5]\d){1,2}(?: ?[ap]m|[zl])?|[0-2]\d[.h][0-5]\d|[0-2]\d[0-5]\d[zl])(?= |$)/i,
  ],
  ['constructionNumber', /(?:^| )(?:c\/n|cn|msn)[ :.]+(\S+)/i],
  ['markings', /(?:^| )coded? (\S+)/i],
  [
    'unit',
    /(?:^| )(\w+ ?(?:Sqn|Sqdn|Squadron)|\d+(?:st|nd|rd|th)? ?(?:FS|FW|ARW|AMW|AW|BW))(?= |$)/,
  ],
  ['kind', /(?:^| )(flown)(?= |$)/i],
  // Whether an aircraft is new is for the logbook to say.
  [undefined, /(?:^| )(NEW!*|\*+|\u{1f195})(?= |$)|^(new!*)$/u],
];
const ROUTE = /(?:^| )(?:route )?([A-Z]{3,4} ?(?:->|[-\u2013>\u2192]) ?[A-Z]{3,4})(?= |$)/;

/** Sorts the words around a registration into type, airline, flight number and so on. */
export function readDetails(phrases: Phrase[], names: ListNames, isMilitary: boolean): Details {
  const { found, rest }: Details = { found: {}, rest: [] };

  function withoutMarks(written: string): string {
    let text = written;
    for (const [name, pattern] of MARKS) {
      const mark = name && found[name] ? null : pattern.exec(text);
      if (mark && name) found[name] = mark[1];
      if (mark) text = text.replace(mark[0], '');
    }
    const route = ROUTE.exec(text);
    const stops = stopsOf(route?.[1] ?? '');
    if (route && stops.every((stop) => names.airport(stop))) {
      [found.origin, found.destination] = stops;
      text = text.replace(route[0], '');
    }
    return text.trim();
  }

  /** Takes the longest run of words that passes a test, and returns what is on each side of it. */
  function take(
    words: string[],
    name: 'airline' | 'flightNumber',
    longest: number,
    test: (text: string, standsAlone: boolean) => boolean,
  ): string[][] {
    for (let size = found[name] ? 0 : Math.min(words.length, longest); size > 0; size--) {
      for (let from = 0; from + size <= words.length; from++) {
        const text = words.slice(from, from + size).join(' ');
        if (!test(text, size === words.length)) continue;
        found[name] = text;
        return [words.slice(0, from), words.slice(from + size)];
      }
    }
    return [words];
  }

  function takeType(words: string[]): string[] {
    const [first = ''] = words;
    if (found.type || words.length === 0) return words;
    // A designator ends the type, where a name such as "Piper PA-28 Warrior" runs on.
    const isDesignator =
      /^(?:[A-Z][A-Z\d]{2,3}|[a-z]\d\w{1,2})$/.test(first) && names.isExactType(first);
    const longest = isDesignator && !names.isExactType(words.join(' ')) ? 2 : words.length;
    for (let size = Math.min(longest, words.length); size > 0; size--) {
      const text = words.slice(0, size).join(' ');
      if (!(isDesignator ? names.isExactType(text) : names.isType(text))) continue;
      found.type = text;
      return words.slice(size);
    }
    return words;
  }

  const isFlight = (text: string, standsAlone: boolean) =>
    /^[A-Z\d]{2,3}\d{1,4}[A-Z]{0,2}$|^[A-Z\d]{2} \d{2,4}$/.test(text) &&
    // The mark of a Tornado GR4 looks like one.
    (!isMilitary || /\d\d/.test(text)) &&
    names.isFlightNumber(text, standsAlone);

  const isAirline = (text: string, standsAlone: boolean) =>
    (!isMilitary || text.length > 2) && names.isAirline(text, standsAlone);

  for (const phrase of phrases) {
    const text = withoutMarks(phrase.text);
    const words = text.split(' ').filter(Boolean);
    const isWholeType = !found.type && text !== '' && names.isExactType(text);
    if (isWholeType) found.type = text;
    const left = isWholeType
      ? []
      : words.length > MAX_WORDS || isSentence(text)
        ? [words]
        : take(words, 'flightNumber', words.length === 2 ? 2 : 1, isFlight)
            .flatMap((part) => take(part, 'airline', MAX_AIRLINE_WORDS, isAirline))
            .map(takeType);
    for (const part of left) if (part.length > 0) rest.push({ ...phrase, text: part.join(' ') });
  }
  return { found, rest };
}
