import { t } from '../../i18n/t';

/** "3 entries and 1 photo", or undefined when there are none. */
export function entriesAndPhotos(entries: number, photos: number): string | undefined {
  const first = entries > 0 ? t('common.entries', { count: entries }) : undefined;
  const second = photos > 0 ? t('common.photos', { count: photos }) : undefined;
  return first && second ? t('sync.both', { first, second }) : (first ?? second);
}
