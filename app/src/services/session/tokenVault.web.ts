import { deviceStorage } from '../storage/deviceStorage';

const KEY = 'session-token';

// A browser has no secure store.
export const tokenVault = {
  read: async (): Promise<string | undefined> => (await deviceStorage.getMany([KEY]))[0],
  write: (token: string): Promise<void> => deviceStorage.set(KEY, token),
  erase: (): Promise<void> => deviceStorage.removeMany([KEY]),
};
