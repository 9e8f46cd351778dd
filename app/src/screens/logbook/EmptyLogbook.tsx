import { useNavigation } from '@react-navigation/native';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import StateCard from '../../components/status/StateCard';
import { useIsBackupUnread } from '../../hooks/useIsBackupUnread';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { syncNow, useSyncStatus } from '../../store/sync/syncStore';

/** A logbook is called empty only once its backup, if it has one, has been read. */
export default function EmptyLogbook() {
  const navigation = useNavigation();
  const isOpen = useLogbook(({ phase }) => phase === 'ready');
  const { state, reason, running } = useSyncStatus();
  const isBackupUnread = useIsBackupUnread();

  if (!isOpen) return <LoadingState />;
  if (!isBackupUnread) {
    const onPress = () => navigation.navigate('Import');
    return (
      <StateCard
        icon="plane-departure"
        title={t('logbook.empty')}
        action={{ label: t('import.title'), icon: 'file-import', variant: 'secondary', onPress }}
      />
    );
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
