import { foldText } from '../text/foldText';
import { DAY_MS } from '../time/durations';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One date as YYYY-MM-DD or, for the likes of 01/02/2024, what it is in each order that fits. */
export type DateReading = string | Partial<Record<DateOrder, string>>;

const FIRST_YEAR = 1903;
const MAX_DATE_LENGTH = 40;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

// English, then the German, Dutch, French, Spanish and Italian names that start differently.
const MONTH_NAMES = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mei|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
const WEEKDAY_OR_ORDINAL =
  /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)\b|\b(?:of|de)\b/g;
const DAY_RANGE = /^(\d\d?)(?:st|nd|rd|th)? ?(?:[-\u2013&/]|to) ?\d\d?(?:st|nd|rd|th)?(?= [a-z])/;

function realDate(yearText = '', month: number, day: number, thisYear: number): string | undefined {
  if (yearText.length !== 2 && yearText.length !== 4) return undefined;
  let year = Number(yearText);
  if (yearText.length === 2) year += 2000 + year <= thisYear ? 2000 : 1900;
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && year >= FIRST_YEAR ? date.toISOString().slice(0, 10) : undefined;
}

const monthNamed = (name: string) => MONTH_NAMES.findIndex((pattern) => pattern.test(name)) + 1;

function readNamedMonth(parts: string[], thisYear: number): string | undefined {
  const name = parts.find((part) => part >= 'a') ?? '';
  const month = monthNamed(name);
  const [first = '', second = ''] = parts.filter((part) => part !== name);
  return first.length === 4
    ? realDate(first, month, Number(second), thisYear)
    : realDate(second, month, Number(first), thisYear);
}

/** Reads a date as people and spreadsheets write them. Undefined when it is no real date. */
export function readDate(text: string, thisYear: number): DateReading | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  if (/^\d{5}$/.test(text)) {
    return new Date(SPREADSHEET_EPOCH + Number(text) * DAY_MS).toISOString().slice(0, 10);
  }
  const plain = foldText(text)
    .replace(WEEKDAY_OR_ORDINAL, ' ')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = plain.match(/[a-z]+|\d+/g) ?? [];
  if (parts.length !== 3) return undefined;
  if (/[a-z]/.test(plain)) return readNamedMonth(parts, thisYear);

  const [first = '', second = '', third = ''] = parts;
  const yearFirst = realDate(first, Number(second), Number(third), thisYear);
  if (first.length === 4) return yearFirst;
  const reading = {
    dayFirst: realDate(third, Number(second), Number(first), thisYear),
    monthFirst: realDate(third, Number(first), Number(second), thisYear),
    // 24-05-14 may be a short ISO date. With slashes or dots, the year comes last.
    yearFirst: third.length === 2 && plain.includes('-') ? yearFirst : undefined,
  };
  return Object.values(reading).some(Boolean) ? reading : undefined;
}

/** The first day of a period such as 1998, Jul 2004, 2004-07 or 14-16 May 2024. */
export function readPeriod(text: string, thisYear: number): string | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const plain = foldText(text);
  const firstOfRange = readDate(plain.replace(DAY_RANGE, '$1'), thisYear);
  if (typeof firstOfRange === 'string') return firstOfRange;

  const numbers = plain.match(/\d+/g)?.filter((part) => Number(part) > 0) ?? [];
  const named = plain
    .match(/[a-z]+/g)
    ?.map(monthNamed)
    .find(Boolean);
  // A spreadsheet shortens July 2004 to Jul-04.
  const year = numbers.find((part) => part.length === 4) ?? /^[a-z]+-(\d\d)$/.exec(plain)?.[1];
  const [month, ...more] = [...numbers.filter((part) => part !== year), ...(named ? [named] : [])];
  return more.length === 0 ? realDate(year, Number(month ?? 1), 1, thisYear) : undefined;
}
