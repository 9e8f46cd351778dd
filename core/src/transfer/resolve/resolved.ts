import { CsvError } from '../../csv/csvError';
import { memoize } from '../../text/memoize';

/** What a name in a file stands for. A guess keeps the file's own words in the notes. */
export interface Resolved {
  code: string;
  isGuess?: boolean;
  /** The IATA code that it was named by, which may have meant something else at the time. */
  iata?: string;
}

const MAX_DIFFERENT_NAMES = 5000;
const MAX_NAME_LENGTH = 200;

/** Searches once for each different name in a file. */
export function resolver<Found>(what: string, resolve: (text: string) => Found) {
  let count = 0;
  return memoize((text) => {
    if (++count > MAX_DIFFERENT_NAMES) {
      throw new CsvError(
        `The file names more than ${MAX_DIFFERENT_NAMES} different ${what}. Split it into smaller files.`,
      );
    }
    return resolve(text.slice(0, MAX_NAME_LENGTH).replace(/\s+/g, ' '));
  });
}

/** `Ryanair (FR/RYR)` as its name and its codes. */
export function nameAndCodes(text: string): { name: string; codes: string[] } {
  const [, name = text, codes = ''] = /^(.*)\(([A-Z0-9/ ]*)\)$/i.exec(text) ?? [];
  return { name: name.trim(), codes: codes.toUpperCase().match(/[A-Z0-9]+/g) ?? [] };
}
