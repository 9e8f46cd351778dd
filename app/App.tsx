import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import AppProviders from './src/components/AppProviders';
import CrashBoundary from './src/components/CrashBoundary';
import AppNavigation from './src/navigation/AppNavigation';
import { BUNDLED_FONTS } from './src/theme/fonts';
import { useScheme } from './src/theme/themedStyles';

function Shell() {
  const [fontsLoaded, fontError] = useFonts(BUNDLED_FONTS);
  const scheme = useScheme();
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {(fontsLoaded || fontError) && <AppNavigation />}
    </>
  );
}

export default function App() {
  return (
    <CrashBoundary>
      <AppProviders>
        <Shell />
      </AppProviders>
    </CrashBoundary>
  );
}
