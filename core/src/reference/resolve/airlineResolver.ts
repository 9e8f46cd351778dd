import type { Catalog } from '../catalog';
import { withoutFiller, wordsOf } from '../searchIndex';
import { nameAndCodes, type Resolved } from './resolved';

const IATA_CODE = /^(?:[A-Z][A-Z\d]|\d[A-Z])$/i;

export function createAirlineResolver(catalog: Catalog) {
  function byName(name: string): Resolved | undefined {
    const code = catalog.searchAirlines(name, { match: 'exact', limit: 1 })[0]?.id;
    if (IATA_CODE.test(name)) return { code: code ?? '', iata: name.toUpperCase() };
    if (code) return { code };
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
    return byName(text) ?? (name && name !== text ? byName(name) : undefined);
  };
}
