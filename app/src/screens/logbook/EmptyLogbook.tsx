import { useNavigation } from '@react-navigation/native';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import StateCard from '../../components/StateCard';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { syncNow, useSyncStatus } from '../../store/syncStore';

/** A logbook is called empty only once its backup, if it has one, has been read. */
export default function EmptyLogbook() {
  const navigation = useNavigation();
  const isOpen = useLogbook(({ phase }) => phase === 'ready');
  const { state, lastSyncedAt, progress, reason, running } = useSyncStatus();

  if (!isOpen) return <LoadingState />;
  if (state === 'signedOut' || (lastSyncedAt !== undefined && progress?.task !== 'restore')) {
    return <StateCard icon="plane-departure" title={t('logbook.empty')} />;
  }
  if (state === 'needsSignIn') {
    return (
      <StateCard
        icon="user-lock"
        title={t('logbook.restore.needsSignIn')}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (running) return <LoadingState label={t('logbook.restore.running')} />;
  return (
    <ErrorState
      offline={state !== 'failed'}
      title={t(state === 'failed' ? 'logbook.restore.failed' : 'logbook.restore.offline')}
      message={reason ?? t('logbook.restore.offlineHint')}
      onRetry={() => void syncNow()}
    />
  );
}
