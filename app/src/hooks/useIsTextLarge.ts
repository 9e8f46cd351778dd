import { useWindowDimensions } from 'react-native';

const LARGE_FROM_FONT_SCALE = 1.3;

/** Whether what normally sits side by side should be stacked, for the system's text size. */
export const useIsTextLarge = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_FROM_FONT_SCALE;
