import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useNetwork } from '../store/sync/networkStore';

// By themselves these two follow a browser's events, which a phone does not have.
onlineManager.setEventListener((setOnline) => {
  setOnline(useNetwork.getState().online);
  return useNetwork.subscribe(({ online }) => setOnline(online));
});
focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener?.remove();
});

/** For what only the server knows. Entries never pass through it: they are local first. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // What the system says of the network is a hint, so a call is made all the same.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
