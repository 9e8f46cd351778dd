import { Platform } from 'react-native';
import { t } from '../i18n/t';
import type { Connection } from './connection';

/** A phone build with no address would look offline for ever, and a release must not use cleartext. */
export function checkServerAddress({ baseUrl, adapter }: Connection): void {
  if (Platform.OS === 'web' || adapter) return;
  const usable = __DEV__ ? /^https?:\/\/./i : /^https:\/\/./i;
  if (!usable.test(baseUrl)) throw new Error(t('shell.noServer'));
}
