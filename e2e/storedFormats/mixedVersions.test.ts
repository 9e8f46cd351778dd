import { fieldsOf } from '@spotting/core/entry/entry';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openLogbook } from '../../app/src/services/logbook/openLogbook';
import { edited, sampleEntry } from '../../server/test/sampleEntries';
import { useTestServer } from '../../server/test/useTestServer';
import { nodeHost } from '../support/nodeHost';
import { releasedOpenLogbook } from './releasedPhone';

const server = await useTestServer();
const later = { constructionNumber: '1513', markings: 'Retro', placeName: 'Myrtle Avenue' };

// Two edits in one millisecond would tie, and the one made first could win.
let lastStamp = 0;
const now = () => (lastStamp = Math.max(lastStamp + 1, Date.now()));

/** One entry with the later fields, on a phone of today and on one of 0.1.0. */
async function twoPhones() {
  const account = await server.signUpPro();
  const id = randomUUID();
  async function launch(open: typeof openLogbook, host = nodeHost(server.url, account, { now })) {
    const phone = await open(host, account.id);
    onTestFinished(phone.close);
    const entry = () => phone.logbook.get(id)!;
    return {
      entry,
      writer: phone.writer,
      sync: () => phone.engine!.syncNow().then(phone.syncStatus),
      edit: (change: object) => phone.writer.edit(entry(), { ...fieldsOf(entry()), ...change }, []),
      upgrade: () => phone.close().then(() => launch(openLogbook, host)),
    };
  }
  const today = await launch(openLogbook);
  const old = await launch(await releasedOpenLogbook('0.1.0'));
  await today.writer.add([{ id, fields: sampleEntry(later) }]);
  await today.sync();
  await old.sync();
  return { today, old };
}

describe('a 0.1.0 phone', () => {
  test('keeps the fields that it does not know through an edit, a delete and a restore', async () => {
    const { today, old } = await twoPhones();
    await old.edit({ notes: 'From the old phone' });
    await old.sync();
    for (const deleted of [true, false]) {
      await old.writer.setDeleted([old.entry().id], deleted);
      expect(await old.sync()).toMatchObject({ state: 'backedUp', conflicts: 0 });
    }
    expect(await today.sync()).toMatchObject({ state: 'backedUp', conflicts: 0 });
    expect(today.entry()).toMatchObject({ ...later, notes: 'From the old phone' });
  });

  test('shows a serial that it would not have accepted itself', async () => {
    const { today, old } = await twoPhones();
    await today.edit({ registrationRaw: 'BB+237' });
    await today.sync();
    expect(await old.sync()).toMatchObject({ state: 'backedUp' });
    expect(old.entry().registrationKey).toBe('BB237');
  });

  test('goes on syncing when such a serial overtakes its own edit', async () => {
    const { today, old } = await twoPhones();
    await old.edit({ notes: 'From the old phone' });
    await today.edit({ registrationRaw: 'BB+237' });
    await today.sync();
    expect(await old.sync()).toMatchObject({ state: 'backedUp', conflicts: 1 });
    await today.sync();
    expect([old.entry().registrationKey, today.entry().registrationRaw]).toEqual([
      'BB237',
      'BB+237',
    ]);
  });

  test('does not bring back a field that was emptied', async () => {
    const { today, old } = await twoPhones();
    await today.edit({ markings: undefined });
    await today.sync();
    await old.sync();
    await old.edit({ notes: 'Later' });
    await old.sync();
    await today.sync();
    expect(today.entry()).toMatchObject({ notes: 'Later', constructionNumber: '1513' });
    expect(today.entry().markings).toBeUndefined();
  });

  test('gets the fields back once upgraded, even if it edits first', async () => {
    for (const editsFirst of [false, true]) {
      const { today, old } = await twoPhones();
      await old.edit({ notes: 'Before the upgrade' });
      await old.sync();
      expect(old.entry().markings).toBeUndefined();
      const upgraded = await old.upgrade();
      if (editsFirst) await upgraded.edit({ notes: 'After the upgrade' });
      expect(await upgraded.sync()).toMatchObject({ state: 'backedUp', conflicts: 0 });
      await today.sync();
      for (const phone of [upgraded, today]) expect(phone.entry()).toMatchObject(later);
    }
  });
});

test('a client of the API keeps a later field by leaving it out, and empties it with null', async () => {
  const account = await server.signUpPro();
  const first = sampleEntry(later);
  const next = edited(first, { markings: null, placeName: undefined } as any);
  for (const entry of [first, next]) await account.post('/sync', { entries: [entry] });
  const [held] = (await account.get('/sync')).body.entries;
  expect(held.placeName).toBe('Myrtle Avenue');
  expect(held.markings).toBeUndefined();
});
