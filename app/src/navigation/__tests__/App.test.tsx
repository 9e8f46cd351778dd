import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import App from '../../../App';
import { connection } from '../../api/connection';
import { getHomeAirport, setHomeAirport } from '../../store/homeAirportStore';
import { addEntries, useLogbook } from '../../store/logbookStore';
import { useSession } from '../../store/sessionStore';
import { startApp } from '../../store/startApp';
import { showToast } from '../../store/toastStore';

jest.mock('../../api/connection', () => ({
  connection: {
    baseUrl: '',
    adapter: jest.fn(require('../../api/standIn/standInAdapter').standInAdapter('on')),
  },
}));
// These look for their native modules on import, and this story never opens them.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));

const press = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const sighting = (daysAgo: number) => ({
  id: randomUUID(),
  photoIds: [],
  fields: {
    kind: 'spotted',
    registrationRaw: 'G-EUOA',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: dayjs().subtract(daysAgo, 'day').format(),
  },
});

// The stores live as long as the app does, so this is one story from launch to leaving.
it('starts, signs in to the stand-in, and keeps the entries of a deleted account', async () => {
  jest.useFakeTimers();
  const storage = jest.mocked(AsyncStorage.multiGet);
  storage.mockRejectedValueOnce(new Error('The disk is busy.'));
  await startApp();
  render(<App />);
  expect(await screen.findByText(/Nothing has been erased. The disk is busy./)).toBeOnTheScreen();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  await press('Retry');

  await press('Skip for now');
  await act(() => addEntries([0, 1, 5].map(sighting)));
  await act(() => setHomeAirport('EGKK'));
  await press('Profile', 'tab');
  for (const count of ['Spotted: 3', 'Aircraft: 1', 'Day streak: 2', 'Best streak: 2']) {
    expect(screen.getByLabelText(count)).toBeOnTheScreen();
  }
  expect(screen.getByText('3 of 20 free entries used')).toBeOnTheScreen();

  await press('Sign in');
  await press('Sign in with e-mail');
  expect(screen.getByText(/The 3 entries on this phone will move/)).toBeOnTheScreen();
  await press('Sign in');
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  type('E-mail', 'a@example.com');
  type('Password', 'over the fence');
  await press('Sign in');
  expect(await screen.findByText(/talks to no server/, {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(connection.adapter).toHaveBeenCalledWith(
    expect.objectContaining({ method: 'post', url: '/sync' }),
  );
  expect(screen.queryAllByText(/^Backed up/, { includeHiddenElements: true })).toEqual([]);
  await waitFor(() => expect(useSession.getState().user?.homeAirportIcao).toBe('EGKK'));
  expect(getHomeAirport()).toBe('EGKK');

  const [onNetwork] = jest.mocked(addNetworkStateListener).mock.calls[0];
  act(() => onNetwork({ isConnected: true, type: 'CELLULAR' }));
  expect(screen.queryByText('Back online')).toBeNull();
  act(() => onNetwork({ isConnected: false }));
  expect(screen.getByText('You are offline. Logging still works.')).toBeOnTheScreen();
  // The signal comes and goes at the fence.
  act(() => showToast({ message: 'Logged', action: { label: 'Undo', onPress() {} } }));
  act(() => onNetwork({ isConnected: true, type: 'CELLULAR' }));
  act(() => onNetwork({ isConnected: false }));
  await press('Undo');

  await press('Delete account');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete account' }).at(-1)!),
  );
  await press('Keep on this phone');
  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
  await waitFor(() => expect(useLogbook.getState().entries).toHaveLength(3));
}, 240_000);
