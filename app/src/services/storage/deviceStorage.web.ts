import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

// AsyncStorage would use localStorage here, which ends at 5 MB.
const store = createStore('spotting-logbook', 'values');

export const deviceStorage: KeyValueStore = {
  getMany: (names) => getMany<string | undefined>([...names], store),
  set: (key, value) => set(key, value, store),
  removeMany: (names) => delMany([...names], store),
};

export const storedKeys = (): Promise<readonly string[]> => keys<string>(store);
