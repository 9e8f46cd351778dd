import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { setTimeout as reallyWait } from 'node:timers/promises';
import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';
import sharp from 'sharp';
import { encoder } from '../test/imageManipulator';
import { radio } from '../test/nativeNetworking';
import { startRealServer } from '../test/realServer';

// The whole app against the real server, with only the native modules replaced. It has the ones
// that Expo Go has, and so neither Google's sign-in nor the store's billing.

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  require('../test/nativeNetworking'),
);
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-image-manipulator', () => require('../test/imageManipulator'));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: require('../test/imageManipulator').pictureFile('3000x2000') }],
  }),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));

const ACCOUNT = { email: 'myrtle@example.com', password: 'over the fence' };
const PATIENCE_MS = 60_000;
let server: Awaited<ReturnType<typeof startRealServer>>;
let App: () => React.JSX.Element;
let startApp: () => Promise<void>;

beforeAll(async () => {
  const starting = startRealServer();
  // axios chooses its transport as it loads, so the app is loaded after this.
  Object.assign(globalThis, {
    XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  });
  encoder.encode = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
      .jpeg()
      .toBuffer();

  server = await starting;
  require('../src/api/connection').connection.baseUrl = server.url;
  App = require('../App').default;
  startApp = require('../src/store/startApp').startApp;
}, 300_000);
afterAll(() => server.stop());

/** Lets the network and the app's timers run until `check` passes. */
async function until<Found>(check: () => Found | Promise<Found>): Promise<Found> {
  const giveUpAt = jest.getRealSystemTime() + PATIENCE_MS;
  for (;;) {
    await act(async () => {
      // The app's clock runs fast, and would take a slow reply for a dead link.
      do await reallyWait(10);
      while (radio.requestsInFlight > 0);
      await jest.advanceTimersByTimeAsync(200);
    });
    try {
      return await check();
    } catch (error) {
      if (jest.getRealSystemTime() > giveUpAt) throw error;
    }
  }
}

const control = (name: string | RegExp, role = 'button') =>
  until(() => screen.getAllByRole(role, { name }).at(-1)!);
const see = (text: string | RegExp) => until(() => screen.getByText(text));

async function press(name: string | RegExp, role?: string) {
  const found = await control(name, role);
  await act(async () => void fireEvent.press(found));
}

async function type(label: string, text: string) {
  const field = await until(() => screen.getByLabelText(label));
  await act(async () => fireEvent.changeText(field, text));
}

const goBack = () =>
  Platform.OS === 'android'
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : press('Back');

function setConnected(isConnected: boolean) {
  radio.isOn = isConnected;
  const [listener] = jest.mocked(addNetworkStateListener).mock.calls[0]!;
  return act(async () => listener({ isConnected }));
}

/** What another phone would get from the server. */
async function backedUpEntries() {
  const { api } = require('../src/store/sessionStore');
  let entries: any[] | undefined;
  void api
    .call(require('zod').any(), { url: '/sync' })
    .then((page: any) => (entries = page.entries));
  await until(() => expect(entries).toBeDefined());
  return entries!;
}

it('logs signed out, signs up, backs up a photo, edits offline and deletes', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  expect(TurboModuleRegistry.get('RNGoogleSignin')).toBeFalsy();
  await startApp();
  render(<App />);

  await press('Skip for now');
  await see('No aircraft yet. Tap + to log your first');
  await press('Log an aircraft');
  await type('Registration', 'g-euoa');
  await press(/^Airport:/);
  await type('Search by name, city or code', 'LHR');
  await press(/Heathrow/);
  await press('Save');
  await control(/^G-EUOA, Spotted.*Phone only$/);

  await press('Profile', 'tab');
  await press('Sign in');
  await press('Create account');
  await type('E-mail', ACCOUNT.email);
  await type('Password', ACCOUNT.password);
  await type('Display name', 'Myrtle');
  await press('Create account');
  await see('Signed in as Myrtle');

  await press('Logbook', 'tab');
  await press('Log an aircraft');
  await type('Registration', 'G-XLEA');
  await press('See Pro plans');
  await press('Purchase');
  await press('Add photos');
  await control('Photo 1, the cover');
  await press('Save');
  await control(/^G-XLEA, .*Backed up$/);
  await control(/^G-EUOA, .*Backed up$/);

  // With its files gone, the photo has to come back from the server.
  const photos = new Directory(Paths.document, 'photos');
  const full = new File(photos.list().find(({ name }) => name.endsWith('.full.jpg'))!.uri);
  photos.delete();
  await press(/^G-XLEA, /);
  await until(() => expect(full.exists).toBe(true));
  let size: object | undefined;
  await act(async () => void (size = await sharp(Buffer.from(full.bytesSync())).metadata()));
  expect(size).toMatchObject({ format: 'jpeg', width: 2048, height: 1365 });

  await setConnected(false);
  await press('Edit');
  await type('Notes', 'Zürich bound ✈');
  await goBack();
  await press('Keep editing');
  await press('Save');
  await see('Changes saved');
  await goBack();
  await control(/^G-XLEA, .*Waiting$/);
  await setConnected(true);
  await control(/^G-XLEA, .*Backed up$/);
  expect(await backedUpEntries()).toContainEqual(
    expect.objectContaining({ registrationKey: 'GXLEA', notes: 'Zürich bound ✈' }),
  );

  for (const row of [/^G-XLEA, /, /^G-EUOA, /]) {
    await press(row);
    await press('Delete');
    await see(/^Delete G-/);
    await press('Delete');
    await see(/^G-\w+ deleted$/);
  }
  await see('No aircraft yet. Tap + to log your first');
  await until(async () => {
    const deleted = (await backedUpEntries()).filter(({ deletedAt }) => deletedAt);
    expect(deleted).toHaveLength(2);
  });
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
}, 300_000);
