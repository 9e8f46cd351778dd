import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { radius } from '../../theme/tokens';

interface Props {
  label: string;
  value: number;
  max: number;
  color?: 'accent' | 'success';
}

export default function ProgressBar({ label, value, max, color = 'accent' }: Props) {
  const styles = useStyles();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      style={styles.track}
    >
      {value > 0 && <View style={[{ width: `${percent}%` }, styles.fill, styles[color]]} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: palette.border },
  fill: { height: 6, minWidth: 6, borderRadius: radius.round },
  accent: { backgroundColor: palette.accent },
  success: { backgroundColor: palette.success },
}));
