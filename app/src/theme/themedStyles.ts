import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from './palettes';

export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = (): Scheme => use(SchemeContext);

export const usePalette = (): Palette => PALETTES[useScheme()];

/**
 * Makes a hook for a file's styles. Each scheme's sheet is built once and shared by every instance.
 *
 *     const useStyles = themedStyles((palette) => ({ box: { borderColor: palette.border } }));
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
