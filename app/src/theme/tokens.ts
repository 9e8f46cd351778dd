import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, lg: 24, xl: 32 } as const;

export const radius = {
  tag: 6,
  field: 10,
  card: 12,
  group: 14,
  state: 18,
  sheet: 20,
  round: 999,
} as const;

export const size = {
  touch: 44,
  control: 48,
  header: 56,
  floatingButton: 56,
  content: 720,
  /** Bottom padding that keeps a list's last row clear of the floating button. */
  floatingClearance: 88,
} as const;

export const MONO_FONT = 'B612Mono_700Bold';

export const typography = {
  hero: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  title: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Centres content and keeps it readable on a tablet. */
export const column = {
  width: '100%',
  maxWidth: size.content,
  alignSelf: 'center',
} as const satisfies ViewStyle;

export const row = { flexDirection: 'row', alignItems: 'center' } as const satisfies ViewStyle;

export const centered = {
  alignItems: 'center',
  justifyContent: 'center',
} as const satisfies ViewStyle;

/** Two taps this close in time and place are one double tap. */
export const DOUBLE_TAP = { withinMs: 450, radius: 24 };
