import { backUpServer, killSoon, restoreServer, sync } from './events';
import {
  add,
  addWithPhotos,
  flipDeleted,
  rewrite,
  savePhotos,
  viewPhotos,
  type Action,
} from './userActions';
import { clock } from './world';

// Orders of events that chance alone would take thousands of seeds to find.

/** The server forgets a push whose answer the phone had only half stored. */
export const killThenRestore: Action = async (world, phone) => {
  await add(world, phone);
  await backUpServer(world, phone);
  await killSoon(world, phone);
  await sync(world, phone);
  await restoreServer(world, phone);
};

const backUpBeforePhotos: Action = async (world, phone) => {
  await addWithPhotos(world, phone, 2);
  phone.network.photosDown = true;
  await sync(world, phone);
  phone.network.photosDown = false;
  await backUpServer(world, phone);
};

/** The server forgets one photo, which no cursor covers, just before it takes the next. */
export const restoreBetweenPhotos: Action = async (world, phone) => {
  await backUpBeforePhotos(world, phone);
  // A pull and one upload go by first.
  let requestsToGo = 2;
  phone.network.afterEach = async () => {
    if (--requestsToGo === 0) await restoreServer(world, phone);
  };
  await sync(world, phone);
  phone.network.afterEach = undefined;
};

/** The server forgets photos, and their phone pulls a later edit before it may upload again. */
export const restoreWhileLapsed: Action = async (world, phone) => {
  await backUpBeforePhotos(world, phone);
  await sync(world, phone);
  await restoreServer(world, phone);

  const other = world.random.pick(world.phones.filter((one) => one !== phone));
  await other.getReady();
  await sync(world, other);
  await rewrite(world, other, other.open.logbook.get([...world.model.keys()].at(-1) ?? ''));
  await sync(world, other);
  await world.setPro(world.accounts[0].id, false);
  if (phone.session) await world.signIn(phone, phone.session.userId);
  await sync(world, phone);
  await world.setPro(world.accounts[0].id, true);
};

export const viewPhotosBehindPortal: Action = async (world, phone) => {
  await sync(world, phone);
  phone.network.behindPortal = true;
  await viewPhotos(world, phone);
  phone.network.behindPortal = false;
};

/** Every phone changes one new entry once. An editor may have opened before the others' news came. */
export const changeApart: Action = async (world, phone) => {
  await addWithPhotos(world, phone, 3);
  const id = [...world.model.keys()].at(-1) ?? '';
  const phones = [phone, ...world.phones.filter((one) => one !== phone)];
  const syncAll = async () => {
    for (const one of phones) await one.getReady().then(() => sync(world, one));
  };
  await syncAll();
  const opened = phones.map(({ open }) => open.logbook.get(id));
  for (const [index, one] of phones.entries()) {
    const change = world.random.pick([rewrite, savePhotos, savePhotos, flipDeleted]);
    if (change !== flipDeleted && world.random.chance(0.3)) await syncAll();
    await one.getReady();
    clock.now += 1000;
    const current = one.open.logbook.get(id);
    if (current) await change(world, one, change === flipDeleted ? current : opened[index]);
  }
};
