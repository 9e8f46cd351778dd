import { createStore, delMany, getMany, set } from 'idb-keyval';
import type { KeyValueStore } from './keyValueStore';

// AsyncStorage would use localStorage here, which ends at 5 MB.
const store = createStore('spotting-logbook', 'values');

export const deviceStorage: KeyValueStore = {
  getMany: (keys) => getMany<string | undefined>([...keys], store),
  set: (key, value) => set(key, value, store),
  removeMany: (keys) => delMany([...keys], store),
};
