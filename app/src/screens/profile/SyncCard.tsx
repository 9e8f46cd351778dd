import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import IconDisc from '../../components/basics/IconDisc';
import IconButton from '../../components/controls/IconButton';
import Card from '../../components/layout/Card';
import SyncProgressBar from '../../components/status/SyncProgressBar';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useSyncSummary, type SyncSummary } from '../../hooks/useSyncSummary';
import { useTickingNow } from '../../hooks/useTickingNow';
import { t } from '../../i18n/t';
import { syncNow } from '../../store/sync/syncStore';
import { radius, row, space } from '../../theme/tokens';
import { formatAgo } from '../../utils/formatDate';
import { joinSentences } from '../../utils/joinText';
import { entriesAndPhotos } from './entriesAndPhotos';
import SyncAction, { WAITING_FOR_USER } from './SyncAction';
import TaskFailures from './TaskFailures';

function explain(summary: SyncSummary) {
  const { state, waitingEntries, waitingPhotos, missingPhotos, failedEntries, reason } = summary;
  const things = state !== 'signedOut' && entriesAndPhotos(waitingEntries, waitingPhotos);
  const hasAdvice =
    state !== 'backedUp' &&
    state !== 'failed' &&
    state !== 'syncing' &&
    state !== 'waiting' &&
    state !== 'photosMissing';
  const sentences = [
    things && t('sync.waiting', { things }),
    failedEntries > 0 && t('sync.refused', { count: failedEntries }),
    hasAdvice ? t(`sync.advice.${state}`) : reason,
    missingPhotos > 0 && t('sync.photosMissing', { count: missingPhotos }),
  ];
  return joinSentences(...sentences);
}

function SyncNow() {
  const { busy, onPress } = useBusyAction(syncNow);
  return (
    <IconButton
      icon="sync-alt"
      color="accent"
      label={t('sync.now')}
      disabled={busy}
      onPress={onPress}
    />
  );
}

function LastSynced({ at }: { at: number }) {
  const now = useTickingNow();
  return (
    <AppText variant="small" color="muted">
      {t('sync.last', { when: formatAgo(at, now) })}
    </AppText>
  );
}

export default function SyncCard() {
  const summary = useSyncSummary();
  const { state, icon, tone, title, lastSyncedAt } = summary;
  const explanation = explain(summary);
  const needsUser = WAITING_FOR_USER.includes(state);
  // Without Pro a sync only downloads, and its time would pass for that of a backup.
  const showsTime = lastSyncedAt !== undefined && state !== 'needsPro' && state !== 'standIn';
  return (
    <Card testID="sync-card" style={styles.card}>
      <View style={styles.status}>
        <IconDisc icon={icon} tone={tone} />
        <View style={styles.words}>
          <AppText variant="strong" aria-live="polite">
            {title}
          </AppText>
          {showsTime && <LastSynced at={lastSyncedAt} />}
        </View>
        {!needsUser && <SyncNow />}
      </View>
      {explanation ? (
        <AppText variant="small" color="muted">
          {explanation}
        </AppText>
      ) : null}
      <TaskFailures />
      <SyncProgressBar />
      {needsUser && <SyncAction state={state} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, borderRadius: radius.group },
  status: { ...row, gap: space.md },
  words: { flex: 1 },
});
