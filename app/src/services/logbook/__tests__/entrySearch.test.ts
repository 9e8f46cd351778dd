import type { EntryFields } from '@spotting/core/entry/fields';
import { createEntry } from '@spotting/core/sync/edit';
import { continueSearch, startSearch, type EntryFilter } from '../entrySearch';
import type { LocalEntry } from '../localEntry';

function entry(registrationRaw: string, given: Partial<EntryFields> = {}): LocalEntry {
  const fields: EntryFields = {
    kind: 'spotted',
    registrationRaw,
    aircraftTypeCode: 'ZZZZ',
    airportIcao: 'ZZZZ',
    observedAt: '2024-09-08T14:30:00+01:00',
    ...given,
  };
  const author = { now: () => 0, newId: () => '' };
  return { ...createEntry({ id: registrationRaw, fields }, author), syncState: 'synced' };
}

const LOGBOOK = [
  entry('G-EUOA', {
    airlineId: 'BAW',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    flightNumber: 'BA 1432',
  }),
  entry('C-FRTG', {
    airlineId: 'ACA',
    aircraftTypeCode: 'B789',
    kind: 'flown',
    originIcao: 'LSZH',
    destIcao: 'SBGR',
  }),
  entry('10+27', { operatorName: 'Luftwaffe', notes: 'Rétro/"Tiger" scheme\nParis-Orly (again)' }),
  entry('JA873A', { airlineId: 'ANA', notes: '成田で撮影 🌸' }),
];

function find(filter: EntryFilter): string[] {
  let search = startSearch({ entries: LOGBOOK, filter, limit: 10 });
  while (!search.finished) search = continueSearch(search);
  return search.found.map(({ id }) => id);
}

it.each(
  Object.entries({
    'G-EUOA': [
      'g-euoa',
      'G EUOA',
      'G.EUOA',
      'G–EUOA',
      'ＧＥＵＯＡ',
      'uoa',
      'british',
      'baw',
      'a319',
      'LHR',
      'egll',
      'heathrow euoa',
      'ba1432',
      'BA 1432',
      '1432',
    ],
    'C-FRTG': ['canada', '787', 'b787', '787-9', 'zurich', 'ZÜRICH', 'sao paulo', 'gru'],
    '10+27': ['10+27', '1027', 'luft', 'retro', 'tiger', 'paris', 'orly', 'paris-orly', '(again)'],
    JA873A: ['ana', '撮影', '🌸'],
  }).flatMap(([id, queries]) => queries.map((query) => [query, id])),
)('"%s" finds only %s', (query, id) => expect(find({ query })).toEqual([id]));

it.each(['british zurich', 'eathrow', 'undefined', '.*q'])('"%s" finds nothing', (query) =>
  expect(find({ query })).toEqual([]),
);

it('combines the filters with the words', () => {
  expect(find({ query: ' - ' })).toHaveLength(4);
  expect(find({ query: '', kind: 'flown' })).toEqual(['C-FRTG']);
  expect(find({ query: 'air', airlineId: 'BAW' })).toEqual(['G-EUOA']);
  expect(find({ query: 'british', kind: 'flown' })).toEqual([]);
});

it('stops looking once the window is full', () => {
  const search = startSearch({ entries: LOGBOOK, filter: { query: '' }, limit: 2 });
  expect(search).toMatchObject({ finished: true, position: 2, found: LOGBOOK.slice(0, 2) });
});

it('gives way when its time is up, and carries on without a gap or a repeat', () => {
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  const entries = Array.from({ length: 200 }, (_, index) => entry(`N${index}X`));
  let search = startSearch({ entries, filter: { query: '7x' }, limit: 60 });
  expect(search.finished).toBe(false);
  while (!search.finished) search = continueSearch(search);
  clock.mockRestore();
  expect(search.found).toEqual(entries.filter((_, index) => index % 10 === 7));
});
