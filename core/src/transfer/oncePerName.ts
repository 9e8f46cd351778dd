import { CsvError } from '../csv/csvError';
import { memoize } from '../text/memoize';

const MAX_DIFFERENT_NAMES = 5000;
const MAX_NAME_LENGTH = 200;

/** Searches once for each different name in a file. */
export function oncePerName<Found>(what: string, resolve: (text: string) => Found) {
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
