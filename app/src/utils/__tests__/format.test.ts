import { t } from '../../i18n/t';
import { formatAgo, formatDayHeading, formatObserved } from '../formatDate';
import { formatPercent } from '../formatNumber';

it.each([
  [{ observedAt: '2024-09-08T23:30:00-07:00' }, '8 Sep 2024, 23:30'],
  [{ observedAt: '2024-09-09T00:10:00+14:00' }, '9 Sep 2024, 00:10'],
  [{ observedAt: '1987-03-01T12:00:00+01:00', dateOnly: true }, '1 Mar 1987'],
])('shows the wall-clock time of %j', (entry, shown) => {
  expect(formatObserved(entry)).toBe(shown);
});

it("names a day by the phone's calendar", () => {
  const now = new Date(2024, 8, 9, 0, 5).getTime();
  const days = ['2024-09-09', '2024-09-08T23:30:00-07:00', '2024-09-07'];
  expect(days.map((day) => formatDayHeading(day, now))).toEqual([
    'Today',
    'Yesterday',
    'Sat 7 Sep 2024',
  ]);
});

it.each([
  [-5, 'just now'],
  [59, '59 min ago'],
  [60, '1 hour ago'],
  [48 * 60, 'on 7 Sep 2024'],
])('says how long ago %i minutes is', (minutes, shown) => {
  const now = new Date(2024, 8, 9, 12).getTime();
  expect(formatAgo(now - minutes * 60_000, now)).toBe(shown);
});

it('keeps 0% for nothing and 100% for everything', () => {
  expect([0, 1, 999, 1000].map((part) => formatPercent(part, 1000))).toEqual([
    '0%',
    '<1%',
    '99%',
    '100%',
  ]);
});

it("picks plural forms, and leaves a user's text as it is", () => {
  expect([0, 1, 20_000].map((count) => t('common.entries', { count }))).toEqual([
    '0 entries',
    '1 entry',
    '20,000 entries',
  ]);
  expect(t('auth.signedIn', { name: '$& {{name}}' })).toBe('Signed in as $& {{name}}');
});
