import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/render';
import SyncGlance from '../../logbook/SyncGlance';
import { useSyncStatus } from '../../../store/sync/syncStore';
import { runSyncTasks, setSyncTasks } from '../../../store/sync/syncTasks';
import { ApiError } from '../../../api/apiError';
import SyncCard from '../SyncCard';

function show(status: object) {
  useSyncStatus.setState({ ...useSyncStatus.getInitialState(), ...status }, true);
  return renderWithProviders(
    <>
      <SyncGlance />
      <SyncCard />
    </>,
  );
}

const lastSyncedAt = Date.now() - 5.5 * 60_000;

it.each([
  [{ state: 'backedUp', lastSyncedAt }, 'Backed up', /Last synced 5 min ago/, 'Sync now'],
  [{ state: 'signedOut', waitingEntries: 3 }, 'On this phone only', /get Pro/, 'Sign in'],
  [{ state: 'needsSignIn', waitingEntries: 1 }, 'Sign in to back up', /1 entry waiting/, 'Sign in'],
  [
    { state: 'offline', waitingEntries: 2, waitingPhotos: 1 },
    'Offline · 3 waiting',
    /2 entries and 1 photo waiting/,
    'Sync now',
  ],
  [
    { state: 'failed', failedEntries: 1, reason: 'The date is too far ahead.' },
    'Backup failed',
    /1 entry was refused. The date is too far ahead./,
    'Retry',
  ],
  [
    { state: 'syncing', progress: { task: 'restore', done: 5000, total: 20_000 } },
    'Syncing… 25%',
    /Restoring entries: 5,000 of 20,000/,
    'Sync now',
  ],
])('explains %j', (status, glance, detail, action) => {
  show(status);
  expect(screen.getByRole('button', { name: `Backup: ${glance}` })).toBeOnTheScreen();
  expect(screen.getByTestId('sync-card')).toHaveTextContent(detail);
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

it('gives no sync time to an account that cannot upload, and leads it to the Paywall', () => {
  const { currentRoute } = show({ state: 'needsPro', waitingEntries: 4, lastSyncedAt });
  expect(screen.queryByText(/Last synced/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'See Pro plans' }));
  expect(currentRoute()?.name).toBe('Paywall');
});

it('names a task that failed until it next works, and lets the others run', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const fleets = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
  const badges = jest.fn().mockRejectedValue(new ApiError('unreachable', 'No signal'));
  setSyncTasks({ fleets, badges });
  show({ state: 'backedUp' });
  await act(runSyncTasks);
  expect(screen.getByText(/Could not update the fleet lists\. .*Disk full/)).toBeOnTheScreen();
  expect(badges).toHaveBeenCalled();
  await act(runSyncTasks);
  expect(screen.queryByText(/Could not update/)).toBeNull();
});
