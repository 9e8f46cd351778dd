import { fieldsOf, type Entry } from '@spotting/core/entry/entry';
import { expect } from 'vitest';
import { offersOf } from '../../app/src/services/logbook/conflictOffers';
import {
  hasConflict,
  versionsOf,
  type LocalEntry,
} from '../../app/src/services/logbook/localEntry';
import { sampleEntry, sampleJpeg } from '../../server/test/sampleEntries';
import { DiskFault } from './faultyDisk';
import { ModelEntry, type Decided } from './model';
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

function record(
  world: World,
  phone: SimulatedPhone,
  id: string,
  seen: Entry[] = [],
  decided: Decided[] = ['notes'],
) {
  const entry = phone.open.logbook.get(id)!;
  const owner = phone.open.userId ?? phone.name;
  const modelled = world.model.get(id) ?? new ModelEntry(owner);
  world.model.set(id, modelled);
  const followsAnother = modelled.hasSaveJustBefore(entry);
  modelled.recordSave(entry, seen, decided);
  const photos = entry.photoIds.map((photoId) => photoId.slice(0, 4));
  world.log(
    `  saved ${id.slice(0, 4)} ${entry.notes} ${entry.deletedAt ? 'deleted' : ''} [${photos}] at ${entry.updatedAt}`,
  );

  const previous = Math.max(0, ...seen.map((version) => Date.parse(version.updatedAt)));
  const stamp = Date.parse(entry.updatedAt);
  expect(stamp, 'an edit is stamped after what it replaces').toBeGreaterThan(previous);
  // A stamp from a fast clock is only ever passed by a millisecond or two.
  if (phone.knowsServerTime.has(phone.open.userId) && !followsAnother) {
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

/** Adds a photo, removes one or picks another cover, in an editor that shows `opened`. */
export async function savePhotos(
  world: World,
  phone: SimulatedPhone,
  opened: LocalEntry | undefined,
) {
  if (!opened || opened.deletedAt) return;
  const { random } = world;
  const removed = random.chance(0.25) ? opened.photoIds.slice(0, 1) : [];
  const picked = random.chance(0.5) ? opened.photoIds.slice(removed.length + 1).slice(-1) : [];
  const added = removed.length + picked.length > 0 ? [] : await newPhotos(world, phone, 1);
  const kept = opened.photoIds.filter((id) => !removed.includes(id));
  const before = phone.open.logbook.get(opened.id)!;
  const photoIds = [...new Set([...picked, ...kept, ...added])];
  if (!(await saved(phone.open.writer.edit(opened, fieldsOf(opened), photoIds)))) return;
  const after = phone.open.logbook.get(opened.id)!;
  expect(after.deletedAt, 'a saved entry is in the logbook').toBeUndefined();
  if (after === before) return;

  const isCover = picked.length > 0 && after.photoIds.includes(picked[0]);
  if (isCover) expect(after.photoIds[0], 'the picked cover').toBe(picked[0]);
  const { photos } = record(world, phone, opened.id, [opened], isCover ? ['cover'] : []);
  for (const id of added) photos.add(id);
  for (const id of removed) photos.delete(id);
}

export const changePhotos: Action = (world, phone) =>
  savePhotos(world, phone, chooseEntry(world, phone));

/** The editor stays open while `meanwhile` happens, as with a draft that is kept. */
export const editAround =
  (meanwhile: Action): Action =>
  async (world, phone) => {
    const opened = chooseEntry(world, phone);
    await meanwhile(world, phone);
    if (phone.isReady) await world.random.pick([rewrite, savePhotos])(world, phone, opened);
  };

export async function flipDeleted(
  world: World,
  phone: SimulatedPhone,
  entry: LocalEntry | undefined,
) {
  if (!entry || entry.erased) return;
  if (await saved(phone.open.writer.setDeleted([entry.id], !entry.deletedAt))) {
    record(world, phone, entry.id, [entry], ['deleted']);
  }
}

export const deleteOrRestore: Action = (world, phone) =>
  flipDeleted(world, phone, chooseEntry(world, phone));

export const deleteForGood: Action = async (world, phone) => {
  const [entry] = phone.open.logbook.filter(({ deletedAt, erased }) => deletedAt && !erased);
  if (!entry || !(await saved(phone.open.writer.erase([entry])))) return;
  const { photos } = record(world, phone, entry.id, versionsOf(entry), ['notes', 'deleted']);
  for (const id of entry.photoIds) photos.delete(id);
};

export const resolveConflict: Action = async (world, phone) => {
  const [entry] = phone.open.logbook.filter(hasConflict);
  if (!entry) return;
  const offered = offersOf(entry);
  const chosen = world.random.pick(offered);
  let undo: () => Promise<void>;
  const write = phone.open.writer.resolveConflict(entry, chosen).then((made) => (undo = made));
  if (!(await saved(write))) return;
  expect(hasConflict(phone.open.logbook.get(entry.id)!), 'the conflict is over').toBe(false);

  const decided: Decided[] = ['notes', 'deleted'];
  if (offered.some((version) => version.coverChoices) && entry.photoIds.length > 0)
    decided.push('cover');
  if (world.random.chance(0.3) && (await saved(undo!()))) {
    const reopened = offersOf(phone.open.logbook.get(entry.id)!);
    const shown = (versions: Entry[]) =>
      versions.map((one) => [one.notes, !one.deletedAt, one.photoIds[0]]);
    expect(shown(reopened), 'Undo brings the conflict back').toEqual(shown(offered));
    record(world, phone, entry.id, [entry], decided);
  } else record(world, phone, entry.id, offered, decided);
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
