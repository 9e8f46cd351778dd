import { B612Mono_700Bold } from '@expo-google-fonts/b612-mono/700Bold';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { FontSource } from 'expo-font';
import { MONO_FONT } from './tokens';

export const BUNDLED_FONTS: Record<string, FontSource> = {
  [MONO_FONT]: B612Mono_700Bold,
  ...FontAwesome5.font,
};
