import type { LogbookTally } from '@spotting/core/tally/logbookTally';
import { streaksOf } from '@spotting/core/tally/streaks';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import { useTally } from '../../hooks/useTally';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';

function countsOf({ entries, registrations, airlines, days }: LogbookTally, today: string) {
  const { current, best } = streaksOf(days.keys(), today);
  return [
    ['spotted', entries.spotted],
    ['flown', entries.flown],
    ['aircraft', registrations.size],
    ['airlines', airlines.size],
    ['streak', current],
    ['bestStreak', best],
  ] as const;
}

export default function LogbookCounts() {
  const today = useToday();
  const counts = useTally(useCallback((tally) => countsOf(tally, today), [today]));
  return (
    <View style={styles.grid}>
      {counts.map(([name, value]) => {
        const label = t(`profile.count.${name}`);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('profile.count', { label, value })}
            style={styles.cell}
          >
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {formatCount(value)}
            </AppText>
            <AppText variant="meta" color="muted" center>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: space.sm },
  cell: { flexBasis: '30%', flexGrow: 1, alignItems: 'center' },
});
