import { catalog } from '@spotting/data/catalog';

/** The source's spellings, as the table of types has them. */
const RESPELLINGS: [RegExp, string][] = [
  [/\(.*?\)|passenger/gi, ''],
  [/787-(8|9|10)00\b/, '787-$1'],
  [/reg jet/i, 'CRJ'],
  [/^(canadair|bombardier|de havilland( canada)?) /i, ''],
];

/** The ICAO designator of a model such as "Airbus A320 NEO". A family, such as "Boeing 737", has none. */
export function typeOfModel(model: string): string | undefined {
  const respelled = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), model);
  // "777-200 / 200ER" gives two names for one type.
  for (const name of [model, ...respelled.split('/')]) {
    const types = catalog.searchAircraftTypes(name, { match: 'exact', limit: 2 });
    if (types.length === 1) return types[0]?.code;
  }
  return undefined;
}
