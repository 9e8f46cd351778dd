import { fieldsOf } from '@spotting/core/entry/entry';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { offersOf } from '../app/src/services/logbook/conflictOffers';
import { openLogbook } from '../app/src/services/logbook/openLogbook';
import { sampleEntry, sampleJpeg } from '../server/test/sampleEntries';
import { useTestServer } from '../server/test/useTestServer';
import { nodeHost } from './support/nodeHost';

const server = await useTestServer();
const jpeg = new Uint8Array(await sampleJpeg(16, 16));
const DAY_MS = 86_400_000;

/** Two phones that hold one entry with two photos. Each thing that they do is later than the last. */
async function twoPhones() {
  const account = await server.signUpPro();
  const id = randomUUID();
  const clock = { aheadMs: 0 };
  const now = () => server.now().getTime() + (clock.aheadMs += 1);
  async function launch(host = nodeHost(server.url, account, { now })) {
    const open = await openLogbook(host, account.id);
    onTestFinished(open.close);
    const entry = () => open.logbook.get(id)!;
    const newPhoto = async (photoId = randomUUID()) =>
      host.photoFiles.write(photoId, 'full', jpeg).then(() => photoId);
    return {
      ...open,
      host,
      entry,
      newPhoto,
      conflicts: () => open.syncStatus().conflicts,
      edit: (change: object, opened = entry()) =>
        open.writer.edit(opened, { ...fieldsOf(opened), ...change }, opened.photoIds),
      addPhoto: async (opened = entry()) =>
        open.writer.edit(opened, opened, [...opened.photoIds, await newPhoto()]),
      swapCover: () => open.writer.edit(entry(), entry(), entry().photoIds.toReversed()),
      remove: () => open.writer.setDeleted([id], true),
      relaunch: () => open.close().then(() => launch(host)),
    };
  }
  const [a, b] = [await launch(), await launch()];
  const photoIds = [await a.newPhoto(), await a.newPhoto()];
  await a.writer.add([{ id, fields: sampleEntry({ notes: 'old' }), photoIds }]);
  const syncFrom = async (first: 'a' | 'b') => {
    for (const phone of first === 'a' ? [a, b, a, b] : [b, a, b, a]) await phone.engine!.syncNow();
  };
  await syncFrom('a');
  const onServer = async () => (await account.get('/sync')).body.entries[0];
  return { a, b, photoIds, syncFrom, onServer, clock };
}

describe.for(['a', 'b'] as const)('when phone %s syncs first', (first) => {
  test('a delete that missed new photos is a conflict, which ends on both phones', async () => {
    const { a, b, syncFrom } = await twoPhones();
    await b.addPhoto();
    await a.remove();
    await syncFrom(first);
    expect([a.conflicts(), b.conflicts()]).toEqual([1, 1]);
    await a.writer.resolveConflict(a.entry(), offersOf(a.entry())[1]);
    await syncFrom('a');
    expect([b.conflicts(), b.entry().deletedAt, b.entry().photoIds.length]).toEqual([
      0,
      undefined,
      3,
    ]);
  });

  test('notes typed before a delete are on offer after a later delete', async () => {
    const { a, b, syncFrom } = await twoPhones();
    await a.edit({ notes: 'from A' });
    await a.remove();
    await b.remove();
    await syncFrom(first);
    expect(a.entry().lostEdits).toMatchObject([{ notes: 'from A' }]);
  });

  test('two plain deletes are no conflict, nor is one that had all the news', async () => {
    const { a, b, syncFrom } = await twoPhones();
    await a.remove();
    await b.edit({ notes: 'from B' });
    await b.addPhoto();
    await b.remove();
    await syncFrom(first);
    expect([a.conflicts(), b.conflicts(), a.entry().notes]).toEqual([0, 0, 'from B']);
  });

  test('a new cover outlasts a later note', async () => {
    const { a, b, photoIds, syncFrom } = await twoPhones();
    await a.swapCover();
    await b.edit({ notes: 'from B' });
    await syncFrom(first);
    for (const phone of [a, b]) {
      expect(phone.entry()).toMatchObject({ notes: 'from B', photoIds: photoIds.toReversed() });
      expect(phone.conflicts()).toBe(0);
    }
  });

  test('of two new covers the earlier is on offer', async () => {
    const { a, b, photoIds, syncFrom } = await twoPhones();
    await a.swapCover();
    await b.addPhoto();
    await b.swapCover();
    const [later] = b.entry().photoIds;
    await syncFrom(first);
    expect(offersOf(a.entry()).map((offer) => offer.photoIds[0])).toEqual([later, photoIds[1]]);
  });

  test('new notes outlast a later photo, with no conflict', async () => {
    const { a, b, syncFrom } = await twoPhones();
    await a.edit({ notes: 'from A' });
    await b.addPhoto();
    await syncFrom(first);
    for (const phone of [a, b]) {
      const { notes, photoIds } = phone.entry();
      expect([notes, photoIds.length, phone.conflicts()]).toEqual(['from A', 3, 0]);
    }
  });

  test('a later delete does not bring back what was deleted for good', async () => {
    const { a, b, photoIds, syncFrom, onServer } = await twoPhones();
    await a.remove();
    await a.writer.erase([a.entry()]);
    await b.remove();
    await syncFrom(first);
    for (const version of [a.entry(), b.entry(), await onServer()]) {
      expect([version.notes, version.photoIds, version.erased]).toEqual([undefined, [], true]);
    }
    expect(await a.host.photoFiles.has(photoIds[0], 'full')).toBe(false);
  });
});

