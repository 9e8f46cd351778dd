import type { ColumnNames } from '@spotting/core/csv/columns';
import { CsvError } from '@spotting/core/csv/csvError';
import { openCsv } from '@spotting/core/csv/csvTable';
import { unguardCell, writeCsv } from '@spotting/core/csv/writeCsv';
import type { FleetAircraft } from '@spotting/core/wire/fleets';
import type { AircraftCheck, AircraftInput } from './aircraftInput';

export const MAX_FLEET_FILE_BYTES = 10 * 1024 * 1024;
const MAX_AIRCRAFT = 30_000;
export const MAX_PROBLEMS = 200;

type Field = keyof AircraftInput;

const HEADINGS: ColumnNames<Field> = {
  airline: ['airline', 'airline id', 'airline code', 'airline icao', 'operator'],
  registration: ['registration', 'reg', 'rego', 'tail number', 'tail'],
  type: ['type', 'type code', 'aircraft type code', 'aircraft type', 'icao type'],
  status: ['status', 'state', 'aircraft status'],
};
const FIELDS = Object.keys(HEADINGS) as Field[];

export interface RowProblem {
  line: number;
  reason: string;
}

export const writeFleetCsv = (aircraft: FleetAircraft[]): string =>
  writeCsv([
    FIELDS,
    ...aircraft.map((one) => [
      one.airlineId,
      one.registrationDisplay,
      one.aircraftTypeCode,
      one.status,
    ]),
  ]);

/** Throws a `CsvError` for a file that cannot be read at all, and stops at `MAX_PROBLEMS` bad rows. */
export function readFleetCsv(text: string, check: AircraftCheck) {
  const { columns, batches } = openCsv(text, HEADINGS);
  // Status too: under an unknown heading, every stored aircraft would silently become active.
  const missing = FIELDS.filter((field) => columns[field] === undefined);
  if (missing.length > 0) {
    throw new CsvError(
      `The file has no column for: ${missing.join(', ')}. Its header must name ${FIELDS.join(', ')}.`,
    );
  }

  const aircraft: FleetAircraft[] = [];
  const problems: RowProblem[] = [];
  const firstLines = new Map<string, number>();

  function take(line: number, cells: string[]): string | undefined {
    const cell = (field: Field) => unguardCell(cells[columns[field] ?? -1] ?? '');
    const checked = check({
      airline: cell('airline'),
      registration: cell('registration'),
      type: cell('type'),
      status: cell('status'),
    });
    if (!checked.aircraft) return checked.problem;
    const { registrationKey, registrationDisplay } = checked.aircraft;
    const first = firstLines.get(registrationKey);
    if (first) return `${registrationDisplay} is already on line ${first}. Keep one of the two.`;
    firstLines.set(registrationKey, line);
    if (aircraft.push(checked.aircraft) > MAX_AIRCRAFT) {
      throw new CsvError(`The file has over ${MAX_AIRCRAFT} aircraft. Split it by airline.`);
    }
    return undefined;
  }

  for (const { rows } of batches()) {
    for (const { line, cells, problem } of rows) {
      const reason = problem ?? take(line, cells);
      if (reason && problems.push({ line, reason }) === MAX_PROBLEMS) return { aircraft, problems };
    }
  }
  if (aircraft.length + problems.length === 0) {
    throw new CsvError('The file has a header, but no aircraft under it.');
  }
  return { aircraft, problems };
}
