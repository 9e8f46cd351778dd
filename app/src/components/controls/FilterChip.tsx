import { View } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { radius, row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import Touchable from './Touchable';

interface Props {
  label: string;
  /** Leave out for a chip that is a plain button. */
  selected?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export default function FilterChip({ label, selected, icon, onPress }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={12} color={ink} />}
        <AppText variant="label" color={ink} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    ...row,
    gap: 6,
    paddingHorizontal: space.card,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
