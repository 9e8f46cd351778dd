import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { logFailure } from './src/services/diagnostics/failureLog';
import { listenForFailures } from './src/services/diagnostics/reportFailure';
import { watchCrashes } from './src/services/diagnostics/watchCrashes';
import { runInBackground } from './src/services/sync/backgroundTask';
import { startApp } from './src/store/startApp';
import { syncInBackground } from './src/store/sync/syncInBackground';

listenForFailures((what, error) => void logFailure(what, error));
watchCrashes();
void preventAutoHideAsync();
const launch = startApp();
void runInBackground(() => syncInBackground(launch));
registerRootComponent(App);
