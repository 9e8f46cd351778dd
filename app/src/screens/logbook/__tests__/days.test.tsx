import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import * as clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { button, launchWith, press, record, records } from '../../../../test/logbookSetup';
import { renderWithProviders } from '../../../../test/render';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { followSession } from '../../../store/activeLogbook';
import { changeEntries, getEntry, useLogbook } from '../../../store/logbookStore';
import LogbookScreen from '../LogbookScreen';

const at = (observedAt: string, airportIcao = 'EGLL') => ({ observedAt, airportIcao });
const listed = () => useLogbook.getState().entries;
const tick = (name: string | RegExp) => fireEvent.press(screen.getByRole('checkbox', { name }));

async function show(entries: LocalEntry[], plan: 'pro' | 'free' = 'pro') {
  await launchWith(plan, entries);
  renderWithProviders(<LogbookScreen />);
  await act(async () => undefined);
}

/** A menu's action runs a moment after the menu has closed. */
async function choose(name: string | RegExp) {
  await press(name);
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

async function selectAllAndChange(what: string) {
  fireEvent(screen.getAllByTestId('entry-row')[0]!, 'longPress');
  await press('Select all');
  await press('Change');
  await choose(what);
}

it('sums up a day, and keeps New right through back-dating, edits and deletes', async () => {
  const today = at(dayjs().format(), 'EHAM');
  const [again, first] = [record('G-EUOA', today), record('g euoa')];
  await show([again, first, record('PH-BCG', today), record('UNKNOWN', today)]);
  const change = (it: object) => act(() => changeEntries([{ id: first.id, ...it }]));
  const expectToday = (count: number) => {
    expect(screen.getByRole('heading', { name: /^Today/ })).toHaveTextContent(
      `Today · AMS · 3 logged · ${count} new`,
    );
    expect(screen.queryAllByLabelText(/^G-EUOA, .*AMS.*, New,/)).toHaveLength(count - 1);
  };

  expectToday(1);
  await change({ deleted: true });
  expectToday(2);
  await change({ deleted: false });
  expectToday(1);
  await change({ fields: { observedAt: dayjs().add(1, 'day').format() } });
  expectToday(2);
  await change({ fields: { observedAt: '2001-01-01T10:00:00Z' } });
  expectToday(1);
  await change({ fields: { registrationRaw: 'G-EUOB' } });
  expectToday(2);
});

it('counts and selects all that a search finds, past the rows on show', async () => {
  await show([...records(300), record('PH-BCG')]);
  fireEvent.changeText(screen.getByLabelText('Search your logbook'), 'sl');
  await screen.findByText('300 entries found');
  await press('Select all');
  tick(/^N1SL,/);
  expect(screen.getByText('299 selected')).toBeOnTheScreen();
  await press('Delete');
  await press('Delete');
  await screen.findByText('299 entries deleted');
  expect(
    listed()
      .map((entry) => entry.registrationRaw)
      .sort(),
  ).toEqual(['N1SL', 'PH-BCG']);

  await press('Dismiss');
  await press('Logbook menu');
  await choose(/^Undo/);
  await press('Undo');
  await screen.findByText('Undone for 299 entries');
  expect(listed()).toHaveLength(301);
});

it('gathers unfinished entries under one chip, and the other filters behind one control', async () => {
  await show([record('N1'), record('UNKNOWN'), record('N3', { aircraftTypeCode: 'B738' })]);
  tick('To finish');
  expect(screen.getByText('1 entry found')).toBeOnTheScreen();
  tick('To finish');

  await press('Filters');
  tick('New');
  await press('Aircraft type: All types');
  await press(/^Airbus A319/);
  await press('Show entries');
  expect(screen.getAllByTestId('entry-row')).toEqual([button(/^N1,/)]);
  tick('Airbus A319');
  expect(screen.getByText('2 entries found')).toBeOnTheScreen();
});

it('shifts the times of a selection, and leaves an entry with no time', async () => {
  const timed = record('N1', at('2024-09-08T00:10:00+01:00'));
  const untimed = record('N2', { ...at('2024-09-08T12:00:00+01:00'), dateOnly: true });
  await show([timed, untimed]);
  await selectAllAndChange('Shift the times');
  fireEvent.press(screen.getByRole('radio', { name: 'Earlier' }));
  fireEvent.changeText(screen.getByLabelText('Hours'), '1.5');
  expect(button('Change 1 entry')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Hours'), '1');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '5');
  await press('Change 1 entry');
  expect(getEntry(timed.id)?.observedAt).toBe('2024-09-07T23:05:00+01:00');
  expect(getEntry(untimed.id)).toEqual(untimed);
});

it('changes nothing when one entry cannot take the change, and keeps the selection', async () => {
  const entries = [record('N1', at(dayjs().format())), record('N2')];
  await show(entries);
  await selectAllAndChange('Shift the times');
  fireEvent.changeText(screen.getByLabelText('Hours'), '100');
  await press('Change 2 entries');
  expect(screen.getByText(/^N1 cannot take this change. .* 48 hours ahead/)).toBeOnTheScreen();
  await press('Close');
  expect(listed()).toEqual(entries);
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('stops a change at Cancel, says so, and finishes it on request', async () => {
  await show(records(300));
  const setItem = jest.mocked(AsyncStorage.setItem);
  const store = setItem.getMockImplementation()!;
  let release = () => {};
  const slowDisk = new Promise<void>((resolve) => (release = resolve));
  setItem.mockImplementation(async (key, value) => {
    if (key.includes('/entries/')) await slowDisk;
    return store(key, value);
  });
  const flown = () => listed().filter(({ kind }) => kind === 'flown').length;

  await selectAllAndChange('Spotted or flown');
  await choose('Flown');
  await screen.findByRole('progressbar', { name: 'Changing…' });
  await press('Cancel');
  release();
  await screen.findByText('Change of kind in 300 entries stopped part-way');
  setItem.mockImplementation(store);
  expect(flown()).toBeLessThan(300);

  await press('Review');
  await press('Finish it');
  await waitFor(() => expect(flown()).toBe(300));
  expect(screen.queryByText(/stopped part-way/)).toBeNull();
});

it('lets go of a selected entry that a sync deletes', async () => {
  const entries = records(2);
  await show(entries);
  fireEvent(button(/^N1SL,/), 'longPress');
  tick(/^N2SL,/);
  await act(() => changeEntries([{ id: entries[0]!.id, deleted: true }]));
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it("hands a day's text to the share sheet or the clipboard, with new aircraft marked", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const copy = jest.spyOn(clipboard, 'setStringAsync').mockResolvedValue(true);
  await show([
    record('geuoa', { createdAt: '2024-09-08T13:30:05.000Z' }),
    record('G-EUOB', { createdAt: '2024-09-08T13:30:40.000Z' }),
    record('G-EUOB', at('2020-01-01T10:00:00Z')),
  ]);
  await press('Actions for Sun 8 Sep 2024');
  await choose('Share as text');
  await press('Send');
  await press('Copy');
  const [text] = copy.mock.calls[0]!;
  expect(text.match(/^G-EUO.*/gm)).toEqual([
    'G-EUOA  A319  British Airways  14:30  NEW',
    'G-EUOB  A319  British Airways  14:30',
  ]);
  expect(share).toHaveBeenCalledWith({ message: text });
});

it('shows what was read of an unidentified aircraft, and no notes of another', async () => {
  const notes = 'Read as G-EZ?A\nBehind the hangar';
  await show([record('UNKNOWN', { notes }), record('G-EUOA', { notes })]);
  expect(screen.getAllByText(/Read as/)).toHaveLength(1);
  expect(screen.getByText('Airbus A319 · British Airways · Read as G-EZ?A')).toBeOnTheScreen();
});

it('offers no Undo on a delete that the free plan has no room to take back', async () => {
  await show(records(21), 'free');
  fireEvent(screen.getAllByTestId('entry-row')[0]!, 'longPress');
  await press('Delete');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!));
  await screen.findByText('1 entry deleted');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('closes a sheet as the account changes, but not one that is opened meanwhile', async () => {
  await show(records(1));
  await press('Logbook menu');
  expect(screen.queryByRole('button', { name: 'Show as photos' })).toBeNull();
  act(() => useLogbook.setState({ phase: 'switching' }));
  expect(screen.queryByRole('button', { name: 'Paste a list' })).toBeNull();
  await press('Logbook menu');
  await act(followSession);
  expect(button('Paste a list')).toBeOnTheScreen();
});
