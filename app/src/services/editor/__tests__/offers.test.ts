import type { Entry } from '@spotting/core/entry/entry';
import { carriedAfter, carriedToday } from '../carryOver';
import { offeredPhotoTime, withDate } from '../draftTime';
import { draftValues } from '../draftValues';
import { offeredAirport, offeredDay } from '../offers';
import { draft, entry, NOW, sources } from './fixtures';

describe('carrying over', () => {
  it("takes the entry that was logged last today, by its own place's calendar", () => {
    const entries = [
      entry({ airportIcao: 'EGKK', observedAt: '2024-09-11T09:00:00+01:00' }, NOW),
      entry({ airportIcao: 'EGCC', observedAt: '2024-09-10T13:00:00+01:00' }, NOW - 2),
      entry(
        { kind: 'flown', airportIcao: 'KLAX', observedAt: '2024-09-10T06:00:00-07:00' },
        NOW - 1,
      ),
    ];
    expect(carriedToday(entries, 'EHAM', NOW)).toEqual({ kind: 'flown', airportIcao: 'KLAX' });
  });

  it('falls back on the home airport on a new day', () => {
    const entries = [entry({ kind: 'flown', observedAt: '2024-09-09T23:59:00+01:00' })];
    expect(carriedToday(entries, 'EHAM', NOW, 'Europe/Paris')).toEqual({
      kind: 'spotted',
      airportIcao: 'EHAM',
    });
  });

  it('stays at LAX while the phone is on Los Angeles time, and never goes home without a word', () => {
    const carried = (...entries: Entry[]) =>
      carriedToday(entries, 'EHAM', NOW, 'America/Los_Angeles');
    const observedAt = '2024-09-09T15:00:00-07:00';
    const atLax = { kind: 'spotted', airportIcao: 'KLAX' };
    expect(carried(entry({ airportIcao: 'KLAX', observedAt }))).toEqual(atLax);
    expect(carried(entry({ kind: 'flown', airportIcao: 'EHAM', destIcao: 'KLAX' }))).toEqual(atLax);
    const lastYear = entry({ airportIcao: 'KSFO', observedAt: '2023-09-09T15:00:00-07:00' });
    expect(carried(lastYear)).toMatchObject({ airportIcao: 'EHAM', isDoubtful: true });
  });

  it("keeps a museum's name until the place changes", () => {
    const carried = carriedAfter(
      draft({}),
      entry({ airportIcao: 'ZZZZ', placeName: 'Hendon' }),
      NOW,
    );
    const placeName = (chosen: object) =>
      draftValues(draft(chosen, { carried }), sources()).placeName;
    expect([placeName({}), placeName({ airportIcao: 'EGLL' })]).toEqual(['Hendon', undefined]);
  });

  it('keeps a past day that the user set, but not a time from earlier today', () => {
    const dated = draft({ when: { date: '2024-09-08' } });
    expect(carriedAfter(dated, entry(), NOW).date).toBe('2024-09-08');
    const earlier = entry({ observedAt: '2024-09-10T09:00:00+01:00' });
    expect(carriedAfter(dated, earlier, NOW).date).toBeUndefined();
    expect(carriedAfter(draft({}), entry(), NOW).date).toBeUndefined();
  });
});

it("offers to move a flight's airport when its origin is corrected", () => {
  const original = entry({
    kind: 'flown',
    airportIcao: 'RJTT',
    originIcao: 'RJTT',
    destIcao: 'WSSS',
  });
  const offer = (chosen: object) => {
    const edit = draft(chosen, { original });
    return offeredAirport(edit, draftValues(edit, sources()));
  };
  expect(offer({ originIcao: 'YSSY' })).toBe('YSSY');
  expect(offer({ originIcao: 'YSSY', airportIcao: 'WSSS' })).toBeUndefined();
  expect(offer({ destIcao: 'YSSY' })).toBeUndefined();
});

describe('times', () => {
  it('offers yesterday at 00:10 when only the time is set, to 23:55', () => {
    const offer = (time: string) => {
      const timed = draft({ when: { date: '2024-03-01', time } });
      return offeredDay(timed, draftValues(timed, sources()), Date.parse('2024-03-01T00:10Z'));
    };
    expect(['23:55', '00:05', '00:40'].map(offer)).toEqual(['2024-02-29', undefined, undefined]);
  });

  it('does not give another day the present time', () => {
    expect(withDate('now', '2024-09-01', '2024-09-10')).toEqual({ date: '2024-09-01' });
    expect(withDate('now', '2024-09-10', '2024-09-10')).toBe('now');
    const set = { date: '2024-09-02', time: '08:15' };
    expect(withDate(set, '2024-09-01', '2024-09-10')).toEqual({ ...set, date: '2024-09-01' });
  });

  it("offers a photo's time as the airport's clocks showed it, until it is taken up", () => {
    const offer = (takenAt: string, when?: object) =>
      offeredPhotoTime(
        draft({ when } as object, { photoIds: ['a', 'b'], photoTimes: { b: takenAt } }),
        'KLAX',
      );
    const evening = { date: '2024-09-08', time: '23:30' };
    expect(offer('2024-09-09T07:30:10+01:00')).toEqual(evening);
    expect(offer('2024-09-08T23:30:10')).toEqual(evening);
    expect(offer('2024-09-08T23:30:10', evening)).toBeUndefined();
  });
});
