import { SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer({ env: { LOG_LEVEL: 'silent' } });
const DAY = 86_400_000;

test('a token lasts for weeks offline, and renewing gives a new lease', async () => {
  const user = await server.signUp();
  server.advanceClock(60 * DAY);
  const { token } = (await user.post('/auth/renew')).body;

  server.advanceClock(60 * DAY);
  expect(await user.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  expect((await server.withToken(token).get('/me')).body.id).toBe(user.id);
});

test('no token, a garbled token and one signed with another key are refused', async () => {
  const { id } = await server.signUp();
  const foreign = await new SignJWT({ sub: id, epoch: 0 })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from('the secret of some other server'));

  for (const caller of [server, server.withToken('a.b.c'), server.withToken(foreign)]) {
    expect(await caller.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  }
});

test('the profile changes field by field', async () => {
  const user = await server.signUp({ displayName: 'Myrtle' });
  await user.patch('/me', { homeAirportIcao: 'EGLL' });
  await user.patch('/me', { displayName: 'MYRTLE' });
  expect((await user.patch('/me', {})).body).toMatchObject({
    displayName: 'MYRTLE',
    homeAirportIcao: 'EGLL',
  });
  expect((await user.patch('/me', { homeAirportIcao: null })).body).not.toHaveProperty(
    'homeAirportIcao',
  );
});

test('a taken name and an unknown airport are refused by field', async () => {
  await server.signUp({ displayName: 'Émile' });
  const user = await server.signUp();
  expect(await user.patch('/me', { displayName: 'éMILE' })).toMatchObject({
    status: 409,
    body: { field: 'displayName' },
  });
  expect(await user.patch('/me', { homeAirportIcao: 'QQQQ' })).toMatchObject({
    status: 400,
    body: { field: 'homeAirportIcao' },
  });
});

test('deleting an account frees its address and name', async () => {
  const user = await server.signUpPro();
  expect((await server.get(`/accounts/${user.id}`)).body).toEqual({ exists: true });
  expect((await user.delete('/me')).body).toEqual({ done: true });
  expect((await server.get(`/accounts/${user.id}`)).body).toEqual({ exists: false });
  expect(await user.get('/me')).toMatchObject({ status: 401, body: { code: 'account_unknown' } });

  const again = await server.signUp({ email: user.email, displayName: user.displayName });
  expect((await again.get('/me')).body.isPro).toBe(false);
});

const statusOf = async (token: string) => (await server.withToken(token).get('/me')).status;
const renewed = async (token: string) =>
  (await server.withToken(token).post('/auth/renew')).body.token;

test('signing out ends every token of that session for good, and no other session', async () => {
  const user = await server.signUp();
  const other = (await server.post('/auth/signin', { ...user, method: 'email' })).body.token;
  server.advanceClock(DAY);
  const tokens = [user.token, await renewed(user.token), other];

  expect((await user.send('POST', '/auth/signout')).body).toEqual({ done: true });
  expect(await Promise.all(tokens.map(statusOf))).toEqual([401, 401, 200]);

  server.advanceClock(89 * DAY);
  await (await server.signUp()).post('/auth/signout');
  expect(await statusOf(tokens[1])).toBe(401);
});

test('a token of 0.1.0 works, and signing out ends it with its renewals', async () => {
  const { id } = await server.signUp();
  const issued = (secondsAgo: number) => {
    const iat = Math.floor(server.now().getTime() / 1000) - secondsAgo;
    return new SignJWT({ epoch: 0, sub: id, iat, exp: iat + 3600 })
      .setProtectedHeader({ alg: 'HS256' })
      .sign(server.context.tokenKey);
  };
  const [old, otherPhone] = [await issued(10), await issued(20)];
  const tokens = [old, await renewed(old), otherPhone];
  expect(await Promise.all(tokens.map(statusOf))).toEqual([200, 200, 200]);

  await server.withToken(tokens[1]).post('/auth/signout');
  expect(await Promise.all(tokens.map(statusOf))).toEqual([401, 401, 200]);
});

test('local mode changes an address at once', async () => {
  const user = await server.signUp();
  const { body } = await user.put('/me/email', { ...user, email: 'at-once@example.com' });
  expect([body.email, body.unconfirmedEmail]).toEqual(['at-once@example.com', undefined]);
});
