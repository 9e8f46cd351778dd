import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useFocusInModal } from '../../hooks/modalFocus';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon from '../basics/Icon';
import RegistrationText from '../basics/RegistrationText';
import SearchField from '../fields/SearchField';
import Sheet, { type SheetProps } from '../overlays/Sheet';
import Touchable from '../controls/Touchable';

export interface PickerRow {
  key: string;
  title: string;
  subtitle?: string;
  /** A short code, shown at the right. */
  code?: string;
}

interface Choices<Item> {
  searchLabel: string;
  /** Best first. The empty query gives what to offer before anything is typed. */
  search: (query: string) => readonly Item[];
  describe: (item: Item) => PickerRow;
  selectedKey?: string;
  onPick: (item: Item) => void;
}

/** A searchable list in a sheet. It closes itself after a pick. */
export default function PickerSheet<Item>({
  visible,
  title,
  onClose,
  onPick,
  ...choices
}: SheetProps & Choices<Item>) {
  const pick = (item: Item) => {
    onClose();
    onPick(item);
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose} scroll={false}>
      <SearchableList {...choices} onPick={pick} />
    </Sheet>
  );
}

function SearchableList<Item>({ searchLabel, ...choices }: Choices<Item>) {
  const styles = useStyles();
  const focusOnOpening = useFocusInModal();
  const [query, setQuery] = useState('');
  // The letter shows at once, and the rows follow in slices that the next letter can interrupt.
  const listedQuery = useDeferredValue(query);
  const pickFirst = () => {
    const [first] = query.trim() ? choices.search(query) : [];
    if (first !== undefined) choices.onPick(first);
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
    </>
  );
}

type MatchesProps<Item> = Omit<Choices<Item>, 'searchLabel'> & { query: string };

function MatchList<Item>({ query, search, describe, selectedKey, onPick }: MatchesProps<Item>) {
  const styles = useStyles();
  const items = useMemo(() => search(query), [search, query]);
  const renderItem = ({ item }: { item: Item }) => {
    const { key, ...text } = describe(item);
    return (
      <Touchable onPress={() => onPick(item)} style={styles.row}>
        <RowText {...text} selected={key === selectedKey} />
      </Touchable>
    );
  };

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

type RowTextProps = Omit<PickerRow, 'key'> & { selected: boolean };

const RowText = memo(function RowText({ title, subtitle, code, selected }: RowTextProps) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.names}>
        <AppText variant="strong" color={selected ? 'accent' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {selected && <Icon name="check" size={14} color="accent" />}
      {code ? (
        <RegistrationText variant="small" color="muted">
          {code}
        </RegistrationText>
      ) : null}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  row: {
    ...row,
    gap: space.md,
    minHeight: 56,
    marginHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  names: { flex: 1 },
  empty: { padding: space.lg },
}));
