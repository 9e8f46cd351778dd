import { entryOf, type Entry } from '@spotting/core/entry/entry';
import { expect } from 'vitest';
import { backupStateOf } from '../../app/src/services/logbook/localEntry';
import { checkNothingVanished } from './checkNothingVanished';
import type { SimulatedPhone } from './simulatedPhone';
import type { World } from './world';

const byId = (entries: Entry[]) => Object.fromEntries(entries.map((one) => [one.id, entryOf(one)]));

async function onServer(world: World, userId: string) {
  return byId((await (await world.apiOf(userId)).get('/sync')).body.entries);
}

/** After a completed round, whatever the phone calls backed up is on the server. */
export async function checkBackupClaims(world: World, phone: SimulatedPhone) {
  const { logbook, userId } = phone.open;
  const held = await onServer(world, userId!);
  const api = await world.apiOf(userId!);
  const claimed = logbook.filter((entry) => backupStateOf(entry) === 'backedUp');
  for (const entry of claimed) {
    expect(held[entry.id]?.updatedAt >= entry.updatedAt, `${entry.id} is backed up`).toBe(true);
    for (const id of entry.photoIds) {
      if (entry.deletedAt && !(await phone.disk.photoFiles.has(id, 'full'))) continue;
      expect((await api.get(`/photos/${id}`)).status, `photo ${id} is backed up`).toBe(200);
    }
  }
  if (phone.open.syncStatus().state === 'backedUp') expect(claimed).toHaveLength(logbook.size);
}

/** Once syncing is over: the phones and the server agree, and nothing that was saved is missing. */
export async function checkConverged(world: World, userId: string) {
  const held = await onServer(world, userId);
  const owned = [...world.model].filter(([, { owner }]) => owner === userId);
  expect(Object.keys(held).sort(), "the account's entries").toEqual(owned.map(([id]) => id).sort());
  for (const { open } of world.phones) {
    expect(byId(open.logbook.filter()), 'a phone matches the server').toEqual(held);
    expect(open.syncStatus().state).toBe('backedUp');
    const shown = Object.values(held).filter((entry) => !entry.deletedAt);
    expect(byId([...open.index.entries]), 'the list matches the logbook').toEqual(byId(shown));
  }

  for (const [id, modelled] of owned) {
    const entry = held[id];
    const records = world.phones.map(({ open }) => open.logbook.get(id)!);
    world.log(`checking ${id.slice(0, 4)}`);
    checkNothingVanished(modelled, entry, records);

    for (const photoId of entry.photoIds) {
      const bytes = world.photoBytes.get(photoId)!;
      const { body } = await (await world.apiOf(userId)).get(`/photos/${photoId}`);
      expect(body, `photo ${photoId} on the server`).toEqual(bytes);
      for (const phone of world.phones) {
        await phone.open.loadPhoto(photoId, 'full');
        const kept = await phone.disk.photoFiles.readOriginal(photoId);
        expect(Buffer.from(kept!), 'a photo on a phone').toEqual(bytes);
      }
    }
  }
}
