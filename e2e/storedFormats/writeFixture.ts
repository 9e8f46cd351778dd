// Records what this version stores: npm run fixtures
import { PGlite } from '@electric-sql/pglite';
import { chromium, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import project from '../../package.json';
import { buildWeb } from '../../scripts/lib/build.js';
import { grantPro } from '../../server/src/billing/entitlements';
import { saveAircraft } from '../../server/src/fleets/editAircraft';
import { photoForm, sampleJpeg } from '../../server/test/sampleEntries';
import { startTestServer } from '../../server/test/testServer';
import { addPhotos, fillEntry, openEditor, saveEntry } from '../browser/support/editor';
import { findChromium } from '../browser/support/findChromium';
import { editEntry, rowsOn } from '../browser/support/logbookPage';
import { Phone } from '../browser/support/phone';
import { seedEntries } from '../browser/support/seedEntries';
import { browserStore } from './browserStore';
import { recordSyncCode } from './releasedPhone';
import { FIXTURES, OWNER } from './releases';
import { serverAnswers } from './serverAnswers';

const jpeg = await sampleJpeg(60, 40);

async function fillServer() {
  const owner = await server.signUp({ email: OWNER.email, displayName: 'Fixture' });
  await grantPro(server.db, owner.id, new Date('2999-01-01'));
  await owner.patch('/me', { homeAirportIcao: 'EGLL' });
  const photoId = randomUUID();
  const [{ id: entryId }] = await seedEntries(owner, [
    { registrationRaw: 'g-euoa', photoIds: [photoId], notes: 'Café, "27L"\n✈' },
    {
      registrationRaw: 'B-KPA',
      kind: 'flown',
      originIcao: 'VHHH',
      destIcao: 'KLAX',
      flightNumber: 'CX880',
    },
    {
      registrationRaw: '10+27',
      airlineId: undefined,
      operatorName: 'Luftwaffe',
      airportIcao: 'ZZZZ',
      constructionNumber: '502',
      markings: 'Konrad Adenauer',
      placeName: 'A museum',
    },
    { registrationRaw: 'UNKNOWN', aircraftTypeCode: 'ZZZZ', clearedFields: ['markings'] },
    { registrationRaw: 'G-VOID', deletedAt: new Date().toISOString(), erased: true },
    { registrationRaw: '0123', observedAt: '1998-07-15T12:00:00+02:00', dateOnly: true },
    { registrationRaw: 'G-GONE', deletedAt: new Date().toISOString() },
    ...Array.from({ length: 6 }, () => ({ observedAt: '2020-02-02T10:00:00+00:00' })),
  ]);
  await owner.post('/photos', photoForm({ id: photoId, entryId }, jpeg));
  const changes = [{ airlineId: 'KLM', tracked: true, updatedAt: new Date().toISOString() }];
  await owner.put('/tracked-fleets', { changes });
  const place = {
    id: randomUUID(),
    airportIcao: 'EGLL',
    name: 'Myrtle Avenue',
    lat: 51.46,
    lon: -0.43,
  };
  await owner.post('/locations', place);
  await owner.put(`/locations/${place.id}/rating`, { stars: 4, note: 'Afternoons' });
  await saveAircraft(server.context, {
    airline: 'VIR',
    registration: 'G-VZZZ',
    type: 'A339',
    status: 'active',
  });
  return owner;
}

/** Synced entries, then an unsent entry with a photo, an unsent edit, an unsent star and a draft. */
async function fillPhone(phone: Phone) {
  // The TypeScript loader wraps functions in this helper, also those that run in the page.
  await phone.page.addInitScript('globalThis.__name = (named) => named');
  await phone.page.goto(server.url);
  await phone.signIn(OWNER);
  await expect(rowsOn(phone, 'G-EUOA').locator('img')).toBeVisible();
  await expect.poll(() => phone.stored('fleets/lists')).toContain('G-VZZZ');
  await phone.setTheme('Light');
  await phone.blockApi();
  await phone.openTab('Fleets');
  await phone.tap('Track Aer Lingus');
  await phone.openTab('Logbook');
  await editEntry(phone, 'B-KPA', { notes: 'Edited offline' });
  await openEditor(phone);
  await fillEntry(phone, { registration: 'A6-EDP', type: 'A388' });
  await addPhotos(phone, { 'whale.jpg': jpeg });
  await expect(phone.page.locator('img:visible').last()).toBeVisible();
  await saveEntry(phone);
  await openEditor(phone);
  await fillEntry(phone, { registration: 'ZZ336' });
  await expect.poll(async () => JSON.stringify(await browserStore(phone.page))).toContain('ZZ336');
  const store = await browserStore(phone.page);
  delete store.values['session-token'];
  return store;
}

/** Without the reference tables, which every start seeds again. */
async function archiveDatabase(directory: string) {
  const database = await PGlite.create(directory, {
    startParams: [...PGlite.defaultStartParams, '-c', 'wal_recycle=off'],
  });
  await database.exec('truncate airports, airlines, aircraft_types, seed_versions');
  // The old write-ahead log would be most of the archive.
  for (let segment = 0; segment < 3; segment++)
    await database.exec('select pg_switch_wal(); checkpoint');
  const archive = await (await database.dumpDataDir('none')).arrayBuffer();
  await database.close();
  const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 };
  return brotliCompressSync(archive, { params });
}

const folder = join(FIXTURES, project.version);
await mkdir(FIXTURES, { recursive: true });
// Fails if this version has been recorded already.
await mkdir(folder);
await recordSyncCode(project.version);
await buildWeb();
const server = await startTestServer();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const owner = await fillServer();
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const phone = await fillPhone(new Phone(page));
  const records = Object.entries(phone.values)
    .filter(([key]) => key.startsWith(`logbook/${owner.id}/entries/`))
    .flatMap(([, text]) => JSON.parse(text).contents);
  const save = (name: string, value: unknown) =>
    writeFile(join(folder, name), JSON.stringify(value, null, 1));
  await save('phone.json', phone);
  await save('expected.json', { records, server: await serverAnswers(owner) });

  const { DATA_DIR } = server.env;
  await cp(join(DATA_DIR, 'photos'), join(folder, 'photos'), { recursive: true });
  await server.restart(async () => {
    await writeFile(
      join(folder, 'database.tar.br'),
      await archiveDatabase(join(DATA_DIR, 'database')),
    );
  });
} finally {
  await browser.close();
  await server.close();
}
