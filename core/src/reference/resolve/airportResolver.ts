import type { Catalog } from '../catalog';
import { UNLISTED, type Airport } from '../records';
import { withoutFiller, wordsOf } from '../searchIndex';
import { RETIRED_AIRPORT_CODES } from './movedCodes';
import { nameAndCodes, type Resolved } from './resolved';

const CODE = /^(?:[A-Z]{3,4}|[a-z]{3,4})$/;
const BETWEEN_PARTS = /[/,()]| [-\u2013] /;

// Words that are in the names or codes of airports, but say nothing of which one is meant.
const ANYWHERE = /^(?:farm|field|strip|home|city|town|park|base|regional|county)?$/i;

// "Heathrow T5", "Nellis AFB", "Schiphol Polderbaan".
const PART_OF_AIRPORT =
  / (?:apt|arpt|afb|ab|air ?(?:base|show)|fly-in|open day|t\d|terminal(?: \w)?|rvp|(?:rwy|runway) ?\d\d[lcr]?|\d\d[lcr]|viewing \w+|\w+baan)\.?$/i;
const CLOSED = ' (closed)';
const SHORTEST_NAME = 3;

const essence = (name: string) => withoutFiller(wordsOf(name.replace(CLOSED, ''))).join(' ');
const cityOf = ({ city }: Airport) => essence(city.split(/[,(]/)[0] ?? '');

export function createAirportResolver(catalog: Catalog) {
  function byCode(text: string): Resolved | undefined {
    const code = text.toUpperCase();
    if (code === UNLISTED || catalog.airport(code)) return { code };
    const icao =
      RETIRED_AIRPORT_CODES[code] ??
      catalog.searchAirports(code, { match: 'exact', limit: 1 })[0]?.icao;
    return icao ? { code: icao, iata: code } : undefined;
  }

  function byName(text: string): Resolved | undefined {
    const wanted = essence(text);
    if (wanted.length < SHORTEST_NAME || ANYWHERE.test(wanted)) return undefined;
    const isNamed = ({ name }: Airport) => essence(name) === wanted;
    const isInCity = (airport: Airport) => cityOf(airport) === wanted;
    // York is not New York, though Frankfurt is Frankfurt am Main.
    const isInOtherCity = (airport: Airport) => cityOf(airport).endsWith(` ${wanted}`);

    const famous = catalog
      .searchAirports(text, { match: 'words', wellKnown: true })
      .filter((airport) => !isInOtherCity(airport));
    // An island or a former name. A code in lower case is left to the caller.
    // The search goes through every airport, so a big one that has this very name saves it.
    const [known, rival] = (
      famous.some(isNamed) ? [] : catalog.searchAirports(text, { match: 'exact' })
    ).filter(({ icao, iata }) => ![icao, iata].includes(text.toUpperCase()));
    if (known) return { code: known.icao, isGuess: rival !== undefined };

    if (famous[0]) {
      const airport = famous.find(isNamed) ?? famous[0];
      // A city's name has moved to its new airport along with the code.
      const iata = isInCity(airport) ? airport.iata : undefined;
      return { code: airport.icao, iata, isGuess: famous.length > 1 && !isNamed(airport) };
    }
    // Among small fields, a shared word is not enough: "Grass strip" is nowhere in particular.
    const found = catalog.searchAirports(text, { match: 'words' });
    const alike = found.filter((airport) => isNamed(airport) || isInCity(airport));
    const [only] = found.length === 1 ? found : [];
    const airport = alike[0] ?? (only?.iata || only?.name.endsWith(CLOSED) ? only : undefined);
    // The one field that is called York may well not be the writer's York.
    return airport && { code: airport.icao, isGuess: found.length > 1 };
  }

  function byText(text: string): Resolved | undefined {
    if (ANYWHERE.test(text)) return undefined;
    // Lima is in Peru, and LIMA is in Turin.
    if (CODE.test(text)) return byCode(text) ?? (text.length > 3 ? byName(text) : undefined);
    const { name, codes } = nameAndCodes(text);
    for (const code of codes.reverse()) {
      const found = CODE.test(code) && text.includes(code) && byCode(code);
      if (found) return found;
    }
    const whole = byName(name) ?? (/^[a-z]{3,4}$/i.test(text) ? byCode(text) : undefined);
    const parts = name.split(BETWEEN_PARTS).map((part) => part.trim());
    if (whole || parts.length === 1 || codes.length > 1) return whole;

    // Such as "LHR - Myrtle Avenue" or "Manchester, UK".
    const code = parts.find((part) => /^[A-Z]{3,4}$/.test(part));
    const inPart = code ? byCode(code) : byName(parts[0] ?? '');
    return inPart && { ...inPart, isGuess: true };
  }

  return (text: string): Resolved | undefined => {
    const whole = byText(text);
    if (whole || !PART_OF_AIRPORT.test(text)) return whole;
    const airport = byText(text.replace(PART_OF_AIRPORT, ''));
    return airport && { ...airport, isGuess: true };
  };
}
