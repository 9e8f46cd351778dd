import { deviceStorage } from '../storage/deviceStorage';
import type * as OnPhones from './tokenVault';

// A browser has no secure store.
export const vaultItem: typeof OnPhones.vaultItem = (key) => ({
  read: async () => (await deviceStorage.getMany([key]))[0],
  write: (secret) => deviceStorage.set(key, secret),
  erase: () => deviceStorage.removeMany([key]),
});
