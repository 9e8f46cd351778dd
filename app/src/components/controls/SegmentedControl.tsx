import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { centered, radius, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import Touchable from './Touchable';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const checked = option.value === value;
        const ink = checked ? 'on:accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.cell, checked && styles.checked]}
          >
            {option.icon && <Icon name={option.icon} size={13} color={ink} />}
            <AppText variant="label" color={ink} center style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  cell: {
    ...centered,
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  checked: { backgroundColor: palette.tones.accent.tint },
  label: { fontWeight: '700', flexShrink: 1 },
}));
