import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { RefreshControl } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { listLayout } from '../../../components/entries/listLayout';
import type { EntryFilter } from '../../../services/logbook/entryFilter';
import { FIRST_WINDOW } from '../../../services/logbook/entrySearch';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { syncNow } from '../../../store/sync/syncStore';
import { usePalette } from '../../../theme/themedStyles';
import LogbookNotices from '../LogbookNotices';
import DayHeading from './DayHeading';
import { wholeDaysOf, withDayHeadings, type DayRow } from './dayRows';
import EntryRow from './EntryRow';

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
  const [limit, setLimit] = useState(FIRST_WINDOW);
  const showMore = useCallback(() => setLimit((shown) => shown * 2), []);
  // Many a keystroke, and the end of every count, leaves these as they were.
  const days = useShallow((all: Props['found']) => wholeDaysOf(all, limit))(found);
  const rows = useMemo(() => withDayHeadings(days, limit), [days, limit]);

  const list = useRef<FlashListRef<DayRow>>(null);
  useScrollToTop(list);
  const [shownFilter, setShownFilter] = useState(filter);
  if (filter !== shownFilter) {
    setShownFilter(filter);
    setLimit(FIRST_WINDOW);
  }
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const onEndReached = found.length >= limit ? showMore : undefined;
  return (
    <Rows
      list={list}
      rows={rows}
      empty={rows.length > 0 ? null : empty}
      onEndReached={onEndReached}
    />
  );
}

interface RowsProps extends Pick<Props, 'empty'> {
  list: Ref<FlashListRef<DayRow>>;
  rows: DayRow[];
  onEndReached: (() => void) | undefined;
}

const Rows = memo(function Rows({ list, rows, empty, onEndReached }: RowsProps) {
  const navigation = useNavigation();
  const palette = usePalette();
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
      onEndReached={onEndReached}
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
});
