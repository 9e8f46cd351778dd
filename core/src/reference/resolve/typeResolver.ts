import type { Catalog } from '../catalog';
import { UNLISTED } from '../records';
import { nameAndCodes } from './resolved';

/** The types that a name may mean: one for `738`, several for `Boeing 737`, or none. */
export interface TypeCandidates {
  codes: string[];
  isGuess?: boolean;
}

const WING_TIPS = /\(?\b(?:wl|sl|winglets|sharklets)\b\)?/gi;
// Spotters write the customer's or engine's variant: 737-8AS, 777-36N(ER), A321-251NX.
const VARIANT = /(7[0-8]7|A3[0-8]\d)[- ](10(?=\d\d)|\d)[0-9A-Z]{2}(?!\d)[ (/]?(ER|LR|N(?!G))?/i;
const FREIGHTER_777 = /777-F/i;
const MAX_WORDS_DROPPED = 3;

function seriesNames(name: string): string[] {
  if (FREIGHTER_777.test(name)) return ['777F'];
  const [, family, series, suffix = ''] = VARIANT.exec(name) ?? [];
  return family ? [`${family}-${series}00${suffix}`, `${family}-${series}00`] : [];
}

export function createTypeResolver(catalog: Catalog) {
  const search = (name: string, match: 'exact' | 'words') =>
    catalog.searchAircraftTypes(name, { match }).map((type) => type.code);

  return (text: string): TypeCandidates => {
    if (text === UNLISTED) return { codes: [UNLISTED] };
    const plain = text.replace(WING_TIPS, '').trim();
    const { name, codes } = nameAndCodes(plain);
    const designator = codes.find((code) => catalog.aircraftType(code));
    if (designator) return { codes: [designator] };

    for (const exactName of [plain, ...seriesNames(plain), name]) {
      const [code] = search(exactName, 'exact');
      if (code) return { codes: [code] };
    }
    // Such as "Piper PA-28-161 Warrior II": the model number matters, the last words less so.
    const words = name.split(' ');
    for (let dropped = 0; dropped <= MAX_WORDS_DROPPED; dropped++) {
      const shorter = words.slice(0, Math.max(0, words.length - dropped)).join(' ');
      const exact = search(shorter, 'exact');
      const isSpecific = dropped === 0 || /\d/.test(shorter);
      const found = exact.length > 0 || !isSpecific ? exact.slice(0, 1) : search(shorter, 'words');
      if (found.length > 0) return { codes: found, isGuess: dropped > 0 || !/\d/.test(shorter) };
    }
    return { codes: [] };
  };
}
