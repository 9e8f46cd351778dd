/** The one storage interface: AsyncStorage on a phone, IndexedDB in a browser. */
export interface KeyValueStore {
  /** One value per key, undefined where nothing is stored. Rejects if anything cannot be read. */
  getMany(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** Atomic for its one key. Nothing is atomic across keys. */
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}
