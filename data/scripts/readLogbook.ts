// Prints what an import of a file would give, as JSON.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { checkCsvSize, decodeCsv } from '@spotting/core/csv/decodeCsv';
import { createFleetIndex } from '@spotting/core/fleets/fleetIndex';
import { createEntry } from '@spotting/core/sync/edit';
import { DATE_ORDERS } from '@spotting/core/transfer/dateText';
import { readLogbook, runToEnd } from '@spotting/core/transfer/readLogbook';
import { catalog } from '../src/catalog';
import { packedStarterFleets } from '../src/starterFleets';

const USAGE = `Usage: npm run -s read-logbook -- FILE [--dates ${DATE_ORDERS.join('|')}]`;

function readFile() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { dates: { type: 'string' } },
  });
  const dateOrder = DATE_ORDERS.find((order) => order === values.dates);
  if (positionals.length !== 1 || dateOrder !== values.dates) throw new Error(USAGE);

  // npm runs scripts in the project's root, and notes where it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', ...positionals);
  checkCsvSize(statSync(path).size);
  const now = Date.now();
  const sources = { catalog, fleets: createFleetIndex(packedStarterFleets), now };
  const reading = runToEnd(readLogbook(decodeCsv(readFileSync(path)), sources, { dateOrder }));
  if (reading.notALogbook) throw new Error(reading.notALogbook);
  if (reading.dates && !reading.dates.order) {
    console.error(`The order of day and month is unclear, so choose it.\n${USAGE}`);
  }

  const author = { now: () => now, newId: randomUUID };
  return {
    entries: reading.rows.map(({ fields }) => createEntry({ id: randomUUID(), fields }, author)),
    problems: reading.problems.map(({ line, reason }) => ({ line, reason })),
  };
}

try {
  console.log(JSON.stringify(readFile(), null, 2));
} catch (error) {
  const reason = error instanceof Error ? error.message : String(error);
  console.log(JSON.stringify({ entries: [], problems: [{ line: 1, reason }] }, null, 2));
  process.exitCode = 1;
}
