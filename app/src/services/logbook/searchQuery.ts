import type { Entry } from '@spotting/core/entry/entry';
import { isOnDate, splitDates, type DatePhrase } from '@spotting/core/time/dateQuery';
import { searchLineOf, unpunctuated, WORDS_MARK } from './searchLine';

interface Term {
  anywhere: string;
  /** What must be found among the words. */
  asWord: string;
  /** An entry of this date matches too: `2024` may be a year or a flight number. */
  date?: DatePhrase;
}

// Numbers, and scripts that are written without spaces, may start in the middle of a word. A date
// may not, or 2020 would find every A320-200.
const termOf = (text: string, date?: DatePhrase): Term => ({
  anywhere: text,
  asWord: date || /^[a-z]/.test(text) ? ` ${text}` : text,
  date,
});

/** The longest word first, since it is the likeliest to rule an entry out. */
const wordTerms = (text: string): Term[] =>
  [...new Set(unpunctuated(text).split(/\s+/))]
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .map((word) => termOf(word));

/** Whether the words of an airline, a type or an airport hold every word of a search. */
export function wordsTest(query: string): (words: string) => boolean {
  const terms = wordTerms(query);
  return (words) => terms.every(({ asWord }) => words.includes(asWord));
}

/** Whether an entry matches every word and date of a search. Undefined when there is none. */
export function queryTest(query: string, today: string): ((entry: Entry) => boolean) | undefined {
  const { rest, dates } = splitDates(query, today);
  const terms = [...wordTerms(rest), ...dates.map((date) => termOf(unpunctuated(date.text), date))];
  if (terms.length === 0) return undefined;
  return (entry) => {
    const line = searchLineOf(entry);
    for (let index = 0; index < terms.length; index++) {
      const { anywhere, asWord, date } = terms[index] as Term;
      const at = line.indexOf(anywhere);
      const isInText = at >= 0 && (at < line.indexOf(WORDS_MARK) || line.includes(asWord));
      if (!isInText && !(date && isOnDate(entry.observedAt, date))) return false;
    }
    return true;
  };
}
