import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { entry } from '../../../services/editor/__tests__/fixtures';
import { followSession, leaveGoneAccount } from '../../../store/activeLogbook';
import { addEntries } from '../../../store/logbookStore';
import { signOut } from '../../../store/sessionStore';
import {
  beUser,
  button,
  entries,
  relaunch,
  saveAndNext,
  showEditor,
  tap,
  type,
  typed,
} from './driver';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const PREFILL = { prefill: { registrationRaw: 'D-AIMA', aircraftTypeCode: 'A388' } };

async function fillLogbook(count: number) {
  const added = Array.from({ length: count }, () => ({ id: randomUUID(), fields: entry() }));
  await act(() => addEntries(added));
}

async function withFullDisk(action: () => Promise<void>) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('database or disk is full'));
  await action().finally(() => setItem.mockImplementation(working));
}

/** Picks through the system's own control, which must have been opened at `shown`. */
async function pickClock(field: 'Date' | 'Time', shown: RegExp, picked: string) {
  const answer = { timestamp: Date.parse(picked), utcOffset: 0 };
  const dialog = require(
    `@react-native-community/datetimepicker/src/specs/NativeModule${field}Picker`,
  );
  dialog.open.mockResolvedValue({ ...answer, action: `${field.toLowerCase()}SetAction` });
  await tap(new RegExp(`^${field}: `));

  const wheel = Platform.OS === 'ios' ? screen.getByTestId('wheel') : undefined;
  const { date, value, timeZoneName } = wheel?.props ?? dialog.open.mock.lastCall[0];
  expect(new Date(date ?? value).toISOString()).toMatch(shown);
  expect(timeZoneName).toBe('UTC');
  if (!wheel) return;
  fireEvent(wheel, 'change', { nativeEvent: answer });
  await tap('Done');
}

beforeEach(async () => {
  jest.clearAllMocks();
  await beUser();
});

it('opens on the registration in capitals, and saves from the keyboard with a haptic', async () => {
  await showEditor();
  const field = screen.getByLabelText('Registration');
  expect(field.props).toMatchObject({
    autoFocus: true,
    autoCapitalize: 'characters',
    autoCorrect: false,
    submitBehavior: 'submit',
  });
  await type('Registration', 'EUOA');
  await tap('G-EUOA A319 · BAW, British Airways Airbus A319');
  await act(async () => fireEvent(field, 'submitEditing'));
  expect(await screen.findByText('G-EUOA logged · New')).toBeOnTheScreen();
  expect(entries()).toMatchObject([{ airlineId: 'BAW', airportIcao: 'EGLL' }]);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

it("sets the date and time with the system's pickers, and can leave the time unknown", async () => {
  await showEditor({
    prefill: entry({ airportIcao: 'KLAX', observedAt: '2024-09-08T23:30:00-07:00' }),
  });
  await pickClock('Date', /^2024-09-08/, '1998-07-15T12:00:00Z');
  await pickClock('Time', /T23:30/, '2000-01-01T00:05:00Z');
  await saveAndNext();
  expect(entries()[0]?.observedAt).toBe('1998-07-15T00:05:00-07:00');

  expect(screen.getByText('Dated 15 Jul 1998')).toBeOnTheScreen();
  await type('Registration', 'D-AIMA');
  expect(button('Time: Unknown')).toBeOnTheScreen();
  await pickClock('Time', /T/, '2000-01-01T09:00:00Z');
  await tap('Clear Time');
  await saveAndNext();
  expect(entries()[0]).toMatchObject({ observedAt: '1998-07-15T12:00:00-07:00', dateOnly: true });
});

it('never says "logged" of a failed write, and saves it once there is room', async () => {
  await showEditor();
  await withFullDisk(async () => {
    await type('Registration', 'G-EUOA');
    expect(await screen.findByText(/would be lost if the app closed/)).toBeOnTheScreen();
    await tap('Save and next');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });
  expect(screen.queryByText(/logged/)).toBeNull();
  expect([entries(), typed('Registration')]).toEqual([[], 'G-EUOA']);
  await saveAndNext();
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

it('opens the paywall at the free limit and loses nothing', async () => {
  await fillLogbook(19);
  const { currentRoute, navigation } = await showEditor();
  await type('Registration', 'G-EUOA');
  await saveAndNext();
  expect(currentRoute()?.name).toBe('EntryEditor');

  await type('Registration', 'D-AIMA');
  await tap('Save and next');
  expect(currentRoute()?.name).toBe('Paywall');
  expect(screen.queryByText(/logged/)).toBeNull();
  await act(async () => navigation.goBack());
  expect([entries().length, typed('Registration')]).toEqual([20, 'D-AIMA']);

  const reopened = await relaunch();
  await waitFor(() => expect(reopened.currentRoute()?.name).toBe('Paywall'));
  expect((await relaunch({ entryId: entries()[0]?.id })).currentRoute()?.name).toBe('EntryEditor');
});

it('offers the airline and type of a corrected registration, and does not impose them', async () => {
  await fillLogbook(1);
  await showEditor({ entryId: entries()[0]?.id });
  await type('Registration', 'D-AIMA');
  expect(button('Airline: British Airways')).toBeOnTheScreen();
  await tap('Use that');
  await tap('Save');
  expect(entries()).toMatchObject([{ airlineId: 'DLH', aircraftTypeCode: 'A388' }]);
});

describe('a draft', () => {
  it('outlasts a prefilled entry and an edit, each of which keeps its own', async () => {
    await fillLogbook(1);
    const edit = { entryId: entries()[0]?.id };
    await showEditor();
    await type('Registration', 'ZZ33');
    await relaunch(edit);
    await type('Notes', 'half a thought');
    await relaunch(PREFILL);
    await type('Notes', 'from the fleet');
    await relaunch(PREFILL);
    expect([typed('Registration'), typed('Notes')]).toEqual(['D-AIMA', 'from the fleet']);
    await saveAndNext();

    await relaunch();
    expect(typed('Registration')).toBe('ZZ33');
    await relaunch(edit);
    expect(typed('Notes')).toBe('half a thought');
    await tap('Start over');
    await relaunch(edit);
    expect(typed('Notes')).toBe('');
  });

  it('follows a signed-out user into their account, and is shown to no other', async () => {
    await signOut();
    await followSession();
    await showEditor();
    await type('Registration', 'ZZ336');
    const owner = await beUser();
    expect(await screen.findByDisplayValue('ZZ336')).toBeOnTheScreen();

    await beUser();
    await screen.findByLabelText('Registration');
    expect(typed('Registration')).toBe('');
    await beUser(owner);
    expect(await screen.findByDisplayValue('ZZ336')).toBeOnTheScreen();

    await act(() => leaveGoneAccount({ keepEntries: false }));
    expect(JSON.stringify(await AsyncStorage.getAllKeys())).not.toContain(owner.id);
  });

  it('does not come back when the app was ended straight after it was saved', async () => {
    await showEditor();
    await type('Registration', 'G-EUOA');
    jest.mocked(AsyncStorage.multiRemove).mockImplementationOnce(async () => {});
    await saveAndNext();
    await relaunch();
    expect(typed('Registration')).toBe('');
  });
});
