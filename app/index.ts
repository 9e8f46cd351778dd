import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { runInBackground } from './src/services/sync/backgroundTask';
import { startApp } from './src/store/startApp';
import { syncInBackground } from './src/store/syncInBackground';

void preventAutoHideAsync();
const launch = startApp();
void runInBackground(() => syncInBackground(launch));
registerRootComponent(App);
