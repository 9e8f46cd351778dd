import type { Catalog, SearchOptions } from '../catalog';
import { UNLISTED } from '../records';
import { wordsOf } from '../searchIndex';
import { nameAndCodes } from './resolved';

/** The types that a name may mean: one for `738`, several for `Boeing 737`, or none. */
export interface TypeCandidates {
  codes: string[];
  isGuess?: boolean;
}

const WING_TIPS = /\(?\b(?:wl|sl|winglets|sharklets)\b\)?/gi;
const IN_BRACKETS = /\(.*?\)/g;
// Spotters write the customer's or engine's variant: 737-8AS, 777-36N(ER), A321-251NX.
const BOEING = /(7[0-8]7)[- ](\d)[0-9A-Z]{2}(?!\d)[ (/F]*(ER|LR)?/i;
const AIRBUS = /(?:\bA|Airbus )[- ]?(3[0-8]\d|220)([BCF][24])?[- ](10|\d)\d\d(?!\d) ?(N)?/i;
const DASH_8 = /(?:DHC|Dash)[- ]?8[- ]Q?([1-4])\d\d/i;
const FREIGHTER_777 = /777-F/i;
const VARIANT = new RegExp(
  `\\S*(?:${[BOEING, AIRBUS, DASH_8].map(({ source }) => source).join('|')}|777-F)(?:(?<! )\\S*)?`,
  'i',
);
const CESSNA = /^Ce\.? ?(?=[A-Z]?\d)/i;
// The British mark after a name: Hawk T1A, Wildcat AH.1.
const MARK = /(?<=[a-z]{3}) (?:[A-Z]{1,3}\.?|Mk\.? ?)\d{1,2}[A-Z]?$/;

/** The names of the series that a variant belongs to, the most exact first. */
function seriesNames(name: string): string[] {
  if (FREIGHTER_777.test(name)) return ['777F'];
  const [, boeing, series, range = ''] = BOEING.exec(name) ?? [];
  if (boeing) return [`${boeing}-${series}00${range}`, `${boeing}-${series}00`];
  const [, airbus, mark = '', hundreds, neo = ''] = AIRBUS.exec(name) ?? [];
  if (airbus) {
    const model = `A${airbus}-${hundreds}00`;
    return [neo && `A${airbus}neo`, model, `A${airbus}${mark}`];
  }
  const [, dash8] = DASH_8.exec(name) ?? [];
  return dash8 ? [`Dash 8-${dash8}00`] : [];
}

export function createTypeResolver(catalog: Catalog) {
  const search = (name: string, match: SearchOptions['match']) =>
    catalog.searchAircraftTypes(name, { match }).map((type) => type.code);

  function byExactName(name: string): TypeCandidates | undefined {
    if (catalog.aircraftType(name.toUpperCase())) return { codes: [name.toUpperCase()] };
    // A name that types share, such as "A300", most likely means the commonest.
    const [code, rival] = search(name, 'exact');
    return code ? { codes: [code], isGuess: rival !== undefined } : undefined;
  }

  /** Whether words beside a variant, as in `747-436 stored`, say something that the type does not. */
  function saysMore(text: string, [code = '']: string[]): boolean {
    const line = catalog.searchLine.aircraftType(code) ?? '';
    return wordsOf(text.replace(VARIANT, ' ')).some(
      (word) => word.length > 3 && !line.includes(` ${word} `),
    );
  }

  return (text: string): TypeCandidates => {
    if (text === UNLISTED) return { codes: [UNLISTED] };
    const plain = text.replace(WING_TIPS, '').replace(CESSNA, 'Cessna ').trim();
    const designator = nameAndCodes(plain).codes.find((code) => catalog.aircraftType(code));
    if (designator) return { codes: [designator] };

    const name = plain.replace(IN_BRACKETS, '').trim();
    const series = seriesNames(plain);
    for (const exactName of new Set([plain, ...series, name])) {
      const found = byExactName(exactName);
      if (!found) continue;
      const isPartial = series.includes(exactName) && saysMore(name, found.codes);
      return isPartial ? { ...found, isGuess: true } : found;
    }
    const alike = search(name, 'words');
    const unmarked = alike.length === 0 && MARK.test(name) && byExactName(name.replace(MARK, ''));
    if (unmarked && !unmarked.isGuess) return { ...unmarked, isGuess: true };
    const [closest] = alike.length === 1 ? [] : search(plain, 'within');
    if (closest && (alike.length === 0 || alike.includes(closest))) {
      return { codes: [closest], isGuess: true };
    }
    return { codes: alike, isGuess: alike.length > 0 && !/\d/.test(name) };
  };
}
