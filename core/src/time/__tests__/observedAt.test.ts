import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { checkEntryFields } from '../../entry/fields';
import { toObservedAt, wallClockAt, wallClockOf } from '../observedAt';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['2024-01-15', '12:00', 'Europe/London', '+00:00'],
  ['2024-07-15', '12:00', 'Europe/London', '+01:00'],
  ['2024-03-31', '00:59', 'Europe/London', '+00:00'],
  ['2024-03-31', '02:00', 'Europe/London', '+01:00'],
  ['2024-01-01', '00:00', 'Pacific/Kiritimati', '+14:00'],
  ['2024-06-01', '08:15', 'Asia/Kathmandu', '+05:45'],
  ['2024-01-31', '23:59', 'America/St_Johns', '-03:30'],
  // Skipped and repeated times stay as typed, with the offset from before the change.
  ['2024-03-10', '02:30', 'America/New_York', '-05:00'],
  ['2024-11-03', '01:30', 'America/New_York', '-04:00'],
  ['2024-11-03', '02:00', 'America/New_York', '-05:00'],
  // Liberia was at -00:44:30.
  ['1970-06-01', '12:00', 'Africa/Monrovia', '-00:44'],
])('%s %s in %s is at %s', (date, time, zone, offset) => {
  expect(toObservedAt({ date, time }, zone)).toBe(`${date}T${time}:00${offset}`);
});

it('keeps 23:30 at Los Angeles through three saves on a phone in Tokyo', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  let observedAt = toObservedAt({ date: '2024-09-08', time: '23:30' }, 'America/Los_Angeles');
  for (let save = 0; save < 3; save++) {
    observedAt = toObservedAt(wallClockOf({ observedAt }), 'America/Los_Angeles');
  }
  expect(observedAt).toBe('2024-09-08T23:30:00-07:00');
});

it('stores a date with no time as local noon, and gives no time back', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const observedAt = toObservedAt({ date: '1998-07-15' }, 'Pacific/Auckland');
  expect(observedAt).toBe('1998-07-15T12:00:00+12:00');
  expect(wallClockOf({ observedAt, dateOnly: true })).toEqual({ date: '1998-07-15' });
});

it("uses the phone's zone of the moment for no zone, or one that it does not know", () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  expect(toObservedAt({ date: '2024-07-01' })).toBe('2024-07-01T12:00:00+09:00');
  vi.stubEnv('TZ', 'America/Denver');
  expect(toObservedAt({ date: '2024-07-01' })).toBe('2024-07-01T12:00:00-06:00');
  expect(toObservedAt({ date: '2024-07-01' }, 'Mars/Olympus')).toBe('2024-07-01T12:00:00-06:00');
});

it('shows one instant as different days in Auckland and Honolulu', () => {
  const instant = Date.parse('2024-03-09T21:00:00Z');
  expect(wallClockAt(instant, 'Pacific/Auckland')).toEqual({ date: '2024-03-10', time: '10:00' });
  expect(wallClockAt(instant, 'Pacific/Honolulu')).toEqual({ date: '2024-03-09', time: '11:00' });
});

it.each(['2023-02-29', '2024-13-01', ''])('leaves the date %j for the check to refuse', (date) => {
  const observedAt = toObservedAt({ date }, 'Europe/London');
  expect(checkEntryFields({ observedAt }, Date.now()).problems?.observedAt).toMatch(/real date/);
});

it('names an instant at which the zone really shows that wall clock', () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const minute = fc.integer({ min: Date.UTC(1980, 0) / 60_000, max: Date.UTC(2030, 0) / 60_000 });
  fc.assert(
    fc.property(zone, minute, (timeZone, at) => {
      const clock = wallClockAt(at * 60_000, timeZone);
      const shown = new Date(toObservedAt(clock, timeZone)).toLocaleString('sv', { timeZone });
      expect(shown).toBe(`${clock.date} ${clock.time}:00`);
    }),
    { seed: 3, numRuns: 2000 },
  );
});
