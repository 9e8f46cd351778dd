import { headingKey, type Columns } from '../../csv/columns';
import { tidy } from '../cellText';
import { readDate, readPeriod } from '../dateText';
import { registrationShape } from '../registrationShapes';
import { readKind } from '../row/rowReader';
import { readClock, splitDateAndTime } from '../timeText';
import type { ColumnName } from './headings';

// Dates in an aircraft's history, or in a record's, are not when it was seen.
const OTHER_DATE = /built|deliver|firstflight|regist|manufact|expir|retire|updated|modified|birth/;
const OTHER_REGISTRATION = /prev|former|^ex|old|callsign|flight/;
const ANY_YEAR = 2100;

const isDate = (text: string) =>
  !/^\d{1,7}$/.test(text) && readDate(splitDateAndTime(text).day, ANY_YEAR) !== undefined;
const isDateOrPeriod = (text: string) =>
  (readDate(splitDateAndTime(text).day, ANY_YEAR) ?? readPeriod(text, ANY_YEAR)) !== undefined;
const isClock = (text: string) => /\D/.test(text) && readClock(text) !== undefined;
const isRegistration = (text: string) => registrationShape(text) === 'sure';
const isYesOrNo = (text: string) => /^(?:y|n|x|yes|no|true|false|0|1)$/i.test(text);
const isKind = (text: string) => text.length > 3 && readKind(text) !== undefined;

/** Whether most of what the first rows have in a column passes a test. */
export const contentTest =
  (sample: string[][]) =>
  (column: number | undefined, test: (text: string) => boolean): boolean => {
    const filled = sample.map((cells) => tidy(cells[column ?? -1] ?? '')).filter(Boolean);
    return filled.filter(test).length * 2 > filled.length;
  };

/**
 * Settles by their cells the headings that mean several things: Departure may hold a place or a
 * time, Seen a date or a place, and Aircraft a type or a registration. `guessed` lists the fields
 * that were found under a heading that means nothing to the reader.
 */
export function settleColumns(headings: string[], named: Columns<ColumnName>, sample: string[][]) {
  const found = { ...named };
  const guessed: ('date' | 'registration')[] = [];
  const mostly = contentTest(sample);
  const nameOf = (column: number) =>
    (Object.keys(found) as ColumnName[]).find((name) => found[name] === column);
  const move = (from: ColumnName, to?: ColumnName) => {
    if (to) found[to] ??= found[from];
    found[from] = undefined;
  };
  function search(field: 'date' | 'registration', test: (text: string) => boolean, not: RegExp) {
    const column = headings.findIndex(
      (text, at) => !not.test(headingKey(text)) && mostly(at, test),
    );
    if (column < 0) return;
    const name = nameOf(column);
    if (name) move(name);
    else guessed.push(field);
    found[field] = column;
  }

  const isWhen = (text: string) => isClock(text) || isDate(text);
  if (mostly(found.origin, isWhen)) move('origin', 'time');
  move('departure', mostly(found.departure, isWhen) ? 'time' : undefined);
  if (mostly(found.destination, isWhen)) move('destination');
  if (mostly(found.livery, isYesOrNo)) move('livery');
  if (mostly(found.type, isKind)) move('type', 'kind');
  if (mostly(found.airport, isDate)) move('airport', 'date');
  if (mostly(found.airport, isClock)) move('airport', 'time');
  if (found.date === undefined && mostly(found.time, isDate)) move('time', 'date');
  const hasDateParts = found.year !== undefined && found.month !== undefined;
  if (!hasDateParts && !mostly(found.date, isDateOrPeriod)) {
    if (
      /^seen$/i.test(headings[found.date ?? -1] ?? '') &&
      mostly(found.date, (text) => /^\D{4}|^[A-Z]{3}$/.test(text))
    ) {
      move('date', 'airport');
    }
    search('date', isDate, OTHER_DATE);
  }
  if (found.registration === undefined) search('registration', isRegistration, OTHER_REGISTRATION);
  // Outside a flight diary, what was cancelled is the registration.
  if (/status/i.test(headings[found.cancelled ?? -1] ?? '') && found.destination === undefined) {
    move('cancelled');
  }
  // A year with no month is the year of building.
  if (!hasDateParts || mostly(found.date, isDate)) {
    move('year');
    move('month');
  }
  return { found, guessed };
}
