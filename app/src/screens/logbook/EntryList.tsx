import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { listLayout } from '../../components/entries/listLayout';
import type { EntryFilter } from '../../services/logbook/entryFilter';
import { FIRST_WINDOW } from '../../services/logbook/entrySearch';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { syncNow } from '../../store/syncStore';
import { usePalette } from '../../theme/themedStyles';
import DayHeading from './DayHeading';
import { withDayHeadings, type DayRow } from './dayRows';
import EntryRow from './EntryRow';
import LogbookNotices from './LogbookNotices';

interface Props {
  found: readonly LocalEntry[];
  /** A new filter starts again from the top. */
  filter: EntryFilter;
  empty: ReactElement | null;
}

const keyOf = (row: DayRow) => ('day' in row ? row.day : row.entry.id);
const typeOf = (row: DayRow) => ('day' in row ? 'day' : 'entry');
// FlashList would otherwise hold the old first row in place, and hide a new entry above it.
const NO_ANCHORING = { disabled: true };

/** The list is handed more of `found` as it nears its end, so it never holds the whole logbook. */
export default function EntryList({ found, filter, empty }: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const [grown, setGrown] = useState({ filter, limit: FIRST_WINDOW });
  const limit = grown.filter === filter ? grown.limit : FIRST_WINDOW;
  const rows = useMemo(() => withDayHeadings(found, limit), [found, limit]);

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
    ({ item }: { item: DayRow }) =>
      'day' in item ? <DayHeading {...item} /> : <EntryRow {...item} onOpen={open} />,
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
      onEndReached={() => found.length >= limit && setGrown({ filter, limit: limit * 2 })}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listLayout.content}
      ListHeaderComponent={LogbookNotices}
      ListEmptyComponent={empty}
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
