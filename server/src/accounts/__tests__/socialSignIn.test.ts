import { generateKeyPair } from 'jose';
import { createHash } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';
import { configuredProviders } from '../identityProviders';
import { CLAIMS, SETTINGS as settings, startProviders } from './providersStandIn';

const providers = await startProviders();
afterAll(providers.close);
const server = await useTestServer({
  env: { LOG_LEVEL: 'silent' },
  overrides: { identityProviders: providers.identityProviders },
});

async function signIn(
  method: 'google' | 'apple',
  claims: object,
  displayName?: string,
  key?: CryptoKey,
) {
  const idToken = await providers.idToken(method, claims, key);
  return server.post('/auth/signin', { method, idToken, displayName });
}

async function appleAccount(sub: string, authorizationCode?: string) {
  const idToken = await providers.idToken('apple', { sub });
  const request = { method: 'apple', idToken, authorizationCode };
  expect((await server.post('/auth/signin', request)).body.code).toBe('display_name_needed');
  const { body } = await server.post('/auth/signin', { ...request, displayName: sub });
  return server.withToken(body.token);
}

test.each(['google', 'apple'] as const)('a new %s user chooses a name, once', async (method) => {
  const claims = { sub: 'one subject for both', name: 'Real Name' };
  expect((await signIn(method, claims)).body.code).toBe('display_name_needed');
  const { user } = (await signIn(method, claims, `Via ${method}`)).body;
  expect(user.displayName).toBe(`Via ${method}`);
  expect((await signIn(method, claims)).body.user).toEqual(user);
});

test('a matching e-mail address does not open a password account', async () => {
  const { id, email } = await server.signUp();
  const { body } = await signIn('google', { sub: 'twin', email, email_verified: true }, 'Twin');
  expect(body.user.id).not.toBe(id);
  expect(body.user).not.toHaveProperty('email');
});

test.each([
  ['another app', { aud: 'someone-else' }],
  ['the other provider', CLAIMS.apple],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['an expiry in the past', { exp: 1000 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect((await signIn('google', { sub: 'x', ...claims }, 'Nobody')).status).toBe(401);
});

test('a token signed with another key, and text that is no token, are refused', async () => {
  const other = await generateKeyPair('RS256');
  expect((await signIn('apple', { sub: 'x' }, 'Nobody', other.privateKey)).status).toBe(401);
  expect((await server.post('/auth/signin', { method: 'apple', idToken: '..' })).status).toBe(401);
});

test("Apple's token needs the secret behind its nonce, and Google's own nonce is no bar", async () => {
  const nonce = createHash('sha256').update('secret').digest('hex');
  const idToken = await providers.idToken('apple', { sub: 'nonce', nonce });
  const statusWith = async (nonceSecret?: string) =>
    (
      await server.post('/auth/signin', {
        method: 'apple',
        idToken,
        nonceSecret,
        displayName: 'Nonce',
      })
    ).status;
  expect([await statusWith(), await statusWith(nonce), await statusWith('secret')]).toEqual([
    401, 401, 200,
  ]);
  expect((await signIn('google', { sub: 'nonce', nonce }, 'Own nonce')).status).toBe(200);
});

test('deleting an account revokes its Sign in with Apple', async () => {
  const account = await appleAccount('leaver', providers.authorize('leaver'));
  expect(providers.revoked).toEqual([]);
  expect((await account.delete('/me')).body).toEqual({ done: true });
  expect(providers.revoked).toEqual(['leaver']);
});

test('an account that Apple cannot be told about is still deleted, and says so', async () => {
  const accounts = [
    await appleAccount('no code'),
    await appleAccount('stale code', 'used or expired'),
    await appleAccount('wrong code', providers.authorize('someone else')),
  ];
  const remains = { done: true, appleGrantRemains: true };
  for (const account of accounts) expect((await account.delete('/me')).body).toEqual(remains);

  const duringOutage = await appleAccount('outage', providers.authorize('outage'));
  providers.state.isDown = true;
  expect((await duringOutage.delete('/me')).body).toEqual(remains);
  providers.state.isDown = false;
  expect((await duringOutage.get('/me')).body.code).toBe('account_unknown');
});

test('being unable to fetch the keys is an outage, and no fault of the user', async () => {
  providers.state.isDown = true;
  expect((await signIn('google', { sub: 'x' })).status).toBe(503);
  await providers.close();
  expect((await signIn('google', { sub: 'x' })).status).toBe(503);
});

test("production ignores Expo Go's shared audience", () => {
  const APPLE_CLIENT_IDS = ['host.exp.Exponent'];
  expect(
    configuredProviders({ ...settings, mode: 'production', APPLE_CLIENT_IDS }).apple,
  ).toBeUndefined();
});
