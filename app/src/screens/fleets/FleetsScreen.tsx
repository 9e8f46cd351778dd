import { FlashList } from '@shopify/flash-list';
import { fleetProgress, progressTotals } from '@spotting/core/fleets/progress';
import { foldText } from '@spotting/core/text/foldText';
import type { FleetAirline } from '@spotting/core/wire/fleets';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import SearchField from '../../components/fields/SearchField';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { useFleetStore } from '../../store/fleetStore';
import { useTrackedAirlineIds } from '../../store/trackedFleetStore';
import { space } from '../../theme/tokens';
import FleetRow, { type FleetRowProps } from './FleetRow';
import { useSightings } from './useSightings';

function matches({ id, iata = '', name, country }: FleetAirline, query: string): boolean {
  const text = foldText(` ${id} ${iata} ${name} ${country}`);
  return foldText(query)
    .split(/\s+/)
    .every((word) => text.includes(word.length > 2 ? word : ` ${word}`));
}

const renderRow = ({ item }: { item: FleetRowProps }) => <FleetRow {...item} />;

export default function FleetsScreen() {
  const fleets = useFleetStore((state) => state.fleets);
  const tracked = useTrackedAirlineIds();
  const seen = useSightings();
  const [query, setQuery] = useState('');

  const rows = useMemo(
    () =>
      fleets.map(({ airline, packed }) => ({
        airline,
        totals: progressTotals(fleetProgress(packed, seen.sightings).overall),
      })),
    [fleets, seen],
  );
  const found = rows.filter(({ airline }) => matches(airline, query));
  const isTracked = ({ airline }: FleetRowProps) => tracked.includes(airline.id);

  return (
    <Screen title={t('tabs.Fleets')} scroll={false}>
      <View style={styles.search}>
        <SearchField label={t('fleets.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={[...found.filter(isTracked), ...found.filter((row) => !isTracked(row))]}
        renderItem={renderRow}
        keyExtractor={({ airline }) => airline.id}
        // Otherwise a newly starred fleet lands above the top of the view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <StateCard
            icon="search"
            title={t('fleets.noMatch', { query: query.trim() })}
            message={t('fleets.noMatchHint', { count: fleets.length })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  list: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
