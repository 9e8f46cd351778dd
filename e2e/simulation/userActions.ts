import { fieldsOf } from '@spotting/core/entry/entry';
import { expect } from 'vitest';
import type { LocalEntry } from '../../app/src/services/logbook/localEntry';
import { sampleEntry, sampleJpeg } from '../../server/test/sampleEntries';
import { DiskFault } from './faultyDisk';
import { ModelEntry } from './model';
import type { SimulatedPhone } from './simulatedPhone';
import { clock, type World } from './world';

export type Action = (world: World, phone: SimulatedPhone) => Promise<void>;

const JPEG = await sampleJpeg(16, 16);
const GOOD_FIELDS = fieldsOf(sampleEntry());
const REFUSED_DATE = '2999-01-01T12:00:00+00:00';

/** Resolves to whether the app said that it saved. */
const saved = (write: Promise<unknown>) =>
  write.then(
    () => true,
    (error) => (error instanceof DiskFault ? false : Promise.reject(error)),
  );

const freshFields = ({ random }: World) => ({ ...GOOD_FIELDS, notes: random.uuid().slice(-6) });

async function newPhotos(world: World, phone: SimulatedPhone, count: number) {
  const ids = Array.from({ length: count }, world.random.uuid);
  for (const id of ids) {
    // Bytes after the end of a JPEG make each photo its own.
    const bytes = Buffer.concat([JPEG, Buffer.from(id)]);
    world.photoBytes.set(id, bytes);
    await phone.disk.photoFiles.write(id, 'full', new Uint8Array(bytes));
  }
  return ids;
}

function record(world: World, phone: SimulatedPhone, id: string, seen: LocalEntry[] = []) {
  const entry = phone.open.logbook.get(id)!;
  const owner = phone.open.userId ?? phone.name;
  const modelled = world.model.get(id) ?? new ModelEntry(owner);
  world.model.set(id, modelled);
  modelled.recordSave(entry, seen);
  world.log(`  saved ${id.slice(0, 4)} ${entry.notes} ${entry.deletedAt ? 'deleted' : ''}`);

  const previous = Math.max(0, ...seen.map((version) => Date.parse(version.updatedAt)));
  const stamp = Date.parse(entry.updatedAt);
  expect(stamp, 'an edit is stamped after what it replaces').toBeGreaterThan(previous);
  if (phone.knowsServerTime.has(phone.open.userId) && stamp !== previous + 1) {
    expect(Math.abs(stamp - clock.now), "stamps follow the server's clock").toBeLessThan(10_000);
  }
  return modelled;
}

/** Favours the first few entries, so that phones often touch the same one. */
function chooseEntry({ random, model }: World, phone: SimulatedPhone) {
  const held = [...model.keys()].flatMap((id) => phone.open.logbook.get(id) ?? []);
  return random.pick(held.slice(0, random.pick([1, 3, 8])));
}

export async function addWithPhotos(world: World, phone: SimulatedPhone, photoCount: number) {
  const id = world.random.uuid();
  const photoIds = await newPhotos(world, phone, photoCount);
  const fields = freshFields(world);
  if (world.random.chance(0.08)) fields.observedAt = REFUSED_DATE;
  if (!(await saved(phone.open.writer.add([{ id, fields, photoIds }])))) {
    return expect(phone.open.logbook.get(id), 'a failed save is not shown').toBeUndefined();
  }
  const modelled = record(world, phone, id);
  for (const photoId of photoIds) modelled.photos.add(photoId);
}

export const add: Action = (world, phone) =>
  addWithPhotos(world, phone, world.random.pick([0, 0, 1, 2]));

/** Enough entries for several batches, once failures have made batches small. */
export const addMany: Action = async (world, phone) => {
  const entries = Array.from({ length: 60 }, () => ({
    id: world.random.uuid(),
    fields: freshFields(world),
  }));
  await saved(phone.open.writer.add(entries));
  for (const { id } of entries) if (phone.open.logbook.get(id)) record(world, phone, id);
};

export async function rewrite(world: World, phone: SimulatedPhone, entry: LocalEntry | undefined) {
  if (!entry || entry.deletedAt) return;
  const write = phone.open.writer.edit(entry, freshFields(world), entry.photoIds);
  if (await saved(write)) record(world, phone, entry.id, [entry]);
}

export const edit: Action = (world, phone) => rewrite(world, phone, chooseEntry(world, phone));

/** Two phones edit one entry at the same instant. */
export const editTwice: Action = async (world, phone) => {
  const entry = chooseEntry(world, phone);
  for (const one of world.phones.filter(({ isReady }) => isReady && entry)) {
    await rewrite(world, one, one.open.logbook.get(entry.id));
  }
};

export const changePhotos: Action = async (world, phone) => {
  const entry = chooseEntry(world, phone);
  if (!entry || entry.deletedAt) return;
  const removed = world.random.chance(0.4) ? entry.photoIds.slice(0, 1) : [];
  const added = removed.length > 0 ? [] : await newPhotos(world, phone, 1);
  const photoIds = [...added, ...entry.photoIds.slice(removed.length)];
  if (!(await saved(phone.open.writer.edit(entry, fieldsOf(entry), photoIds)))) return;
  const { photos } = record(world, phone, entry.id, [entry]);
  for (const id of added) photos.add(id);
  for (const id of removed) photos.delete(id);
};

export const deleteOrRestore: Action = async (world, phone) => {
  const entry = chooseEntry(world, phone);
  if (entry && (await saved(phone.open.writer.setDeleted([entry.id], !entry.deletedAt)))) {
    record(world, phone, entry.id, [entry]);
  }
};

export const resolveConflict: Action = async (world, phone) => {
  const [entry] = phone.open.logbook.filter(({ lostEdits }) => lostEdits);
  if (!entry) return;
  const offered = [entry, ...entry.lostEdits!] as LocalEntry[];
  if (await saved(phone.open.writer.resolveConflict(entry, world.random.pick(offered)))) {
    record(world, phone, entry.id, offered);
  }
};

export const viewPhotos: Action = async (_, phone) => {
  const ids = phone.open.logbook.filter().flatMap((entry) => entry.photoIds);
  await Promise.allSettled(ids.slice(-3).map((id) => phone.open.loadPhoto(id, 'full')));
};

/** Corrects what the server refused, as its message asks the user to. */
export const fixRefused: Action = async (world, phone) => {
  for (const entry of phone.open.logbook.filter(({ syncState }) => syncState === 'failed')) {
    expect(entry.syncError).toMatch(/48 hours/);
    expect(entry.observedAt, 'only the version that was refused is failed').toBe(REFUSED_DATE);
    await rewrite(world, phone, entry);
  }
};
