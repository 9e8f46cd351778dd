import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../i18n/t';
import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/themedStyles';
import { radius, row, size, space } from '../theme/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-circle',
  info: 'info-circle',
  accent: 'exclamation-circle',
  success: 'check-circle',
  error: 'exclamation-triangle',
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A tinted banner with one line of news and at most one action. */
export default function Notice({ message, tone = 'info', icon, action, onDismiss, style }: Props) {
  const backgroundColor = usePalette().tones[tone].tint;
  const ink = `on:${tone}` as const;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon ?? ICONS[tone]} color={ink} />
      <AppText variant="small" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" color={ink} center>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="times" color={ink} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...row, minHeight: size.touch, paddingLeft: space.card, borderRadius: radius.card },
  message: { flex: 1, padding: 10 },
  action: { justifyContent: 'center', maxWidth: '40%', paddingHorizontal: space.md },
});
