// Prints what an import of a table or a plain list would give, as JSON.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { checkCsvSize, decodeCsv } from '@spotting/core/csv/decodeCsv';
import { createAirportResolver } from '@spotting/core/reference/resolve/airportResolver';
import { readRegisterFile } from '@spotting/core/register/readRegisterFile';
import { checkRegisterSize } from '@spotting/core/register/registerBytes';
import { createEntry } from '@spotting/core/sync/edit';
import { DATE_ORDERS, readDate } from '@spotting/core/transfer/dateText';
import { readLogbook, runToEnd } from '@spotting/core/transfer/readLogbook';
import { builtInLookup } from '../src/builtInLookup';
import { catalog } from '../src/catalog';

const USAGE = `Usage: npm run -s read-logbook -- FILE [--date YYYY-MM-DD] [--airport CODE] [--register FILE] [--dates ${DATE_ORDERS.join('|')}]`;
const TEXT = { type: 'string' } as const;

function bytesOf(name: string, checkSize: (byteCount: number) => void): Uint8Array {
  // npm runs scripts in the project's root, and notes where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', name);
  checkSize(statSync(path).size);
  return readFileSync(path);
}

function readArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { date: TEXT, airport: TEXT, register: TEXT, dates: TEXT },
  });
  const { date, airport, register, dates } = values;
  const [file, ...extra] = positionals;
  const dateOrder = DATE_ORDERS.find((order) => order === dates);
  if (!file || extra.length > 0 || dateOrder !== dates) throw new Error(USAGE);
  if (date !== undefined && readDate(date, Infinity) !== date) {
    throw new Error(`--date ${date} is not a real date. Write it like 2024-05-14.`);
  }
  const place = airport === undefined ? undefined : createAirportResolver(catalog)(airport);
  if (airport !== undefined && (!place || place.isGuess)) {
    throw new Error(
      `--airport ${airport} is not a known ICAO or IATA code. ZZZZ is an unlisted place.`,
    );
  }
  return { file, register, choices: { date, dateOrder, airportIcao: place?.code } };
}

function readFile() {
  const { file, register, choices } = readArguments();
  const text = decodeCsv(bytesOf(file, checkCsvSize));
  const loaded =
    register && runToEnd(readRegisterFile(bytesOf(register, checkRegisterSize), catalog));
  const now = Date.now();
  const sources = { catalog, aircraft: builtInLookup(loaded ? loaded.packed : undefined), now };
  const { rows, problems, titles, layout, dates } = runToEnd(readLogbook(text, sources, choices));
  if (dates && !dates.order) {
    console.error(`The order of day and month is unclear, so choose it.\n${USAGE}`);
  }

  const author = { now: () => now, newId: randomUUID };
  return {
    entries: rows.map(({ fields }) => createEntry({ id: randomUUID(), fields }, author)),
    problems: problems.map(({ line, row, reason }) => ({
      line,
      reason,
      ...(row !== line && { row }),
    })),
    guesses: rows.flatMap(({ guesses }, entry) => guesses.map((guess) => ({ entry, ...guess }))),
    titleLines: titles.map(({ line }) => line),
    columnsLeftOut: (layout?.otherColumns ?? [])
      .filter(({ use }) => use !== 'notes')
      .map(({ column }) => layout?.headings[column]),
  };
}

try {
  console.log(JSON.stringify(readFile(), null, 2));
} catch (error) {
  const reason = error instanceof Error ? error.message : String(error);
  console.log(JSON.stringify({ entries: [], problems: [{ line: 1, reason }] }, null, 2));
  process.exitCode = 1;
}
