import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { reportFailure } from '../diagnostics/reportFailure';

/** A connection of any other kind, or of none that is known, counts as Wi-Fi. */
const MOBILE_DATA: readonly string[] = ['CELLULAR', 'WIMAX', 'BLUETOOTH'];

export interface Connectivity {
  online: boolean;
  onMobileData: boolean;
}

interface Listeners {
  /** The app came to the front, or the connection came back or changed its kind. */
  onChanceToSync: () => void;
  /** The app is going to the back, where its timers stop. */
  onLeaving: () => void;
  onConnectivity: (connectivity: Connectivity) => void;
}

/**
 * Listens for the life of the app, and returns the way to ask the system afresh. What the system
 * says of the network is only a hint.
 */
export function watchSyncTriggers({ onChanceToSync, onLeaving, onConnectivity }: Listeners) {
  let last: Connectivity = { online: true, onMobileData: false };
  const follow = ({ isConnected, type }: NetworkState) => {
    // Android repeats events, and undefined does not mean offline.
    const now = { online: isConnected !== false, onMobileData: MOBILE_DATA.includes(`${type}`) };
    if (now.online === last.online && now.onMobileData === last.onMobileData) return;
    onConnectivity((last = now));
    if (now.online) onChanceToSync();
  };
  const check = () =>
    getNetworkStateAsync().then(follow, (error: unknown) => reportFailure('network state', error));

  void check();
  addNetworkStateListener(follow);
  AppState.addEventListener('change', (state) => {
    if (state === 'background') onLeaving();
    if (state !== 'active') return;
    void check();
    onChanceToSync();
  });
  return check;
}
