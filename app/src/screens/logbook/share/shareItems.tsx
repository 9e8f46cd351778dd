import { dayOf } from '@spotting/core/entry/entry';
import type { MenuItem } from '../../../components/overlays/MenuSheet';
import { t } from '../../../i18n/t';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { exportCsv } from '../../../store/exportCsv';
import { showError, showToast } from '../../../store/toastStore';
import { openSheet } from '../OpenSheet';
import SharedTextSheet from './SharedTextSheet';

// Android hands at most 1 MB to the clipboard or to another app.
const MAX_TEXT_ENTRIES = 2000;

function shareAsText(entries: readonly LocalEntry[]): void {
  if (entries.length <= MAX_TEXT_ENTRIES) return openSheet(<SharedTextSheet entries={entries} />);
  showToast({ tone: 'error', message: t('share.tooLong', { limit: MAX_TEXT_ENTRIES }) });
}

function shareAsCsv(entries: readonly LocalEntry[]): Promise<void> {
  const days = new Set(
    [entries.at(-1), entries[0]].flatMap((entry) => (entry ? dayOf(entry) : [])),
  );
  return exportCsv(`spotting-log-${[...days].join('-to-')}.csv`, entries);
}

/** The ways to share a day or a selection. */
export const shareItems = (entries: readonly LocalEntry[]): MenuItem[] => [
  { icon: 'align-left', label: t('share.asText'), onPress: () => shareAsText(entries) },
  {
    icon: 'file-csv',
    label: t('share.asCsv'),
    onPress: () => void shareAsCsv(entries).catch(showError),
  },
];
