import { csvLines, unguardCell, writeCsv } from '../csv/writeCsv';
import type { EntryFields, FieldName } from '../entry/fields';
import type { Catalog } from '../reference/catalog';
import { LATER_FIELDS } from '../sync/laterFields';
import type { LogbookReading } from './readLogbook';
import { COLUMN_NAMES, type ColumnName } from './table/headings';

const ROWS_PER_STEP = 128;
const OBSERVED_AT = /^(.{10})T(\d\d:\d\d)(?::00)?(.*?)(?:Z|([+-]\d\d:\d\d))$/;

function clockOf({ observedAt }: EntryFields) {
  const [, date, time, seconds, offset = ''] = OBSERVED_AT.exec(observedAt) ?? [];
  return { date, time: `${time}${seconds?.startsWith('.') ? ':00' : ''}${seconds}`, offset };
}

type Column = [ColumnName, (entry: EntryFields, catalog: Catalog) => string | undefined];

/** The columns that carry each field, in the file's order. */
const FIELD_COLUMNS: Record<FieldName, Column> = {
  observedAt: ['date', (entry) => clockOf(entry).date],
  dateOnly: ['time', (entry) => (entry.dateOnly ? '' : clockOf(entry).time)],
  registrationRaw: ['registration', (entry) => entry.registrationRaw],
  kind: ['kind', (entry) => entry.kind],
  // These three names are for people. An import reads one only where its code is missing.
  aircraftTypeCode: ['typeName', (entry, all) => all.aircraftType(entry.aircraftTypeCode)?.name],
  airlineId: ['airlineName', (entry, all) => entry.airlineId && all.airline(entry.airlineId)?.name],
  operatorName: ['operatorName', (entry) => entry.operatorName],
  airportIcao: ['airportName', (entry, all) => all.airport(entry.airportIcao)?.name],
  originIcao: ['origin', (entry) => entry.originIcao],
  destIcao: ['destination', (entry) => entry.destIcao],
  flightNumber: ['flightNumber', (entry) => entry.flightNumber],
  notes: ['notes', (entry) => entry.notes],
  constructionNumber: ['constructionNumber', (entry) => entry.constructionNumber],
  markings: ['markings', (entry) => entry.markings],
  placeName: ['placeName', (entry) => entry.placeName],
};

const CODE_COLUMNS: Column[] = [
  ['type', (entry) => entry.aircraftTypeCode],
  ['airline', (entry) => entry.airlineId],
  ['airport', (entry) => entry.airportIcao],
  // A bare +01:00 would be taken for a formula.
  ['utcOffset', (entry) => `UTC${clockOf(entry).offset}`],
];

// Programs may read 0.1.0's columns by position, so those of later fields go after them.
const fieldColumns = (later: boolean) =>
  Object.entries(FIELD_COLUMNS)
    .filter(([name]) => LATER_FIELDS.includes(name as FieldName) === later)
    .map(([, column]) => column);
const EXPORTED = [...fieldColumns(false), ...CODE_COLUMNS, ...fieldColumns(true)];

/**
 * The logbook as CSV that `readLogbook` reads back exactly. It yields its progress, 0 to 1.
 * `photosOf` adds a column that names each entry's files.
 */
export function* writeLogbook<Exported extends EntryFields>(
  entries: readonly Exported[],
  catalog: Catalog,
  photosOf?: (entry: Exported) => string[],
): Generator<number, string> {
  const columns: [ColumnName, (entry: Exported, catalog: Catalog) => string | undefined][] =
    photosOf ? [...EXPORTED, ['photos', (entry) => photosOf(entry).join('|')]] : EXPORTED;
  const pieces = [writeCsv([columns.map(([name]) => COLUMN_NAMES[name][0] ?? name)])];
  for (let done = 0; done < entries.length; done += ROWS_PER_STEP) {
    const rows = entries.slice(done, done + ROWS_PER_STEP);
    pieces.push(
      csvLines(rows.map((entry) => columns.map(([, cell]) => cell(entry, catalog) ?? ''))),
    );
    yield done / entries.length;
  }
  return pieces.join('');
}

/** The rows that could not be used, under their own headings, to put right and import again. */
export const writeProblemRows = ({
  layout,
  problems,
}: Pick<LogbookReading, 'layout' | 'problems'>): string =>
  writeCsv([
    ['Why it was not imported', ...(layout?.headings ?? ['Line'])],
    ...problems.map(({ reason, cells }) => [reason, ...cells.map(unguardCell)]),
  ]);
