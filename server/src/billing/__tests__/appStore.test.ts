import { afterAll, expect, test } from 'vitest';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { certificateChain, startAppStore } from './appStoreStandIn';

const apple = await startAppStore();
afterAll(apple.close);
const server = await useTestServer({ overrides: { stores: { apple: apple.store } } });

const DAY = 86_400_000;
const inDays = (days: number) => server.now().getTime() + days * DAY;
const send = (user: TestUser, proof: string) =>
  user.post('/billing/entitlement', { store: 'apple', proof });
const isPro = async (user: TestUser) => (await user.get('/me')).body.isPro;

async function buy(fields = {}) {
  const user = await server.signUp();
  const sold = apple.sell({ appAccountToken: user.id, expiresDate: inDays(30), ...fields });
  return { user, sold, proof: await apple.chain.sign(sold.transaction) };
}

test.each(['Production', 'Sandbox'])(
  'a %s purchase gives Pro until it expires',
  async (environment) => {
    const expiresDate = inDays(30);
    const { user, proof } = await buy({ environment, expiresDate });
    expect((await send(user, proof)).body).toEqual({
      isPro: true,
      expiresAt: new Date(expiresDate).toISOString(),
      subscription: { store: 'apple', willRenew: true },
    });
  },
);

test('what Apple did not sign for this app and product is refused', async () => {
  const { user, sold } = await buy();
  const stranger = certificateChain();
  const signed = (change: object) => apple.chain.sign({ ...sold.transaction, ...change });
  const proofs = [
    'not a transaction',
    await stranger.sign(sold.transaction),
    await stranger.sign(sold.transaction, apple.chain.root),
    await stranger.sign({ ...sold.transaction, environment: 'Xcode' }),
    await signed({ bundleId: 'org.example.other' }),
    await signed({ originalTransactionId: '1' }),
    (await buy({ productId: 'something_else', appAccountToken: user.id })).proof,
  ];
  for (const proof of proofs) {
    expect(await send(user, proof)).toMatchObject({ status: 400, body: { field: 'proof' } });
  }
  expect(await isPro(user)).toBe(false);
});

test('a proof from before a refund gives nothing, and a refund ends Pro within a day', async () => {
  const [early, late] = [await buy(), await buy()];
  await send(late.user, late.proof);
  for (const { sold } of [early, late]) {
    sold.status = 5;
    sold.transaction.revocationDate = inDays(0);
  }
  expect((await send(early.user, early.proof)).body.isPro).toBe(false);
  expect(await isPro(late.user)).toBe(true);
  server.advanceClock(DAY);
  expect(await isPro(late.user)).toBe(false);
});

test('Pro follows a renewal and a grace period with no word from the phone, then lapses', async () => {
  const { user, sold, proof } = await buy({ expiresDate: inDays(2) });
  await send(user, proof);

  sold.transaction.expiresDate = inDays(4);
  server.advanceClock(3 * DAY);
  const signedIn = await server.post('/auth/signin', { ...user, method: 'email' });
  expect(signedIn.body.user.isPro).toBe(true);

  Object.assign(sold, { status: 4, renewal: { gracePeriodExpiresDate: inDays(5) } });
  server.advanceClock(3 * DAY);
  expect(await isPro(user)).toBe(true);

  sold.status = 3;
  server.advanceClock(3 * DAY);
  expect((await user.post('/sync', { entries: [] })).body.code).toBe('pro_required');
});

test("a purchase is its buyer's, until the buyer's account is deleted", async () => {
  const { user, proof } = await buy();
  const [second, third] = [await server.signUp(), await server.signUp()];
  expect((await send(second, proof)).body.code).toBe('purchase_taken');
  await send(user, proof);

  await user.delete('/me');
  expect((await send(second, proof)).body.isPro).toBe(true);
  expect((await send(third, proof)).body.code).toBe('purchase_taken');
});

test('subscribing again from another account moves the subscription there', async () => {
  const { user, sold, proof } = await buy();
  await send(user, proof);
  const next = await server.signUp();
  sold.transaction.appAccountToken = next.id;

  expect((await send(next, proof)).body.isPro).toBe(true);
  expect(await isPro(user)).toBe(false);
});

test('a cancelled subscription stops renewing, runs to its end, and can be taken up again', async () => {
  const { user, sold, proof } = await buy({ expiresDate: inDays(3) });
  await send(user, proof);
  const standing = async () => {
    const { isPro, subscription } = (await user.get('/me')).body;
    return { isPro, willRenew: subscription.willRenew };
  };

  sold.renewal = { autoRenewStatus: 0 };
  server.advanceClock(DAY);
  expect(await standing()).toEqual({ isPro: true, willRenew: false });
  sold.status = 2;
  server.advanceClock(3 * DAY);
  expect(await standing()).toEqual({ isPro: false, willRenew: false });

  Object.assign(sold, { status: 1, renewal: {} });
  sold.transaction.expiresDate = inDays(30);
  server.advanceClock(DAY);
  expect(await standing()).toEqual({ isPro: true, willRenew: true });
});

test("another account's ended subscription is answered, so that the phone can finish it", async () => {
  const { sold, proof } = await buy();
  sold.status = 2;
  expect((await send(await server.signUp(), proof)).body).toEqual({
    isPro: false,
    expiresAt: null,
  });
});
