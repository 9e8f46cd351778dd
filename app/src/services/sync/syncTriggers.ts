import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

interface Listeners {
  /** The app came to the front, or the connection came back. */
  onChanceToSync: () => void;
  onConnectivity: (online: boolean) => void;
}

/** Listens for the life of the app. What the system says of the network is only a hint. */
export function watchSyncTriggers({ onChanceToSync, onConnectivity }: Listeners): void {
  let online = true;
  const follow = ({ isConnected }: NetworkState) => {
    // Android repeats events, and undefined does not mean offline.
    if ((isConnected !== false) === online) return;
    online = !online;
    onConnectivity(online);
    if (online) onChanceToSync();
  };
  const check = () => void getNetworkStateAsync().then(follow, console.warn);

  check();
  addNetworkStateListener(follow);
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    check();
    onChanceToSync();
  });
}
