import { createRemoteJWKSet, customFetch, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';
import { readSettings } from '../../settings';
import { configuredProviders } from '../identityProviders';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const keySet = { keys: [await exportJWK(publicKey)] };
let answerKeyFetch = async () => Response.json(keySet);

const settings = readSettings({
  GOOGLE_CLIENT_IDS: 'web-client, ios-client',
  APPLE_CLIENT_IDS: 'org.example.logbook',
});
const identityProviders = configuredProviders(settings, (url) =>
  createRemoteJWKSet(url, { cacheMaxAge: 0, [customFetch]: () => answerKeyFetch() }),
);
const server = await useTestServer({
  env: { LOG_LEVEL: 'silent' },
  overrides: { identityProviders },
});

const CLAIMS = {
  google: { iss: 'accounts.google.com', aud: 'ios-client' },
  apple: { iss: 'https://appleid.apple.com', aud: 'org.example.logbook' },
};

async function signIn(
  method: 'google' | 'apple',
  claims: object,
  displayName?: string,
  key = privateKey,
) {
  const iat = Math.floor(Date.now() / 1000);
  const idToken = await new SignJWT({ ...CLAIMS[method], iat, exp: iat + 600, ...claims })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(key);
  return server.post('/auth/signin', { method, idToken, displayName });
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

test('being unable to fetch the keys is an outage, and no fault of the user', async () => {
  answerKeyFetch = async () => new Response('', { status: 502 });
  expect((await signIn('google', { sub: 'x' })).status).toBe(503);
  answerKeyFetch = () => Promise.reject(new TypeError('fetch failed'));
  expect((await signIn('google', { sub: 'x' })).status).toBe(503);
});

test("production ignores Expo Go's shared audience", () => {
  const APPLE_CLIENT_IDS = ['host.exp.Exponent'];
  expect(
    configuredProviders({ ...settings, mode: 'production', APPLE_CLIENT_IDS }).apple,
  ).toBeUndefined();
});
