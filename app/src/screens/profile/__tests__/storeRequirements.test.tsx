import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { launchWith, records } from '../../../../test/logbookSetup';
import { renderScreen, renderWithProviders } from '../../../../test/render';
import { queryClient } from '../../../hooks/queryClient';
import { logFailure } from '../../../services/diagnostics/failureLog';
import { getRoomForEntries } from '../../../store/logbookStore';
import { useSession } from '../../../store/sessionStore';
import AboutScreen from '../AboutScreen';
import ProfileScreen from '../ProfileScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('a subscriber who is offline on renewal day can still log, and reach the store and the policy', async () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://example.org/privacy';
  await launchWith('pro', records(21));
  const proExpiresAt = new Date(Date.now() - 3_600_000).toISOString();
  const subscription = { store: 'google', willRenew: true } as const;
  useSession.setState(({ user }) => ({ user: { ...user!, proExpiresAt, subscription } }));
  expect(getRoomForEntries()).toBe(Infinity);

  renderWithProviders(<ProfileScreen />);
  await screen.findByText(/Due to renew/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  fireEvent.press(screen.getByText('Change or cancel subscription'));
  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));
  expect(jest.mocked(openURL).mock.calls).toEqual([
    ['https://play.google.com/store/account/subscriptions'],
    ['https://example.org/privacy'],
  ]);
});

it('About shares the problem log, without what the errors said', async () => {
  await logFailure('store the draft', new RangeError('No room for G-EUOA'));
  renderScreen('About', AboutScreen);
  fireEvent.press(await screen.findByText('Share the problem log'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const shared = await new File(jest.mocked(shareAsync).mock.calls[0][0]).text();
  expect(shared).toMatch(/store the draft \(x1\)\nRangeError\n {2}at /);
  expect(shared).not.toContain('G-EUOA');
});
