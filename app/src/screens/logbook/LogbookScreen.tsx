import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import LogButton from './LogButton';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import SyncGlance from './SyncGlance';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { NO_FILTER, setFilter, useLogbookView } from '../../store/logbookViewStore';
import { row, space } from '../../theme/tokens';
import EmptyLogbook from './EmptyLogbook';
import EntryList from './EntryList';
import LogbookFilters from './LogbookFilters';
import LogbookNotices from './LogbookNotices';
import { useRefusedCount } from './useRefusedCount';

export default function LogbookScreen() {
  const navigation = useNavigation();
  const isEmpty = useLogbook(({ entries }) => entries.length === 0);
  const hasRefused = useRefusedCount() > 0;
  const isTextLarge = useIsTextLarge();
  const filter = useLogbookView((view) => view.filter);
  // A filter that has outlived its entries would hide the next ones.
  const isOutlived = isEmpty || (filter.refusedOnly && !hasRefused);
  useEffect(() => {
    if (isOutlived) setFilter(NO_FILTER);
  }, [isOutlived, filter]);

  const showRefused = () => setFilter({ ...NO_FILTER, refusedOnly: true });
  const noMatches = (
    <StateCard
      icon="search"
      tone="neutral"
      title={t('logbook.noMatches')}
      message={t('logbook.noMatchesHint')}
      action={{ label: t('logbook.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
    />
  );

  return (
    <Screen
      title={t('tabs.Logbook')}
      scroll={false}
      actions={
        <>
          {!isTextLarge && <SyncGlance />}
          <IconButton
            icon="trash-restore"
            color="muted"
            label={t('deleted.title')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </>
      }
    >
      {isTextLarge && (
        <View style={styles.glance}>
          <SyncGlance />
        </View>
      )}
      {!isEmpty && <LogbookFilters filter={filter} onChange={setFilter} />}
      <EntryList
        filter={filter}
        header={<LogbookNotices onShowRefused={filter.refusedOnly ? undefined : showRefused} />}
        empty={isEmpty ? <EmptyLogbook /> : noMatches}
      />
      {/* A filter would hide the entry that is about to be logged. */}
      <LogButton onPress={() => setFilter(NO_FILTER)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ glance: { ...row, paddingHorizontal: space.sm } });
