import { UNKNOWN } from '../../entry/registration';
import { registrationShape } from '../registrationShapes';
import type { Phrase } from './details';
import { findRegistrations, isConnector, type Word } from './findRegistrations';
import type { ListNames } from './listNames';

/** A registration, or a run of them, as the line writes it. */
export interface Mention {
  written: string;
  /** Only spaces come between it and the one before. */
  isRunOn: boolean;
}

const GAP = /( {2,}|\s*[\t|\u00b7\u2022()[\]]\s*|\s+[-\u2013\u2014/=]+\s+|:\s+|\s*[,;]\s*| )/;
const BRACKETED_VARIANT = /(\w)\((?:WL?|SL?|(ER|LR|[A-Z]|SF|BCF|BDSF|P2F))\)/g;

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
      (at === 1 || before.gap === 'comma') &&
      /^[A-Z\d]{1,2} [A-Z]{3,4}$/.test(`${before.text} ${word.text}`) &&
      registrationShape(`${before.text}-${word.text}`) === 'sure';
    if (isSplit) words.splice(at - 1, 2, { ...before, text: `${before.text} ${word.text}` });
  }
  return words;
}

/** A line as its registrations, and the phrases before, between and after them. */
export function splitLine(line: string, names: ListNames) {
  const words = wordsIn(line);
  const registrations = findRegistrations(words, names);
  const mentions: Mention[] = [];
  const between: Phrase[][] = [[]];
  let open: Phrase | undefined;
  let afterMention = false;

  for (const word of words) {
    const { text, gap } = word;
    // Further along the line, the same registration is the aircraft's call sign.
    const isCallSign =
      !afterMention && gap !== 'comma' && mentions.at(-1)?.written === text && text !== UNKNOWN;
    if (registrations.has(word) && isCallSign) {
      open = undefined;
    } else if (registrations.has(word)) {
      if (open && gap === 'space') Object.assign(open, { touches: true, isApart: false });
      const written = /^un[ki]/i.test(text) ? UNKNOWN : text;
      mentions.push({ written, isRunOn: afterMention && gap === 'space' });
      between.push([]);
      [open, afterMention] = [undefined, true];
    } else if (open && gap === 'space') {
      open.text += ` ${text}`;
    } else if (isConnector(word)) {
      open = undefined;
    } else {
      open = { text, isApart: gap === 'column', touches: afterMention && gap === 'space' };
      between.at(-1)?.push(open);
      afterMention = false;
    }
  }
  return { mentions, between };
}
