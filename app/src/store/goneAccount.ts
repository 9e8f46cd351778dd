import { t } from '../i18n/t';
import { leaveGoneAccount } from './activeLogbook';
import { confirm } from './dialogStore';
import { useLogbook } from './logbookStore';
import { showError, showToast } from './toastStore';

/** Signs out of an account that no longer exists. Its entries stay unless the user erases them. */
export async function settleGoneAccount(): Promise<void> {
  const count = useLogbook.getState().entries.length;
  if (count === 0) showToast({ tone: 'info', message: t('shell.accountGoneEmpty') });
  const erase =
    count > 0 &&
    (await confirm({
      title: t('shell.accountGone'),
      message: t('shell.accountGoneDetail', { entries: t('common.entries', { count }) }),
      confirmLabel: t('shell.eraseEntries'),
      cancelLabel: t('shell.keepEntries'),
      destructive: true,
    }));
  await leaveGoneAccount({ keepEntries: !erase }).catch(showError);
}
