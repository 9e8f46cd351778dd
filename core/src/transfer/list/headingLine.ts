import { readDate } from '../dateText';
import type { ListNames } from './listNames';
import { isName, isSentence } from './prose';

export interface Heading {
  date?: string;
  /** The date is written with no year. */
  lacksYear?: boolean;
  place?: string;
  isKnownPlace?: boolean;
}

const MAX_HEADING_LENGTH = 200;
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = '[0-3]?\\d(?:st|nd|rd|th)?';
const YEAR = '(?:19|20)\\d\\d';
const dateShape = (...shapes: string[]) =>
  new RegExp(`(?<![\\w/.+-])(?:${shapes.join('|')})(?![\\d:]|[a-su-z])`, 'i');
const WITH_YEAR = dateShape(
  `${YEAR}[-/.]\\d\\d?[-/.]\\d\\d?`,
  `\\d\\d?([-/.])\\d\\d?\\1(?:${YEAR}|\\d\\d)`,
  `(?:${DAY} ?[-\u2013&/] ?)?${DAY}(?: of)?[ .-]{0,2}${MONTH}[ ,.-]{0,2}(?:${YEAR}|'?\\d\\d(?!\\.\\d))`,
  `${MONTH}\\.? (?:${DAY},? )?${YEAR}`,
);
const IN_ANY_LANGUAGE = dateShape(`${DAY}\\.? (?:de )?[^\\d\\s]{3,10} (?:de )?${YEAR}`);
const WITHOUT_YEAR = dateShape(`${DAY}(?: of)?[ -]?${MONTH}\\b`, `${MONTH} ${DAY}\\b`);
const WEEKDAY =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thur?s?|fri|sat|sun)\b\.?/gi;
// A date after one of these is in the aircraft's history, and is not when it was seen.
const HISTORY =
  /\b(?:built|delivered|flew|first flight|ff|registered|since|until|last seen|wfu|retired)[ :]*(?:on |in )?$/i;
// What a title adds to its date and place.
const TITLE_WORDS =
  /\b(?:(?:plane ?)?spotting|spotted|log(?:book|ged)?s?|trip|report|visit|list|day(?: out)?|today|date|place|location|where|when|morning|afternoon|evening|am|pm|my|seen|noted|(?<=^|\s)(?:at|on|in|from|for)(?=\s|$))\b|@|\d\d?[:.]\d\d/gi;
const SECTION =
  /^(?:arriv\w+|depart\w+|landings?|hangars?|terminals?|t\d|aprons?|ramps?|stands?|gates?|runways?|rwy|cargo|freight\w*|military|civil|biz\w*|business|airliners?|helicopters?|gliders?|static|flying|display|visitors?|residents?|based|stored|parked|preserved|highlights?|others?|overfl\w+|total|new|notes?|reg\w*|serials?|aircraft|types?|north|south|east|west|cheers|regards|hi|hello)(?:\s|$)/i;
const LOOSE_ENDS = /^[\s,:;.|=_\u00b7\u2013\u2014-]+|[\s,:;.|=_\u00b7\u2013\u2014-]+$|\(\s*\)/g;

export const isYear = (line: string): boolean => /^(?:19|20)\d\d:?$/.test(line);

/** The date in a line, and the rest of the line. */
export function takeDate(line: string): Pick<Heading, 'date' | 'lacksYear'> & { rest: string } {
  const foreign = IN_ANY_LANGUAGE.exec(line);
  const whole =
    WITH_YEAR.exec(line) ?? (foreign && readDate(foreign[0], Infinity) ? foreign : null);
  const found = whole ?? WITHOUT_YEAR.exec(line);
  if (!found || HISTORY.test(line.slice(0, found.index))) return { rest: line };
  const rest = line
    .replace(found[0], '  ')
    .replace(WEEKDAY, '')
    .replace(/\sT(?=\d\d:)/, ' ');
  return { date: found[0], lacksYear: !whole, rest };
}

/** A function that reads a line as a date, a place or both. Undefined if it is something else. */
export const createHeadingReader =
  (names: ListNames) =>
  (line: string): Heading | undefined => {
    if (line.length > MAX_HEADING_LENGTH) return undefined;
    if (isYear(line)) return { date: line.slice(0, 4) };
    const { rest, ...day } = takeDate(line);
    const place = rest
      .replace(TITLE_WORDS, ' ')
      .replace(LOOSE_ENDS, '')
      .replace(/\s+/g, ' ')
      .trim();
    if (!/[^\W\d]/.test(place) || SECTION.test(place)) return day.date ? day : undefined;
    if (isSentence(place.replace(/^The /, ''))) return undefined;
    if (
      !names.isBigAirport(place) &&
      (names.isAirline(place, false) || names.isExactType(place) || names.isMaker(place))
    ) {
      return day.date ? day : undefined;
    }
    const isKnownPlace = place.split(' ').length <= 8 && names.airport(place) !== undefined;
    return isKnownPlace || isName(place) ? { ...day, place, isKnownPlace } : undefined;
  };
