import { csvLines, unguardCell, writeCsv } from '../csv/writeCsv';
import type { EntryFields } from '../entry/fields';
import type { Catalog } from '../reference/catalog';
import { COLUMN_NAMES, type ColumnName } from './logbookColumns';
import type { LogbookReading } from './readLogbook';

const ROWS_PER_STEP = 128;
const OBSERVED_AT = /^(.{10})T(\d\d:\d\d)(?::00)?(.*?)(?:Z|([+-]\d\d:\d\d))$/;

function cellsOf(entry: EntryFields, catalog: Catalog) {
  const [, date, time, seconds, offset = ''] = OBSERVED_AT.exec(entry.observedAt) ?? [];
  return {
    date,
    time: entry.dateOnly ? '' : `${time}${seconds?.startsWith('.') ? ':00' : ''}${seconds}`,
    registration: entry.registrationRaw,
    kind: entry.kind,
    // The three names are for people. An import reads one only where its code is missing.
    typeName: catalog.aircraftType(entry.aircraftTypeCode)?.name,
    airlineName: entry.airlineId && catalog.airline(entry.airlineId)?.name,
    operatorName: entry.operatorName,
    airportName: catalog.airport(entry.airportIcao)?.name,
    origin: entry.originIcao,
    destination: entry.destIcao,
    flightNumber: entry.flightNumber,
    notes: entry.notes,
    type: entry.aircraftTypeCode,
    airline: entry.airlineId,
    airport: entry.airportIcao,
    // A bare +01:00 would be taken for a formula.
    utcOffset: `UTC${offset}`,
  } satisfies Partial<Record<ColumnName, string>>;
}

const EXPORTED = [
  ...['date', 'time', 'registration', 'kind', 'typeName', 'airlineName', 'operatorName'],
  ...['airportName', 'origin', 'destination', 'flightNumber', 'notes'],
  ...['type', 'airline', 'airport', 'utcOffset'],
] as (keyof ReturnType<typeof cellsOf>)[];

/** The logbook as CSV that `readLogbook` reads back exactly. It yields its progress, 0 to 1. */
export function* writeLogbook(
  entries: readonly EntryFields[],
  catalog: Catalog,
): Generator<number, string> {
  const pieces = [writeCsv([EXPORTED.map((name) => COLUMN_NAMES[name][0] ?? name)])];
  for (let done = 0; done < entries.length; done += ROWS_PER_STEP) {
    const rows = entries.slice(done, done + ROWS_PER_STEP).map((entry) => cellsOf(entry, catalog));
    pieces.push(csvLines(rows.map((cells) => EXPORTED.map((name) => cells[name] ?? ''))));
    yield done / entries.length;
  }
  return pieces.join('');
}

/** The rows that could not be used, under their own headings, to put right and import again. */
export const writeProblemRows = ({
  headings,
  problems,
}: Pick<LogbookReading, 'headings' | 'problems'>): string =>
  writeCsv([
    ['Why it was not imported', ...headings],
    ...problems.map(({ reason, cells }) => [reason, ...cells.map(unguardCell)]),
  ]);
