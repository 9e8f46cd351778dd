import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderScreen } from '../../../../test/render';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { photoFiles } from '../../../services/photos/photoFiles';
import { getEntry } from '../../../store/logbookStore';
import EntryDetailScreen from '../EntryDetailScreen';
import { button, launchWith, network, press, record, records } from '../../../../test/logbookSetup';

async function show(tier: 'free' | 'pro', entry: LocalEntry, others: LocalEntry[] = []) {
  await launchWith(tier, [entry, ...others]);
  const view = renderScreen('EntryDetail', EntryDetailScreen, { entryId: entry.id });
  await act(async () => undefined);
  return view;
}

it('shows every field at the time of its own place, and the other sightings', async () => {
  const flight = record('g.euoa', {
    kind: 'flown',
    airportIcao: 'KLAX',
    originIcao: 'KSFO',
    destIcao: 'ZZZZ',
    flightNumber: 'BA268',
    observedAt: '2024-09-08T23:30:00-07:00',
    notes: 'Seat 2A',
  });
  const earlier = record('G EUOA', { observedAt: '1998-07-15T12:00:00+01:00', dateOnly: true });
  const { currentRoute } = await show('free', flight, [earlier, record('G-EUPA')]);
  for (const text of [
    'Flown',
    'British Airways',
    'Airbus A319',
    /^LAX · /,
    /^SFO · /,
    'Unlisted place',
    'BA268',
    '8 Sep 2024, 23:30 (UTC-07:00)',
    'Seat 2A',
    '1 other sighting',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press(/^15 Jul 1998/);
  expect(screen.getByText('15 Jul 1998, time unknown')).toBeOnTheScreen();
  await press('Edit');
  expect(currentRoute()).toMatchObject({ name: 'EntryEditor', params: { entryId: earlier.id } });
});

it('leads with the aircraft, and counts its airframe under another registration', async () => {
  const on = (day: string) => ({ observedAt: `${day}T10:00:00+01:00` });
  const entry = record('G-EUOA', { ...on('2020-01-02'), constructionNumber: '1513' });
  const { currentRoute } = await show('free', entry, [
    record('G-EUOA', { ...on('2010-03-04'), airportIcao: 'EHAM' }),
    record('9H-XYZ', { ...on('2024-05-06'), constructionNumber: '01513', airlineId: 'KLM' }),
  ]);
  for (const figure of ['First seen: 4 Mar 2010', 'Last seen: 6 May 2024', 'Seen: 3 times']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
  expect(screen.getByText(/^LHR · .* · as 9H-XYZ · KLM/)).toBeOnTheScreen();
  expect(screen.getAllByText(/G-EUOA/)).toHaveLength(1);
  expect(screen.queryByText('New')).toBeNull();
  await press('British Airways fleet');
  expect(currentRoute()).toMatchObject({ name: 'FleetDetail', params: { airlineId: 'BAW' } });
});

it('never takes two unidentified aircraft for one', async () => {
  await show('free', record('UNKNOWN'), [record('UNKNOWN')]);
  expect(screen.queryByText(/First seen|other sighting|^New$/)).toBeNull();
});

it('stays put when a delete cannot be stored, and undoes one that was', async () => {
  const entry = record('G-EUOA');
  const { currentRoute } = await show('free', entry);
  await press('Delete');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await press('Delete');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(currentRoute()?.name).toBe('EntryDetail');

  await press('Delete');
  await press('Delete');
  expect(currentRoute()?.name).toBe('Tabs');
  expect(getEntry(entry.id)?.deletedAt).toBeDefined();
  await press('Undo');
  expect(getEntry(entry.id)?.deletedAt).toBeUndefined();
});

it('warns before a delete that only Pro could undo', async () => {
  await show('free', record('G-EUOA'), records(20));
  await press('Delete');
  expect(screen.getByText(/restoring it will need Pro/)).toBeOnTheScreen();
});

describe('photos', () => {
  const entry = record('G-EUOA', { photoIds: ['a', 'b'] });
  const source = (name: string) =>
    within(screen.getByTestId('photo-pager')).getByLabelText(name).props.source;
  let onPhone: string[];

  beforeEach(() => {
    onPhone = ['a.thumbnail', 'a.full', 'b.thumbnail'];
    jest
      .spyOn(photoFiles, 'uri')
      .mockImplementation(async (id, size) => onPhone.find((name) => name === `${id}.${size}`));
  });

  it('are hidden without Pro, which it says', async () => {
    await show('free', entry);
    expect(screen.getByText(/^2 photos are hidden without Pro/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo 1 of 2')).toBeNull();
  });

  it('swipe, and a thumbnail stands in until the full size can be had', async () => {
    await show('pro', entry);
    const downloads = () => network.mock.calls.filter(([{ url }]) => url.startsWith('/photos'));
    await press('Photo 1 of 2');
    expect(downloads()).toEqual([]);

    const contentOffset = { x: Dimensions.get('window').width, y: 0 };
    fireEvent.scroll(screen.getByTestId('photo-pager'), { nativeEvent: { contentOffset } });
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(button('Next photo')).toBeDisabled();
    expect(source('Photo 2 of 2')).toMatchObject([{ uri: 'b.thumbnail' }]);

    onPhone.push('b.full');
    await press('Retry');
    expect(source('Photo 2 of 2')).toMatchObject([{ uri: 'b.full' }]);
  });
});
