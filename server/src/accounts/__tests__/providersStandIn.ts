import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createRemoteJWKSet, exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { readSettings } from '../../settings';
import { appleGrants } from '../appleGrants';
import { configuredProviders } from '../identityProviders';

export const SETTINGS = readSettings({
  GOOGLE_CLIENT_IDS: 'web-client, ios-client',
  APPLE_CLIENT_IDS: 'org.example.logbook',
});

export const CLAIMS = {
  google: { iss: 'accounts.google.com', aud: 'ios-client' },
  apple: { iss: 'https://appleid.apple.com', aud: 'org.example.logbook' },
};

/** Both providers' signing keys, and Apple's calls to redeem a code and to revoke a token. */
export async function startProviders() {
  const signing = await generateKeyPair('RS256');
  const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjects = new Map<string, string>();
  const revoked: (string | undefined)[] = [];
  const state = { isDown: false };

  function idToken(method: keyof typeof CLAIMS, claims: object, key = signing.privateKey) {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ ...CLAIMS[method], iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(key);
  }

  function issue(kind: string, subject: string) {
    const secret = `${kind}.${randomUUID()}`;
    subjects.set(secret, subject);
    return secret;
  }

  const isOurClient = ({ client_id, client_secret }: any) =>
    jwtVerify(client_secret, developer.publicKey, {
      issuer: 'TEAM',
      subject: client_id,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === 'KEY' && client_id === CLAIMS.apple.aud,
      () => false,
    );

  const api = Fastify().register(formBody);
  api.addHook('preHandler', async ({ method, body }, reply) => {
    if (state.isDown) return reply.status(502).send();
    if (method === 'POST' && !(await isOurClient(body))) {
      return reply.status(400).send({ error: 'invalid_client' });
    }
  });
  for (const path of ['/auth/keys', '/oauth2/v3/certs']) {
    api.get(path, async () => ({ keys: [await exportJWK(signing.publicKey)] }));
  }
  api.post('/auth/token', async ({ body }: any, reply) => {
    const sub = body.grant_type === 'authorization_code' && subjects.get(body.code);
    if (!sub) return reply.status(400).send({ error: 'invalid_grant' });
    subjects.delete(body.code);
    return { refresh_token: issue('refresh', sub), id_token: await idToken('apple', { sub }) };
  });
  api.post('/auth/revoke', ({ body }: any, reply) => {
    revoked.push(subjects.get(body.token));
    return reply.send();
  });
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  const identityProviders = configuredProviders(SETTINGS, ({ pathname }) =>
    createRemoteJWKSet(new URL(pathname, url), { cacheMaxAge: 0 }),
  );
  const key = { teamId: 'TEAM', keyId: 'KEY', privateKey: developer.privateKey };
  identityProviders.apple!.grants = appleGrants(key, url);

  const authorize = (subject: string) => issue('code', subject);
  return { identityProviders, idToken, authorize, revoked, state, close: () => api.close() };
}
