import { headingKey, type Columns } from '../../csv/columns';
import type { EntryKind } from '../../entry/fields';
import { firstFilled } from '../cellText';
import type { TimeHabits } from '../row/rowTime';
import type { ImportChoices } from '../source';
import { contentTest, settleColumns } from './columnContent';
import type { ColumnName } from './headings';

/** The columns that each field may be in. In each row, the first that is filled in counts. */
const SOURCES = {
  registration: ['registration'],
  date: ['date', 'month', 'year'],
  time: ['actualGate', 'actualTakeOff', 'scheduledGate', 'scheduledTakeOff', 'time'],
  kind: ['kind'],
  airline: ['airline', 'airlineName'],
  type: ['type', 'typeName', 'maker'],
  airport: ['airport', 'airportName'],
  origin: ['origin'],
  destination: ['divertedTo', 'destination'],
  route: ['route'],
  flightNumber: ['flightNumber'],
  notes: ['notes'],
  constructionNumber: ['constructionNumber'],
  markings: ['markings', 'code', 'unit', 'livery'],
  placeName: ['placeName'],
} satisfies Record<string, ColumnName[]>;

export type ImportField = keyof typeof SOURCES;
export const IMPORT_FIELDS = Object.keys(SOURCES) as ImportField[];

/** The user's own choice of column for a field. Null leaves the field out. */
export type ColumnChoices = Partial<Record<ImportField, number | null>>;

/** A column that is no field. `never` is for one that could open a booking. */
export interface OtherColumn {
  column: number;
  use: 'notes' | 'leftOut' | 'never';
}

export interface Layout extends TimeHabits {
  headings: string[];
  columns: Record<ImportField | 'utcOffset' | 'operatorName' | 'cancelled' | 'photos', number[]>;
  otherColumns: OtherColumn[];
  /** Fields whose column was found by its cells alone. */
  guessed: ImportField[];
  /** The column among the type's that holds only the manufacturer. */
  maker?: number;
  /** The day, month and year each have a column. */
  hasDateParts: boolean;
  /** A flight diary's routes are the user's own, and a spotter's sheet notes the aircraft's. */
  routeKind: EntryKind;
}

const BOOKING = /pnr|booking|confirmation|locator|ticket(?:n|$)|passport|frequentflyer/;
// A spotter's "Prev ID" is the aircraft's former registration.
const BOOKKEEPING =
  /^(?!prev|former|ex\b).*(?:^|[ _])o?id$|^(?:#|no\.?|nr\.?|index|why it was not imported)$/i;
// Flight diaries write these as one letter or digit, which would mean nothing in a note.
const CODED = /^(?:seattype|(?:flight)?(?:class|reason))$/;

const OF_SIGHTINGS = /^(?!.*flown).*(?:seen|spott|sighting)|squawk|altitude|hex|icao24|^modes/;

function routeKindOf(
  headings: string[],
  columns: Layout['columns'],
  sample: string[][],
): EntryKind {
  if (headings.some((heading) => OF_SIGHTINGS.test(headingKey(heading)))) return 'spotted';
  const ends = [...columns.destination, ...columns.route];
  const routes = sample.filter((cells) => firstFilled(cells, ends)).length;
  return columns.airport.length > 0 || routes * 2 >= sample.length ? 'flown' : 'spotted';
}

export function layoutOf(
  headings: string[],
  named: Columns<ColumnName>,
  sample: string[][],
  { columns: choices = {}, kept = {} }: ImportChoices,
): Layout {
  const isOwnExport = named.utcOffset !== undefined && named.operatorName !== undefined;
  const { found, guessed } = isOwnExport
    ? { found: named, guessed: [] }
    : settleColumns(headings, named, sample);
  const chosen = Object.values(choices);
  const among = (sources: ColumnName[]) =>
    sources.flatMap((name) => found[name] ?? []).filter((column) => !chosen.includes(column));
  const columns = {
    utcOffset: among(['utcOffset']),
    operatorName: among(['operatorName']),
    cancelled: among(['cancelled']),
    photos: isOwnExport ? among(['photos']) : [],
  } as Layout['columns'];
  for (const field of IMPORT_FIELDS) {
    const choice = choices[field];
    columns[field] = choice === undefined ? among(SOURCES[field]) : choice === null ? [] : [choice];
  }
  // With both ends of the route in columns of their own, it may list the stops between.
  if (choices.route === undefined && columns.origin.length > 0) columns.route = [];

  const mostly = contentTest(sample);
  function otherColumn(column: number): OtherColumn {
    const heading = headings[column] ?? '';
    if (BOOKING.test(headingKey(heading))) return { column, use: 'never' };
    const isNoise =
      BOOKKEEPING.test(heading.replace(/([a-z])Id$/, '$1 id')) ||
      (CODED.test(headingKey(heading)) && mostly(column, (text) => text.length === 1));
    return { column, use: (kept[column] ?? !isNoise) ? 'notes' : 'leftOut' };
  }

  const used = new Set(Object.values(columns).flat());
  // A status says more than whether the flight was cancelled.
  for (const column of columns.cancelled)
    if (/status/i.test(headings[column] ?? '')) used.delete(column);
  const dateHeading = headings[columns.date[0] ?? -1] ?? '';
  const timeHeading = headings[columns.time[0] ?? -1] ?? dateHeading;
  return {
    headings,
    columns,
    otherColumns: [...headings.keys()].filter((column) => !used.has(column)).map(otherColumn),
    guessed: guessed.filter((field) => choices[field] === undefined),
    maker: choices.type === undefined ? found.maker : undefined,
    hasDateParts: columns.date.length > 1,
    routeKind: routeKindOf(headings, columns, sample),
    isOwnExport,
    midnightIsUnknown: headingKey(timeHeading) === 'deptime',
    timesAreUtc: /utc|gmt|zulu|[ (_]z\)?$/i.test(timeHeading),
  };
}
