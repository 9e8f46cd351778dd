import { createRegisterPacker, type RegisterRow } from '@spotting/core/register/registerPacker';
import { runToEnd } from '@spotting/core/transfer/readLogbook';
import { writeFileSync } from 'node:fs';
import { downloadFaaRegister } from './fleets/faaRegister';
import { readSeriesFolder } from './fleets/series';
import { faaOperatorOf } from './register/faaOperators';
import { faaTypeOf } from './register/faaTypes';

const SERIES = new URL('../sources/register/series/', import.meta.url);

function write(name: string, rows: RegisterRow[]): void {
  const packer = createRegisterPacker();
  rows.forEach(packer.add);
  const table = new URL(`../tables/${name}.json`, import.meta.url);
  writeFileSync(table, `${JSON.stringify(runToEnd(packer.pack()), null, 1)}\n`);
  console.log(`${name}: ${rows.length} aircraft`);
}

const records = Object.values(downloadFaaRegister().records);
const compiled: RegisterRow[] = [];
const stated: RegisterRow[] = [];

for (const record of records) {
  const aircraftTypeCode = faaTypeOf(record);
  if (!aircraftTypeCode) continue;
  const match = faaOperatorOf(record, aircraftTypeCode);
  const row = { registrationDisplay: record.registration, aircraftTypeCode, ...match?.operator };
  (match?.bySeries ? compiled : stated).push(row);
}

// The N-number of a retired airliner is soon given to another aircraft.
const inUse = new Set(records.map(({ registration }) => registration));
for (const { airline, aircraft } of readSeriesFolder(SERIES)) {
  for (const { registration, typeCode } of aircraft) {
    if (inUse.has(registration)) continue;
    compiled.push({
      registrationDisplay: registration,
      aircraftTypeCode: typeCode,
      airlineId: airline.id,
    });
  }
}

write('seriesRegister', compiled);
write('faaRegister', stated);
