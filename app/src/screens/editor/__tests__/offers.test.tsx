import AsyncStorage from '@react-native-async-storage/async-storage';
import type { EntryFields } from '@spotting/core/entry/fields';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { entry } from '../../../services/editor/__tests__/fixtures';
import { addEntries } from '../../../store/logbookStore';
import { openRegisters } from '../../../store/registerStore';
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

const setClock = (time: string) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));

async function log(fields: Partial<EntryFields>) {
  const id = randomUUID();
  await act(() => addEntries([{ id, fields: entry(fields) }]));
  return id;
}

async function pick(tile: string, searchLabel: RegExp, query: string) {
  await tap(new RegExp(`^${tile}: `));
  const search = screen.getByLabelText(searchLabel);
  await act(async () => fireEvent.changeText(search, query));
  await act(async () => fireEvent(search, 'submitEditing'));
}

let user: { id: string };
beforeEach(async () => {
  setClock('2025-01-03T15:20:00Z');
  user = await beUser();
});
afterEach(() => jest.mocked(Date.now).mockRestore());

it('logs the only suggestion on the return key, says that it was new, and counts the day', async () => {
  await openRegisters();
  await showEditor();
  await type('Registration', 'BXW');
  await act(async () => fireEvent(screen.getByLabelText('Registration'), 'submitEditing'));
  expect(await screen.findByText('PH-BXW logged · New')).toBeOnTheScreen();
  await type('Registration', 'PH-BXW');
  await saveAndNext();
  expect(screen.getByText('PH-BXW logged')).toBeOnTheScreen();
  expect(screen.getByText('2 logged today')).toBeOnTheScreen();
});

it('logs a display team with one tap each, an unread one included', async () => {
  await log({ registrationRaw: 'XX322', airlineId: 'RRR', aircraftTypeCode: 'HAWK' });
  await showEditor();
  await type('Registration', 'XX301');
  await tap(/^Same as last HAWK/);
  await saveAndNext();
  await tap('Registration unknown');
  await tap(/^Same as last HAWK/);
  await saveAndNext();
  expect(screen.getByText('Unidentified aircraft logged')).toBeOnTheScreen();
  const logged = entries().map(
    (one) => `${one.registrationKey} ${one.airlineId} ${one.aircraftTypeCode}`,
  );
  expect(logged.sort()).toEqual(['UNKNOWN RRR HAWK', 'XX301 RRR HAWK', 'XX322 RRR HAWK']);
});

it("calls another air force's serial new", async () => {
  await log({ registrationRaw: '205', airlineId: 'IAF', aircraftTypeCode: 'F15' });
  await showEditor();
  await type('Registration', '205');
  expect(screen.getByText(/^Seen once/)).toBeOnTheScreen();
  await pick('Airline', /^Search airlines/, 'irish air corps');
  await saveAndNext();
  expect(screen.getByText('205 logged · New · Type unknown')).toBeOnTheScreen();
});

it('shows the entry that the lists outrank, one tap away', async () => {
  const observedAt = '1978-06-03T12:00:00+01:00';
  await log({ registrationRaw: 'D-ABYA', airlineId: 'DLH', aircraftTypeCode: 'B742', observedAt });
  await showEditor();
  await type('Registration', 'D-ABYA');
  expect(button('Type: Boeing 747-8')).toBeOnTheScreen();
  expect(screen.getByText(/3 Jun 1978.*Lufthansa Boeing 747-200/)).toBeOnTheScreen();
  await tap('Use that');
  expect(button('Type: Boeing 747-200')).toBeOnTheScreen();
});

it('takes "private" for no airline, a museum by its name, and the fields under More', async () => {
  await showEditor();
  await type('Registration', 'G-EUOA');
  await pick('Airline', /^Search airlines/, 'private');
  await pick('Airport', /^Search by name, city/, 'Grandpa’s hangar');
  expect(screen.queryByLabelText('Markings')).toBeNull();
  await tap('More');
  await type('Construction number', '1513');
  await type('Markings', 'Retro livery');
  await saveAndNext();
  expect(entries()[0]).not.toHaveProperty('airlineId');
  expect(entries()[0]).toMatchObject({
    airportIcao: 'ZZZZ',
    placeName: 'Grandpa’s hangar',
    constructionNumber: '1513',
    markings: 'Retro livery',
  });
  expect([typed('Place name'), typed('Markings')]).toEqual(['Grandpa’s hangar', '']);
});

it('dates a kept draft when it was typed, and says so', async () => {
  await showEditor();
  await type('Registration', 'G-EUOA');
  setClock('2025-01-05T09:00:00Z');
  await relaunch();
  expect(screen.getByText('Dated 3 Jan 2025, 15:20')).toBeOnTheScreen();
  await saveAndNext();
  await type('Registration', 'D-AIMA');
  await saveAndNext();
  expect(entries().map(({ observedAt }) => observedAt)).toEqual([
    '2025-01-05T09:00:00+00:00',
    '2025-01-03T15:20:00+00:00',
  ]);
});

it('keeps 23:58 through Undo and a second save after midnight', async () => {
  setClock('2025-01-03T23:58:00Z');
  await showEditor();
  await type('Registration', 'G-EUOA');
  await saveAndNext();
  setClock('2025-01-04T00:01:00Z');
  await tap('Undo');
  await waitFor(() => expect(typed('Registration')).toBe('G-EUOA'));
  await tap('Clear Registration');
  await type('Registration', 'G-EUOE');
  await saveAndNext();
  expect(entries()).toMatchObject([{ observedAt: '2025-01-03T23:58:00+00:00' }]);
});

it("moves a flight's airport and offset along with its corrected origin, on a tap", async () => {
  const observedAt = '2024-07-01T10:00:00+09:00';
  const entryId = await log({ kind: 'flown', airportIcao: 'RJTT', originIcao: 'RJTT', observedAt });
  await showEditor({ entryId });
  await pick('From', /^Search by name, city/, 'SYD');
  await tap('Move to SYD');
  await tap('Save');
  expect(entries()).toMatchObject([
    { airportIcao: 'YSSY', observedAt: '2024-07-01T10:00:00+10:00' },
  ]);
});

it('takes an aircraft from a fleet tile as spotted, also after a flight', async () => {
  await log({ kind: 'flown', observedAt: '2025-01-03T09:00:00+00:00' });
  await showEditor({ prefill: { registrationRaw: 'D-AIMA' } });
  await saveAndNext();
  expect(entries()[0]).toMatchObject({ registrationKey: 'DAIMA', kind: 'spotted' });
});

it('opens a draft that 0.1.0 stored, and can undo starting over', async () => {
  const chosen = {
    registrationRaw: 'ZZ336',
    airlineId: 'RRR',
    operatorName: '',
    notes: 'Low pass',
  };
  const carried = { kind: 'spotted', airportIcao: 'EGVN' };
  const stored = [{ id: randomUUID(), carried, chosen, photoIds: [], photoTimes: {} }];
  await AsyncStorage.setItem(`drafts/${user.id}`, JSON.stringify(stored));
  await showEditor();
  await tap('Start over');
  expect(typed('Notes')).toBe('');
  await tap('Undo');
  await relaunch();
  await saveAndNext();
  expect(entries()).toMatchObject([{ airlineId: 'RRR', airportIcao: 'EGVN', notes: 'Low pass' }]);
});
