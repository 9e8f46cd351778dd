import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { listLayout } from '../../components/entries/listLayout';
import Notice from '../../components/status/Notice';
import StoppedBatch from '../../components/status/StoppedBatch';
import SyncProgressBar from '../../components/status/SyncProgressBar';
import { t } from '../../i18n/t';
import { NO_FILTER, setFilter, useLogbookView } from '../../store/logbookViewStore';
import { useSyncStatus } from '../../store/sync/syncStore';
import FreeAllowance from './FreeAllowance';
import { useRefusedCount } from './useRefusedCount';

/** What needs the user's hand. */
export default function LogbookNotices() {
  const navigation = useNavigation();
  const conflicts = useSyncStatus((status) => status.conflicts);
  const refused = useRefusedCount();
  const areRefusedShown = useLogbookView(({ filter }) => filter.refusedOnly);
  const showRefused = () => setFilter({ ...NO_FILTER, refusedOnly: true });
  return (
    <View>
      <SyncProgressBar style={listLayout.notice} />
      <StoppedBatch style={listLayout.notice} />
      {conflicts > 0 && (
        <Notice
          tone="accent"
          icon="code-branch"
          message={t('logbook.conflicts', { count: conflicts })}
          action={{
            label: t('logbook.reviewConflicts'),
            onPress: () => navigation.navigate('Conflicts'),
          }}
          style={listLayout.notice}
        />
      )}
      {refused > 0 && !areRefusedShown && (
        <Notice
          tone="error"
          message={t('logbook.refused', { count: refused })}
          action={{ label: t('logbook.showRefused'), onPress: showRefused }}
          style={listLayout.notice}
        />
      )}
      <FreeAllowance />
    </View>
  );
}
