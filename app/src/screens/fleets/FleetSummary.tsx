import { progressTotals, type CatchState, type Progress } from '@spotting/core/fleets/progress';
import type { FleetAirline } from '@spotting/core/wire/fleets';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/t';
import { space } from '../../theme/tokens';
import { formatDate } from '../../utils/formatDate';
import { formatPercent } from '../../utils/formatNumber';
import { CATCH_LOOKS } from './catchLooks';
import FleetProgressBar from './FleetProgressBar';
import LegendKey from './LegendKey';

const STATES = Object.keys(CATCH_LOOKS) as CatchState[];

interface Props {
  airline: FleetAirline;
  progress: Progress;
  /** The one state that the grid shows. */
  chosen?: CatchState;
  onChoose: (state: CatchState | undefined) => void;
}

/** The breakdown doubles as the grid's legend, and filters it. */
export default function FleetSummary({ airline, progress, chosen, onChoose }: Props) {
  const totals = progressTotals(progress);
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <AppText variant="hero">{formatPercent(totals.caught, totals.size)}</AppText>
        <AppText color="muted">{t('fleets.aircraftCaught', totals)}</AppText>
      </View>
      <FleetProgressBar name={airline.name} totals={totals} />
      <View style={styles.legend}>
        {STATES.map((state) => (
          <LegendKey
            key={state}
            state={state}
            count={progress[state]}
            isChosen={state === chosen}
            onPress={() => onChoose(state === chosen ? undefined : state)}
          />
        ))}
      </View>
      <AppText variant="meta" color="muted">
        {t(`fleets.source.${airline.fleetSource}`, { date: formatDate(airline.fleetUpdatedAt) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
