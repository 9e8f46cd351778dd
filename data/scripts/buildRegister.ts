import { createRegisterPacker, type RegisterRow } from '@spotting/core/register/registerPacker';
import { runToEnd } from '@spotting/core/transfer/readLogbook';
import { writeFileSync } from 'node:fs';
import { downloadFaaRegister } from './fleets/faaRegister';
import { readSeriesFolder } from './fleets/series';
import { owningOperator, seriesOperator } from './register/faaOperators';
import { faaTypeOf } from './register/faaTypes';

const SERIES = new URL('../sources/register/series/', import.meta.url);

function write(name: string, rows: RegisterRow[]): void {
  const packer = createRegisterPacker();
  rows.forEach(packer.add);
  const table = new URL(`../tables/${name}.json`, import.meta.url);
  writeFileSync(table, `${JSON.stringify(runToEnd(packer.pack()), null, 1)}\n`);
  console.log(`${name}: ${rows.length} aircraft`);
}

const compiled: RegisterRow[] = readSeriesFolder(SERIES).flatMap(({ airline, aircraft }) =>
  aircraft.map(({ registration, typeCode }) => ({
    registrationDisplay: registration,
    aircraftTypeCode: typeCode,
    airlineId: airline.id,
  })),
);
const stated: RegisterRow[] = [];

for (const record of Object.values(downloadFaaRegister().records)) {
  const aircraftTypeCode = faaTypeOf(record);
  if (!aircraftTypeCode) continue;
  const aircraft = { registrationDisplay: record.registration, aircraftTypeCode };
  const owning = owningOperator(record.operator ?? '', aircraftTypeCode);
  const bySeries = !owning && seriesOperator(record.registration, aircraftTypeCode);
  if (bySeries) compiled.push({ ...aircraft, ...bySeries });
  else stated.push({ ...aircraft, ...owning });
}

write('seriesRegister', compiled);
write('faaRegister', stated);
