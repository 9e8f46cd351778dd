import { once } from 'node:events';
import { request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { startMailServer } from '../../test/mailServer';
import { spawnServer } from '../../test/serverProcess';
import { createTestData, type Env } from '../../test/testData';

async function freshSettings(postgresUrl?: string): Promise<Env> {
  const { env, remove } = await createTestData(postgresUrl);
  onTestFinished(remove);
  return env;
}

async function start(env: Env) {
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.kill('SIGKILL')));
  return server;
}

test('an embedded database has one server at a time, and loses nothing to SIGKILL', async () => {
  const env = { ...(await freshSettings('')), TOKEN_SECRET: undefined };
  const first = await start(env);
  await expect(start(env)).rejects.toThrow(/^Another server is using .+\n$/);

  const user = await first.signUpPro();
  await first.kill('SIGKILL');
  const second = await start(env);
  expect((await second.withToken(user.token).get('/me')).body.isPro).toBe(true);
});

test('a port in use is told in one line, and a stop finishes the request in hand', async () => {
  const server = await start(await freshSettings());
  const PORT = new URL(server.url).port;
  await expect(start({ ...(await freshSettings()), PORT })).rejects.toThrow(
    /^Port \d+ is in use.+\n$/,
  );

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const signUp = request(`${server.url}/auth/signup`, { method: 'POST', headers });
  await once(signUp, 'continue');
  const exited = server.kill('SIGTERM');
  await expect
    .poll(() => server.get('/health').catch(() => 'closed'), { timeout: 8000 })
    .toBe('closed');

  signUp.end(
    JSON.stringify({ email: 'a@example.com', password: 'long enough', displayName: 'Late' }),
  );
  const [response] = await once(signUp, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'production copies start together, share accounts, and log JSON with no secrets',
  async () => {
    const mail = await startMailServer();
    onTestFinished(mail.close);
    const env: Env = { ...(await freshSettings()), ...mail.env, NODE_ENV: 'production' };
    const [one, two] = await Promise.all([start(env), start(env)]);

    const user = await one.signUp();
    const onTwo = two.withToken(user.token);
    expect((await onTwo.patch('/me', { homeAirportIcao: 'EGLL' })).status).toBe(200);
    await expect.poll(() => mail.codesFor(user.email), { timeout: 20_000 }).toHaveLength(1);
    const [code] = mail.codesFor(user.email);
    expect((await onTwo.post('/me/email/confirm', { code })).status).toBe(200);
    const simulated = { store: 'local', productId: 'pro_monthly' };
    expect((await onTwo.post('/billing/entitlement', simulated)).status).toBe(403);
    expect((await one.get('/config')).body.stores).toEqual([]);

    await Promise.all([one.kill(), two.kill()]);
    const log = one.output() + two.output();
    const lines = log
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(lines.map((line) => line.req?.path)).toContain('/auth/signup');
    for (const secret of [
      user.password,
      user.email,
      user.token,
      env.TOKEN_SECRET,
      env.SMTP_URL,
      env.DATABASE_URL,
    ]) {
      expect(log).not.toContain(secret);
    }
  },
);
