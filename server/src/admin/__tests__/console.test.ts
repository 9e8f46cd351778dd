import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { ADMIN_PASSWORD, adminClient } from './adminClient';

const server = await useTestServer({ env: { ADMIN_PASSWORD } });
const admin = adminClient(server.url);

const listed = async (airlineId: string, key: string) =>
  (await server.get(`/fleets/${airlineId}`)).body.aircraft.find(
    (one: any) => one.registrationKey === key,
  );

describe('editing an aircraft', () => {
  it('adds, stores, moves and removes it', async () => {
    const fields = { registration: 'g test', type: 'a320neo', status: 'active' };
    expect((await admin.post('/admin/fleets/BAW', fields)).text).toContain('Saved G-TEST.');
    expect(await listed('BAW', 'GTEST')).toMatchObject({ aircraftTypeCode: 'A20N' });
    expect((await server.get('/fleets/BAW')).body.airline.fleetSource).toBe('operator');

    await admin.post('/admin/aircraft/GTEST', { ...fields, airline: 'VIR', status: 'stored' });
    expect(await listed('BAW', 'GTEST')).toBeUndefined();
    expect(await listed('VIR', 'GTEST')).toMatchObject({ status: 'stored' });

    expect((await admin.post('/admin/aircraft/GTEST/remove')).text).toContain('Removed G-TEST.');
    expect(await listed('VIR', 'GTEST')).toBeUndefined();
    expect((await admin.get('/admin/aircraft/GTEST')).status).toBe(404);
  });

  it('refuses a registration that a list already holds', async () => {
    const fields = { airline: 'BAW', registration: 'geuoa', type: 'A319', status: 'active' };
    for (const path of ['/admin/fleets/KLM', '/admin/aircraft/GXLEA']) {
      expect((await admin.post(path, fields)).text).toContain('G-EUOA is already in the BAW list');
    }
    expect(await listed('BAW', 'GXLEA')).toBeDefined();
  });

  it('refuses a designator that nothing knows', async () => {
    const fields = { registration: 'G-TYPO', type: 'A32O', status: 'active' };
    expect((await admin.post('/admin/fleets/BAW', fields)).text).toContain('Type "A32O" does not');
    expect(await listed('BAW', 'GTYPO')).toBeUndefined();
  });

  it('asks before a removal, and lets no stale form undo a newer change', async () => {
    const fields = { airline: 'BAW', registration: 'G-XLEB', type: 'A388', status: 'active' };
    const edit = await admin.get('/admin/aircraft/GXLEB');
    const removal = await admin.get('/admin/aircraft/GXLEB/remove');
    expect(removal.text).toContain('Remove G-XLEB?');

    await admin.post('/admin/aircraft/GXLEB', { ...edit.hidden, ...fields, status: 'stored' });
    const stale = await admin.post('/admin/aircraft/GXLEB', { ...edit.hidden, ...fields });
    expect(stale.text).toContain('is now BAW, G-XLEB, A388, stored');
    expect((await admin.post('/admin/aircraft/GXLEB/remove', removal.hidden)).status).toBe(409);
    expect(await listed('BAW', 'GXLEB')).toMatchObject({ status: 'stored' });
  });

  it('keeps what was typed, as text', async () => {
    const registration = '"><b>G-EUOA';
    const page = await admin.post('/admin/fleets/BAW', { registration, type: 'A319', status: '' });
    expect(page.status).toBe(400);
    expect(page.markup).toContain('value="&#34;&#62;&#60;b&#62;G-EUOA"');
    expect(page.markup).not.toContain('<b>');
  });
});

describe('granting Pro', () => {
  it('finds an account by address or name, grants Pro to a date, and withdraws it', async () => {
    const user = await server.signUp({ displayName: '<i>Fence</i>' });
    const find = (typed: string) => admin.get(`/admin/pro?account=${encodeURIComponent(typed)}`);
    const found = await find(' <I>FENCE</I> ');
    expect(found.markup).not.toContain('<i>');
    expect(found.hidden).toEqual({ userId: user.id });
    expect((await find(user.email.toUpperCase())).hidden).toEqual(found.hidden);
    expect((await find('nobody')).text).toContain('No account has');

    const grant = (until: string) => admin.post('/admin/pro', { ...found.hidden, until });
    const account = async () => (await user.post('/auth/renew')).body.user;
    expect((await grant('2999-12-31')).text).toContain('Pro until 2999-12-31');
    expect(await account()).toMatchObject({
      isPro: true,
      proExpiresAt: '2999-12-31T23:59:59.999Z',
    });
    expect((await grant('2999-02-30')).status).toBe(400);
    await grant('2020-01-01');
    expect((await account()).isPro).toBe(false);
  });
});

describe('access', () => {
  it('is off without a password', async () => {
    const plain = await startTestServer();
    const { status } = await adminClient(plain.url, '').get('/admin');
    await plain.close();
    expect(status).toBe(404);
  });

  it("asks for the password, and takes no user's session for it", async () => {
    const user = await server.signUpPro();
    for (const reply of [await server.get('/admin'), await user.get('/admin/pro')]) {
      expect(reply.status).toBe(401);
      expect(reply.headers.get('www-authenticate')).toContain('Basic');
    }
  });

  it.each([
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'https://elsewhere.example' },
    { origin: 'null' },
  ])('refuses a form sent with %o', async (headers) => {
    expect((await admin.post('/admin/aircraft/GEUOA/remove', {}, headers)).status).toBe(403);
    expect(await listed('BAW', 'GEUOA')).toBeDefined();
  });

  it('takes its own form from a browser that names only the origin', async () => {
    const page = await admin.post('/admin/aircraft/GEUOE/remove', {}, { origin: server.url });
    expect(page.text).toContain('Removed G-EUOE.');
  });

  it('stops answering after 20 wrong passwords', async () => {
    const forgetful = adminClient(server.url, 'not the password');
    for (let tries = 0; tries < 20; tries++)
      expect((await forgetful.get('/admin')).status).toBe(401);
    expect((await admin.get('/admin')).status).toBe(429);
  });
});
