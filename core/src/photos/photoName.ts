import { dayOf, type Entry } from '../entry/entry';
import { PRINT_LENGTH, printOf } from './photoId';

const PRINT_IN_NAME = new RegExp(`_([0-9a-f]{${PRINT_LENGTH}})\\.jpg$`, 'i');

/**
 * What a photo is called outside the app: `2024-05-14_G-XLEA_1_3fa9c1d2e4b7.jpg`. Its print keeps
 * the name unique, and lets an import tell that the logbook has the picture already.
 */
export function photoNameOf(
  entry: Pick<Entry, 'observedAt' | 'registrationRaw' | 'photoIds'>,
  photoId: string,
): string {
  const words =
    entry.registrationRaw
      .normalize('NFKC')
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? [];
  const number = entry.photoIds.indexOf(photoId) + 1;
  return `${dayOf(entry)}_${words.join('-')}_${number}_${printOf(photoId)}.jpg`;
}

export const printInName = (name: string): string | undefined =>
  PRINT_IN_NAME.exec(name)?.[1]?.toLowerCase();
