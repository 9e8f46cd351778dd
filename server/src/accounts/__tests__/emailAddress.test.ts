import { afterAll, expect, test } from 'vitest';
import { startMailServer } from '../../../test/mailServer';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { grantPro } from '../../billing/entitlements';
import { createMailer } from '../../mail';
import { readSettings } from '../../settings';

const mail = await startMailServer();
afterAll(mail.close);
const server = await useTestServer({
  env: { LOG_LEVEL: 'silent' },
  overrides: { sendMail: createMailer(readSettings(mail.env)) },
});
const earlier = await server.signUpPro();
server.context.settings.mode = 'production';

const MINUTE = 60_000;
const signIn = (email: string, password = 'over the fence') =>
  server.post('/auth/signin', { method: 'email', email, password });
const confirm = (user: TestUser, code: string) => user.post('/me/email/confirm', { code });
const moveTo = (user: TestUser, email: string, password = user.password) =>
  user.put('/me/email', { email, password });

async function nthCode(email: string, nth = 1) {
  await expect.poll(() => mail.codesFor(email), { timeout: 20_000 }).toHaveLength(nth);
  return mail.codesFor(email)[nth - 1];
}

async function confirmedUser() {
  const user = await server.signUp();
  await confirm(user, await nthCode(user.email));
  return user;
}

test('an account from before confirmations counts as confirmed', async () => {
  expect((await earlier.get('/me')).body).not.toHaveProperty('unconfirmedEmail');
  expect((await earlier.post('/sync', { entries: [] })).status).toBe(200);
});

test('nothing is bought or uploaded until the mailed code comes back', async () => {
  const user = await server.signUp();
  const code = await nthCode(user.email);
  expect(mail.mailTo(user.email)[0].from).toBe('logbook@example.org');
  await grantPro(server.db, user.id, new Date(Date.now() + 1e10));
  const writes = async () => [
    await user.post('/sync', { entries: [] }),
    await user.put('/tracked-fleets', { changes: [] }),
    await user.post('/billing/entitlement', { store: 'google', proof: 'token' }),
    await user.post('/photos', new FormData()),
  ];
  for (const reply of await writes()) {
    expect(reply).toMatchObject({ status: 403, body: { code: 'email_unconfirmed' } });
  }
  expect((await signIn(user.email)).body.user).toMatchObject({
    unconfirmedEmail: user.email,
    isPro: false,
  });

  const { body } = await confirm(user, code);
  expect([body.email, body.unconfirmedEmail, body.isPro]).toEqual([user.email, undefined, true]);
  expect((await confirm(user, code)).status).toBe(200);
  const after = await writes();
  expect(after.slice(0, 2).map(({ status }) => status)).toEqual([200, 200]);
  expect(after.map((reply) => reply.body.code)).not.toContain('email_unconfirmed');
});

test('a mistyped address gives its owner nothing, and does not stop them signing up', async () => {
  const email = 'owner@example.com';
  const mistyper = await server.signUp({ email });
  const strayCode = await nthCode(email);
  await server.post('/auth/reset-code', { email });
  const reset = await server.post('/auth/reset', {
    email,
    code: strayCode,
    password: 'taken over',
  });
  expect(reset.status).toBe(400);

  const form = { email, password: 'the real owner', displayName: 'Owner' };
  const { token, user } = (await server.post('/auth/signup', form)).body;
  const owner = server.withToken(token) as TestUser;
  const ownCode = await nthCode(email, 2);
  expect((await confirm(mistyper, ownCode)).status).toBe(400);
  expect((await confirm(owner, ownCode)).status).toBe(200);
  expect((await confirm(mistyper, strayCode)).body.code).toBe('email_taken');
  expect((await signIn(email, form.password)).body.user.id).toBe(user.id);
  expect((await signIn(email)).body.user.id).toBe(mistyper.id);
  expect((await server.post('/auth/signup', { ...form, displayName: 'Third' })).status).toBe(409);

  await moveTo(mistyper, 'meant@example.com');
  await confirm(mistyper, await nthCode('meant@example.com'));
  expect((await signIn('meant@example.com')).body.user.id).toBe(mistyper.id);
  expect((await signIn(email)).status).toBe(401);
});

test('a confirmed address stays in use until its successor is confirmed', async () => {
  const user = await confirmedUser();
  expect((await moveTo(user, 'next@example.com', 'a guess')).body.field).toBe('password');
  expect((await moveTo(user, earlier.email)).body.code).toBe('email_taken');
  expect((await moveTo(user, 'unknown@example.com')).body.field).toBe('email');
  expect((await user.get('/me')).body).not.toHaveProperty('unconfirmedEmail');

  await moveTo(user, 'abandoned@example.com');
  expect((await moveTo(user, user.email)).body).not.toHaveProperty('unconfirmedEmail');
  await moveTo(user, 'next@example.com');
  expect((await confirm(user, await nthCode('abandoned@example.com'))).status).toBe(400);
  expect((await user.put('/tracked-fleets', { changes: [] })).status).toBe(200);
  expect((await signIn('next@example.com')).status).toBe(401);

  await confirm(user, await nthCode('next@example.com'));
  expect((await signIn('next@example.com')).body.user.id).toBe(user.id);
  expect((await signIn(user.email)).status).toBe(401);
  await expect.poll(() => mail.mailTo(user.email).at(-1)?.text).toContain('has changed');
});

test('a code expires, and both guesses and fresh codes are limited', async () => {
  const user = await server.signUp();
  const code = await nthCode(user.email);
  server.advanceClock(31 * MINUTE);
  for (let tries = 0; tries < 10; tries++) expect((await confirm(user, code)).status).toBe(400);
  for (let sent = 1; sent < 5; sent++) await user.post('/me/email/code');
  expect((await user.post('/me/email/code')).status).toBe(429);
  expect((await confirm(user, await nthCode(user.email, 5))).status).toBe(429);
});

test('while mail is down, sign-up works and asking for a code says so', async () => {
  await mail.close();
  const user = await server.signUp();
  expect((await user.post('/me/email/code')).body.code).toBe('mail_unavailable');
});
