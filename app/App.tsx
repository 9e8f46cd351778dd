import { StatusBar } from 'expo-status-bar';
import AppProviders from './src/components/shell/AppProviders';
import CrashBoundary from './src/components/shell/CrashBoundary';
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
