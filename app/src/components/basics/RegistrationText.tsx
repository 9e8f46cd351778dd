import { StyleSheet } from 'react-native';
import { MONO_FONT } from '../../theme/tokens';
import AppText, { type AppTextProps } from './AppText';

/** A registration or a code, in the cockpit typeface. */
export default function RegistrationText({ variant = 'title', style, ...props }: AppTextProps) {
  return <AppText {...props} variant={variant} style={[styles.mono, style]} />;
}

// The face is already bold. Given a weight too, Android falls back to the system font.
const styles = StyleSheet.create({ mono: { fontFamily: MONO_FONT, fontWeight: 'normal' } });
