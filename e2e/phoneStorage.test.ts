import { fieldsOf } from '@spotting/core/entry/entry';
import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { openLogbook } from '../app/src/services/logbook/openLogbook';
import { releaseLogbook } from '../app/src/services/logbook/releaseLogbook';
import { generatedLogbook } from './support/generatedLogbook';
import { MemoryStorage } from './support/memoryStorage';
import { nodeHost } from './support/nodeHost';
import { seededRandom } from './support/seededRandom';

const DAY_MS = 86_400_000;

async function phoneWith(count: number, userId?: string) {
  const storage = new MemoryStorage();
  const host = nodeHost('', undefined, { storage });
  const open = await openLogbook(host, userId);
  await open.writer.add(generatedLogbook(count).map((one) => ({ id: one.id, fields: one })));
  return { storage, host, open, reopen: () => openLogbook(host, userId) };
}

test('a save rewrites one small value', async () => {
  const { storage, open } = await phoneWith(20_000);
  const set = vi.spyOn(storage, 'set');
  await open.writer.setDeleted([open.index.entries[0].id], true);
  expect(set).toHaveBeenCalledOnce();
  expect(Math.max(...[...storage.values.values()].map((value) => value.length))).toBeLessThan(
    80_000,
  );
});

test('saves made at once into one bucket are all kept, and a repeated one is kept once', async () => {
  const { open, reopen } = await phoneWith(0);
  const entries = generatedLogbook(5).map((fields) => ({
    id: `${fields.id.slice(0, -2)}00`,
    fields,
  }));
  await Promise.all([...entries, entries[0]].map((entry) => open.writer.add([entry])));
  expect((await reopen()).index.entries).toHaveLength(5);
});

test('a failed read opens nothing and writes nothing', async () => {
  const { storage, reopen } = await phoneWith(30);
  const before = new Map(storage.values);
  vi.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('busy'));
  await expect(reopen()).rejects.toThrow('busy');
  expect(storage.values).toEqual(before);
  expect((await reopen()).index.entries).toHaveLength(30);
});

test('a damaged bucket is kept aside, and the rest opens', async () => {
  const { storage, reopen } = await phoneWith(30);
  const [key, text] = [...storage.values][0];
  storage.values.set(key, text.slice(0, -9));
  const open = await reopen();
  expect(open.logbook.damagedBuckets).toBe(1);
  expect(open.index.entries).toHaveLength(30 - JSON.parse(text).contents.length);
  expect([...storage.values.values()]).toContain(text.slice(0, -9));
});

test('a logbook from a newer version is left untouched', async () => {
  const { storage, reopen } = await phoneWith(3);
  storage.values.set([...storage.values.keys()][0], '{"version":2,"rows":[]}');
  const before = new Map(storage.values);
  await expect(reopen()).rejects.toThrow('newer version');
  expect(storage.values).toEqual(before);
});

test('an edit from an editor opened before a later change keeps that change on offer', async () => {
  const { open } = await phoneWith(1);
  const [opened] = open.index.entries;
  await open.writer.edit(opened, { ...fieldsOf(opened), notes: 'arrived meanwhile' }, []);
  await open.writer.edit(opened, { ...fieldsOf(opened), notes: 'typed' }, []);
  expect(open.index.entries).toMatchObject([
    { notes: 'typed', lostEdits: [{ notes: 'arrived meanwhile' }] },
  ]);
});

test.for([true, false])('a gone account with keepEntries: %s', async (keepEntries) => {
  const { host, open, reopen } = await phoneWith(25, 'gone');
  const [entry, photoId] = [open.index.entries[0], randomUUID()];
  await host.photoFiles.write(photoId, 'full', new Uint8Array(1));
  await open.writer.edit(entry, entry, [photoId]);
  await open.close();
  await releaseLogbook(host, 'gone', { keepEntries });

  expect((await openLogbook(host)).index.entries).toHaveLength(keepEntries ? 25 : 0);
  expect(await host.photoFiles.has(photoId, 'full')).toBe(keepEntries);
  expect((await reopen()).index.entries).toHaveLength(keepEntries ? 25 : 0);
});

test("a removed photo's file goes at once, and a deleted entry's when it is past restoring", async () => {
  const { host, open } = await phoneWith(0);
  const [[fields], removed, kept] = [generatedLogbook(1), randomUUID(), randomUUID()];
  for (const id of [removed, kept]) await host.photoFiles.write(id, 'full', new Uint8Array(1));
  await open.writer.add([{ id: fields.id, fields, photoIds: [removed, kept] }]);
  await open.writer.edit(open.index.entries[0], fields, [kept]);
  await open.writer.setDeleted([fields.id], true);
  expect(await host.photoFiles.has(removed, 'full')).toBe(false);

  for (const [days, isKept] of [
    [29, true],
    [31, false],
  ] as const) {
    const later = await openLogbook({ ...host, now: () => Date.now() + days * DAY_MS });
    await vi.waitFor(async () => expect(await host.photoFiles.has(kept, 'full')).toBe(isKept));
    await vi.waitFor(() => expect(later.outbox.unsentPhotoCount).toBe(isKept ? 1 : 0));
  }
});

test('a large write reaches the list in parts, and leaves it as a fresh load would', async () => {
  const { open, reopen } = await phoneWith(0);
  const parts: number[] = [];
  open.logbook.subscribe((changes) => parts.push(changes.length));
  await open.writer.add(generatedLogbook(10_000).map((one) => ({ id: one.id, fields: one })));
  expect(Math.max(...parts)).toBeLessThan(4000);
  expect(open.outbox.pending.size).toBe(10_000);
  expect(open.index.entries).toEqual((await reopen()).index.entries);
});

test('the list, tally and sightings follow any changes as a fresh load would', async () => {
  const { open, reopen } = await phoneWith(150);
  const random = seededRandom(7);
  const { tally } = open.index;
  for (let round = 0; round < 40; round++) {
    const all = open.logbook.filter();
    expect(open.index.sightings.size).toBe(tally.registrations.size);
    await Promise.all(
      Array.from({ length: 1 + random.below(30) }, () => {
        const entry = random.pick(all.slice(0, 40));
        if (random.chance(0.3)) return open.writer.setDeleted([entry.id], random.chance(0.5));
        const fields = random.chance(0.5) ? random.pick(all) : { ...entry, notes: `${round}` };
        return open.writer.edit(entry, fieldsOf(fields), []);
      }),
    );
    const fresh = (await reopen()).index;
    expect(open.index.entries).toEqual(fresh.entries);
    expect(open.index.sightings).toEqual(fresh.sightings);
    expect(tally).toEqual(new LogbookTally(fresh.entries));
  }
});
