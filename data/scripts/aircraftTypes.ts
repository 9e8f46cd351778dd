import type { PackedTable } from '@spotting/core/reference/packedTable';
import { listIn, packTable, readSource } from './packTable';

export function buildAircraftTypes(): PackedTable {
  const records = readSource('aircraftTypes').map(
    ([code = '', manufacturer = '', model = '', typed, loose]) => {
      const models = [model, ...listIn(typed)];
      // Boeing's models are often written B737-800, and Airbus's as Airbus 319.
      const withMaker = models.flatMap((name) => [
        `${manufacturer} ${name}`,
        ...(manufacturer === 'Boeing' && /^7\d7/.test(name) ? [`B${name}`] : []),
        ...(manufacturer === 'Airbus' && /^A\d/.test(name) ? [`Airbus ${name.slice(1)}`] : []),
      ]);
      return {
        code,
        cells: [`${manufacturer} ${model}`, manufacturer],
        keys: [...models, ...withMaker],
        texts: listIn(loose),
      };
    },
  );
  return packTable(records, records.length);
}
