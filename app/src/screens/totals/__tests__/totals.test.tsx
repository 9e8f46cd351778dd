import { fireEvent, screen } from '@testing-library/react-native';
import { countsByDay } from '@spotting/core/tally/totals';
import { button, launchWith, press, record } from '../../../../test/logbookSetup';
import { renderScreen } from '../../../../test/render';
import { useLogbookView } from '../../../store/logbookViewStore';
import { compareYears, monthBars } from '../totalsCharts';
import TotalsScreen from '../TotalsScreen';

const on = (day: string, registration: string, given = {}) =>
  record(registration, { observedAt: `${day}T23:30:00-07:00`, ...given });

const LOGBOOK = [
  on('2024-02-29', 'PH-BCG', { airlineId: 'KLM', aircraftTypeCode: 'B738', airportIcao: 'EHAM' }),
  on('2024-02-02', 'UNKNOWN', { aircraftTypeCode: 'ZZZZ' }),
  on('2024-02-01', 'g euoa'),
  on('2023-12-31', 'G-EUOB'),
  on('2023-02-01', 'G-EUOA'),
];

it('counts entries and new aircraft for a free spotter, and a bar opens the Logbook', async () => {
  await launchWith('free', LOGBOOK);
  const { currentRoute } = renderScreen('Totals', TotalsScreen);
  for (const name of [
    '2024, 3 entries, 1 new',
    '2023, 2 entries, 2 new',
    'Dec 2023, 1 entry, 1 new',
    'Airbus A319, 3 entries',
    'British Airways, 4 entries',
    /^AMS · .*, 1 entry$/,
  ]) {
    expect(button(name)).toBeOnTheScreen();
  }
  await press('Feb 2024, 3 entries, 1 new');
  expect(currentRoute()?.name).toBe('Tabs');
  expect(useLogbookView.getState().filter).toEqual({
    query: '',
    from: '2024-02-01',
    to: '2024-02-29',
  });
});

it('narrows the top lists, and what they open, to a year', async () => {
  await launchWith('signedOut', LOGBOOK);
  renderScreen('Totals', TotalsScreen);
  fireEvent.press(screen.getByRole('checkbox', { name: '2023' }));
  await press('British Airways, 2 entries');
  expect(useLogbookView.getState().filter).toMatchObject({ airlineId: 'BAW', to: '2023-12-31' });
});

it('sets a year under way against the same part of the last, and a past one against all of it', () => {
  const days = countsByDay(LOGBOOK);
  expect(compareYears(days, '2024', '2024-02-29')).toMatchObject({
    now: { entries: 3, newAircraft: 1 },
    before: { entries: 1, newAircraft: 1 },
  });
  expect(compareYears(days, '2024', '2025-01-01').before).toEqual({ entries: 2, newAircraft: 2 });
});

it('says what to do when there is nothing to count', async () => {
  await launchWith('signedOut', []);
  renderScreen('Totals', TotalsScreen);
  expect(button('Log an aircraft')).toBeOnTheScreen();
});

it('draws no month from before the logbook began', () => {
  const one = { entries: 1, newAircraft: 1 };
  const days = new Map([
    ['2023-12-31', one],
    ['2024-02-01', one],
  ]);
  expect(monthBars(days).map(({ label }) => label)).toEqual(['Feb 2024', 'Jan 2024', 'Dec 2023']);
  expect(monthBars(days, '2023').map(({ label }) => label)).toEqual(['Dec 2023']);
});
