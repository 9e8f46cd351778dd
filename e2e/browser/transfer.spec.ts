import { readFile } from 'node:fs/promises';
import { spreadsheetCsv } from '../support/generatedCsv';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/importFile';
import { expectRegistrations, rowsOn } from './support/logbookPage';
import type { Phone } from './support/phone';

const SHEET = [
  'Days out;;;;;',
  'Reg;Type;Operator;Location;Date;Remarks',
  'G-EUOA;;;Heathrow;14/05/2024;=27L',
  '10+27;A321neo;Luftwaffe;Köln Bonn;02/06/2024;',
  ';A320;easyJet;Luton;03/06/2024;Missed the reg',
  'G-BXYZ;Jodel D.120;Private;Farm strip;04/06/2024;',
].join('\r\n');
const NEWEST_FIRST = ['G-BXYZ', '10+27', 'G-EUOA'];

async function download(phone: Phone, button: string) {
  const downloading = phone.page.waitForEvent('download');
  await phone.tap(button);
  return readFile(await (await downloading).path());
}

const expectCounts = (phone: Phone, fresh: number, there: number, unusable: number) =>
  expect(phone.page.getByTestId(/^count-/)).toHaveText([
    `${fresh}New`,
    `${there}Already there`,
    `${unusable}Not usable`,
  ]);

test('an imported file reaches a second device, which finds it already there', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  await phone.signIn(user);
  await phone.tap('Import a logbook');
  await chooseFile(phone, SHEET);
  await expectCounts(phone, 3, 0, 1);
  await expect(phone.text('1 entry takes a missing airline or type')).toBeVisible();
  await expect(phone.text('Line 5')).toBeVisible();
  expect(`${await download(phone, 'Save these rows to fix')}`).toContain('Missed the reg');
  await phone.tap('Import 3 entries');
  await phone.tap('Open the logbook');
  await expectRegistrations(phone, NEWEST_FIRST);
  await expect.poll(async () => (await user.get('/sync')).body.entries.length).toBe(3);

  const second = await newPhone({ timezoneId: 'Asia/Tokyo' });
  await second.signIn(user);
  await expectRegistrations(second, NEWEST_FIRST);
  await second.openTab('Profile');
  await second.tap('Import a logbook');
  await chooseFile(second, SHEET);
  await expectCounts(second, 0, 3, 1);
  await expect(second.button(/^Import \d/)).toBeHidden();
});

test('an export made offline imports again, after the first import is undone', async ({
  phone,
}) => {
  await phone.skipSignIn();
  await phone.setOffline(true);
  await phone.tap('Import a logbook');
  await chooseFile(phone, SHEET);
  await phone.tap('Import 3 entries');
  await phone.tap('Open the logbook');
  await phone.openTab('Profile');
  await phone.tap('Export the logbook');
  const exported = await download(phone, 'Export as CSV');
  expect(`${exported}`).toMatch(/^\ufeffDate,Time,Registration,.*,'=27L,/s);

  await phone.tap('Back');
  await phone.tap('Import a logbook');
  await phone.tap('Undo the import');
  await phone.answer('Undo');
  await expect(phone.button('Choose a file')).toBeVisible();
  await chooseFile(phone, exported);
  await expectCounts(phone, 3, 0, 0);
  await phone.tap('Import 3 entries');
  await phone.tap('Open the logbook');
  await expectRegistrations(phone, NEWEST_FIRST);
});

test('a free user is told what fits before importing', async ({ phone }) => {
  await phone.skipSignIn();
  await phone.tap('Import a logbook');
  await chooseFile(phone, spreadsheetCsv(900));
  await expect(phone.text('the first 20 of these 900 fit')).toBeVisible();
  await phone.tap('Import 20 entries');
  await expect(phone.text('Another 880 did not fit')).toBeVisible();
  await chooseFile(phone, spreadsheetCsv(900));
  await expectCounts(phone, 880, 20, 0);
  await expect(phone.text('yours is full')).toBeVisible();
});

test('unclear files get a question, and unreadable ones a reason', async ({ phone }) => {
  await phone.skipSignIn();
  await phone.tap('Import a logbook');
  await chooseFile(phone, Buffer.from(SHEET, 'latin1'));
  await expect(phone.text('This file is not UTF-8 text')).toBeVisible();

  await chooseFile(phone, 'Samolot,Date\nSP-LRA,01/02/2024\n');
  await expect(phone.text('it has no registration column')).toBeVisible();
  await phone.tap(/^Registration/);
  await phone.answer('Samolot');
  await expect(phone.text('Which date is 01/02/2024?')).toBeVisible();
  await phone.page.getByRole('checkbox', { name: '2 Jan 2024' }).click();
  await phone.tap('Import 1 entry');
  await phone.tap('Open the logbook');
  await expect(rowsOn(phone, 'SP-LRA')).toHaveAccessibleName(/2 Jan 2024/);
});
