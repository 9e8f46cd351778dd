import { useNavigation } from '@react-navigation/native';
import SettingsRow from '../../components/layout/SettingsRow';
import { useLeftOwnerIds } from '../../hooks/useLeftOwnerIds';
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

function EmailRow() {
  const navigation = useNavigation();
  const { email, unconfirmedEmail } = useSession(({ user }) => user) ?? {};
  if (!email) return null;
  return (
    <SettingsRow
      icon="envelope"
      label={t('account.email')}
      detail={unconfirmedEmail && t('account.email.pending', { email: unconfirmedEmail })}
      onPress={() => navigation.navigate(unconfirmedEmail ? 'ConfirmEmail' : 'ChangeEmail')}
    />
  );
}

export default function AccountRows() {
  const navigation = useNavigation();
  const status = useSession((session) => session.status);
  const { data: leftOwners = [] } = useLeftOwnerIds();
  return (
    <>
      {leftOwners.length > 0 && (
        <SettingsRow
          icon="book"
          label={t('left.title')}
          onPress={() => navigation.navigate('LeftLogbooks')}
        />
      )}
      {status === 'signedIn' && <EmailRow />}
      {(status === 'signedIn' || status === 'expired') && (
        <SettingsRow
          icon="sign-out-alt"
          label={t('profile.signOut')}
          onPress={() => void askToSignOut().catch(showError)}
        />
      )}
      {status === 'signedIn' && <DeleteAccountRow />}
    </>
  );
}
