/** Letters and digits, with `?` for one that could not be read. At least one was read. */
export const isTypedKey = (text: string): boolean =>
  /^[A-Z0-9?]{1,10}$/.test(text) && /[^?]/.test(text);

/** A country prefix ends at the hyphen, except in these three registers, which write none. */
export const COUNTRY_PREFIX = '(?:[A-Z0-9]+-|N|JA|HL)';

/** A pattern for each typed character, which lets a spelling's separator follow it. */
export const characterPatterns = (typedKey: string): string[] =>
  [...typedKey].map((character) => `${character === '?' ? '[A-Z0-9]' : character}[-+]?`);

const SHORTEST_SERIES_KEY = 4;

/** Of keys that differ from `key` in their last two characters at most, the nearest. */
export function nearestKeys(key: string, series: readonly string[], limit: number): string[] {
  if (key.length < SHORTEST_SERIES_KEY) return [];
  const place = (other: string) => parseInt(other.slice(-2), 36);
  const distance = (other: string) => Math.abs(place(other) - place(key));
  return series
    .filter((other) => other !== key && other.length === key.length)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, limit);
}
