import { registrationKey, UNKNOWN } from '../entry/registration';

const EXTENSION = /\.[a-z][a-z0-9]{1,3}$/i;
const DATE = /(?<!\d)(?:19|20)\d\d[-_.]?[01]\d[-_.]?[0-3]\d(?:[-_ T]\d{6,9})?(?!\d)/g;
const CAMERA_COUNTER = /(?<![a-z\d])(?:DSC[FN]?|IMG[PE]?|PICT|GOPR|DJI|MG)[_ -]?\d{4,}/gi;
const WORD = /[A-Za-z0-9]+/g;
const JOINER = /^[-+_ .\u2010-\u2015]$/;
const MOST_WORDS = 3;
const SHORTEST_KEY = 4;
const UNMISTAKABLE =
  /^(?:[A-Z]-[A-Z]{4}|(?:[A-Z][A-Z\d]|\d[A-Z])-[A-Z]{3}|N[1-9]\d{1,3}[A-Z]{1,2})$/;

export interface KnownKeys {
  /** Among the entries that the photos may go to. */
  isLogged: (key: string) => boolean;
  /** Anywhere in the logbook or the register. */
  isAircraft: (key: string) => boolean;
}

function* registrationsIn(text: string, { isLogged, isAircraft }: KnownKeys): Generator<string> {
  const words = [...text.matchAll(WORD)].map(({ index, 0: word }) => ({
    from: index,
    to: index + word.length,
  }));
  const isRegistration = (spelling: string) => {
    const key = registrationKey(spelling);
    if (key === UNKNOWN || (key.length < SHORTEST_KEY && spelling !== text)) return false;
    if (isLogged(key) || UNMISTAKABLE.test(spelling)) return true;
    // "Delta" is not D-ELTA, nor "2024" a serial, unless the day's log says so.
    return /^\w{1,2}-\w+$|^[a-z]+\d/i.test(spelling) && /[a-z]/i.test(key) && isAircraft(key);
  };

  let readTo = 0;
  for (const [first, { from }] of words.entries()) {
    if (from < readTo) continue;
    let longest: string | undefined;
    let end = from;
    for (const word of words.slice(first, first + MOST_WORDS)) {
      if (word.from > end && !JOINER.test(text.slice(end, word.from))) break;
      end = word.to;
      const spelling = text.slice(from, end).replaceAll('_', '-');
      if (isRegistration(spelling)) [longest, readTo] = [spelling, end];
    }
    if (longest) yield longest.toUpperCase();
  }
}

/** The registrations in a photo's file name or, failing that, in the first of `texts` with any. */
export function namedAircraft(fileName: string, texts: readonly string[], known: KnownKeys) {
  for (const text of [fileName.replace(EXTENSION, ''), ...texts]) {
    const plain = text.normalize('NFKC').replace(DATE, '|').replace(CAMERA_COUNTER, '|').trim();
    const found = [...new Set(registrationsIn(plain, known))];
    if (found.length > 0) return found;
  }
  return [];
}
