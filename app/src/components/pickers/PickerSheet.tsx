import { memo, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { shallow } from 'zustand/shallow';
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

function SearchableList<Item>({ searchLabel, search, pinned, onPick, ...words }: Choices<Item>) {
  const styles = useStyles();
  const focusOnOpening = useFocusInModal();
  const [query, setQuery] = useState('');
  // Read at the press, so that a keystroke redraws only the rows that it changes.
  const typed = useRef(query);
  const type = useCallback((text: string) => setQuery((typed.current = text)), []);
  const pick = useCallback((item: Item) => onPick(item, typed.current), [onPick]);
  const pickFirst = () => {
    const first = query.trim() ? (search(query)[0] ?? pinned) : undefined;
    if (first !== undefined) pick(first);
  };
  return (
    <>
      <View style={styles.search}>
        <SearchField
          {...focusOnOpening}
          label={searchLabel}
          value={query}
          onChangeText={type}
          onSubmitEditing={pickFirst}
        />
      </View>
      <Matches {...words} search={search} query={query} onPick={pick} />
      {pinned !== undefined && (
        <View style={styles.pinned}>
          <Row {...words} item={pinned} onPick={pick} />
        </View>
      )}
    </>
  );
}

interface Rows<Item> extends Pick<Choices<Item>, 'describe' | 'selectedKey'> {
  onPick: (item: Item) => void;
}

type MatchesProps<Item> = Rows<Item> & Pick<Choices<Item>, 'search'> & { query: string };

/** The letter shows at once, and the rows follow in slices that the next letter can interrupt. */
function Matches<Item>(props: MatchesProps<Item>) {
  return <List {...props} query={useDeferredValue(props.query)} />;
}

function MatchList<Item>({ query, search, ...rows }: MatchesProps<Item>) {
  const styles = useStyles();
  const items = useMemo(() => search(query), [search, query]);
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <Row {...rows} item={item} />}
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

function ItemRow<Item>({ item, describe, selectedKey, onPick }: Rows<Item> & { item: Item }) {
  return <PickerRow row={describe(item)} selectedKey={selectedKey} onPress={() => onPick(item)} />;
}

const List = memo(MatchList) as typeof MatchList;
// Each search makes its items afresh.
const Row = memo(
  ItemRow,
  ({ item: last, ...lastRest }, { item, ...rest }) =>
    shallow(lastRest, rest) && shallow(rest.describe(last), rest.describe(item)),
) as typeof ItemRow;

const useStyles = themedStyles((palette) => ({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  pinned: { backgroundColor: palette.inset, borderTopWidth: 1, borderTopColor: palette.border },
  empty: { padding: space.lg },
}));
