import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import dayjs from 'dayjs';
import { AppState, RefreshControl } from 'react-native';
import { renderWithProviders } from '../../../../test/render';
import { useSession } from '../../../store/sessionStore';
import { useSyncStatus } from '../../../store/sync/syncStore';
import LogbookScreen from '../LogbookScreen';
import { button, launchWith, network, press, record, records } from '../../../../test/logbookSetup';

const EMPTY = 'No aircraft yet. Tap + to log your first';

async function show(...phone: Parameters<typeof launchWith>) {
  await launchWith(...phone);
  const view = renderWithProviders(<LogbookScreen />);
  await act(async () => undefined);
  return view;
}

const rows = () => screen.queryAllByTestId('entry-row');
const list = () => screen.UNSAFE_getByType(FlashList as any).props;

it('invites a first entry, and "+" opens the editor', async () => {
  const { currentRoute } = await show('signedOut', []);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  await press('Log an aircraft');
  expect(currentRoute()?.name).toBe('EntryEditor');
});

it.each([
  ['free', 19, 'EntryEditor'],
  ['free', 20, 'Paywall'],
  ['pro', 20, 'EntryEditor'],
] as const)('"+" takes a %s spotter with %d entries to the %s', async (tier, count, route) => {
  const { currentRoute } = await show(tier, records(count));
  await press('Log an aircraft');
  expect(currentRoute()?.name).toBe(route);
});

it('mounts only the rows in view, and is handed more entries as it nears its end', async () => {
  await show('pro', records(2000));
  expect(button(/^N1SL,/)).toBeOnTheScreen();
  expect(rows().length).toBeLessThan(30);
  const handed = list().data.length;
  expect(handed).toBeLessThan(100);

  act(() => list().onEndReached());
  expect(list().data.length).toBeGreaterThan(handed);
  expect(rows().length).toBeLessThan(30);

  fireEvent.changeText(screen.getByLabelText('Search your logbook'), 'n 2000 sl');
  expect(await screen.findByRole('button', { name: /^N2000SL,/ })).toBeOnTheScreen();
});

it('calls an entry backed up only when it and its photos are', async () => {
  await show('pro', [
    record('N1'),
    record('N2', { syncState: 'pending' }),
    record('N3', { unsentPhotoIds: ['a'] }),
    record('N4', { syncState: 'failed', syncError: 'Too far ahead.' }),
    record('N5', { refusedPhotos: { a: 'Not a JPEG.' } }),
  ]);
  for (const name of [
    /^N1,.*Backed up$/,
    /^N2,.*Waiting$/,
    /^N3,.*Waiting$/,
    /^N4,.*Backup failed, Too far ahead.$/,
    /^N5,.*Backup failed, Not a JPEG.$/,
  ]) {
    expect(button(name)).toBeOnTheScreen();
  }

  act(() => useSyncStatus.setState({ state: 'waitingForWifi' }));
  expect(button(/^N3,.*Waiting for Wi-Fi$/)).toBeOnTheScreen();

  act(() => useSession.setState(({ user }) => ({ user: { ...user!, isPro: false } })));
  expect(button(/^N1,.*Backed up$/)).toBeOnTheScreen();
  expect(button(/^N2,.*Phone only$/)).toBeOnTheScreen();

  act(() => useSession.setState({ status: 'accountGone', token: undefined }));
  expect(button(/^N1,.*Phone only$/)).toBeOnTheScreen();
});

it.each(['free', 'pro'] as const)(
  'says that a %s account could not be restored, until a pull succeeds',
  async (tier) => {
    await show(tier, []);
    expect(screen.getByText('Your backup could not be reached')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY)).toBeNull();

    const page = {
      entries: [record('g euoa')],
      cursor: '1',
      mark: '1',
      hasMore: false,
      remaining: 0,
    };
    network.mockImplementation(async ({ url }) => {
      if (url !== '/sync') throw new AxiosError('Network Error');
      return { status: 200, headers: {}, data: { ...page, serverTime: Date.now() } };
    });
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    expect(await screen.findByRole('button', { name: /^G-EUOA,/ })).toBeOnTheScreen();
  },
);

it('shows the progress of a long restore', async () => {
  await show('pro', []);
  const progress = { task: 'restore', done: 5000, total: 20_000 } as const;
  act(() => useSyncStatus.setState({ state: 'syncing', running: true, progress }));
  expect(screen.getByLabelText('Restoring entries: 5,000 of 20,000')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY)).toBeNull();
});

it('turns Today into Yesterday when the app is brought back the next day', async () => {
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  await show('signedOut', [record('N1', { observedAt: dayjs().format() })]);
  expect(screen.getByText('Today')).toBeOnTheScreen();

  jest.useFakeTimers({ now: dayjs().add(1, 'day').valueOf() });
  act(() => listen.mock.calls.forEach(([, listener]) => listener('active')));
  const heading = screen.queryByText('Yesterday');
  jest.useRealTimers();
  expect(heading).not.toBeNull();
});
