import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import { useBusyAction } from '../../hooks/useBusyAction';
import type { ShownSyncState } from '../../hooks/useSyncSummary';
import { t } from '../../i18n/t';
import { askAboutGoneAccount } from '../../store/account/goneAccount';
import { useSession } from '../../store/sessionStore';
import { retrySync, syncNow, uploadPhotosNow } from '../../store/sync/syncStore';

/** The one thing that moves the backup on from this state. */
export default function SyncAction({ state }: { state: ShownSyncState }) {
  const navigation = useNavigation();
  const failed = state === 'failed';
  const sync = useBusyAction(failed ? retrySync : syncNow);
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
  return (
    <Button
      icon="sync-alt"
      variant={failed ? 'primary' : 'secondary'}
      label={t(failed ? 'common.retry' : 'sync.now')}
      {...sync}
    />
  );
}
