import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { renderScreen, renderWithProviders } from '../../../../test/render';
import { followSession } from '../../../store/activeLogbook';
import { addEntries, deleteEntries } from '../../../store/logbookStore';
import FleetDetailScreen from '../FleetDetailScreen';
import FleetsScreen from '../FleetsScreen';

async function log(registrationRaw: string, kind: 'spotted' | 'flown') {
  const id = randomUUID();
  const fields = {
    kind,
    registrationRaw,
    airlineId: 'KLM',
    aircraftTypeCode: 'B738',
    airportIcao: 'EGLL',
    observedAt: '2024-09-08T14:30:00+01:00',
  };
  await act(() => addEntries([{ id, fields, photoIds: [] }]));
  return id;
}

const button = (name: string | RegExp) => screen.getByRole('button', { name });

beforeAll(followSession);

it('counts an aircraft once, however it was typed, and follows a delete', async () => {
  const { currentRoute } = renderScreen('FleetDetail', FleetDetailScreen, { airlineId: 'BAW' });
  fireEvent.press(await screen.findByRole('checkbox', { name: /^A319 0\// }));
  const ids = [await log('g-dbca', 'spotted'), await log('G DBCA', 'flown')];
  expect(screen.getByText(/^1 of \d+ aircraft$/)).toBeOnTheScreen();
  expect(button('G-DBCA, spotted and flown')).toBeOnTheScreen();

  await act(() => deleteEntries(ids));
  expect(screen.getByText('0%')).toBeOnTheScreen();
  fireEvent.press(button('G-DBCA, not seen'));
  fireEvent.press(button('Log it'));
  expect(currentRoute()).toMatchObject({
    name: 'EntryEditor',
    params: { prefill: { registrationRaw: 'G-DBCA', airlineId: 'BAW', aircraftTypeCode: 'A319' } },
  });
});

it('finds an airline without its accents, and says so when a star cannot be stored', async () => {
  renderWithProviders(<FleetsScreen />);
  fireEvent.changeText(screen.getByLabelText('Search airlines'), 'aeromexico');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  fireEvent.press(await screen.findByRole('button', { name: 'Track Aeroméxico' }));
  expect(await screen.findByText(/That was not saved/)).toBeOnTheScreen();

  fireEvent.press(button('Track Aeroméxico'));
  expect(await screen.findByRole('button', { name: 'Stop tracking Aeroméxico' })).toBeOnTheScreen();
});
