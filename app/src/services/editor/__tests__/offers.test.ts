import { carriedAfter, carriedToday } from '../carryOver';
import { offeredPhotoTime, withDate } from '../draftTime';
import { suggestAircraft } from '../knownAircraft';
import { aircraftTypeSearch, airportSearch, operatorSearch } from '../pickerChoices';
import { draft, entry, NOW, sources } from './fixtures';

describe('suggestions', () => {
  const own = (registrationRaw: string) => entry({ registrationRaw });
  const offered = (typed: string, ...entries: ReturnType<typeof entry>[]) =>
    suggestAircraft(typed, sources(...entries)).map(({ registration }) => registration);

  it("put an exact match first, then the user's own, in the fleet list's spelling", () => {
    expect(offered('GEU', own('g euua'), own('G-EU'))).toEqual(['G-EU', 'G-EUUA', 'G-EUOA']);
  });

  it("find the user's own aircraft by its end", () => {
    expect(offered('336', own('ZZ336'), own('ZZ3360'))).toEqual(['ZZ336']);
  });

  it('leave room for listed aircraft however many the user has seen', () => {
    const many = [...'ABCDEFGHIJ'].map((letter) => own(`G-EZA${letter}`));
    expect(offered('GE', ...many)).toHaveLength(8);
    expect(offered('GE', ...many)).toContain('G-EUOA');
  });
});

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
    expect(carriedToday(entries, 'EHAM', NOW)).toEqual({ kind: 'spotted', airportIcao: 'EHAM' });
  });

  it('keeps a past day that the user set, but not a time from earlier today', () => {
    const dated = draft({ when: { date: '2024-09-08' } });
    expect(carriedAfter(dated, entry(), NOW).date).toBe('2024-09-08');
    const earlier = entry({ observedAt: '2024-09-10T09:00:00+01:00' });
    expect(carriedAfter(dated, earlier, NOW).date).toBeUndefined();
    expect(carriedAfter(draft({}), entry(), NOW).date).toBeUndefined();
  });
});

describe('times', () => {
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

describe('pickers', () => {
  const values = <Value>(choices: { value: Value }[]) => choices.map(({ value }) => value);

  it('put what was saved last first, even for an old date, and then the way out', () => {
    const entries = [entry({ airportIcao: 'EGKK' }, NOW - 1), entry({ airportIcao: 'EGBB' }, NOW)];
    const listed = values(airportSearch(entries, { allowUnlisted: true })(''));
    expect(listed.slice(0, 4)).toEqual(['EGBB', 'EGKK', 'ZZZZ', 'EGLL']);
    expect(values(airportSearch(entries)(''))).not.toContain('ZZZZ');
  });

  it('find the last saved entry at the far end of a long logbook', () => {
    const entries = Array.from({ length: 2000 }, (_, at) => entry({}, NOW - 1 - ((at * 7) % 2000)));
    entries.push(entry({ airportIcao: 'EGBB' }, NOW));
    expect(values(airportSearch(entries)('')).slice(0, 2)).toEqual(['EGBB', 'EGLL']);
  });

  it('take any designator of 2 to 4 characters, and remember it', () => {
    expect(values(aircraftTypeSearch([])('qx9'))).toEqual(['QX9', 'ZZZZ']);
    expect(values(aircraftTypeSearch([])('qqqqq'))).toEqual(['ZZZZ']);
    expect(aircraftTypeSearch([])('738')[0]?.value).toBe('B738');
    expect(aircraftTypeSearch([entry({ aircraftTypeCode: 'QX9' })])('')[0]?.value).toBe('QX9');
  });

  it('list an operator with several codes once', () => {
    const titles = operatorSearch([])('royal air force').map(({ title }) => title);
    expect(titles.filter((title) => title === 'Royal Air Force')).toHaveLength(1);
  });

  it('take any operator by name, and remember it', () => {
    const operatorName = 'Armée de Terre';
    expect(values(operatorSearch([])(` ${operatorName} `))).toEqual([{ operatorName }, {}]);
    const search = operatorSearch([entry({ airlineId: undefined, operatorName })]);
    expect(values(search('armee de terre'))).toEqual([{ operatorName }, {}]);
    expect(search('')[0]?.value).toEqual({ operatorName });
  });
});
