import { ENTRY_KINDS } from '@spotting/core/entry/fields';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import FilterChip from '../../components/controls/FilterChip';
import SearchField from '../../components/fields/SearchField';
import { t } from '../../i18n/t';
import type { EntryFilter } from '../../services/logbook/entrySearch';
import { space } from '../../theme/tokens';
import { operatorLabel } from '../../utils/referenceNames';
import AirlineFilterSheet from './AirlineFilterSheet';

interface Props {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export default function LogbookFilters({ filter, onChange }: Props) {
  const [pickingAirline, setPickingAirline] = useState(false);
  const change = (part: Partial<EntryFilter>) => onChange({ ...filter, ...part });
  const { query, kind, airlineId, refusedOnly } = filter;
  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label={t('logbook.search')}
          value={query}
          onChangeText={(typed) => change({ query: typed })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {refusedOnly && (
          <FilterChip
            selected
            icon="times"
            label={t('entry.backup.failed')}
            onPress={() => change({ refusedOnly: false })}
          />
        )}
        <FilterChip
          label={t('logbook.filter.all')}
          selected={!kind && !airlineId && !refusedOnly}
          onPress={() => onChange({ query })}
        />
        {ENTRY_KINDS.map((option) => (
          <FilterChip
            key={option}
            label={t(`entry.kind.${option}`)}
            selected={kind === option}
            onPress={() => change({ kind: kind === option ? undefined : option })}
          />
        ))}
        <FilterChip
          icon="caret-down"
          label={operatorLabel({ airlineId }) ?? t('logbook.filter.airline')}
          selected={airlineId ? true : undefined}
          onPress={() => setPickingAirline(true)}
        />
      </ScrollView>
      <AirlineFilterSheet
        visible={pickingAirline}
        airlineId={airlineId}
        onPick={(picked) => change({ airlineId: picked })}
        onClose={() => setPickingAirline(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
