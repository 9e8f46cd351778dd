import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';

/** The look of a switch, for a row that is the control itself. */
export default function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.knob, on && styles.knobOn]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 44,
    padding: 3,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: palette.textMuted,
    alignItems: 'flex-start',
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  knob: { width: 18, height: 18, borderRadius: 9, backgroundColor: palette.textMuted },
  knobOn: { backgroundColor: palette.onAccent },
}));
