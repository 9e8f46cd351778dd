import * as SecureStore from 'expo-secure-store';

/** Background work runs while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** An item keeps the access that it was made with, so each has a new key since 0.1.0. */
export const vaultItem = (name: 'session-token' | 'ending-tokens') => {
  const [key, releasedKey] = [`${name}.background`, name];
  return {
    read: async (): Promise<string | undefined> =>
      (await SecureStore.getItemAsync(key)) ??
      (await SecureStore.getItemAsync(releasedKey)) ??
      undefined,
    async write(secret: string): Promise<void> {
      await SecureStore.setItemAsync(key, secret, OPTIONS);
      await SecureStore.deleteItemAsync(releasedKey);
    },
    async erase(): Promise<void> {
      await SecureStore.deleteItemAsync(releasedKey);
      await SecureStore.deleteItemAsync(key);
    },
  };
};
