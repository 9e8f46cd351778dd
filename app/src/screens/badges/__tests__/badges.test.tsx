import AsyncStorage from '@react-native-async-storage/async-storage';
import { BADGE_DEFINITIONS } from '@spotting/core/badges/definitions';
import { createEntry } from '@spotting/core/sync/edit';
import { starterFleet } from '@spotting/data/starterFleets';
import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import { notificationAsync } from 'expo-haptics';
import { renderScreen } from '../../../../test/render';
import { answers, FREE_USER } from '../../../../test/scriptedServer';
import { followSession } from '../../../store/activeLogbook';
import { refreshBadges, useBadges, watchBadges } from '../../../store/badges/badgeStore';
import { addEntries, deleteEntries, useLogbook } from '../../../store/logbookStore';
import { useSession } from '../../../store/sessionStore';
import BadgesScreen from '../BadgesScreen';

jest.mock('../../../api/connection', () => require('../../../../test/scriptedServer'));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success' },
}));

const fleet = starterFleet('VIR')!.aircraft;
const entries = (from: number, to: number) =>
  fleet.slice(from, to).map(({ registrationDisplay, airlineId, aircraftTypeCode }) => ({
    id: randomUUID(),
    fields: {
      kind: 'spotted' as const,
      registrationRaw: registrationDisplay,
      airlineId,
      aircraftTypeCode,
      airportIcao: 'EGLL',
      observedAt: '2024-09-08T14:30:00+01:00',
    },
  }));

const earnedIds = () => Object.keys(useBadges.getState().earned);
const settled = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function become(id: string | undefined, isPro = true) {
  const user = id ? { ...FREE_USER, id, isPro } : undefined;
  await act(async () => {
    useSession.setState({ status: user ? 'signedIn' : 'signedOut', user, token: id });
    await followSession();
  });
  await settled();
}

async function log(from: number, to: number) {
  const added = entries(from, to);
  await act(() => addEntries(added));
  await settled();
  return added.map(({ id }) => id);
}

async function restore(count: number) {
  const author = { now: Date.now, newId: randomUUID };
  const { logbook } = useLogbook.getState().open!;
  await act(() =>
    logbook.update(entries(0, count), (_, entry) => ({
      ...createEntry(entry, author),
      syncState: 'synced',
    })),
  );
  await settled();
}

let userId: string;

beforeAll(watchBadges);
beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.mocked(notificationAsync).mockClear();
  answers['GET /badges'] = undefined;
  await become((userId = randomUUID()));
  renderScreen('Badges', BadgesScreen);
  await settled();
});
afterEach(() => become(undefined));

it('earns a badge offline at the tenth save, with a haptic, and never revokes it', async () => {
  await log(0, 9);
  expect(screen.getByLabelText('10 aircraft, Log 10 entries, 9 of 10')).toBeOnTheScreen();
  expect(notificationAsync).not.toHaveBeenCalled();

  const tenth = await log(9, 10);
  expect(screen.getByText('Badge earned: 10 aircraft')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await act(() => deleteEntries(tenth));
  await settled();
  expect(screen.getByLabelText(/^10 aircraft, Log 10 entries, Earned /)).toBeOnTheScreen();
  expect(screen.getByText('1 of 62')).toBeOnTheScreen();

  await log(10, 12);
  expect(earnedIds()).toEqual(['entries-10', 'fleetPercent-25']);
});

it('announces an import once', async () => {
  await log(0, 44);
  expect(screen.getByText(/^\d+ badges earned/)).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('is silent about a restore, and takes the earlier date from the backup', async () => {
  await restore(30);
  await log(30, 31);
  expect(earnedIds()).toContain('entries-25');
  expect(notificationAsync).not.toHaveBeenCalled();

  const earned = [{ userId, badgeId: 'entries-25', earnedAt: '2025-03-04T12:00:00.000Z' }];
  answers['GET /badges'] = () => [200, { definitions: BADGE_DEFINITIONS, earned }];
  await act(refreshBadges);
  expect(screen.getByLabelText(/^25 aircraft, .*, Earned 4 Mar 2025$/)).toBeOnTheScreen();
  expect(earnedIds()).toContain('entries-10');
});

it('keeps badges to their account, through a lapse and a failed read', async () => {
  await log(0, 10).then((ids) => act(() => deleteEntries(ids)));
  await become(randomUUID());
  expect(earnedIds()).toEqual([]);

  const multiGet = jest.mocked(AsyncStorage.multiGet);
  const read = multiGet.getMockImplementation()!;
  multiGet.mockImplementation((keys) =>
    keys[0]?.startsWith('badges/') ? Promise.reject(new Error('Unreadable')) : read(keys),
  );
  await become(userId);
  await log(0, 1);
  multiGet.mockImplementation(read);

  await become(userId, false);
  await act(refreshBadges);
  expect(screen.getByText('Your badge is kept, and is back when Pro is.')).toBeOnTheScreen();
});

it('counts a day that is logged ahead only once it has come', async () => {
  const ahead = entries(0, 3).map(({ id, fields }, days) => {
    const observedAt = `${dayjs().add(days, 'day').format('YYYY-MM-DD')}T00:00:00+14:00`;
    return { id, fields: { ...fields, observedAt } };
  });
  await act(() => addEntries(ahead));
  await settled();
  expect(screen.getByLabelText(/3 days in a row, 1 of 3$/)).toBeOnTheScreen();

  jest.setSystemTime(dayjs().add(2, 'day').toDate());
  await act(() => refreshBadges().catch(() => undefined));
  expect(earnedIds()).toEqual(['bestStreak-3']);
});
