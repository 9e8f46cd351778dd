import { t } from '../i18n/t';

const MOST_NAMED = 12;

/** "a.jpg, b.jpg and 30 more". */
export function listNames(names: readonly string[]): string {
  const named = names.slice(0, MOST_NAMED).join(', ');
  const count = names.length - MOST_NAMED;
  return count > 0 ? t('photos.andMore', { names: named, count }) : named;
}

export const describeUnreadable = (names: readonly string[]): string | undefined =>
  names[0] && t('photos.unreadable', { count: names.length, names: listNames(names) });
