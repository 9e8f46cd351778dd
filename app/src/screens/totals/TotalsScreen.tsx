import { countsByDay, RANKED_FIELDS } from '@spotting/core/tally/totals';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import FilterChip from '../../components/controls/FilterChip';
import Screen from '../../components/layout/Screen';
import StateCard from '../../components/status/StateCard';
import { useLogAircraft } from '../../hooks/useLogAircraft';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { space } from '../../theme/tokens';
import BarChart from './BarChart';
import { monthBars, topBars, yearBars } from './totalsCharts';
import YearAgainstLast from './YearAgainstLast';

export default function TotalsScreen() {
  const entries = useLogbook((logbook) => logbook.entries);
  const logAircraft = useLogAircraft();
  const today = useToday();
  const days = useMemo(() => countsByDay(entries), [entries]);
  const years = useMemo(() => yearBars(days), [days]);
  const [year, setYear] = useState<string>();

  if (entries.length === 0) {
    return (
      <Screen title={t('totals.title')}>
        <StateCard
          icon="chart-bar"
          title={t('totals.empty')}
          action={{ label: t('logbook.add'), onPress: () => logAircraft() }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('totals.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.years}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...years.map(({ label }) => label)].map((option) => (
          <FilterChip
            key={option ?? 'all'}
            label={option ?? t('totals.allTime')}
            selected={option === year}
            onPress={() => setYear(option)}
          />
        ))}
      </ScrollView>
      <YearAgainstLast days={days} year={year ?? today.slice(0, 4)} today={today} />
      {!year && <BarChart title={t('totals.byYear')} bars={years} />}
      <BarChart title={t('totals.byMonth')} bars={monthBars(days, year)} />
      {RANKED_FIELDS.map((field) => (
        <BarChart
          key={field}
          title={t(`totals.top.${field}`)}
          bars={topBars(entries, field, year)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  years: { flexGrow: 0, marginHorizontal: -space.gutter, marginBottom: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
