import SettingsRow from '../../components/layout/SettingsRow';
import { useBusyAction } from '../../hooks/useBusyAction';
import { t } from '../../i18n/t';
import { confirm } from '../../store/dialogStore';
import { deleteAccount, getIsPro, signOut, useSession } from '../../store/sessionStore';
import { useSyncStatus } from '../../store/syncStore';
import { showError, showToast } from '../../store/toastStore';
import { entriesAndPhotos } from './entriesAndPhotos';

async function askToSignOut(): Promise<void> {
  const { waitingEntries, failedEntries, waitingPhotos } = useSyncStatus.getState();
  const things = entriesAndPhotos(waitingEntries + failedEntries, waitingPhotos);
  const agreed = await confirm({
    title: t('profile.signOut.title'),
    message: things ? t('profile.signOut.unsent', { things }) : t('profile.signOut.safe'),
    confirmLabel: t('profile.signOut'),
  });
  if (!agreed) return;
  await signOut();
  showToast({ tone: 'neutral', message: t('profile.signedOut') });
}

/** Once the account is gone, `askAboutGoneAccount` offers to keep its entries. */
async function askToDelete(): Promise<void> {
  const warnings = [t('profile.delete.detail'), ...(getIsPro() ? [t('profile.delete.store')] : [])];
  const agreed = await confirm({
    title: t('profile.delete.title'),
    message: warnings.join('\n\n'),
    confirmLabel: t('profile.delete'),
    destructive: true,
  });
  if (agreed) await deleteAccount();
}

export default function AccountRows() {
  const status = useSession((session) => session.status);
  const deleting = useBusyAction(askToDelete);
  if (status === 'signedOut' || status === 'accountGone') return null;
  return (
    <>
      <SettingsRow
        icon="sign-out-alt"
        label={t('profile.signOut')}
        onPress={() => void askToSignOut().catch(showError)}
      />
      {status === 'signedIn' && (
        <SettingsRow destructive icon="user-slash" label={t('profile.delete')} {...deleting} />
      )}
    </>
  );
}
