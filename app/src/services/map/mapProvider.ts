import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

/** Who draws this build's map. On Android, Google's view ends the app if it has no key. */
export function mapProvider(): 'google' | 'apple' | 'browser' | undefined {
  if (Platform.OS === 'web') return 'browser';
  // Expo Go has no Google map on iOS, and draws a black one on Android.
  const hasKey =
    Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
    Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  if (hasKey) return 'google';
  return Platform.OS === 'ios' ? 'apple' : undefined;
}
