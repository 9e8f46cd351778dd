import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer();

const signIn = (email: string, password: string) =>
  server.post('/auth/signin', { method: 'email', email, password });

test('an account signs in after a restart, however its address is typed', async () => {
  const { id, password } = await server.signUpPro({ email: 'fence@example.com' });
  await server.restart();

  const { body } = await signIn(' Fence@Example.com ', password);
  expect(body.user).toMatchObject({ id, email: 'fence@example.com', isPro: true });
  expect(decodeJwt(body.token)).toMatchObject({ sub: id, exp: expect.any(Number) });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await signIn(email, 'not the password');
  const unknown = await signIn('nobody@example.com', 'not the password');
  expect(wrong.status).toBe(401);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

test.each([
  [{ email: 'FIRST@example.com' }, 409, 'email'],
  [{ displayName: 'STRASSE Ö' }, 409, 'displayName'],
  [{ displayName: 'nul\0name' }, 400, 'displayName'],
  [{ password: 'short' }, 400, 'password'],
])('sign-up with %j is a %i that names %s', async (change, status, field) => {
  const form = { email: 'first@example.com', displayName: 'Straße ö', password: 'long enough' };
  await server.post('/auth/signup', form);

  const other = { ...form, email: 'second@example.com', displayName: 'Second', ...change };
  expect(await server.post('/auth/signup', other)).toMatchObject({ status, body: { field } });
});
