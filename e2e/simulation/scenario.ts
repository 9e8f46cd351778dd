import { checkConverged } from './checks';
import { backUpServer, killSoon, restoreServer, switchAccount, sync, syncWhile } from './events';
import {
  changeApart,
  killThenRestore,
  restoreBetweenPhotos,
  restoreWhileLapsed,
  viewPhotosBehindPortal,
} from './rareOrders';
import * as user from './userActions';
import type { Action } from './userActions';
import { clock, type World } from './world';

const STEPS = 50;
const HOUR_MS = 3_600_000;

const STEP_WEIGHTS: Record<string, [weight: number, action: Action]> = {
  add: [12, user.add],
  addMany: [0.3, user.addMany],
  edit: [10, user.edit],
  editTwice: [3, user.editTwice],
  changePhotos: [9, user.changePhotos],
  deleteOrRestore: [6, user.deleteOrRestore],
  editAroundSync: [4, user.editAround(sync)],
  deleteForGood: [0.7, user.deleteForGood],
  resolveConflict: [3, user.resolveConflict],
  fixRefused: [1, user.fixRefused],
  viewPhotos: [3, user.viewPhotos],
  viewPhotosBehindPortal: [1, viewPhotosBehindPortal],
  sync: [24, sync],
  editDuringSync: [5, syncWhile(user.edit)],
  deleteDuringSync: [2, syncWhile(user.deleteOrRestore)],
  photosDuringSync: [2, syncWhile(user.changePhotos)],
  switchDuringSync: [2, syncWhile(switchAccount)],
  restoreDuringSync: [1, syncWhile(restoreServer)],
  killDuringSync: [8, (world, phone) => killSoon(world, phone).then(() => sync(world, phone))],
  killSoon: [2, killSoon],
  kill: [2, async (_, phone) => phone.kill()],
  switchAccount: [3, switchAccount],
  backUpServer: [2, backUpServer],
  restoreServer: [3, restoreServer],
  changeApart: [5, changeApart],
  killThenRestore: [1.5, killThenRestore],
  restoreBetweenPhotos: [1, restoreBetweenPhotos],
  restoreWhileLapsed: [1, restoreWhileLapsed],
  restartServer: [0.05, ({ server }) => server.restart()],
  echoes: [1, (_, phone) => phone.network.deliverEchoes()],
  network: [
    3,
    async ({ random }, { network }) => void (network.faultRate = random.pick([0, 0.2, 0.7])),
  ],
  photoOutage: [2, async (_, { network }) => void (network.photosDown = !network.photosDown)],
  disk: [2, async ({ random }, { disk }) => void (disk.failureRate = random.pick([0, 0, 0.15]))],
  setClock: [
    2,
    async ({ random }, phone) => {
      phone.clockErrorMs = random.pick([0, 5, -7]) * HOUR_MS;
      phone.knowsServerTime.clear();
    },
  ],
  expireToken: [
    1,
    async (world, { session }) => {
      if (session) session.token = await world.tokenFor(session.userId, { expired: true });
    },
  ],
  signInAgain: [
    4,
    async (world, phone) => phone.session && world.signIn(phone, phone.session.userId),
  ],
  togglePro: [
    1.5,
    (world) => world.setPro(world.accounts[0].id, world.lapsed.has(world.accounts[0].id)),
  ],
};

function chooseStep({ random }: World) {
  const steps = Object.entries(STEP_WEIGHTS);
  let left = random.next() * steps.reduce((sum, [, [weight]]) => sum + weight, 0);
  const [name, [, action]] = steps.find(([, [weight]]) => (left -= weight) < 0)!;
  return { name, action };
}

/** Ends every fault, and syncs each phone until all is quiet. */
async function syncUntilQuiet(world: World, userId: string) {
  world.log('syncUntilQuiet');
  await world.setPro(userId, true);
  for (const phone of world.phones) {
    Object.assign(phone.disk, { failureRate: 0, writesBeforeKill: Infinity });
    Object.assign(phone.network, { faultRate: 0, photosDown: false });
    await phone.getReady();
    await world.signIn(phone, userId);
    await phone.getReady();
  }
  const marks = () => world.phones.map(({ open }) => open.logbook.position.mark).join();
  let before;
  for (let round = 0; round < 8 && before !== marks(); round++) {
    before = marks();
    for (const phone of world.phones) {
      clock.now += 120_000;
      await phone.sync();
      await user.fixRefused(world, phone);
      if (phone.open.outbox.pending.size > 0) before = undefined;
    }
  }
}

export async function runScenario(world: World) {
  await world.addAccount();
  await world.addAccount();
  for (const phone of world.phones) {
    if (world.random.chance(0.85)) await world.signIn(phone, world.accounts[0].id);
    phone.network.faultRate = world.random.pick([0, 0.2]);
  }
  await backUpServer(world, world.phones[0]);

  for (let step = 0; step < STEPS; step++) {
    clock.now += 60_000;
    const phone = world.random.pick(world.phones);
    const { name, action } = chooseStep(world);
    world.log(`${phone.name}: ${name}`);
    await phone.getReady();
    await action(world, phone);
  }

  for (const { id } of world.accounts) {
    await syncUntilQuiet(world, id);
    await checkConverged(world, id);
  }
}