test('saving a photo in an editor that was open when a delete arrived brings the entry back', async () => {
  const { a, b, syncFrom } = await twoPhones();
  const opened = b.entry();
  await a.remove();
  await syncFrom('a');
  await b.addPhoto(opened);
  await syncFrom('b');
  expect([a.entry().deletedAt, a.entry().photoIds.length]).toEqual([undefined, 3]);
  expect(a.conflicts(), 'whoever deleted it is told').toBe(1);
});

test("a kept draft saves its own change on top of the other phone's", async () => {
  const { a, b, syncFrom } = await twoPhones();
  const opened = a.entry();
  await b.edit({ flightNumber: 'BA117', airportIcao: 'EGKK' });
  await syncFrom('b');
  await a.edit({ notes: 'from the draft' }, opened);
  await syncFrom('a');
  const both = { notes: 'from the draft', flightNumber: 'BA117', airportIcao: 'EGKK' };
  expect(b.entry()).toMatchObject(both);
  expect([a.conflicts(), b.conflicts()]).toEqual([0, 0]);
});

test('a delete for good that lost to an edit stays on offer when that edit is deleted', async () => {
  const { a, b, syncFrom } = await twoPhones();
  await a.remove();
  await a.writer.erase([a.entry()]);
  await b.edit({ notes: 'from B' });
  await syncFrom('a');
  await b.remove();
  await syncFrom('b');
  expect(a.entry()).toMatchObject({ notes: 'from B', lostEdits: [{ erased: true }] });
});

test('a choice can be undone after it has synced', async () => {
  const { a, b, syncFrom } = await twoPhones();
  await a.edit({ notes: 'from A' });
  await b.edit({ notes: 'from B' });
  await syncFrom('a');
  const undo = await a.writer.resolveConflict(a.entry(), offersOf(a.entry())[1]);
  await syncFrom('a');
  expect(b.entry().notes).toBe('from A');
  await undo();
  await syncFrom('a');
  expect(offersOf(a.entry()).map(({ notes }) => notes)).toEqual(['from B', 'from A']);
  expect([b.entry().notes, b.conflicts()]).toEqual(['from B', 0]);
});

test('a phone erases the text of an entry that is past restoring, with nothing to upload', async () => {
  const { a, syncFrom, clock } = await twoPhones();
  await a.remove();
  await syncFrom('a');
  clock.aheadMs += 29 * DAY_MS;
  const sooner = await a.relaunch();
  await sooner.close();
  expect(sooner.entry().notes).toBe('old');
  clock.aheadMs += 2 * DAY_MS;
  const later = await sooner.relaunch();
  await vi.waitFor(() => expect(later.entry().notes).toBeUndefined());
  expect(later.syncStatus().waitingEntries).toBe(0);
});
