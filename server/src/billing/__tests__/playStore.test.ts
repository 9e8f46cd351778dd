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

const RENEWING = { store: 'google', willRenew: true };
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
  expect((await send(user, token)).body).toMatchObject({ isPro, expiresAt: isPro ? expiry : null });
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
  expect((await send(user, token)).body).toEqual({
    isPro: true,
    expiresAt,
    subscription: RENEWING,
  });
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

async function subscriber(days: number, fields = {}) {
  const user = await server.signUp();
  const sold = google.sell(user.id, inDays(days), fields);
  await send(user, sold.token);
  return { user, ...sold, plan: sold.subscription.lineItems[0] };
}

test("0.1.0's separate products still give Pro, and another product does not", async () => {
  const buying = (productId: string) =>
    subscriber(0, { lineItems: [{ productId, expiryTime: inDays(30) }] });
  expect((await entitlement((await buying('pro_monthly')).user)).isPro).toBe(true);
  expect((await entitlement((await buying('stickers')).user)).isPro).toBe(false);
});

test('a pending purchase gives Pro once it is paid', async () => {
  const { user, token, subscription } = await subscriber(30, {
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });
  expect(await entitlement(user)).toEqual({ isPro: false, expiresAt: null });
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
  expect((await send(user, token)).body).toMatchObject({ isPro: true, subscription: RENEWING });
  expect(subscription.acknowledgementState).toMatch(/_ACKNOWLEDGED$/);
});

test('Pro follows a renewal, a grace period, a hold and a late payment', async () => {
  const { user, subscription, plan } = await subscriber(2);
  for (const [state, days, isPro] of [
    ['ACTIVE', 4, true],
    ['IN_GRACE_PERIOD', 4, true],
    ['ON_HOLD', 1, false],
    ['ACTIVE', 30, true],
  ] as const) {
    subscription.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
    plan.expiryTime = inDays(days);
    server.advanceClock(3 * DAY);
    expect((await user.get('/me')).body, state).toMatchObject({
      isPro,
      subscription: { store: 'google', willRenew: isPro },
    });
  }
});

test('a cancelled subscription stops renewing, and runs to its end', async () => {
  const { user, subscription, plan } = await subscriber(3);
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
  // Google leaves a false value out.
  plan.autoRenewingPlan = {} as any;
  server.advanceClock(DAY);
  expect(await entitlement(user)).toMatchObject({
    isPro: true,
    subscription: { willRenew: false },
  });
  server.advanceClock(2 * DAY);
  expect((await entitlement(user)).isPro).toBe(false);
});

test('a refund that revokes the subscription ends Pro within a day', async () => {
  const { user, subscription, plan } = await subscriber(365);
  subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  plan.expiryTime = inDays(0);
  server.advanceClock(DAY);
  expect(await entitlement(user)).toMatchObject({
    isPro: false,
    subscription: { willRenew: false },
  });
});

test("a resubscription made in the Play Store is the old subscriber's, and is acknowledged", async () => {
  const { user, subscription: old } = await subscriber(1);
  old.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  server.advanceClock(2 * DAY);
  const { token, subscription } = google.sell(user.id, inDays(30), {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: old.externalAccountIdentifiers },
  });
  const stranger = await server.signUp();

  expect((await send(stranger, token)).body.code).toBe('purchase_taken');
  expect((await send(user, token)).body).toMatchObject({ isPro: true, subscription: RENEWING });
  expect(subscription.acknowledgementState).toMatch(/_ACKNOWLEDGED$/);
  expect((await send(stranger, token)).body.code).toBe('purchase_taken');
});
