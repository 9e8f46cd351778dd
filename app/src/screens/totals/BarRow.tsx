import { View } from 'react-native';
import AppText from '../../components/basics/AppText';
import Touchable from '../../components/controls/Touchable';
import { t } from '../../i18n/t';
import { themedStyles } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';

interface Props {
  label: string;
  entries: number;
  /** Drawn as the bright start of the bar. */
  newAircraft?: number;
  /** The entries of the chart's longest bar. */
  most: number;
  onPress: () => void;
}

export default function BarRow({ label, entries, newAircraft, most, onPress }: Props) {
  const styles = useStyles();
  const width = (count: number) => ({ width: `${(count / most) * 100}%` }) as const;
  const counted = t('common.entries', { count: entries });
  const fresh = newAircraft ? t('logbook.day.new', { count: newAircraft }) : undefined;
  return (
    <Touchable
      aria-label={[label, counted, fresh].filter(Boolean).join(', ')}
      disabled={entries === 0}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="small" color="muted">
          {counted}
        </AppText>
        {fresh && (
          <AppText variant="label" color="on:accent">
            {fresh}
          </AppText>
        )}
      </View>
      <View style={styles.track}>
        {entries > 0 && <View style={[styles.bar, width(entries)]} />}
        {newAircraft ? <View style={[styles.bar, styles.fresh, width(newAircraft)]} /> : null}
      </View>
    </Touchable>
  );
}

const BAR = { height: 8, borderRadius: 4 };

const useStyles = themedStyles((palette) => ({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: 6 },
  words: { ...row, flexWrap: 'wrap', columnGap: space.sm },
  label: { flexGrow: 1, flexBasis: 80 },
  track: { ...BAR, backgroundColor: palette.tones.neutral.tint },
  bar: { ...BAR, position: 'absolute', minWidth: 4, backgroundColor: palette.tones.info.ink },
  fresh: { backgroundColor: palette.accent },
}));
