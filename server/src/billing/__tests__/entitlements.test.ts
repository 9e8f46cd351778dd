import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';
import { grantPro } from '../entitlements';

const server = await useTestServer();
const DAY = 86_400_000;

test("the operator's grant and a purchase stand apart, and the later one counts", async () => {
  const user = await server.signUpPro();
  const bought = (await user.get('/billing/entitlement')).body;

  const until = new Date(Date.now() + 80 * DAY);
  await grantPro(server.db, user.id, until);
  expect((await user.get('/me')).body.proExpiresAt).toBe(until.toISOString());

  await grantPro(server.db, user.id, new Date(0));
  expect((await user.get('/billing/entitlement')).body).toEqual(bought);

  server.advanceClock(31 * DAY);
  expect((await user.get('/billing/entitlement')).body).toEqual({ ...bought, isPro: false });
});

test('a server offers only what it is set up for', async () => {
  expect((await server.get('/config')).body).toEqual({ stores: ['local'], signInProviders: [] });
  const user = await server.signUp();
  const bought = await user.post('/billing/entitlement', { store: 'google', proof: 'token' });
  expect(bought).toMatchObject({ status: 403, body: { code: 'store_not_offered' } });
  const signedIn = await server.post('/auth/signin', { method: 'apple', idToken: 'token' });
  expect(signedIn).toMatchObject({ status: 400, body: { field: 'method' } });
});

test('production takes no simulated purchase', async () => {
  const user = await server.signUp();
  server.context.settings.mode = 'production';
  const reply = await user.post('/billing/entitlement', {
    store: 'local',
    productId: 'pro_yearly',
  });
  server.context.settings.mode = 'local';
  expect(reply.status).toBe(403);
  expect((await user.get('/me')).body.isPro).toBe(false);
});
