import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../../hooks/queryClient';
import { usePreferences } from '../../store/preferencesStore';
import { SchemeContext } from '../../theme/themedStyles';
import { Overlays } from '../overlays/ModalLayer';

export default function AppProviders({ children }: { children: ReactNode }) {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <GestureHandlerRootView>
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
    </GestureHandlerRootView>
  );
}
