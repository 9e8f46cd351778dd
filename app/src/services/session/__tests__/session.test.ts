import * as SecureStore from 'expo-secure-store';
import { FREE_USER } from '../../../../test/scriptedServer';
import { hasPro } from '../cachedPro';
import { vaultItem } from '../tokenVault';

const EXPIRY = Date.UTC(2030, 0, 1);
const DAY = 86_400_000;

it.each([
  [true, true, 6.9, true],
  [true, true, 7.1, false],
  [true, false, -0.1, true],
  [true, false, 0.1, false],
  [false, true, 0.1, false],
])('isPro %s, willRenew %s, %d days after the expiry: %s', (isPro, willRenew, days, expected) => {
  const subscription = { store: 'apple' as const, willRenew };
  const user = { ...FREE_USER, isPro, subscription, proExpiresAt: new Date(EXPIRY).toISOString() };
  expect(hasPro(user, EXPIRY + days * DAY)).toBe(expected);
});

it("reads 0.1.0's token, and leaves no copy of it behind", async () => {
  const vault = vaultItem('session-token');
  await SecureStore.setItemAsync('session-token', 'old');
  expect(await vault.read()).toBe('old');
  await vault.write('new');
  expect([await vault.read(), await SecureStore.getItemAsync('session-token')]).toEqual([
    'new',
    null,
  ]);

  await SecureStore.setItemAsync('session-token', 'old');
  await vault.erase();
  expect(await vault.read()).toBeUndefined();
});
