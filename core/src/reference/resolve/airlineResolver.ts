import type { Catalog } from '../catalog';
import { everydayName } from '../everydayName';
import { withoutFiller, wordsOf } from '../searchIndex';
import { nameAndCodes, type Resolved } from './resolved';

const IATA_CODE = /^(?:[A-Z][A-Z\d]|\d[A-Z])$/i;
// "United States - US Air Force".
const COUNTRY_AND_FORCE = /^(.*) - (.*(?:force|navy|army|corps).*)$/i;
const SHORT_FORMS: [RegExp, string][] = [
  [/\bA\/L$/i, 'Airlines'],
  [/\bA\/W$/i, 'Airways'],
  [/(?<=\w )AF$/, 'Air Force'],
  [/^R\. ?/, 'Royal '],
  [/\.com$/i, ''],
];
// "Titan opf BA", "American Eagle (Envoy)", "British Airways - Oneworld".
const BETWEEN_OPERATORS =
  /[/();]| [-\u2013] |\b(?:op(?:erat(?:ed|ing)|\.)? ?(?:for|by|f|b)|l[st]f|for)\b/i;
const SHORTEST_PART = 3;
const NOBODY =
  /^\(?(?:privat[eo]?|priv[eé]e?|pvt|privately(?: owned)?|private (?:owner|operator|individual)|no airline|none|untitled)\)?$/i;

/** Whether the words say that no airline flies the aircraft. */
export const meansNoAirline = (text: string): boolean => NOBODY.test(text.trim());

export function createAirlineResolver(catalog: Catalog) {
  const wellKnown = (name: string) =>
    catalog.searchAirlines(name, { match: 'exact', wellKnown: true, limit: 1 })[0];

  /** "Fly" is more likely a word than the code of the little-known airline FLY. */
  const isWordLikeCode = (name: string, code: string) =>
    name !== code && name.toUpperCase() === code && !wellKnown(code);

  function byName(name: string): Resolved | undefined {
    if (meansNoAirline(name)) return undefined;
    const code = catalog.searchAirlines(name, { match: 'exact', limit: 1 })[0]?.id;
    if (IATA_CODE.test(name)) return { code: code ?? '', iata: name.toUpperCase() };
    if (code && !isWordLikeCode(name, code)) return { code };
    if (catalog.searchNamedOperators(name, { match: 'exact' }).length > 0) return undefined;
    if (code) return { code, isGuess: true };
    const [, parent] = /^(.+) (?:cargo|freight)$/i.exec(name) ?? [];
    const parentCode = parent && wellKnown(parent)?.id;
    if (parentCode) return { code: parentCode };
    // "Brussels" will do for Brussels Airlines, but "Air Force" is nobody's in particular.
    const wanted = withoutFiller(wordsOf(name)).join(' ');
    const alike = catalog
      .searchAirlines(name, { match: 'words' })
      .filter((airline) => withoutFiller(wordsOf(airline.name)).join(' ') === wanted);
    return alike[0] && { code: alike[0].id, isGuess: alike.length > 1 };
  }

  /** The code may since have gone to another airline, so something else has to agree. */
  function byCodes(name: string, codes: string[]): Resolved | undefined {
    const [firstWord] = wordsOf(name).filter((word) => word !== 'air');
    const coded = codes
      .flatMap((code) => catalog.airline(code) ?? [])
      .find(
        (airline) =>
          !firstWord ||
          codes.includes(airline.iata ?? '') ||
          wordsOf(airline.name).includes(firstWord),
      );
    return coded && { code: coded.id };
  }

  /** Many countries have a Royal Air Force. */
  function byCountryAndForce(name: string): Resolved | undefined {
    const [, country, force] = COUNTRY_AND_FORCE.exec(name) ?? [];
    if (!country || !force) return undefined;
    const found = byName(force);
    const isOfCountry = catalog.airline(found?.code ?? '')?.country === country;
    if (isOfCountry) return found;
    return byName(`${country} ${force.replace(/^Royal /i, '')}`);
  }

  /** A big airline with "Air" added or left out, or with its own country after it. */
  function byLikeness(name: string): string | undefined {
    const [, stem = '', last = ''] = /^(.{4,}) (\S+)$/.exec(name) ?? [];
    const shorter = stem ? wellKnown(stem) : undefined;
    const fits = /^air$/i.test(last) || last.replace(/^UK$/, 'United Kingdom') === shorter?.country;
    return ((fits ? shorter : undefined) ?? wellKnown(`${name} Air`))?.id;
  }

  function byPart(text: string): string | undefined {
    const parts = text.split(BETWEEN_OPERATORS).map((part) => part.trim());
    if (parts.length === 1 || COUNTRY_AND_FORCE.test(text)) return undefined;
    // A later name is the operator only after a brand. Otherwise it is a customer or a livery.
    const [first = '', second = ''] = parts.filter(Boolean);
    const isBrand = catalog.searchNamedOperators(first, { match: 'exact' }).length > 0;
    const part = isBrand ? second : first;
    return (part.length > SHORTEST_PART ? byName(part)?.code : wellKnown(part)?.id) || undefined;
  }

  return (text: string): Resolved | undefined => {
    const { name, codes } = nameAndCodes(text);
    const coded = byCodes(name, codes.reverse());
    if (coded) return coded;
    const inFull = SHORT_FORMS.reduce((full, [short, long]) => full.replace(short, long), name);
    for (const spelling of new Set([text, name, everydayName(name), inFull])) {
      const found = spelling && byName(spelling);
      if (found) return found;
    }
    const force = byCountryAndForce(name);
    if (force) return force;
    const isNamedOperator = catalog.searchNamedOperators(text, { match: 'exact' }).length > 0;
    if (isNamedOperator || meansNoAirline(name)) return undefined;
    const code = byLikeness(name) ?? byPart(text);
    return code ? { code, isGuess: true } : undefined;
  };
}
