import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { answers, FREE_USER } from '../../../test/scriptedServer';
import LeaderboardScreen from '../../screens/leaderboard/LeaderboardScreen';
import LiveScreen from '../../screens/live/LiveScreen';
import LogbookCounts from '../../screens/profile/LogbookCounts';
import { followSession } from '../../store/activeLogbook';
import { addEntries } from '../../store/logbookStore';
import { useNetwork } from '../../store/sync/networkStore';
import { useSession } from '../../store/sessionStore';

jest.mock('../../api/connection', () => require('../../../test/scriptedServer'));

const user = { ...FREE_USER, isPro: true, homeAirportIcao: 'EGLL' };
const signIn = () => useSession.setState({ status: 'signedIn', user, token: 'token' });
const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

async function after(change: () => unknown) {
  await act(async () => void change());
  await pass();
}

function serveRank(rank: number) {
  const figures = { aircraftCount: 1, airlineCount: 1, bestStreak: 1, badgeCount: 0 };
  const me = { rank, userId: user.id, displayName: user.displayName, ...figures };
  answers['GET /leaderboard'] = () => [200, { rows: [me], me }];
}
const expectRank = (rank: number) =>
  expect(screen.getAllByLabelText(new RegExp(`^Rank ${rank},`))).toHaveLength(2);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  answers['GET /leaderboard'] = undefined;
  signIn();
});

it('follows the connection, the app coming to the front, and signing in again', async () => {
  renderWithProviders(<LeaderboardScreen />);
  await pass();
  expect(screen.getByText('The leaderboard needs a connection')).toBeOnTheScreen();
  serveRank(1);
  await pass(10_000);
  expectRank(1);

  await after(() => useNetwork.setState({ online: false }));
  expect(screen.getByText(/out of date.*needs a connection/)).toBeOnTheScreen();
  serveRank(2);
  await after(() => useNetwork.setState({ online: true }));
  expectRank(2);
  expect(screen.queryByText(/out of date/)).toBeNull();

  serveRank(3);
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listen]) => listen);
  await after(() => listeners.forEach((listen) => listen('active')));
  expectRank(3);

  answers['GET /leaderboard'] = () => [401, { code: 'unauthorized', message: 'Sign in.' }];
  await after(() => fireEvent.press(screen.getByRole('radio', { name: 'Streak' })));
  expect(screen.getByText('Sign in again to see the leaderboard')).toBeOnTheScreen();
  serveRank(4);
  await after(signIn);
  expectRank(4);
  expect(screen.getByText(/Ranked by best streak/)).toBeOnTheScreen();
});

it.each([
  ['/leaderboard', LeaderboardScreen],
  ['/live', LiveScreen],
])('offers the Paywall when %s finds that Pro was withdrawn', async (path, Shown) => {
  answers[`GET ${path}`] = () => [403, { code: 'pro_required', message: 'This needs Pro.' }];
  answers['POST /auth/renew'] = () => [200, { token: 'renewed', user: FREE_USER }];
  renderWithProviders(<Shown />);
  await pass();
  await pass();
  expect(screen.getByRole('button', { name: 'See Pro plans' })).toBeOnTheScreen();
});

it('ends Profile’s streak at midnight', async () => {
  jest.setSystemTime(new Date(2024, 8, 9, 23, 59));
  await followSession();
  const fields = {
    kind: 'spotted' as const,
    registrationRaw: 'G-EUOA',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: '2024-09-08T14:30:00+01:00',
  };
  await addEntries([{ id: randomUUID(), fields }]);
  renderWithProviders(<LogbookCounts />);
  expect(screen.getByLabelText(/^Day streak\W+1$/)).toBeOnTheScreen();
  await pass(2 * 60_000);
  expect(screen.getByLabelText(/^Day streak\W+0$/)).toBeOnTheScreen();
});
