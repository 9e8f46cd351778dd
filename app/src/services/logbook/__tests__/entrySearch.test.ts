import type { EntryFields } from '@spotting/core/entry/fields';
import { createEntry } from '@spotting/core/sync/edit';
import type { EntryFilter } from '../entryFilter';
import { continueSearch, FIRST_WINDOW, startSearch } from '../entrySearch';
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

const CONTEXT = { today: '2025-03-01', isNew: ({ id }: LocalEntry) => id === 'JA873A' };
const start = (entries: LocalEntry[], filter: EntryFilter) =>
  startSearch({ entries, filter, ...CONTEXT });

function find(filter: EntryFilter, entries = LOGBOOK): string[] {
  let search = start(entries, filter);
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

it.each([
  [{ aircraftTypeCode: 'B789' }, ['C-FRTG']],
  [{ airportIcao: 'EGLL' }, ['G-EUOA']],
  [{ newOnly: true }, ['JA873A']],
  [{ newOnly: false, withPhotos: true }, []],
  [{ toFinish: true }, ['10+27', 'JA873A']],
  [{ from: '2024-09-08', to: '2024-09-08', kind: 'flown' }, ['C-FRTG']],
  [{ from: '2024-09-09' }, []],
  [{ to: '2024-09-07' }, []],
] as const)('filters by %j', (filter, ids) => expect(find({ query: '', ...filter })).toEqual(ids));

it.each([
  ['dreamliner jfk', 'N1'],
  ['789 kennedy', 'N1'],
  ['738', 'N2'],
  ['b737-800 schiphol', 'N2'],
  ['jumbo', 'N3'],
])("knows the pickers' short forms: %s", (query, id) => {
  const entries = [
    entry('N1', { aircraftTypeCode: 'B789', airportIcao: 'KJFK' }),
    entry('N2', { aircraftTypeCode: 'B738', airportIcao: 'EHAM' }),
    entry('N3', { aircraftTypeCode: 'B744', airportIcao: 'KJFK' }),
  ];
  expect(find({ query }, entries)).toEqual([id]);
});

describe('dates', () => {
  const on = (day: string, given = {}) => ({
    ...entry('G-ABCD', { observedAt: `${day}T23:30:00-07:00`, ...given }),
    id: day,
  });
  const entries = [
    on('2025-03-01'),
    on('2025-02-28', { flightNumber: 'BA2019' }),
    on('2024-05-14', { airportIcao: 'EHAM' }),
    on('2024-05-04'),
    on('2024-04-05', { flightNumber: 'BA14', notes: 'Mayday' }),
    on('2023-05-14', { aircraftTypeCode: 'A320' }),
  ];

  it.each(
    Object.entries({
      '2025-03-01': ['today', 'Today', 'march', '1 mar'],
      '2025-02-28': ['yesterday', '2019', 'ba 2019', 'feb 2025'],
      '2024-05-14': [
        ...['2024-05-14', '2024/5/14', '14 May 2024', 'May 14, 2024', '14th of may 2024'],
        ...['14/05/2024', '5/14/24', '14.5.24', '14-May-2024', '14 may 24', 'ams 2024'],
      ],
      '2024-05-14 2023-05-14': ['14 May', 'may 14', '14may'],
      '2024-05-14 2024-05-04': ['May 2024', '2024-05', '05/2024', 'may\u00a02024'],
      '2024-05-14 2024-05-04 2024-04-05': ['2024', '2024-'],
      '2024-05-04 2024-04-05': ['04/05/2024'],
      '2024-04-05': ['mayd'],
      '': ['1999', '2020', '31 feb', '2024-13-01', 'today 2024'],
    }).flatMap(([days, queries]) => queries.map((query) => [query, days])),
  )('"%s" finds %s', (query, days) => expect(find({ query }, entries).join(' ')).toBe(days));

  it.each(['14 may 2024', '2024-05-14', 'ba 2019', 'mayday', '20200', 'g-abcd ams today'])(
    'typing "%s" finds at each letter what a fresh search does',
    (text) => {
      for (let length = 1; length <= text.length; length++) {
        const filter = { query: text.slice(0, length) };
        expect(find(filter, entries)).toEqual(find(filter, [...entries]));
      }
    },
  );
});

it('gives the first rows before it counts the rest', () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const entries = Array.from({ length: 200 }, (_, index) => entry(`N${index}X`));
  const first = start(entries, { query: '', kind: 'spotted' });
  expect(first).toMatchObject({ finished: false, position: FIRST_WINDOW });
  expect(continueSearch(first)).toMatchObject({ finished: true, found: entries });
  clock.mockRestore();
});

it('gives way when its time is up, and carries on without a gap or a repeat', () => {
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  const entries = Array.from({ length: 200 }, (_, index) => entry(`N${index}X`));
  let search = start(entries, { query: '7x' });
  expect(search.finished).toBe(false);
  while (!search.finished) search = continueSearch(search);
  clock.mockRestore();
  expect(search.found).toEqual(entries.filter((_, index) => index % 10 === 7));
});
