import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/Notice';
import { t } from '../../i18n/t';
import { useSyncStatus } from '../../store/syncStore';
import { space } from '../../theme/tokens';

/** What needs the user's hand. `onShowRefused` is left out while those entries are on show. */
export default function LogbookNotices({ onShowRefused }: { onShowRefused?: () => void }) {
  const navigation = useNavigation();
  const conflicts = useSyncStatus((status) => status.conflicts);
  const refused = useSyncStatus((status) => status.failedEntries);
  return (
    <View>
      {conflicts > 0 && (
        <Notice
          tone="accent"
          icon="code-branch"
          message={t('logbook.conflicts', { count: conflicts })}
          action={{
            label: t('logbook.reviewConflicts'),
            onPress: () => navigation.navigate('Conflicts'),
          }}
          style={styles.notice}
        />
      )}
      {refused > 0 && onShowRefused && (
        <Notice
          tone="error"
          message={t('logbook.refused', { count: refused })}
          action={{ label: t('logbook.showRefused'), onPress: onShowRefused }}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
