import { useNavigation } from '@react-navigation/native';
import type { ProgressTotals } from '@spotting/core/fleets/progress';
import type { FleetAirline } from '@spotting/core/wire/fleets';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Touchable from '../../components/controls/Touchable';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import { formatPercent } from '../../utils/formatNumber';
import FleetProgressBar from './FleetProgressBar';
import TrackButton from './TrackButton';

export interface FleetRowProps {
  airline: FleetAirline;
  totals: ProgressTotals;
}

export default function FleetRow({ airline, totals }: FleetRowProps) {
  const navigation = useNavigation();
  const percent = formatPercent(totals.caught, totals.size);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('fleets.rowLabel', { name: airline.name, percent, ...totals })}
        onPress={() => navigation.navigate('FleetDetail', { airlineId: airline.id })}
        style={styles.open}
      >
        <View style={styles.line}>
          <AppText variant="strong" style={styles.name}>
            {airline.name}
          </AppText>
          <AppText variant="strong" color={totals.caught > 0 ? 'accent' : 'muted'}>
            {percent}
          </AppText>
        </View>
        <FleetProgressBar name={airline.name} totals={totals} />
        <View style={styles.counts}>
          <AppText variant="small" color="muted">
            {t('fleets.counts', totals)}
          </AppText>
          <AppText variant="small" color="muted">
            {t('fleets.caught', totals)}
          </AppText>
        </View>
      </Touchable>
      <TrackButton airline={airline} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...row, gap: 0, padding: 0, paddingRight: space.xs, marginBottom: space.sm },
  open: { flex: 1, gap: 6, padding: space.card, paddingRight: space.sm },
  line: { ...row, gap: space.sm },
  name: { flex: 1 },
  counts: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
