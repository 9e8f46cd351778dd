import type { Entry } from '@spotting/core/entry/entry';
import { entry } from '../../editor/__tests__/fixtures';
import { LogbookIndex } from '../logbookIndex';

function indexOf(...entries: any[]) {
  let tell: (changes: any[]) => void;
  const logbook: any = {
    filter: (keep: any) => entries.filter(keep),
    subscribe: (listener: any) => (tell = listener),
  };
  const change = (before: Entry | undefined, after: Entry) => tell([{ before, after }]);
  return { index: new LogbookIndex(logbook), change };
}

const on = (day: string, fields = {}) => entry({ observedAt: `${day}T12:00:00+00:00`, ...fields });

it('keeps the first sighting right through back-dating, edits and deletes', () => {
  const [first, second, older] = [on('2024-01-01'), on('2024-02-01'), on('1999-01-01')];
  const { index, change } = indexOf(first, second);
  const firsts = () =>
    index.entries.filter((one) => index.isFirstSighting(one)).map(({ id }) => id);
  expect(firsts()).toEqual([first.id]);
  change(undefined, older);
  expect(firsts()).toEqual([older.id]);
  change(older, { ...older, registrationKey: 'GEUOB' });
  change(first, { ...first, deletedAt: first.createdAt });
  expect(firsts()).toEqual([second.id, older.id]);
});

it("counts two air forces' serial as two aircraft, and an unknown registration as none", () => {
  const entries = [
    on('2024-01-01', { registrationRaw: '205', airlineId: 'IAF' }),
    on('2024-02-01', { registrationRaw: '205', airlineId: 'IRL' }),
    on('2024-03-01', { registrationRaw: 'UNKNOWN' }),
    on('2024-04-01', { registrationRaw: 'unknown' }),
  ];
  const { index } = indexOf(...entries);
  expect(entries.map((one) => index.isFirstSighting(one))).toEqual([true, true, false, false]);
  expect(entries.flatMap((one) => index.otherSightings(one))).toEqual([]);
});

it('shows two registrations of one type and construction number as one airframe', () => {
  const constructionNumber = '1513';
  const [british, noted] = [on('2020-01-01'), on('2021-01-01', { constructionNumber })];
  const sold = on('2024-01-01', { registrationRaw: '9H-XYZ' });
  const soldAgain = on('2024-02-01', { registrationRaw: '9H-XYZ' });
  const otherType = on('2024-03-01', {
    registrationRaw: 'G-BOAC',
    aircraftTypeCode: 'CONC',
    constructionNumber,
  });
  const { index, change } = indexOf(british, noted, sold, soldAgain, otherType);
  const others = () => index.otherSightings(british).map(({ id }) => id);
  expect(others()).toEqual([noted.id]);
  change(sold, { ...sold, constructionNumber: '01513' });
  expect(others()).toEqual([soldAgain.id, sold.id, noted.id]);
});
