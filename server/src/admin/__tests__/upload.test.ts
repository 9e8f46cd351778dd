import { packedStarterFleets, starterFleet } from '@spotting/data/starterFleets';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../test/useTestServer';
import { seedVersions } from '../../db/tables';
import { writeStarterFleets } from '../../fleets/seed';
import { ADMIN_PASSWORD, adminClient } from './adminClient';

const server = await useTestServer({ env: { ADMIN_PASSWORD } });
const admin = adminClient(server.url);

const csv = (...rows: string[]) => ['airline,registration,type,status', ...rows].join('\n');
const fleet = async (id: string) => (await server.get(`/fleets/${id}`)).body;
const listOf = async (id: string) =>
  (await fleet(id)).aircraft.map((one: any) => `${one.registrationDisplay} ${one.status}`);

describe('an upload', () => {
  it('is previewed, and then replaces the lists of the airlines that it names', async () => {
    await admin.upload(csv('VIR,G-VAAA,B789,active', 'VIR,G-VBBB,B789,active'));
    const preview = await admin.preview(csv('VIR,G-VAAA,B789,stored', 'VIR,G-VCCC,B78X,active'));
    expect(preview.text).toContain('VIR: 1 added, 1 changed, 1 removed');
    expect(preview.text).toContain('G-VCCC, B78X (Boeing 787-10');
    expect(await listOf('VIR')).toEqual(['G-VAAA active', 'G-VBBB active']);

    const before = (await fleet('VIR')).airline.fleetUpdatedAt;
    server.advanceClock(-60_000);
    await admin.post('/admin/upload/apply', preview.hidden);
    expect(await listOf('VIR')).toEqual(['G-VAAA stored', 'G-VCCC active']);
    expect((await fleet('VIR')).airline.fleetUpdatedAt > before).toBe(true);
    expect(await fleet('KLM')).toEqual(starterFleet('KLM'));
  });

  it('of a downloaded fleet changes no aircraft', async () => {
    const { markup } = await admin.get('/admin/fleets/UAL/csv');
    expect((await admin.preview(markup)).text).toContain('UAL: 0 added, 0 changed, 0 removed');
  });

  it('reads the same when a spreadsheet has saved it', async () => {
    const clean = await admin.preview(csv('FIN,OH-LWA,A359,active', 'SWR,HB-JNA,B77W,stored'));
    const saved = await admin.preview(
      '\ufeffFleet update;;;\r\n;;;\r\nStatus;Aircraft Type;REG;Airline;Notes\r\n' +
        ';a359;oh–lwa;Finnair;\r\n;;;\r\n Stored ;777-300ER;"HB JNA";lx;"one; two"\r\n',
    );
    expect(saved.status).toBe(200);
    expect(saved.markup).toBe(clean.markup);
  });

  it('names each bad row, and applies nothing', async () => {
    const file = csv(
      'TAP,CS-TUA,A339,active',
      '',
      'XXX,CS-TUB,A339,',
      'TAP,C,A339,',
      'TAP,CS-TUC,big one,',
      'TAP,CS-TUD,A339,sold',
      'TAP,cstua,A339,',
    );
    const { status, text, hidden } = await admin.preview(file);
    expect([status, hidden]).toEqual([400, {}]);
    expect(text).toMatch(
      /4 Airline "XXX".* 5 Registration "C".* 6 Type "big one".* 7 Status "sold".* 8 CSTUA is already on line 2/,
    );
    expect((await admin.post('/admin/upload/apply', { csv: file, digest: 'x' })).status).toBe(400);
    expect(await fleet('TAP')).toEqual(starterFleet('TAP'));
  });

  it.each([
    ['empty', '', 'The file is empty'],
    ['only a header', csv(), 'no aircraft'],
    ['short of a column', 'airline,registration,type\nBAW,G-EUOA,A319', 'no column for: status'],
    ['a workbook', new Uint8Array([0x50, 0x4b, 3, 4, 0]), 'Excel workbook'],
    ['too big', 'x'.repeat(11 * 1024 * 1024), 'over 10 MB'],
    ['too long', csv(...Array.from({ length: 30_001 }, (_, n) => `AAL,N${n},B738,`)), 'over 30000'],
  ])('that is %s is refused with the cause', async (_name, file, cause) => {
    const { status, text } = await admin.preview(file);
    expect([status, text]).toEqual([400, expect.stringContaining(cause)]);
  });

  it('is shown again if the list changed after the preview', async () => {
    const preview = await admin.preview(csv('AUA,OE-LPA,B772,active'));
    await admin.post('/admin/fleets/AUA', { registration: 'OE-NEW', type: 'B789', status: '' });
    const again = await admin.post('/admin/upload/apply', preview.hidden);
    expect(again.text).toContain('changed since your preview');
    expect(await listOf('AUA')).toContain('OE-NEW active');
  });
});

it("never loses an operator's list to a restart or to newer starter lists", async () => {
  await admin.upload(csv('EIN,G-EUOA,A319,stored'));
  expect(await listOf('BAW')).not.toContain('G-EUOA active');
  const kept = await fleet('EIN');

  await server.db.delete(seedVersions);
  await server.restart();
  const newer = packedStarterFleets.map(({ airline }) => ({
    airline: { ...airline, fleetUpdatedAt: '2999-01-01T00:00:00.000Z' },
    packed: `A319 active G-EUOA ${airline.id}-1`,
  }));
  await server.db.transaction((tx) => writeStarterFleets(tx, newer));

  expect(await fleet('EIN')).toEqual(kept);
  expect(await listOf('BAW')).toEqual(['BAW-1 active']);
}, 60_000);
