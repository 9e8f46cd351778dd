import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useFocusInModal } from '../../hooks/modalFocus';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import SearchField from '../fields/SearchField';
import Sheet, { type SheetProps } from '../overlays/Sheet';
import PickerRow, { type RowWords } from './PickerRow';

interface Choices<Item> {
  searchLabel: string;
  /** Best first. The empty query gives what to offer before anything is typed. */
  search: (query: string) => readonly Item[];
  describe: (item: Item) => RowWords;
  selectedKey?: string;
  /** Stays in view under the list, and is what the return key takes when nothing matches. */
  pinned?: Item;
  onPick: (item: Item, query: string) => void;
}

/** A searchable list in a sheet. It closes itself after a pick. */
export default function PickerSheet<Item>({
  visible,
  title,
  onClose,
  onPick,
  ...choices
}: SheetProps & Choices<Item>) {
  const pick = (item: Item, query: string) => {
    onClose();
    onPick(item, query);
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose} scroll={false}>
      <SearchableList {...choices} onPick={pick} />
    </Sheet>
  );
}

function SearchableList<Item>({ searchLabel, pinned, ...choices }: Choices<Item>) {
  const styles = useStyles();
  const focusOnOpening = useFocusInModal();
  const [query, setQuery] = useState('');
  // The letter shows at once, and the rows follow in slices that the next letter can interrupt.
  const listedQuery = useDeferredValue(query);
  const pickFirst = () => {
    const first = query.trim() ? (choices.search(query)[0] ?? pinned) : undefined;
    if (first !== undefined) choices.onPick(first, query);
  };
  return (
    <>
      <View style={styles.search}>
        <SearchField
          {...focusOnOpening}
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={pickFirst}
        />
      </View>
      <Matches {...choices} query={listedQuery} />
      {pinned !== undefined && (
        <View style={styles.pinned}>
          <PickerRow
            row={choices.describe(pinned)}
            selectedKey={choices.selectedKey}
            onPress={() => choices.onPick(pinned, query)}
          />
        </View>
      )}
    </>
  );
}

type MatchesProps<Item> = Omit<Choices<Item>, 'searchLabel' | 'pinned'> & { query: string };

function MatchList<Item>({ query, search, describe, selectedKey, onPick }: MatchesProps<Item>) {
  const styles = useStyles();
  const items = useMemo(() => search(query), [search, query]);
  const renderItem = ({ item }: { item: Item }) => (
    <PickerRow row={describe(item)} selectedKey={selectedKey} onPress={() => onPick(item, query)} />
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      // By place, so that a keystroke changes the rows' text and does not build new ones.
      keyExtractor={(_, place) => String(place)}
      initialNumToRender={12}
      windowSize={1.5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        query.trim() ? (
          <AppText color="muted" center style={styles.empty}>
            {t('common.noMatches', { query })}
          </AppText>
        ) : null
      }
    />
  );
}

const Matches = memo(MatchList) as typeof MatchList;

const useStyles = themedStyles((palette) => ({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  pinned: { backgroundColor: palette.inset, borderTopWidth: 1, borderTopColor: palette.border },
  empty: { padding: space.lg },
}));
