import { afterAll, expect, test } from 'vitest';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { startPlayStore } from './playStoreStandIn';

const google = await startPlayStore();
afterAll(google.close);
const server = await useTestServer({
  env: { LOG_LEVEL: 'silent' },
  overrides: { stores: { google: google.store } },
});

const DAY = 86_400_000;
const inDays = (days: number) => new Date(server.now().getTime() + days * DAY).toISOString();
const send = (user: TestUser, proof: string) =>
  user.post('/billing/entitlement', { store: 'google', proof });
const entitlement = async (user: TestUser) => (await user.get('/billing/entitlement')).body;

test.each([
  ['ACTIVE', true],
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['PENDING', false],
  ['PENDING_PURCHASE_CANCELED', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('a subscription that is %s gives Pro and is acknowledged: %s', async (state, isPro) => {
  const [user, expiry] = [await server.signUp(), inDays(365)];
  const { token, subscription } = google.sell(user.id, expiry, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });
  expect((await send(user, token)).body).toEqual({ isPro, expiresAt: isPro ? expiry : null });
  expect(subscription.acknowledgementState.endsWith('_ACKNOWLEDGED')).toBe(isPro);
});

test.each(['unknown', '..', 'a/b', 'nul\0', ''])('the token %j is refused', async (token) => {
  expect(await send(await server.signUp(), token)).toMatchObject({
    status: 400,
    body: { field: 'proof' },
  });
});

test('a change of plan retires the old token', async () => {
  const user = await server.signUp();
  const old = google.sell(user.id, inDays(365));
  await send(user, old.token);
  const expiresAt = inDays(30);
  const { token } = google.sell(user.id, expiresAt, { linkedPurchaseToken: old.token });
  expect((await send(user, token)).body).toEqual({ isPro: true, expiresAt });
});

test('the store is asked only when that is due, and an outage takes nothing away', async () => {
  const user = await server.signUp();
  const { token, subscription } = google.sell(user.id, inDays(2));
  await send(user, token);
  const { reads } = google.state;
  await entitlement(user);
  expect(google.state.reads).toBe(reads);

  google.state.isDown = true;
  server.advanceClock(DAY);
  expect((await entitlement(user)).isPro).toBe(true);
  expect(await send(user, token)).toMatchObject({
    status: 503,
    body: { code: 'store_unavailable' },
  });

  google.state.isDown = false;
  subscription.lineItems[0].expiryTime = inDays(365);
  server.advanceClock(2 * DAY);
  const answers = await Promise.all([entitlement(user), entitlement(user), entitlement(user)]);
  expect(answers.map(({ isPro }) => isPro)).toEqual([true, true, true]);
  expect(google.state.reads).toBe(reads + 1);
});
