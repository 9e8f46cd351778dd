import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import EntryRow from '../../components/entries/EntryRow';
import LoadingState from '../../components/status/LoadingState';
import { t } from '../../i18n/t';
import type { EntryFilter } from '../../services/logbook/entrySearch';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { syncNow } from '../../store/syncStore';
import { usePalette } from '../../theme/themedStyles';
import DayHeading from './DayHeading';
import { withDayHeadings, type DayRow } from './dayRows';
import { listLayout } from '../../components/entries/listLayout';
import { useEntrySearch } from './useEntrySearch';

interface Props {
  filter: EntryFilter;
  header: ReactElement;
  empty: ReactElement;
}

const keyOf = (row: DayRow) => (typeof row === 'string' ? row : row.id);
const typeOf = (row: DayRow) => typeof row;
// FlashList would otherwise hold the old first row in place, and hide a new entry above it.
const NO_ANCHORING = { disabled: true };

export default function EntryList({ filter, header, empty }: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { found, searching, showMore } = useEntrySearch(filter);
  const rows = useMemo(() => withDayHeadings(found), [found]);

  const list = useRef<FlashListRef<DayRow>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  };

  const open = useCallback(
    (entry: LocalEntry) => navigation.navigate('EntryDetail', { entryId: entry.id }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }: { item: DayRow }) => (
      <View style={listLayout.item}>
        {typeof item === 'string' ? (
          <DayHeading day={item} />
        ) : (
          <EntryRow entry={item} onPress={open} />
        )}
      </View>
    ),
    [open],
  );

  return (
    <FlashList
      ref={list}
      testID="entry-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReached={showMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listLayout.content}
      ListHeaderComponent={header}
      ListEmptyComponent={searching ? null : empty}
      ListFooterComponent={searching ? <LoadingState label={t('logbook.searching')} /> : null}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={palette.accent}
          colors={[palette.accent]}
          progressBackgroundColor={palette.surface}
        />
      }
    />
  );
}
