import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { t } from '../../i18n/t';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/themedStyles';
import { radius, row, size, space } from '../../theme/tokens';
import AppText from '../basics/AppText';
import Icon, { type IconName } from '../basics/Icon';
import IconButton from '../controls/IconButton';
import Touchable from '../controls/Touchable';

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

/** A toast lies over the screen, so its text grows only so far. */
const TOAST_FONT_SCALE = 1.2;

/** A tinted banner with one line of news and at most one action. With `onDismiss`, it is a toast. */
export default function Notice({ message, tone = 'info', icon, action, onDismiss, style }: Props) {
  const backgroundColor = usePalette().tones[tone].tint;
  const ink = `on:${tone}` as const;
  const isTextLarge = useIsTextLarge();
  const maxFontSizeMultiplier = onDismiss && TOAST_FONT_SCALE;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, !onDismiss && styles.wrapping, { backgroundColor }, style]}
    >
      <View style={[styles.news, !isTextLarge && styles.besideAction]}>
        <Icon name={icon ?? ICONS[tone]} color={ink} />
        <AppText
          variant="small"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, onDismiss && styles.tight]}>
          <AppText
            variant="label"
            color={tone === 'neutral' ? 'on:accent' : ink}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.actionLabel}
          >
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
  // The action goes under a message that leaves it no room.
  wrapping: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  news: { ...row, flexGrow: 1, flexShrink: 1 },
  besideAction: { flexBasis: 175 },
  message: { flexShrink: 1, padding: 10 },
  action: { justifyContent: 'center', paddingRight: space.card },
  tight: { paddingRight: 0 },
  actionLabel: { fontWeight: '700', textAlign: 'right' },
});
