import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { startApp } from './src/store/startApp';

void preventAutoHideAsync();
void startApp();
registerRootComponent(App);
