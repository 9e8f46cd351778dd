import { expandRun, isSerial } from '../registrationShapes';
import { readDetails, type Details, type Phrase } from './details';
import { BRITISH_SERIAL } from './findRegistrations';
import { splitLine, type Mention } from './lineParts';
import type { ListNames } from './listNames';
import { castsDoubt, isName, isSentence } from './prose';

/** What a line says of one aircraft, or of one run of them. */
export interface Sighting {
  found: Details['found'];
  remarks: string[];
}

const QUOTED = /(?:^|\s)["\u201c]([^"\u201c\u201d]+)["\u201d]/;
const OPERATOR_WORD =
  /\b(?:air\w*|\w+air|aviation|aero\w*|jets?|force|navy|army|police|cargo|ltd|inc|llc|gmbh|club|flight|wings)\b/i;
const MAX_LABEL_WORDS = 4;
const CLOCK_IN_FRONT = /^([01]\d|2[0-3])([0-5]\d)(?=\s+\S)/;

/** The phrases that belong to each registration. */
function phrasesOf(mentions: Mention[], [before = [], ...after]: Phrase[][]): Phrase[][] {
  const comeFirst =
    before.length > 0 &&
    after.every((phrases, at) =>
      at === after.length - 1 ? phrases.length === 0 : phrases.length > 0,
    );
  if (comeFirst) return [before, ...after.slice(0, -1)];
  const own = [...after];
  // "ZK355 ZK356 Typhoon" is two Typhoons.
  for (let at = mentions.length - 1; at > 0; at--)
    if (mentions[at]?.isRunOn) own[at - 1] = own[at] ?? [];
  return own.map((phrases) => [...phrases, ...before]);
}

function isProse({ found, rest }: Details, before: Phrase[]): boolean {
  const isExplained = Boolean(found.type ?? found.airline ?? found.flightNumber);
  return rest.some(({ text, isApart, touches }) => {
    const leads = before.some((phrase) => phrase.text.includes(text));
    if (castsDoubt(text)) return true;
    // Such as "Also seen:".
    if (leads && isApart && text.split(' ').length <= MAX_LABEL_WORDS) return false;
    if (isSentence(text)) return touches || leads || !(isApart || isExplained);
    if (leads && touches) return !isExplained || /^[a-z]/.test(text);
    return !isApart && !isExplained && !isName(text) && text.includes(' ');
  });
}

/** What the tables do not know is the type, if that is missing, and then perhaps the operator. */
function placeRest({ found, rest }: Details, isKnown: boolean, isPlace: (text: string) => boolean) {
  const remarks: string[] = [];
  for (const { text, isApart } of rest) {
    const isNamed = isName(text) && /[a-z]{2}|[A-Z]{3}|[A-Z]-?\d/.test(text);
    const isOperator =
      OPERATOR_WORD.test(text) || (found.type && isApart && !isKnown && !/\d/.test(text));
    if (!found.airport && isPlace(text)) found.airport = text;
    else if (isNamed && isOperator && !found.airline) found.airline = text;
    else if (isNamed && !isKnown && !found.type) found.type = text;
    else remarks.push(text);
  }
  return remarks;
}

/**
 * The aircraft on a line, or `prose` for a sentence that only mentions some. An airport on it is
 * where they were seen only if `mayNamePlace`: otherwise it is where they came from.
 */
export function readAircraftLine(
  line: string,
  names: ListNames,
  mayNamePlace: boolean,
): Sighting[] | 'prose' {
  // Quotes are around an aircraft's code or name, unless they are around every cell of a row.
  const quoted = line.startsWith('"') ? null : QUOTED.exec(line);
  const plain = quoted ? line.replace(quoted[0], '  ') : line.replaceAll('"', '');
  const timed = splitLine(plain.replace(CLOCK_IN_FRONT, '$1:$2'), names);
  const { mentions, between } = timed.mentions.length > 0 ? timed : splitLine(plain, names);
  const isPlace = (text: string) =>
    mayNamePlace &&
    (/^[A-Z]{3,4}$/.test(text) ? Boolean(names.airport(text)) : names.isBigAirport(text));

  const sightings: Sighting[] = [];
  const phrases = phrasesOf(mentions, between);
  for (const [at, { written }] of mentions.entries()) {
    const { registrations, code } = expandRun(written);
    // A slash may stand before the type too: G-EUPD/A319.
    const isType = code !== undefined && /[A-Z]\d/.test(code) && names.isExactType(code);
    const own = isType ? [{ text: code, isApart: true, touches: false }] : [];
    const [first = ''] = registrations;
    const details = readDetails([...own, ...(phrases[at] ?? [])], names, isSerial(first));
    if (isProse(details, between[0] ?? [])) return 'prose';
    const { found } = details;
    // A warbird has no flight number: it wears its old serial.
    const wearsSerial = !found.airline && BRITISH_SERIAL.test(found.flightNumber ?? '');
    if (wearsSerial && found.type && !names.isAirliner(found.type)) {
      found.markings = [found.flightNumber, found.markings].join(' ').trim();
      found.flightNumber = undefined;
    }
    const remarks = placeRest(details, names.isKnownAircraft(first), isPlace);
    const markings = [!isType && code, found.markings, found.unit, quoted?.[1]]
      .filter(Boolean)
      .join(', ');
    for (const registration of registrations) {
      sightings.push({ found: { ...found, registration, markings }, remarks });
    }
  }
  return sightings;
}
