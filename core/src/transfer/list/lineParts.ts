import { UNKNOWN } from '../../entry/registration';
import { expandRun, registrationShape } from '../registrationShapes';
import type { Phrase } from './details';
import type { ListNames } from './listNames';

/** A registration, or a run of them, as the line writes it. */
export interface Mention {
  written: string;
  /** Only spaces come between it and the one before. */
  isRunOn: boolean;
}

interface Word {
  text: string;
  /** What comes before it. */
  gap: 'space' | 'comma' | 'column';
}

const GAP = /( {2,}|\s*[\t|\u00b7\u2022()[\]]\s*|\s+[-\u2013\u2014/=]+\s+|:\s+|\s*[,;]\s*| )/;
const BRACKETED_VARIANT = /(\w) ?\((?:WL?|SL?|(ER|LR|N|F|SF|BCF|BDSF|P2F))\)/g;
const CONNECTOR = /^(?:and|&|\+|plus|[-?/]+)$/i;
const FORMER = /^(?:ex|ex\.|formerly|really|as)$/i;
const UNREAD = /^(?:unknown|unid\w*|[A-Z\d]{1,2}-[A-Z\d]*\?[A-Z\d?]*|N\d[A-Z\d]*\?[A-Z\d?]*)$/i;

function wordsIn(line: string): Word[] {
  const words: Word[] = [];
  let gap: Word['gap'] = 'column';
  line
    .replace(BRACKETED_VARIANT, '$1$2')
    .split(GAP)
    .forEach((text, at) => {
      if (at % 2 === 0 && text) {
        words.push({ text: text.replace(/(?<=\w\w\w)[.!:*]+$|^['*]+/g, ''), gap });
        gap = 'space';
      } else if (at % 2 === 1 && text !== ' ' && gap !== 'column') {
        gap = /[,;]/.test(text) ? 'comma' : 'column';
      }
    });
  // "G EUOA" is one registration.
  for (let at = words.length - 1; at > 0; at--) {
    const [before, word] = [words[at - 1] as Word, words[at] as Word];
    const isSplit =
      word.gap === 'space' &&
      before.gap !== 'space' &&
      /^[A-Z\d]{1,2} [A-Z]{3,4}$/.test(`${before.text} ${word.text}`) &&
      registrationShape(`${before.text}-${word.text}`) === 'sure';
    if (isSplit) words.splice(at - 1, 2, { ...before, text: `${before.text} ${word.text}` });
  }
  return words;
}

/** Which words are registrations. One that could be something else has to earn its place. */
function findRegistrations(words: Word[], names: ListNames): Word[] {
  const firstOf = ({ text }: Word) => expandRun(text).registrations[0] ?? '';
  const current = words.filter((_, at) => !FORMER.test(words[at - 1]?.text ?? ''));
  const sure = current.filter(
    (word) =>
      (registrationShape(firstOf(word)) === 'sure' && !names.isExactType(word.text)) ||
      (UNREAD.test(word.text) &&
        word === words[0] &&
        (words.length > 1 || word.text.includes('?'))),
  );
  const possible = current.filter((word) => {
    const text = firstOf(word);
    if (sure.includes(word) || registrationShape(text) !== 'maybe') return false;
    if (/\d/.test(text)) return !names.isExactType(text);
    // DELTA and Miami have the shape of D-ELTA and M-IAMI.
    const isName =
      names.isAirline(text, false) || names.isBigAirport(text) || names.isExactType(text);
    return !isName && (text === text.toUpperCase() || names.isKnownAircraft(text));
  });
  const isFlight = (word: Word) =>
    names.isFlightNumber(word.text, false) && !names.isKnownAircraft(word.text);

  const others = words.filter((word) => !sure.includes(word) && !CONNECTOR.test(word.text));
  if (others.every((word) => possible.includes(word))) {
    // Beside a single registration, a number is its construction number or its flight's.
    const isDetail = (word: Word) =>
      sure.length === 1 &&
      (/^\d+$/.test(word.text) ||
        (word.gap !== 'comma' &&
          names.isFlightNumber(word.text, true) &&
          !names.isKnownAircraft(word.text)));
    return words.filter(
      (word) =>
        sure.includes(word) || (possible.includes(word) && !isFlight(word) && !isDetail(word)),
    );
  }
  if (sure.length > 0) return sure;
  // A serial starts its column, unless a type comes before it, and its like may follow.
  const first =
    possible.find(
      (word) => word === words[0] && (!isFlight(word) || /^[A-Z]{2}\d{3}$/.test(word.text)),
    ) ??
    possible.find(
      (word) => !isFlight(word) && (word.gap !== 'space' || /^[A-Z]{2}|^[A-Z]{5}$/.test(word.text)),
    );
  const outline = (word: Word) => firstOf(word).replace(/[A-Z]/gi, 'A').replace(/\d/g, '0');
  const isAlike = (word: Word) =>
    first && !/^\d+$/.test(word.text) && outline(word) === outline(first);
  return possible.filter((word) => word === first || (isAlike(word) && !isFlight(word)));
}

/** A line as its registrations, and the phrases before, between and after them. */
export function splitLine(line: string, names: ListNames) {
  const words = wordsIn(line);
  const registrations = new Set(findRegistrations(words, names));
  const mentions: Mention[] = [];
  const between: Phrase[][] = [[]];
  let open: Phrase | undefined;
  let afterMention = false;

  for (const word of words) {
    const { text, gap } = word;
    if (registrations.has(word)) {
      if (open && gap === 'space') Object.assign(open, { touches: true, isApart: false });
      const written = /^un/i.test(text) && UNREAD.test(text) ? UNKNOWN : text;
      mentions.push({ written, isRunOn: afterMention && gap === 'space' });
      between.push([]);
      [open, afterMention] = [undefined, true];
    } else if (open && gap === 'space') {
      open.text += ` ${text}`;
    } else if (CONNECTOR.test(text)) {
      open = undefined;
    } else {
      open = { text, isApart: gap === 'column', touches: afterMention && gap === 'space' };
      between.at(-1)?.push(open);
      afterMention = false;
    }
  }
  return { mentions, between };
}
