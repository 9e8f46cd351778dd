import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const tokenVault = {
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
