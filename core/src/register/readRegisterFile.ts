import { CsvError } from '../csv/csvError';
import { MAX_CONSTRUCTION_NUMBER_LENGTH } from '../entry/fields';
import { registrationProblem } from '../entry/registration';
import type { Catalog } from '../reference/catalog';
import { UNLISTED } from '../reference/records';
import { memoize } from '../text/memoize';
import { listedSpelling } from './listedSpelling';
import type { PackedRegister } from './packedRegister';
import { registerBytes, type FileBytes } from './registerBytes';
import { createRegisterPacker, type RegisterRow } from './registerPacker';
import { openRegisterTable, type RegisterCells } from './registerTable';

const MAX_REGISTER_AIRCRAFT = 1_000_000;
const MAX_PROBLEMS_LISTED = 20;
const MAX_CELL_LENGTH = 60;
const DESIGNATOR = /^[A-Z][A-Z0-9]{1,3}$/;

export interface RegisterReading {
  packed: PackedRegister;
  aircraftCount: number;
  /** The day of the open export. A CSV has none. */
  exportedOn?: string;
  /** Rows that were left out, by cause. */
  leftOut: { noType: number; repeated: number; unreadable: number };
  /** The first of the unreadable rows. */
  problems: { line: number; reason: string }[];
}

// Joining copies the text. A mere slice of the file would keep all that is around it in memory.
const tidy = (cell: string) => ` ${cell.trim().slice(0, MAX_CELL_LENGTH)}`.slice(1);
const only = <Found>([first, second]: Found[]) => (second ? undefined : first);

function rowReader(catalog: Catalog) {
  const exactly = { match: 'exact', limit: 2 } as const;
  const typeCodeOf = memoize((type) => {
    const code = type.toUpperCase();
    return DESIGNATOR.test(code) ? code : only(catalog.searchAircraftTypes(type, exactly))?.code;
  });
  const airlineIdOf = memoize(
    (name) => name && (catalog.airline(name) ?? only(catalog.searchAirlines(name, exactly)))?.id,
  );

  /** The aircraft, or why the row holds none. */
  return (cells: RegisterCells): RegisterRow | string => {
    const registration = tidy(cells.registration);
    const fault = registrationProblem(registration);
    if (fault) return `Registration "${registration}": ${fault}`;
    const aircraftTypeCode = typeCodeOf(tidy(cells.type));
    if (!aircraftTypeCode) return `Type "${tidy(cells.type)}" is not an ICAO designator.`;
    const operator = tidy(cells.operator);
    const airlineId = airlineIdOf(tidy(cells.operatorCode)) || airlineIdOf(operator);
    const constructionNumber = tidy(cells.constructionNumber);
    return {
      registrationDisplay: listedSpelling(registration, /[^A-Z0-9+]+/),
      aircraftTypeCode,
      ...(airlineId ? { airlineId } : { operatorName: operator }),
      ...(constructionNumber.length <= MAX_CONSTRUCTION_NUMBER_LENGTH && { constructionNumber }),
    };
  };
}

/** Keeps, for each designator, the description that a majority of its rows have. */
function typeNameVote() {
  const leaders = new Map<string, { name: string; lead: number }>();
  return {
    count(code: string, name: string) {
      if (name === '' || name.includes('\ufffd')) return;
      const leader = leaders.get(code);
      if (!leader?.lead) leaders.set(code, { name, lead: 1 });
      else leader.lead += leader.name === name ? 1 : -1;
    },
    names: () => Object.fromEntries([...leaders].map(([code, { name }]) => [code, name])),
  };
}

/**
 * Reads the open export, zipped or not, or a CSV, a part at a time. It yields often, so that a server
 * can go on serving, and throws a `CsvError` that names the cause when the file is no whole register.
 */
export function* readRegisterFile(
  file: FileBytes,
  catalog: Catalog,
): Generator<number, RegisterReading> {
  const { exportedOn, batches } = openRegisterTable(registerBytes(file));
  const readRow = rowReader(catalog);
  const packer = createRegisterPacker();
  const typeNames = typeNameVote();
  const leftOut = { noType: 0, repeated: 0, unreadable: 0 };
  const problems: RegisterReading['problems'] = [];
  let aircraftCount = 0;

  function take(cells: RegisterCells) {
    if (!cells.problem && ['', UNLISTED].includes(cells.type.trim())) return void leftOut.noType++;
    const row = cells.problem ?? readRow(cells);
    if (typeof row === 'string') {
      if (leftOut.unreadable++ < MAX_PROBLEMS_LISTED)
        problems.push({ line: cells.line, reason: row });
    } else if (packer.add(row)) {
      aircraftCount += 1;
      typeNames.count(row.aircraftTypeCode, tidy(cells.typeName));
    } else leftOut.repeated += 1;
  }

  for (const rows of batches) {
    rows.forEach(take);
    if (aircraftCount > MAX_REGISTER_AIRCRAFT) {
      throw new CsvError(
        'The register has over a million aircraft. Remove those that no longer fly.',
      );
    }
    yield aircraftCount;
  }
  if (aircraftCount === 0) {
    const example = problems[0] ? ` Line ${problems[0].line}: ${problems[0].reason}` : '';
    throw new CsvError(`The file has no aircraft with a registration and a type.${example}`);
  }
  const packed = yield* packer.pack(typeNames.names());
  return { packed, aircraftCount, exportedOn, leftOut, problems };
}
