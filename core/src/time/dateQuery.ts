import { foldText } from '../text/foldText';
import { readDate } from '../transfer/dateText';
import { DAY_MS } from './durations';

/** A date in a search, and the text that it was typed as. */
export interface DatePhrase {
  text: string;
  /** Any of these: the start of a day, such as `2024-05`, or a part with no year, such as `-05-14`. */
  parts: string[];
}

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

// A month may be cut short after its third letter.
const MONTH = MONTHS.flatMap((name) => [...name.slice(2)].map((_, at) => name.slice(0, at + 3)));
const DAY = '([12]\\d|3[01]|0?[1-9])(?:st|nd|rd|th)?';
const NAME = `(${MONTH.join('|')})\\.?`;
const YEAR = '((?:19|20)\\d\\d)';

const twoDigits = (value: string | number) => `${value}`.padStart(2, '0');
const monthOf = (name = '') => twoDigits(MONTHS.findIndex((month) => month.startsWith(name)) + 1);
const partOf = (year = '', month: string, day?: string) => [
  `${year}-${month}${day ? `-${twoDigits(day)}` : ''}`,
];

type Read = (groups: (string | undefined)[], today: string) => string[];

const readWhole: Read = ([text = ''], today) => {
  const reading = readDate(text, Number(today.slice(0, 4))) ?? {};
  return typeof reading === 'string' ? [reading] : Object.values(reading).filter(Boolean);
};

/** Tried in this order, so that the longest reading of the words wins. */
const FORMS = (
  [
    ['(today)', (_, today) => [today]],
    [
      '(yesterday)',
      (_, today) => [new Date(Date.parse(today) - DAY_MS).toISOString().slice(0, 10)],
    ],
    ['(\\d+[-/.](?:\\d+|[a-z]{3,9})[-/.]\\d+)', readWhole],
    [`(\\d\\d? (?:${MONTH.join('|')}) \\d\\d)`, readWhole],
    [
      `${DAY} ?(?:of )?${NAME}(?:,? ${YEAR})?`,
      ([day, name, year]) => partOf(year, monthOf(name), day),
    ],
    [`${NAME}(?: ${DAY})?(?:,? ${YEAR})?`, ([name, day, year]) => partOf(year, monthOf(name), day)],
    [`${YEAR}[-/](0?[1-9]|1[0-2])[-/]?`, ([year, month = '']) => partOf(year, twoDigits(month))],
    [`(0?[1-9]|1[0-2])[-/.]${YEAR}`, ([month = '', year]) => partOf(year, twoDigits(month))],
    [`${YEAR}-?`, ([year = '']) => [year]],
  ] satisfies [string, Read][]
).map(([source, read]) => ({ pattern: new RegExp(` ${source},?(?= )`, 'g'), read: read as Read }));

/** Takes the dates out of a search. `today` is YYYY-MM-DD. */
export function splitDates(query: string, today: string): { rest: string; dates: DatePhrase[] } {
  const dates: DatePhrase[] = [];
  let rest = ` ${foldText(query).replace(/\s+/g, ' ')} `;
  for (const { pattern, read } of FORMS) {
    rest = rest.replace(pattern, (text: string, ...groups: (string | undefined)[]) => {
      const parts = read(groups, today);
      if (parts.length === 0) return text;
      dates.push({ text: text.trim(), parts });
      // The stop keeps the words on either side from being read as one date.
      return ' .';
    });
  }
  return { rest, dates };
}

export const isOnDate = (observedAt: string, { parts }: DatePhrase): boolean =>
  parts.some((part) => observedAt.startsWith(part, part[0] === '-' ? 'YYYY'.length : 0));
