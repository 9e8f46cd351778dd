import { StatusBar } from 'expo-status-bar';
import AppProviders from './src/components/AppProviders';
import CrashBoundary from './src/components/CrashBoundary';
import AppNavigation from './src/navigation/AppNavigation';
import StartupGate from './src/screens/startup/StartupGate';
import { useScheme } from './src/theme/themedStyles';

function ThemedStatusBar() {
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}

export default function App() {
  return (
    <CrashBoundary>
      <AppProviders>
        <ThemedStatusBar />
        <StartupGate>
          <AppNavigation />
        </StartupGate>
      </AppProviders>
    </CrashBoundary>
  );
}
