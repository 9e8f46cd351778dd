import type { Palette, Tone } from './palettes';
import { themedStyles } from './themedStyles';

/** The colours that text and icons may take. `on:<tone>` is for use on that tone's tint. */
export type InkName =
  'text' | 'muted' | 'accent' | 'onAccent' | 'onPhoto' | 'success' | 'error' | `on:${Tone}`;

const inksOf = ({ tones, ...palette }: Palette): Record<InkName, string> => ({
  text: palette.text,
  muted: palette.textMuted,
  accent: palette.accent,
  onAccent: palette.onAccent,
  onPhoto: palette.onPhoto,
  success: palette.success,
  error: palette.error,
  'on:neutral': tones.neutral.ink,
  'on:accent': tones.accent.ink,
  'on:success': tones.success.ink,
  'on:error': tones.error.ink,
  'on:info': tones.info.ink,
});

export const inkOf = (palette: Palette, name: InkName): string => inksOf(palette)[name];

const mapValues = <Key extends string, From, To>(from: Record<Key, From>, to: (it: From) => To) =>
  Object.fromEntries(Object.entries<From>(from).map(([key, it]) => [key, to(it)])) as Record<
    Key,
    To
  >;

// Ready-made, since a style made while rendering is compiled again for every element that has it.
export const useInks = themedStyles((palette) =>
  mapValues(inksOf(palette), (color) => ({ color })),
);

export const useTints = themedStyles(({ tones }) =>
  mapValues(tones, ({ tint }) => ({ backgroundColor: tint })),
);
