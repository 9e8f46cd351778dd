import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../../hooks/queryClient';
import { usePreferences } from '../../store/preferencesStore';
import { SchemeContext } from '../../theme/themedStyles';
import GestureRoot from '../layout/GestureRoot';
import { KeyboardProvider } from '../layout/keyboard';
import { Overlays } from '../overlays/ModalLayer';

export default function AppProviders({ children }: { children: ReactNode }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <SchemeContext value={choice === 'system' ? system : choice}>
              {children}
              <Overlays />
            </SchemeContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
