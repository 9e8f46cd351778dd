import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';

const direct = await useTestServer({ env: { RATE_LIMIT_PER_MINUTE: '3' } });
const proxied = await useTestServer({
  env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: 'loopback' },
});

test('accounts behind one address each have their own allowance', async () => {
  const [busy, neighbour] = [await direct.signUp(), await direct.signUp()];
  for (let call = 0; call < 3; call++) expect((await busy.get('/me')).status).toBe(200);

  const refused = await busy.get('/me');
  expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await neighbour.get('/me')).status).toBe(200);
});

test('a forwarded address counts only when its proxy is trusted', async () => {
  async function statuses(server: typeof direct, hosts: number[]) {
    const seen = [];
    for (const host of hosts) {
      const headers = { 'x-forwarded-for': `203.0.113.${host}` };
      seen.push((await server.send('GET', '/config', undefined, headers)).status);
    }
    return seen;
  }
  expect(await statuses(direct, [1, 2, 3, 4])).toEqual([200, 200, 200, 429]);
  expect(await statuses(proxied, [1, 2, 1])).toEqual([200, 200, 429]);
});
