import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { usePalette, useScheme } from '../theme/themedStyles';
import RootStack from './RootStack';

export default function AppNavigation() {
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const theme = useMemo<Theme>(
    () => ({
      ...DarkTheme,
      dark,
      colors: { ...DarkTheme.colors, background: palette.background, card: palette.surface },
    }),
    [dark, palette],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <RootStack />
    </NavigationContainer>
  );
}
