import { FlashList } from '@shopify/flash-list';
import { fleetProgress, progressTotals } from '@spotting/core/fleets/progress';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FilterChip from '../../components/controls/FilterChip';
import SearchField from '../../components/fields/SearchField';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';
import { useFleetStore } from '../../store/fleets/fleetStore';
import { useTrackedAirlineIds } from '../../store/fleets/trackedFleetStore';
import { space } from '../../theme/tokens';
import { airlineMatcher } from './airlineSearch';
import FleetRow, { type FleetRowProps } from './FleetRow';
import { useSightings } from './useSightings';

const shareCaught = ({ totals }: FleetRowProps) => totals.caught / (totals.size || 1);

const renderRow = ({ item }: { item: FleetRowProps }) => <FleetRow {...item} />;

export default function FleetsScreen() {
  const fleets = useFleetStore((state) => state.fleets);
  const tracked = useTrackedAirlineIds();
  const seen = useSightings();
  const [query, setQuery] = useState('');
  const [byProgress, setByProgress] = useState(false);

  const rows = useMemo(
    () =>
      fleets.map(({ airline, packed }) => ({
        airline,
        totals: progressTotals(fleetProgress(packed, seen.sightings).overall),
      })),
    [fleets, seen],
  );
  const matches = airlineMatcher(query);
  const found = rows.filter(({ airline }) => matches(airline));
  if (byProgress) found.sort((a, b) => shareCaught(b) - shareCaught(a));
  const isTracked = ({ airline }: FleetRowProps) => tracked.includes(airline.id);

  return (
    <Screen
      title={t('tabs.Fleets')}
      actions={
        <View style={styles.sort}>
          <FilterChip
            icon="sort-amount-down"
            label={t('fleets.byProgress')}
            selected={byProgress}
            onPress={() => setByProgress(!byProgress)}
          />
        </View>
      }
      scroll={false}
    >
      <View style={styles.search}>
        <SearchField label={t('fleets.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={
          byProgress
            ? found
            : [...found.filter(isTracked), ...found.filter((row) => !isTracked(row))]
        }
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
  sort: { paddingRight: space.sm },
  search: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  list: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
