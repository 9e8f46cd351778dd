import { isToFinish } from '@spotting/core/entry/aircraft';
import { ENTRY_KINDS } from '@spotting/core/entry/fields';
import { useShallow } from 'zustand/react/shallow';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import FilterChip from '../../../components/controls/FilterChip';
import { t } from '../../../i18n/t';
import { isFiltered } from '../../../services/logbook/entryFilter';
import { useLogbook } from '../../../store/logbookStore';
import { changeFilter, setFilter, useLogbookView } from '../../../store/logbookViewStore';
import { space } from '../../../theme/tokens';
import { operatorLabel } from '../../../utils/referenceNames';
import { closeSheet, openSheet } from '../OpenSheet';
import { appliedFilters } from './appliedFilters';
import LoggedSheet from './LoggedSheet';

// Old entries may never be finished, so only the latest bring the chip out.
const LATEST = 500;

const keepOnlyQuery = () => setFilter({ query: useLogbookView.getState().filter.query });

function FilterChips() {
  // Without the query, so that a keystroke draws no chip again.
  const filter = useLogbookView(useShallow((view) => ({ ...view.filter, query: '' })));
  const hasUnfinished = useLogbook(({ entries }) => entries.slice(0, LATEST).some(isToFinish));
  const asPhotos = useLogbookView((view) => view.asPhotos);
  const { kind, airlineId } = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {asPhotos && (
        <FilterChip
          selected
          icon="times"
          label={t('logbook.wall')}
          onPress={() => useLogbookView.setState({ asPhotos: false })}
        />
      )}
      {appliedFilters(filter).map(({ label, lifted }) => (
        <FilterChip
          key={Object.keys(lifted)[0]}
          selected
          icon="times"
          label={label}
          onPress={() => changeFilter(lifted)}
        />
      ))}
      <FilterChip
        label={t('logbook.filter.all')}
        selected={!isFiltered(filter)}
        onPress={keepOnlyQuery}
      />
      {hasUnfinished && !filter.toFinish && (
        <FilterChip
          label={t('logbook.filter.toFinish')}
          selected={false}
          onPress={() => changeFilter({ toFinish: true })}
        />
      )}
      {ENTRY_KINDS.map((option) => (
        <FilterChip
          key={option}
          label={t(`entry.kind.${option}`)}
          selected={kind === option}
          onPress={() => changeFilter({ kind: kind === option ? undefined : option })}
        />
      ))}
      <FilterChip
        icon="caret-down"
        label={operatorLabel({ airlineId }) ?? t('logbook.filter.airlineId')}
        selected={airlineId ? true : undefined}
        onPress={() => openSheet(<LoggedSheet field="airlineId" onClose={closeSheet} />)}
      />
    </ScrollView>
  );
}

export default memo(FilterChips);

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
