import { foldText } from '../text/foldText';
import type { SearchOptions } from './catalog';
import { namesWithin } from './namesWithin';

/*
 * A search index is one string, built ahead of time, with a line for each record, biggest first:
 *
 *     EGLL|egll|lhr| egll lhr london heathrow airport
 *
 * That is the record's code, the keys that name it exactly, and its words. Searching is the
 * engine's own `indexOf`, so nothing is parsed or built on the phone and no JIT is needed.
 */
export interface SearchIndex {
  lines: string;
  /** Where the well-known records end. A few letters of one of them beat a whole word of the rest. */
  prominentEnd: number;
}

const DEFAULT_LIMIT = 30;
const MAX_QUERY_LENGTH = 120;
const APOSTROPHES = /['`\u2018\u2019\u02bb\u02bc]/g;
// Letters and digits are separate words, so that `b737-800` and `B 737 800` read alike.
const WORD = /[a-z\u0370-\u1fff\u3040-\ud7ff]+|\d+/g;
// People add these to names that do not have them.
const FILLER_WORDS = new Set(
  'the airport airfield aerodrome international intl airline airlines airways'.split(' '),
);

export const wordsOf = (text: string): string[] =>
  foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];

export const withoutFiller = (words: string[]): string[] =>
  words.filter((word) => !FILLER_WORDS.has(word));

/** One line of an index. `keys` name the record exactly; `texts` only add words. */
export function indexLine(code: string, keys: string[], texts: string[]): string {
  const exact = new Set(keys.map((key) => wordsOf(key).join('')).filter(Boolean));
  const words = new Set([...keys, ...texts].flatMap(wordsOf));
  return `${code}|${[...exact].join('|')}| ${[...words].join(' ')} \n`;
}

/** Adds the code of each line that holds every needle and starts before `end`, while `add` allows. */
function scan(lines: string, needles: string[], end: number, add: (code: string) => boolean) {
  let lineStart = 0;
  let agreed = 0;
  for (let turn = 0; ; turn++) {
    const at = lines.indexOf(needles[turn % needles.length] ?? '', lineStart);
    if (at < 0 || at >= end) return;
    // Each needle leaps to its own next line, so the rarest one sets the pace.
    const start = lines.lastIndexOf('\n', at) + 1;
    agreed = start === lineStart ? agreed + 1 : 1;
    lineStart = start;
    if (agreed < needles.length) continue;
    if (!add(lines.slice(start, lines.indexOf('|', start)))) return;
    lineStart = lines.indexOf('\n', at) + 1;
    agreed = 0;
  }
}

/** The codes that match: exact ones, then recent ones, then by size. */
export function searchIndex(
  { lines, prominentEnd }: SearchIndex,
  query: string,
  options: SearchOptions,
  lineOf: (code: string) => string | undefined,
): string[] {
  const { recent = [], limit = DEFAULT_LIMIT, match = 'prefix', wellKnown } = options;
  const found = new Set<string>();
  const add = (code: string) => found.add(code).size < limit;
  const collect = (needles: string[], end = wellKnown ? prominentEnd : lines.length) => {
    if (found.size < limit) scan(lines, needles, end, add);
  };
  const collectRecent = (needles: string[]) => {
    for (const code of recent) {
      if (found.size >= limit) return;
      const line = lineOf(code);
      if (line && needles.every((needle) => line.includes(needle))) found.add(code);
    }
  };
  const collectWords = (words: string[]) => {
    const distinct = [...new Set(words)];
    const whole = distinct.map((word) => ` ${word} `);
    const started = distinct.map((word) => ` ${word}`);
    collect([`|${words.join('')}|`]);
    if (match === 'exact') return;
    collectRecent(match === 'prefix' ? started : whole);
    if (match === 'prefix') {
      // In the order typed first: "royal air" is Royal Air Maroc before Royal Dutch Airlines.
      if (words.length > 1) collect([started.join('')], prominentEnd);
      collect(started, prominentEnd);
    }
    collect(whole);
    if (match === 'prefix') collect(started);
  };

  const words = wordsOf(query.slice(0, MAX_QUERY_LENGTH));
  if (match === 'within') return namesWithin(lines, words).slice(0, limit);
  if (words.length > 0) {
    collectWords(words);
    const telling = withoutFiller(words);
    if (found.size === 0 && telling.length > 0 && telling.length < words.length) {
      collectWords(telling);
    }
  } else if (match === 'prefix' && query.trim() === '') {
    collectRecent([]);
    collect(['|']);
  }
  return [...found];
}
