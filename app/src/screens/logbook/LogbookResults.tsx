import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import PhotoWall from '../../components/photos/PhotoWall';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { isFiltered, type EntryFilter } from '../../services/logbook/entryFilter';
import { useLogbook } from '../../store/logbookStore';
import {
  NO_FILTER,
  resetLogbookView,
  setFilter,
  useLogbookView,
} from '../../store/logbookViewStore';
import { toggleSelected, useIsSelecting } from '../../store/selectionStore';
import { row, size, space } from '../../theme/tokens';
import SelectionBar from './bulk/SelectionBar';
import EmptyLogbook from './EmptyLogbook';
import EntryList from './list/EntryList';
import LogButton from './LogButton';
import { useEntrySearch } from './useEntrySearch';
import { useSettledFilter } from './useSettledFilter';

const NO_MATCHES = (
  <StateCard
    icon="search"
    tone="neutral"
    title={t('logbook.noMatches')}
    message={t('logbook.noMatchesHint')}
    action={{ label: t('logbook.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
  />
);

/** The entries that match the filter, their count, and what can be done with them. */
export default function LogbookResults() {
  return <Results filter={useSettledFilter()} />;
}

const Results = memo(function Results({ filter }: { filter: EntryFilter }) {
  const asPhotos = useLogbookView((view) => view.asPhotos);
  const isEmpty = useLogbook(({ entries }) => entries.length === 0);
  const isSelecting = useIsSelecting();
  const { found, searching } = useEntrySearch(filter);
  return (
    <>
      {isFiltered(filter) && (searching || found.length > 0) && (
        <View style={styles.count}>
          <AppText variant="label" color="muted" aria-live="polite" style={styles.words}>
            {searching ? t('logbook.searching') : t('logbook.found', { count: found.length })}
          </AppText>
          {!isSelecting && (
            <Button
              variant="plain"
              label={t('select.all')}
              disabled={searching}
              onPress={() => toggleSelected(found)}
            />
          )}
        </View>
      )}
      {asPhotos && !isSelecting && found.length > 0 ? (
        <PhotoWall entries={found} />
      ) : (
        <EntryList
          found={found}
          filter={filter}
          empty={isEmpty ? <EmptyLogbook /> : searching ? null : NO_MATCHES}
        />
      )}
      {isSelecting ? (
        <SelectionBar shown={searching ? [] : found} />
      ) : (
        // A filter would hide the entry that is about to be logged.
        <LogButton onPress={resetLogbookView} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  count: { ...row, minHeight: size.touch, paddingLeft: 20, paddingRight: space.md },
  words: { flex: 1 },
});
