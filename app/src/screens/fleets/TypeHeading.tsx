import { progressTotals, type Progress } from '@spotting/core/fleets/progress';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/basics/AppText';
import { t } from '../../i18n/t';
import { row, space } from '../../theme/tokens';
import { formatPercent } from '../../utils/formatNumber';
import { aircraftTypeLabel } from '../../utils/referenceNames';
import FleetProgressBar from './FleetProgressBar';

export default function TypeHeading({
  typeCode,
  progress,
}: {
  typeCode: string;
  progress: Progress;
}) {
  const name = aircraftTypeLabel(typeCode);
  const totals = progressTotals(progress);
  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <AppText role="heading" aria-level={2} variant="strong" style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color="muted">
          {t('fleets.caught', totals)} · {formatPercent(totals.caught, totals.size)}
        </AppText>
      </View>
      <FleetProgressBar name={name} totals={totals} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingTop: space.gutter, paddingBottom: space.sm },
  line: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
