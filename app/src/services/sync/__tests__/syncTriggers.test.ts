import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { watchSyncTriggers } from '../syncTriggers';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({}),
  addNetworkStateListener: jest.fn(),
}));

test('reconnecting and coming to the front are chances to sync, and repeats are not', () => {
  const listeners = { onChanceToSync: jest.fn(), onLeaving: jest.fn(), onConnectivity: jest.fn() };
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  watchSyncTriggers(listeners);

  const onNetwork = jest.mocked(addNetworkStateListener).mock.lastCall![0];
  for (const isConnected of [undefined, false, false, true, true]) onNetwork({ isConnected });
  expect(listeners.onConnectivity.mock.calls).toMatchObject([
    [{ online: false }],
    [{ online: true }],
  ]);
  expect(listeners.onChanceToSync).toHaveBeenCalledTimes(1);

  const onAppState = addAppStateListener.mock.lastCall![1];
  onAppState('background');
  onAppState('active');
  expect(listeners.onLeaving).toHaveBeenCalledTimes(1);
  expect(listeners.onChanceToSync).toHaveBeenCalledTimes(2);

  for (const type of ['CELLULAR', 'UNKNOWN', 'WIFI']) onNetwork({ isConnected: true, type } as any);
  expect(listeners.onConnectivity.mock.calls.slice(2)).toMatchObject([
    [{ onMobileData: true }],
    [{ onMobileData: false }],
  ]);
  expect(listeners.onChanceToSync).toHaveBeenCalledTimes(4);
});
