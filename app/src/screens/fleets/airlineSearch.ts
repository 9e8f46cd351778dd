import { foldText } from '@spotting/core/text/foldText';
import type { FleetAirline } from '@spotting/core/wire/fleets';
import { catalog } from '@spotting/data/catalog';

/** What people call a country, where that is not its name in the tables. */
const ALSO_KNOWN_AS: Record<string, string> = {
  'United Kingdom': 'UK GB Great Britain England',
  'United States': 'US USA United States of America',
  'United Arab Emirates': 'UAE Dubai Abu Dhabi',
  Netherlands: 'The Netherlands Holland',
  'New Zealand': 'NZ',
  'Saudi Arabia': 'KSA',
  Turkey: 'Türkiye',
};

const wordsOf = (text: string) => foldText(text).replaceAll('.', '').split(/\s+/).filter(Boolean);

/** Finds a fleet by its airline's codes, names and former names, or by its country. */
export function airlineMatcher(query: string): (airline: FleetAirline) => boolean {
  const words = wordsOf(query);
  const byOtherName = words.length > 0 ? catalog.searchAirlines(query, { wellKnown: true }) : [];
  return ({ id, iata = '', name, country }) => {
    const text = foldText(` ${id} ${iata} ${name} ${country}`);
    const countryNames = wordsOf(ALSO_KNOWN_AS[country] ?? '');
    const isFound = (word: string) =>
      text.includes(word.length > 2 ? word : ` ${word}`) || countryNames.includes(word);
    return words.every(isFound) || byOtherName.some((airline) => airline.id === id);
  };
}
