import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';

const server = await useTestServer();
const MINUTE = 60_000;

const askForCode = (email: string) => server.post('/auth/reset-code', { email });
const lastCode = () => /\d{8}/.exec(server.mailbox.at(-1)!.text)![0];
const reset = (email: string, code: string) =>
  server.post('/auth/reset', { email, code, password: 'a new password' });
const signIn = (email: string, password: string) =>
  server.post('/auth/signin', { method: 'email', email, password });
const statusesOf = async (times: number, call: () => Promise<{ status: number }>) =>
  (await Promise.all(Array.from({ length: times }, call))).map(({ status }) => status).sort();

test('a code sets the password once, and ends the other sessions', async () => {
  const user = await server.signUp();
  await askForCode(user.email);
  expect(server.mailbox.at(-1)?.to).toBe(user.email);

  const { token } = (await reset(user.email, lastCode())).body;
  expect((await server.withToken(token).get('/me')).status).toBe(200);
  expect((await user.get('/me')).status).toBe(401);
  expect((await signIn(user.email, user.password)).status).toBe(401);
  expect((await signIn(user.email, 'a new password')).status).toBe(200);
  expect((await reset(user.email, lastCode())).body.field).toBe('code');
});

test("a code is no use for another's account, or after half an hour", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  await askForCode(other.email);
  await askForCode(user.email);
  expect((await reset(other.email, lastCode())).status).toBe(400);
  server.advanceClock(31 * MINUTE);
  expect((await reset(user.email, lastCode())).status).toBe(400);
});

test('an address with no account gets the same answers, and no mail', async () => {
  const { email } = await server.signUp();
  const known = await statusesOf(6, () => askForCode(email));
  const sent = server.mailbox.length;
  expect(await statusesOf(6, () => askForCode('nobody@example.com'))).toEqual(known);
  expect(known).toEqual([200, 200, 200, 200, 200, 429]);
  expect(server.mailbox).toHaveLength(sent);
});

test('after ten wrong codes even the right one waits', async () => {
  const { email } = await server.signUp();
  await askForCode(email);
  const wrong = lastCode() === '00000000' ? '00000001' : '00000000';
  expect(await statusesOf(10, () => reset(email, wrong))).toEqual(Array(10).fill(400));
  expect((await reset(email, lastCode())).status).toBe(429);
});

test('wrong passwords are limited per account, across a restart, until time passes', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  expect(await statusesOf(22, () => signIn(user.email, 'guess'))).toEqual([
    ...Array(20).fill(401),
    429,
    429,
  ]);
  await server.restart();

  const refused = await signIn(user.email, user.password);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(600);
  expect((await signIn(other.email, other.password)).status).toBe(200);

  server.advanceClock(15 * MINUTE);
  expect((await signIn(user.email, user.password)).status).toBe(200);
});
