import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer({ env: { LOG_LEVEL: 'silent' } });

const JSON_TYPE = { 'content-type': 'application/json' };
const GZIPPED = { ...JSON_TYPE, 'content-encoding': 'gzip' };
const post = (body: string | Buffer, headers: Record<string, string> = JSON_TYPE) =>
  fetch(`${server.url}/auth/signup`, { method: 'POST', headers, body });

test.each([
  ['broken JSON', () => post('{"email":'), 400],
  ['no body', () => post(''), 400],
  ['a body that is not an object', () => post('null'), 400],
  ['deep nesting', () => post('['.repeat(100_000) + ']'.repeat(100_000)), 400],
  ['plain text', () => post('hello', { 'content-type': 'text/plain' }), 415],
  ['a body past the limit', () => post(`"${'x'.repeat(300_000)}"`), 413],
  ['a body that inflates past the limit', () => post(gzipSync(Buffer.alloc(50e6)), GZIPPED), 413],
  ['gzip that is not gzip', () => post('{}', GZIPPED), 400],
  ['an unknown encoding', () => post('{}', { ...JSON_TYPE, 'content-encoding': 'zip' }), 415],
  ['huge headers', () => post('{}', { cookie: 'x'.repeat(20_000) }), 431],
  ['a bad escape in the address', () => fetch(`${server.url}/%E0%A4%A`), 400],
  ['an unknown address', () => fetch(`${server.url}/nowhere`), 404],
])('%s gets a 4xx with a code and a message', async (_name, send, status) => {
  const response = await send();
  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({ code: expect.any(String), message: expect.any(String) });
});

test('a call with no body may still be labelled as JSON', async () => {
  const user = await server.signUp();
  expect((await user.send('POST', '/auth/renew', undefined, JSON_TYPE)).status).toBe(200);
  expect((await user.send('DELETE', '/me', undefined, JSON_TYPE)).status).toBe(200);
});

test('a NUL that reaches the database is a 400', async () => {
  expect(await server.get('/fleets/%00')).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

test('a gzipped body is read', async () => {
  const form = { email: 'zip@example.com', password: 'long enough', displayName: 'Zip' };
  expect((await post(gzipSync(JSON.stringify(form)), GZIPPED)).status).toBe(200);
});

test('the OpenAPI document is compressed, and tells public calls from signed-in ones', async () => {
  const { headers, body } = await server.get('/openapi.json');
  expect(headers.get('content-encoding')).toBe('gzip');
  const signUp = body.paths['/auth/signup'].post;
  expect(signUp.security).toEqual([]);
  expect(signUp.requestBody.content['application/json'].schema.required).toContain('displayName');
  expect(body.paths['/me'].patch.security).toEqual([{ session: [] }]);
});
