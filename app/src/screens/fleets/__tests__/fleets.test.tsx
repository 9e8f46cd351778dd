import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';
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

it.each([
  ['UK', 'British Airways', 'Qantas'],
  ['u.s.a.', 'Alaska Airlines', 'Aer Lingus'],
  ['Holland', 'KLM', 'Aer Lingus'],
  ['Scandinavian', 'SAS', 'Aer Lingus'],
])('finds a fleet by “%s”', async (query, found, other) => {
  renderWithProviders(<FleetsScreen />);
  fireEvent.changeText(screen.getByLabelText('Search airlines'), query);
  expect(await screen.findByText(found)).toBeOnTheScreen();
  expect(screen.queryByText(other)).toBeNull();
});

it('sorts the fleets by progress', async () => {
  renderWithProviders(<FleetsScreen />);
  const id = await log('G-VLUV', 'spotted');
  // It is near the end of the alphabet, and only the top of the list is drawn.
  expect(screen.queryByText('Virgin Atlantic')).toBeNull();
  fireEvent.press(screen.getByRole('checkbox', { name: 'By progress' }));
  expect(await screen.findByText('Virgin Atlantic')).toBeOnTheScreen();
  await act(() => deleteEntries([id]));
});

it('filters the grid by its legend, and shares what is still needed', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderScreen('FleetDetail', FleetDetailScreen, { airlineId: 'VIR' });
  await log('G-VLUV', 'spotted');
  const tiles = () => screen.getAllByRole('button', { name: /^G-\w+, / });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Spotted only 1' }));
  expect(tiles()).toEqual([button('G-VLUV, spotted')]);

  fireEvent.press(screen.getByRole('checkbox', { name: /^Not seen/ }));
  expect(screen.queryByText('G-VLUV')).toBeNull();
  await act(async () => fireEvent.press(button(/^Share \d+ needs$/)));
  const { message = '' } = share.mock.calls[0][0];
  const registrations = message.match(/G-\w{4}/g)!;
  expect(message).toMatch(`Virgin Atlantic: ${registrations.length} still needed\n\nAirbus A330`);
  expect(registrations).not.toContain('G-VLUV');
});
