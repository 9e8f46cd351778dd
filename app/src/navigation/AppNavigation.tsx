import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useInterruptedEditor } from '../screens/editor/useInterruptedEditor';
import { usePreferences } from '../store/preferencesStore';
import { useSession } from '../store/sessionStore';
import { usePalette, useScheme } from '../theme/themedStyles';
import RootStack from './RootStack';
import { useAppNotices } from './useAppNotices';

/** Sign-in always sits above the tabs, so that leaving it in any way leads to the logbook. */
function firstRoutes() {
  const isFirstLaunch = !usePreferences.getState().welcomed && !useSession.getState().user;
  return { routes: [{ name: 'Tabs' }, ...(isFirstLaunch ? [{ name: 'SignIn' }] : [])] };
}

function AppNotices() {
  useAppNotices();
  useInterruptedEditor();
  return null;
}

export default function AppNavigation() {
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const [initialState] = useState(firstRoutes);
  const [ready, setReady] = useState(false);
  const theme = useMemo<Theme>(
    () => ({
      ...DarkTheme,
      dark,
      colors: { ...DarkTheme.colors, background: palette.background, card: palette.surface },
    }),
    [dark, palette],
  );
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <RootStack />
      {ready && <AppNotices />}
    </NavigationContainer>
  );
}
