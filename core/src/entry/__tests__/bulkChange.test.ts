import { expect, it } from 'vitest';
import type { Airport } from '../../reference/records';
import { changedFields, firstAcrossZones, planBulkChange, type BulkChange } from '../bulkChange';
import type { EntryFields } from '../fields';

const ZONES: Record<string, string> = {
  EGLL: 'Europe/London',
  LPPT: 'Europe/Lisbon',
  EHAM: 'Europe/Amsterdam',
  KLAX: 'America/Los_Angeles',
};
const airports = {
  airport: (icao: string) => (ZONES[icao] ? ({ timeZone: ZONES[icao] } as Airport) : undefined),
};

const entry = (given: Partial<EntryFields> = {}, id = 'a') => ({
  id,
  kind: 'spotted' as const,
  registrationRaw: 'G-EUOA',
  airlineId: 'BAW',
  aircraftTypeCode: 'A319',
  airportIcao: 'EGLL',
  observedAt: '2024-09-08T23:30:15+01:00',
  ...given,
});
const move = (airportIcao: string, keep: 'clock' | 'moment'): BulkChange => ({
  of: 'airport',
  airportIcao,
  keep,
});

it.each<[BulkChange, Partial<EntryFields>, string]>([
  [move('EHAM', 'clock'), {}, '2024-09-08T23:30:15+02:00'],
  [move('EHAM', 'moment'), {}, '2024-09-09T00:30:15+02:00'],
  [move('LPPT', 'moment'), {}, '2024-09-08T23:30:15+01:00'],
  [move('KLAX', 'moment'), { observedAt: '2024-01-01T03:00:00Z' }, '2023-12-31T19:00:00-08:00'],
  [
    move('KLAX', 'moment'),
    { observedAt: '2024-01-01T12:00:00Z', dateOnly: true },
    '2024-01-01T12:00:00-08:00',
  ],
  [{ of: 'date', date: '2024-01-05' }, {}, '2024-01-05T23:30:15+00:00'],
  [{ of: 'date', date: '2024-01-05' }, { airportIcao: 'ZZZZ' }, '2024-01-05T23:30:15+01:00'],
  [{ of: 'times', minutes: 45 }, {}, '2024-09-09T00:15:15+01:00'],
  [
    { of: 'times', minutes: -180 },
    { observedAt: '2024-03-31T03:00:00+01:00' },
    '2024-03-31T00:00:00+00:00',
  ],
])('%j on %j gives the time %s', (change, given, observedAt) => {
  expect(changedFields(entry(given), change, airports).observedAt).toBe(observedAt);
});

it('replaces an airline with an operator, and not beside it', () => {
  const fields = changedFields(entry(), { of: 'operator', operatorName: 'Private' }, airports);
  expect({ ...entry(), ...fields }).toMatchObject({
    airlineId: undefined,
    operatorName: 'Private',
  });
});

it('asks about zones only when some time would depend on the answer', () => {
  expect(firstAcrossZones([entry()], 'LPPT', airports)).toBeUndefined();
  expect(firstAcrossZones([entry({ dateOnly: true })], 'EHAM', airports)).toBeUndefined();
  expect(firstAcrossZones([entry()], 'EHAM', airports)?.sameMoment).toMatch(/^2024-09-09T00:30/);
});

function plan(entries: ReturnType<typeof entry>[], change: BulkChange) {
  const steps = planBulkChange(entries, change, airports, Date.UTC(2024, 8, 9));
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}

it('leaves out entries that need no change', () => {
  const { changes } = plan([entry(), entry({ kind: 'flown' }, 'b')], { of: 'kind', kind: 'flown' });
  expect(changes).toEqual([{ id: 'a', fields: { kind: 'flown' } }]);
});

it.each<BulkChange>([
  { of: 'date', date: '2024-09-20' },
  { of: 'date', date: '2024-02-30' },
  { of: 'date', date: '' },
  { of: 'type', aircraftTypeCode: 'not a type' },
])('refuses %j', (change) => {
  expect(plan([entry()], change)).toMatchObject({ changes: [], refused: [{ entry: { id: 'a' } }] });
});
