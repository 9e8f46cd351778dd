import { randomUUID } from 'node:crypto';
import type { Entry } from '@spotting/core/entry/entry';
import type { TestUser } from '../../../server/test/testClient';

const BATCH_SIZE = 2000;

/**
 * Backs up entries for a Pro account through POST /sync, and returns them. Each is a British Airways
 * A319 spotted at Heathrow, but for what is given. A number gives that many different aircraft.
 */
export async function seedEntries(user: TestUser, wanted: number | Partial<Entry>[]) {
  const now = new Date().toISOString();
  const given = typeof wanted === 'number' ? Array.from({ length: wanted }, () => ({})) : wanted;
  const entries = given.map((fields, index) => ({
    id: randomUUID(),
    kind: 'spotted',
    registrationRaw: `N${index + 1}SL`,
    airlineId: 'BAW',
    aircraftTypeCode: 'A319',
    airportIcao: 'EGLL',
    observedAt: '2024-09-08T14:30:00+01:00',
    photoIds: [],
    createdAt: now,
    updatedAt: now,
    ...fields,
  }));
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const { body } = await user.post('/sync', {
      entries: entries.slice(start, start + BATCH_SIZE),
    });
    const fault = body.results ? body.results.find((it: any) => it.status !== 'stored') : body;
    if (fault) throw new Error(`Could not seed entries: ${JSON.stringify(fault)}`);
  }
  return entries;
}
