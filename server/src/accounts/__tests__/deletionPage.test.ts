import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';
import { startProviders } from './providersStandIn';

const providers = await startProviders();
afterAll(providers.close);
const server = await useTestServer({
  overrides: { identityProviders: providers.identityProviders },
});

async function submit(step: string, fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/delete-account${step}`, { method: 'POST', body });
  const page = await response.text();
  return { status: response.status, page, token: /name="token" value="(.+?)"/.exec(page)?.[1] };
}

test('the page deletes a password account, once its owner has confirmed', async () => {
  const user = await server.signUp({ displayName: '<b>Myrtle' });
  const wrong = await submit('', { email: user.email, password: 'a guess' });
  expect([wrong.token, wrong.page]).toEqual([undefined, expect.stringContaining('is wrong')]);
  expect((await submit('/confirm', { token: 'made up' })).status).toBe(401);

  const asked = await submit('', { email: user.email.toUpperCase(), password: user.password });
  expect(asked.page).toContain('Delete &#60;b&#62;Myrtle for good');
  expect((await user.get('/me')).status).toBe(200);

  expect((await submit('/confirm', { token: asked.token! })).page).toContain('has been deleted');
  expect((await user.get('/me')).body.code).toBe('account_unknown');
});

test('a Google account signs in there with the web client, and is deleted too', async () => {
  const page = String((await server.get('/delete-account')).body).replaceAll('&#38;', '&');
  const { searchParams } = new URL(/href="(https:.+?)"/.exec(page)![1]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    client_id: 'web-client',
    redirect_uri: `${server.url}/delete-account/google`,
  });

  const idToken = await providers.idToken('google', { sub: 'leaver', aud: 'web-client' });
  expect((await submit('/google', { id_token: idToken })).status).toBe(404);
  const request = { method: 'google', idToken, displayName: 'Leaver' };
  const { user } = (await server.post('/auth/signin', request)).body;

  const { token } = await submit('/google', { id_token: idToken });
  await submit('/confirm', { token: token! });
  expect((await server.get(`/accounts/${user.id}`)).body.exists).toBe(false);
});
