import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import { getNetworkStateAsync } from 'expo-network';
import { defineTask } from 'expo-task-manager';
import sharp from 'sharp';
import { startRealServer } from '../test/realServer';

// The app as the system starts it for background work: its bundle is loaded, and nothing is drawn.

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  require('../test/nativeNetworking'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent() {} }));
jest.mock('../App', () => () => null);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener() {},
}));

let server: Awaited<ReturnType<typeof startRealServer>>;
beforeAll(async () => void (server = await startRealServer()), 300_000);
afterAll(() => server.stop());

/** Leaves on the phone what a closed app would: a session, and entries that are not yet sent. */
async function leaveUnsentEntries() {
  const { z } = require('zod');
  const { api, signUp, useSession, renewSession } = require('../src/store/sessionStore');
  await signUp({ email: 'myrtle@example.com', password: 'over the fence', displayName: 'Myrtle' });
  const data = { store: 'local', productId: 'pro_monthly' };
  await api.call(z.unknown(), { method: 'POST', url: '/billing/entitlement', data });
  await renewSession();

  const photoId = randomUUID();
  const create = { width: 2048, height: 1365, channels: 3, background: 'steelblue' } as const;
  const jpeg = Uint8Array.from(await sharp({ create }).jpeg().toBuffer());
  await require('../src/services/photos/photoFiles').photoFiles.write(photoId, 'full', jpeg);

  const { Logbook } = require('../src/services/logbook/logbook');
  const { EntryWriter } = require('../src/services/logbook/entryWriter');
  const { deviceStorage } = require('../src/services/storage/deviceStorage');
  const logbook = await Logbook.open(deviceStorage, useSession.getState().user.id);
  const fields = {
    kind: 'spotted',
    registrationRaw: 'G-EUOA',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: '2024-09-08T14:30:00+01:00',
  };
  const entries = Array.from({ length: 30 }, () => ({ id: randomUUID(), fields }));
  await new EntryWriter(logbook, { now: Date.now, newId: randomUUID }).add([
    ...entries,
    { id: randomUUID(), fields, photoIds: [photoId] },
  ]);
  useSession.setState({ status: 'signedOut', user: undefined, token: undefined });
  return { photoId, jpeg };
}

test('with no screen, it backs up entries on mobile data, and photos too on Wi-Fi', async () => {
  // axios chooses its transport as it loads, so the app is loaded after this.
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  require('../src/api/connection').connection.baseUrl = server.url;
  const { photoId, jpeg } = await leaveUnsentEntries();
  const connectBy = (type: string) =>
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, type } as any);

  // The app's own clock for its sync tasks would outlive the test.
  jest.spyOn(globalThis, 'setInterval').mockReturnValue(0 as any);
  connectBy('CELLULAR');
  require('../index');
  const [name, runTask] = jest.mocked(defineTask).mock.lastCall!;
  const status = require('../src/store/sync/syncStore').useSyncStatus.getState;
  expect(await runTask({} as any)).toBe(BackgroundTaskResult.Success);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(status()).toMatchObject({ state: 'waitingForWifi', waitingEntries: 0, waitingPhotos: 1 });

  const purchases = jest.fn();
  const { keepAllPhotos, freePhotoSpace } = require('../src/store/photos/photoSpace');
  require('../src/store/sync/syncTasks').setSyncTasks({ purchases, photos: keepAllPhotos });
  connectBy('WIFI');
  await runTask({} as any);
  expect(status().state).toBe('backedUp');
  expect(purchases).toHaveBeenCalled();

  // What went up in parts comes back whole, to a phone that keeps all its photos.
  expect(await freePhotoSpace()).toEqual({ freed: 1, kept: 0 });
  await require('../src/store/preferencesStore').changePreferences({ keepAllPhotos: true });
  await runTask({} as any);
  const kept = await require('../src/services/photos/photoFiles').photoFiles.readOriginal(photoId);
  expect([...kept]).toEqual([...jpeg]);
  await require('../src/store/logbookStore').useLogbook.getState().open.close();
});
