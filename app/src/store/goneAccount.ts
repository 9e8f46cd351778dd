import { t } from '../i18n/t';
import { leaveGoneAccount } from './activeLogbook';
import { choose, confirm } from './dialogStore';
import { useLogbook } from './logbookStore';
import { showError, showToast } from './toastStore';

/** The question may come unasked, under a moving finger, and this is the only copy: so ask twice. */
async function wantsToErase(count: number): Promise<boolean> {
  const entries = t('common.entries', { count });
  const choice = await choose({
    title: t('shell.accountGone'),
    message: t('shell.accountGoneDetail', { entries }),
    choices: [
      { value: 'keep', label: t('shell.keepEntries') },
      { value: 'erase', label: t('shell.erase'), destructive: true },
    ],
    cancelLabel: null,
  });
  if (choice !== 'erase') return false;
  return confirm({
    title: t('shell.eraseTitle', { entries }),
    message: t('shell.eraseDetail'),
    confirmLabel: t('shell.eraseEntries'),
    cancelLabel: t('shell.keepEntries'),
    destructive: true,
  });
}

/** Signs out of an account that no longer exists. Its entries stay unless the user erases them. */
export async function askAboutGoneAccount(): Promise<void> {
  const count = useLogbook.getState().entries.length;
  if (count === 0) showToast({ tone: 'info', message: t('shell.accountGoneEmpty') });
  const erase = count > 0 && (await wantsToErase(count));
  await leaveGoneAccount({ keepEntries: !erase }).catch(showError);
}
