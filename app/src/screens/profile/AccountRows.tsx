import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { confirm } from '../../store/dialogStore';
import { signOut, useSession } from '../../store/sessionStore';
import { useSyncStatus } from '../../store/sync/syncStore';
import { showError, showToast } from '../../store/toastStore';
import DeleteAccountRow from './DeleteAccountRow';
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

export default function AccountRows() {
  const status = useSession((session) => session.status);
  return (
    <>
      {(status === 'signedIn' || status === 'expired') && (
        <SettingsRow
          icon="sign-out-alt"
          label={t('profile.signOut')}
          chevron={false}
          onPress={() => void askToSignOut().catch(showError)}
        />
      )}
      {status === 'signedIn' && <DeleteAccountRow />}
    </>
  );
}
