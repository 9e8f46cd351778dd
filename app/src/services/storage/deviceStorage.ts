import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './keyValueStore';

export const deviceStorage: KeyValueStore = {
  async getMany(keys) {
    const stored = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => stored.get(key) ?? undefined);
  },
  set: (key, value) => AsyncStorage.setItem(key, value),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};

export const storedKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();
