import type { KeyValueStore } from '../../app/src/services/storage/keyValueStore';

/** A phone's key-value storage, for running the app's services in Node. */
export class MemoryStorage implements KeyValueStore {
  readonly values = new Map<string, string>();

  async getMany(keys: readonly string[]) {
    return keys.map((key) => this.values.get(key));
  }

  async set(key: string, value: string) {
    this.values.set(key, value);
  }

  async removeMany(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
