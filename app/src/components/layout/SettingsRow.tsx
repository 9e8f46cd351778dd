import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { themedStyles, usePalette } from '../../theme/themedStyles';
import { row, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import Toggle from '../controls/Toggle';
import Touchable from '../controls/Touchable';

interface Props {
  icon: IconName;
  label: string;
  /** A second line: the current value, or what the row does. */
  detail?: string;
  trailing?: ReactNode;
  destructive?: boolean;
  busy?: boolean;
  /** Makes the row a switch. */
  checked?: boolean;
  /** False for a row that acts at once, and so leads nowhere. */
  chevron?: boolean;
  'aria-label'?: string;
  onPress?: () => void;
}

export default function SettingsRow(props: Props) {
  const { icon, label, detail, trailing, destructive, busy, checked, onPress } = props;
  const isSwitch = checked !== undefined;
  const { chevron = !isSwitch && !destructive } = props;
  const styles = useStyles();
  const palette = usePalette();
  const content = (
    <>
      <Icon name={icon} color={destructive ? 'error' : 'accent'} style={styles.icon} />
      <View style={styles.words}>
        <AppText variant="strong" color={destructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {busy && <ActivityIndicator aria-hidden color={palette.textMuted} />}
      {isSwitch && <Toggle on={checked} />}
      {onPress && !busy && chevron && <Icon name="chevron-right" size={12} />}
    </>
  );
  return onPress ? (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-label={props['aria-label']}
      aria-checked={checked}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    ...row,
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  icon: { width: 24, textAlign: 'center' },
  words: { flex: 1 },
}));
