import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EntryFields } from '@spotting/core/entry/fields';
import { createEntry } from '@spotting/core/sync/edit';
import { act, fireEvent, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { LocalEntry } from '../src/services/logbook/localEntry';
import { Logbook, SIGNED_OUT_OWNER } from '../src/services/logbook/logbook';
import { deviceStorage } from '../src/services/storage/deviceStorage';
import { followSession } from '../src/store/activeLogbook';
import { useLogbook } from '../src/store/logbookStore';
import { useSession } from '../src/store/sessionStore';
import { syncNow } from '../src/store/sync/syncStore';

const STACK_SETTLES_MS = 50;

/** Out of reach, unless a test gives it an answer. */
export const network = jest.fn();
axios.defaults.adapter = network;

beforeEach(() => network.mockReset().mockRejectedValue(new AxiosError('Network Error')));
afterEach(() => useLogbook.getState().open?.close());

export function record(registrationRaw: string, given: Partial<LocalEntry> = {}): LocalEntry {
  const fields: EntryFields = {
    kind: 'spotted',
    registrationRaw,
    airlineId: 'BAW',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: '2024-09-08T14:30:00+01:00',
  };
  const author = { now: () => Date.now() - 60_000, newId: randomUUID };
  return { ...createEntry({ id: randomUUID(), fields }, author), syncState: 'synced', ...given };
}

export const records = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    record(`N${index + 1}SL`, {
      observedAt: new Date(Date.UTC(2024, 8, 8) - index * 3_600_000).toISOString(),
    }),
  );

/** Starts the app's real stores on a phone that holds these records. */
export async function launchWith(tier: 'signedOut' | 'free' | 'pro', stored: LocalEntry[]) {
  const user: any =
    tier === 'signedOut'
      ? undefined
      : { id: randomUUID(), isPro: tier === 'pro', proExpiresAt: null };
  await AsyncStorage.clear();
  const logbook = await Logbook.open(deviceStorage, user?.id ?? SIGNED_OUT_OWNER);
  await logbook.update(stored, (_, entry) => entry);
  useLogbook.setState({ phase: 'loading' });
  useSession.setState({ status: user ? 'signedIn' : 'signedOut', user, token: user && 'token' });
  await followSession();
  await syncNow();
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

/** Presses the last such button, which is a dialog's if one is open, and lets its work finish. */
export async function press(name: string | RegExp) {
  const target = screen.getAllByRole('button', { name }).at(-1)!;
  await act(async () => {
    fireEvent.press(target);
    await new Promise((resolve) => setTimeout(resolve, STACK_SETTLES_MS));
  });
}
