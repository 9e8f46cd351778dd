import { openRegister } from '@spotting/core/register/openRegister';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';
import { ADMIN_PASSWORD, adminClient } from '../../admin/__tests__/adminClient';
import { withAircraftDetails } from '../../live/aircraftDetails';

const server = await useTestServer({ env: { ADMIN_PASSWORD } });
const admin = adminClient(server.url);

const csv = (...rows: string[]) => ['registration,type,operator', ...rows, ''].join('\n');
const preview = (file: string) => admin.preview(file, '/admin/register');
const offered = async () => (await server.get('/register')).body.register;
async function typeOnPhones(key: string) {
  const { body } = await server.get(`/register/${(await offered()).version}`);
  return openRegister(body, 'loaded').find(key)[0]?.aircraftTypeCode;
}

describe('loading a register', () => {
  it('shows a preview, then serves it to anyone, also after a restart', async () => {
    const page = await preview(csv('G-TEST,C172,<b>Club', 'G-@,C172,'));
    expect(page.text).toContain('holds 1 aircraft');
    expect(page.text).toContain('1 unreadable');
    expect(page.markup).not.toContain('<b>Club');
    expect(await offered()).toBeUndefined();

    await server.restart();
    await admin.post('/admin/register/apply', { ...page.hidden, credit: 'A club' });
    expect(await offered()).toMatchObject({ aircraftCount: 1, credit: 'A club' });
    expect(await typeOnPhones('GTEST')).toBe('C172');
    expect((await server.get('/register/0123')).status).toBe(404);
  });

  it('replaces the last one whole, or not at all', async () => {
    await admin.loadRegister(csv('G-TESU,C152,'));
    const bad = await preview('registration,type,operator\nG-TEST,C172,\nG-TE');
    expect([bad.status, bad.text]).toEqual([400, expect.stringContaining('cut short')]);
    expect([await typeOnPhones('GTEST'), await typeOnPhones('GTESU')]).toEqual([undefined, 'C152']);
  });

  it('lets no stale form undo a newer change', async () => {
    const removal = await admin.get('/admin/register/remove');
    const first = await preview(csv('G-TEST,PA18,'));
    const second = await preview(csv('G-TEST,DR40,'));
    expect((await admin.post('/admin/register/apply', first.hidden)).status).toBe(409);
    expect(await typeOnPhones('GTESU')).toBe('C152');

    await admin.post('/admin/register/apply', second.hidden);
    expect((await admin.post('/admin/register/remove', removal.hidden)).status).toBe(409);
    expect(await typeOnPhones('GTEST')).toBe('DR40');

    await admin.post('/admin/register/remove', (await admin.get('/admin/register/remove')).hidden);
    expect(await offered()).toBeUndefined();
  });
});

it('shows where a list and the register disagree, and fixes each with one form', async () => {
  await admin.upload(
    'airline,registration,type,status\nVIR,G-VAAA,B789,\nVIR,G-VBBB,B789,\nVIR,G-VCCC,B789,\nVIR,9H-VVV,B789,',
  );
  await admin.loadRegister(
    csv('G-VAAA,B789,VIR', 'G-VBBB,XQ1,', 'G-VDDD,A35K,Virgin Atlantic', 'G-EUOA,A319,VIR'),
  );
  expect((await admin.get('/admin/disagreements')).text).toContain('Virgin Atlantic 1 1 2');

  const { markup } = await admin.get('/admin/disagreements/VIR');
  for (const [form, action = ''] of markup.matchAll(
    /<form method="post" action="(.*?)".*?<\/form>/gs,
  )) {
    const fields = [...form.matchAll(/name="(\w+)" value="(.*?)"/g)].map((field) => field.slice(1));
    expect((await admin.post(action, Object.fromEntries(fields))).text).toMatch(
      /disagreements Saved G-/,
    );
  }
  expect((await admin.get('/admin/disagreements/VIR')).text).toContain('None was found.');
  const { aircraft } = (await server.get('/fleets/VIR')).body;
  expect(
    aircraft
      .map((one: any) => `${one.registrationDisplay} ${one.aircraftTypeCode} ${one.status}`)
      .sort(),
  ).toEqual([
    '9H-VVV B789 active',
    'G-EUOA A319 active',
    'G-VAAA B789 active',
    'G-VBBB XQ1 active',
    'G-VCCC B789 stored',
    'G-VDDD A35K active',
  ]);
});

it("completes Live's flights from the registers", async () => {
  await admin.loadRegister(csv('G-TEST,C172,', '205,F16,', '205,C130,'));
  const flight = (registration: string, typeCode?: string): any => ({
    registration,
    typeCode,
    airlineId: 'UAL',
  });
  const given = [
    flight('gtest'),
    flight('N240SY'),
    flight('PH-HXA'),
    flight('PH-HXB', 'A21N'),
    flight('205'),
  ];
  const flights = await withAircraftDetails(server.db, given);
  expect(flights.map((one) => [one.registration, one.typeCode, one.airlineId])).toEqual([
    ['G-TEST', 'C172', 'UAL'],
    ['N240SY', 'E75L', 'SKW'],
    ['PH-HXA', 'B738', 'TRA'],
    ['PH-HXB', 'A21N', 'UAL'],
    ['205', undefined, 'UAL'],
  ]);
});
