import { ActivityIndicator } from 'react-native';
import { inkOf, type InkName } from '../../theme/ink';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { centered, radius, size, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import Touchable, { type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'on:error',
  plain: 'accent',
  plainDanger: 'error',
} as const satisfies Record<string, InkName>;

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof INKS;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={inkOf(palette, ink)} />}
      {icon && !busy && <Icon name={icon} size={15} color={ink} />}
      <AppText color={ink} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const PLAIN = { minHeight: size.touch, paddingHorizontal: space.sm };

const useStyles = themedStyles((palette) => ({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: { fontWeight: '700', flexShrink: 1 },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  danger: { backgroundColor: palette.tones.error.tint },
  plain: PLAIN,
  plainDanger: PLAIN,
}));
