import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import { listLayout } from '../../components/entries/listLayout';
import Screen from '../../components/layout/Screen';
import StateCard, { type StateCardProps } from '../../components/status/StateCard';
import { FIRST_WINDOW } from '../../services/logbook/entrySearch';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { useLogbook } from '../../store/logbookStore';
import LogButton from '../logbook/LogButton';

interface Props {
  title: string;
  hint: string;
  empty: StateCardProps;
  /** Called again after every change to the logbook. */
  getEntries: () => LocalEntry[];
  card: ComponentType<{ entry: LocalEntry }>;
  /** For the header, while there are several entries. */
  actionOnAll?: (entries: LocalEntry[]) => ReactNode;
}

/** A screen that lists some of the logbook's records, a card each. */
export default function CardListScreen({
  title,
  hint,
  empty,
  getEntries,
  card: Card,
  actionOnAll,
}: Props) {
  const logbook = useLogbook();
  const entries = useMemo(
    () => (logbook.phase === 'ready' ? getEntries() : []),
    [logbook, getEntries],
  );
  const [limit, setLimit] = useState(FIRST_WINDOW);
  const shown = useMemo(() => entries.slice(0, limit), [entries, limit]);
  return (
    <Screen title={title} scroll={false} actions={entries.length > 1 && actionOnAll?.(entries)}>
      <FlashList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={listLayout.item}>
            <Card entry={item} />
          </View>
        )}
        onEndReached={() => limit < entries.length && setLimit(limit * 2)}
        onEndReachedThreshold={2}
        contentContainerStyle={listLayout.content}
        ListHeaderComponent={
          entries.length > 0 ? (
            <AppText variant="small" color="muted" style={listLayout.item}>
              {hint}
            </AppText>
          ) : null
        }
        ListEmptyComponent={<StateCard {...empty} />}
      />
      <LogButton />
    </Screen>
  );
}
