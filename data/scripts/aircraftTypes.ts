import type { PackedTable } from '@spotting/core/reference/packedTable';
import { wordsOf } from '@spotting/core/reference/searchIndex';
import { listIn, packTable, readSource, type TableRecord } from './packTable';

const OTHER_LISTS = ['business', 'light', 'helicopters', 'military'];
// "PA-18" of "PA-18 Super Cub".
const DESIGNATION = /^[A-Z][A-Za-z/]*[-. ]?\d+[A-Z]*(?= [A-Z][a-z])/;

const keyOf = (name: string) => wordsOf(name).join('');
const readList = (name: string) => readSource(`aircraftTypes/${name}`);

/** Other spellings of a maker, and the letter that people put before Boeing's models. */
function withMaker(manufacturer: string, name: string): string[] {
  const names = [`${manufacturer} ${name}`];
  if (manufacturer === 'Boeing' && /^7\d7/.test(name)) names.push(`B${name}`);
  if (manufacturer === 'Airbus' && /^A\d/.test(name)) names.push(`Airbus ${name.slice(1)}`);
  if (manufacturer === 'Beechcraft') names.push(`Beech ${name}`);
  return names;
}

export function buildAircraftTypes(): PackedTable {
  const airliners = readList('airliners');
  const rows = [...airliners, ...OTHER_LISTS.flatMap(readList)];
  const taken = new Set(
    rows.flatMap(([code = '', , model = '', typed]) => [code, model, ...listIn(typed)].map(keyOf)),
  );

  const records = rows.map(([code = '', manufacturer = '', model = '', typed, loose]) => {
    const models = [model, ...listIn(typed)];
    const [designation] = DESIGNATION.exec(model) ?? [];
    if (designation && !taken.has(keyOf(designation))) {
      taken.add(keyOf(designation));
      models.push(designation);
    }
    return {
      code,
      cells: [model.startsWith(manufacturer) ? model : `${manufacturer} ${model}`, manufacturer],
      keys: [...models, ...models.flatMap((name) => withMaker(manufacturer, name))],
      texts: listIn(loose),
    } satisfies TableRecord;
  });
  return packTable(records, airliners.length);
}
