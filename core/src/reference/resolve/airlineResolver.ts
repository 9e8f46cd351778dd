import type { Catalog } from '../catalog';
import { everydayName } from '../everydayName';
import { withoutFiller, wordsOf } from '../searchIndex';
import { nameAndCodes, type Resolved } from './resolved';

const IATA_CODE = /^(?:[A-Z][A-Z\d]|\d[A-Z])$/i;
// "United States - US Air Force".
const COUNTRY_OF_FORCE = /^.* - (?=.*(?:force|navy|army|corps))/i;
const NOBODY =
  /^\(?(?:privat[eo]?|priv[eé]e?|pvt|privately(?: owned)?|private (?:owner|operator|individual)|no airline|none|untitled)\)?$/i;

/** Whether the words say that no airline flies the aircraft. */
export const meansNoAirline = (text: string): boolean => NOBODY.test(text.trim());

export function createAirlineResolver(catalog: Catalog) {
  /** "Fly" is more likely a word than the code of the little-known airline FLY. */
  const isWordLikeCode = (name: string, code: string) =>
    name !== code &&
    name.toUpperCase() === code &&
    catalog.searchAirlines(code, { match: 'exact', wellKnown: true }).length === 0;

  function byName(name: string): Resolved | undefined {
    if (meansNoAirline(name)) return undefined;
    const code = catalog.searchAirlines(name, { match: 'exact', limit: 1 })[0]?.id;
    if (IATA_CODE.test(name)) return { code: code ?? '', iata: name.toUpperCase() };
    if (code && !isWordLikeCode(name, code)) return { code };
    if (catalog.searchNamedOperators(name, { match: 'exact' }).length > 0) return undefined;
    if (code) return { code, isGuess: true };
    // "Brussels" will do for Brussels Airlines, but "Air Force" is nobody's in particular.
    const wanted = withoutFiller(wordsOf(name)).join(' ');
    const alike = catalog
      .searchAirlines(name, { match: 'words' })
      .filter((airline) => withoutFiller(wordsOf(airline.name)).join(' ') === wanted);
    return alike[0] && { code: alike[0].id, isGuess: alike.length > 1 };
  }

  return (text: string): Resolved | undefined => {
    const { name, codes } = nameAndCodes(text);
    const coded = catalog.airline(codes.at(-1) ?? '');
    if (coded) {
      // The code may since have gone to another airline, so something else has to agree.
      const [firstWord] = wordsOf(name).filter((word) => word !== 'air');
      const agrees =
        !firstWord || codes.includes(coded.iata ?? '') || wordsOf(coded.name).includes(firstWord);
      if (agrees) return { code: coded.id };
    }
    for (const spelling of new Set([
      text,
      name,
      everydayName(name),
      name.replace(COUNTRY_OF_FORCE, ''),
    ])) {
      const found = spelling && byName(spelling);
      if (found) return found;
    }
    return undefined;
  };
}
