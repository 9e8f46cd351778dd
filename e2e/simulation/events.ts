import { backUpAccount } from '../../server/test/rollback';
import { checkBackupClaims } from './checks';
import type { Action } from './userActions';

export const sync: Action = async (world, phone) => {
  const restores = world.restores;
  const completed = await phone.sync();
  phone.network.meanwhile = undefined;
  if (completed && phone.isReady && restores === world.restores) {
    await checkBackupClaims(world, phone);
  }
};

export const syncWhile =
  (action: Action): Action =>
  (world, phone) => {
    phone.network.meanwhile = () => action(world, phone);
    return sync(world, phone);
  };

export const killSoon: Action = async ({ random }, phone) => {
  phone.disk.writesBeforeKill = random.below(5);
};

export const switchAccount: Action = async (world, phone) => {
  const [main, other] = world.accounts;
  const choice = world.random.pick([main, main, other, undefined]);
  if (choice) await world.signIn(phone, choice.id);
  else phone.session = undefined;
};

export const backUpServer: Action = async (world) => {
  world.restoreBackup = await backUpAccount(world.server, world.accounts[0].id);
};

export const restoreServer: Action = async (world) => {
  world.restores++;
  await world.restoreBackup?.();
};
