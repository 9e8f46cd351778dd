import { t } from '../i18n/t';

/** "a, b and c", of the items that are there. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly (string | false | undefined)[]): string {
  const rest = items.filter((item): item is string => Boolean(item));
  const second = rest.pop() ?? '';
  return rest.length > 0 ? t('sync.both', { first: rest.join(', '), second }) : second;
}
