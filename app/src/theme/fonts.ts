import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { FontSource } from 'expo-font';
import monoFont from '../../assets/fonts/B612Mono-Bold-SlashedZero.ttf';
import { MONO_FONT } from './tokens';

export const BUNDLED_FONTS: Record<string, FontSource> = {
  [MONO_FONT]: monoFont,
  ...FontAwesome5.font,
};
