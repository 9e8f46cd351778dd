import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import StatusTag from '../../components/status/StatusTag';
import { useSyncSummary, type SyncSummary } from '../../hooks/useSyncSummary';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { formatPercent } from '../../utils/formatNumber';

function wordsOf({ state, title, progress, waitingEntries, waitingPhotos }: SyncSummary): string {
  const count = waitingEntries + waitingPhotos;
  if (state === 'syncing' && progress) {
    return `${title} ${formatPercent(progress.done, progress.total)}`;
  }
  if (state === 'waiting' && count > 0) return t('sync.glance.waiting', { count });
  if (state === 'offline' && count > 0) return t('sync.glance.offline', { count });
  return title;
}

/** The sync status in a few words, for a header. It opens Profile, which tells the rest. */
export default function SyncGlance() {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const status = wordsOf(summary);
  return (
    <Touchable
      aria-label={t('sync.glance', { status })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      style={styles.target}
    >
      <StatusTag label={status} icon={summary.icon} tone={summary.tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, paddingHorizontal: space.sm },
});
