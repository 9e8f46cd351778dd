import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ShownSyncState } from '../../hooks/useSyncSummary';
import { t } from '../../i18n/t';
import { askAboutGoneAccount } from '../../store/account/goneAccount';
import { useSession } from '../../store/sessionStore';
import { retrySync, uploadPhotosNow } from '../../store/sync/syncStore';

export const WAITING_FOR_USER: readonly ShownSyncState[] = [
  'signedOut',
  'needsSignIn',
  'waitingForWifi',
  'needsPro',
  'failed',
];

/** The one thing that moves the backup on from a state that waits for the user. */
export default function SyncAction({ state }: { state: ShownSyncState }) {
  const navigation = useNavigation();
  const retry = useBusyAction(retrySync);
  const upload = useBusyAction(uploadPhotosNow);

  const signIn = async () => {
    // The entries of a gone account must find a new home before another account takes its place.
    if (useSession.getState().status === 'accountGone') await askAboutGoneAccount();
    if (useSession.getState().status !== 'accountGone') navigation.navigate('SignIn');
  };

  if (state === 'signedOut' || state === 'needsSignIn') {
    return <Button icon="sign-in-alt" label={t('common.signIn')} onPress={() => void signIn()} />;
  }
  if (state === 'waitingForWifi') {
    return <Button icon="cloud-upload-alt" label={t('sync.uploadNow')} {...upload} />;
  }
  if (state === 'needsPro') {
    return (
      <Button
        icon="crown"
        label={t('common.seePro')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return <Button icon="sync-alt" label={t('common.retry')} {...retry} />;
}
