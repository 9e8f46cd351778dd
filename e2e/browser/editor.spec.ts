import { starterAirlines, starterFleet } from '@spotting/data/starterFleets';
import {
  backedUp,
  fillEntry,
  logEntry,
  openEditor,
  pick,
  picker,
  saveEntry,
} from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const rows = ({ page }: Phone) => page.getByTestId('entry-row');
const toast = ({ page }: Phone) => page.getByTestId('toast');

test('acceptance check 2: a free user logs "g-euoa" as spotted, and it is listed and kept under GEUOA', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.signUp());
  await logEntry(phone, { registration: 'g-euoa', kind: 'Spotted' });
  await expect(rows(phone)).toHaveCount(1);
  await expect(rows(phone)).toHaveAccessibleName(/^G-EUOA, Spotted, Airbus A319 · British Airways/);

  const stored = await phone.page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('spotting-logbook'));
    return (await done(database.transaction('values').objectStore('values').getAll())).join();
  });
  expect(stored).toContain('"registrationRaw":"g-euoa"');
  expect(stored).toContain('"registrationKey":"GEUOA"');
});

test('ten airliners in a row, offline, each with its registration and one tap', async ({
  phone,
  server,
}) => {
  const airliners = starterAirlines()
    .filter((_, index) => index % 5 === 0)
    .map(({ id }) => starterFleet(id)!.aircraft[3]!);
  expect(airliners).toHaveLength(10);
  const user = await server.signUpPro();
  await user.patch('/me', { homeAirportIcao: 'EHAM' });
  await phone.signIn(user);
  await phone.setOffline(true);

  await openEditor(phone);
  for (const { registrationKey, registrationDisplay } of airliners) {
    await phone.page.keyboard.type(registrationKey.toLowerCase());
    await phone.button('Save and next').tap();
    await expect(toast(phone)).toContainText(`${registrationDisplay} logged`);
    await expect(phone.field('Registration')).toHaveValue('');
    await expect(phone.field('Registration')).toBeFocused();
  }
  expect(await backedUp(user)).toEqual([]);

  await phone.setOffline(false);
  await expect
    .poll(() => backedUp(user))
    .toMatchObject(
      airliners.map(({ registrationKey, airlineId, aircraftTypeCode }) => ({
        registrationKey,
        airlineId,
        aircraftTypeCode,
        airportIcao: 'EHAM',
      })),
    );
});

test('all that a quick entry needs fits above the keyboard of a small phone', async ({
  newPhone,
}) => {
  // An iPhone SE of 320 x 568, less its status bar and keyboard.
  const phone = await newPhone({ viewport: { width: 320, height: 332 } });
  await phone.skipSignIn();
  await openEditor(phone);
  await fillEntry(phone, { airport: 'LHR', registration: 'G-EUOA' });
  const saveTop = (await phone.button('Save and next').boundingBox())!.y;
  for (const part of [
    phone.field('Registration'),
    phone.button(/^G-EUOA A319/),
    phone.button('Airline: British Airways'),
    phone.button('Type: Airbus A319'),
    phone.button(/^Airport: LHR/),
  ]) {
    const { y, height } = (await part.boundingBox())!;
    expect(y).toBeGreaterThan(0);
    expect(y + height).toBeLessThan(saveTop - 12);
  }
  await expect(phone.button('Save and next')).toBeInViewport({ ratio: 1 });
});

test('a private Jodel at a farm strip is refused without its place, saved, and then known', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await phone.signIn(user);
  await openEditor(phone);
  await fillEntry(phone, { registration: 'G-EU@A' });
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toHaveText([/only the letters/, /the airport/]);

  await fillEntry(phone, { registration: 'G-AWFW', airport: 'my uncle’s farm' });
  await expect(phone.text(/^New$/)).toBeVisible();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await pick(phone, 'Type', 'jodel d117');
  await phone.tap('Save and next');
  await expect
    .poll(() => backedUp(user))
    .toMatchObject([{ aircraftTypeCode: 'D11', airportIcao: 'ZZZZ' }]);
  expect((await backedUp(user))[0]).not.toHaveProperty('airlineId');

  await phone.page.keyboard.type('wfw');
  await phone.tap(/^G-AWFW D11, Jodel/);
  await expect(phone.text('Seen once, today at my uncle’s farm')).toBeVisible();
  await expect(picker(phone, 'Type')).toContainText('Jodel');
  await picker(phone, 'Airline').click();
});

test('a double tap saves once, and Undo hands the entry back to be corrected', async ({
  phone,
}) => {
  await phone.skipSignIn();
  await openEditor(phone);
  await fillEntry(phone, { registration: 'G-EUOA', airport: 'EGLL', notes: 'Backlit' });
  await phone.button('Save and next').dblclick({ delay: 60 });
  await expect(phone.field('Registration')).toHaveValue('');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);

  await phone.tap('Undo');
  await expect(phone.field('Notes')).toHaveValue('Backlit');
  await fillEntry(phone, { registration: 'D-AIMC' });
  await phone.button('Save').dblclick();
  await expect(rows(phone)).toHaveCount(1);
  await expect(rows(phone)).toHaveAccessibleName(/^D-AIMC, .*Lufthansa/);
});

test('a draft survives a kill, and leaving with changes asks first', async ({ phone }) => {
  await phone.skipSignIn();
  await openEditor(phone);
  await fillEntry(phone, { registration: 'ZZ336', airline: 'Royal Air Force', type: 'A332' });
  await phone.page.reload();
  await openEditor(phone);
  await expect(phone.field('Registration')).toHaveValue('ZZ336');
  await expect(picker(phone, 'Airline')).toContainText('Royal Air Force');

  await phone.tap('Back');
  await phone.answer('Keep editing');
  await phone.tap('Back');
  await phone.answer('Keep as draft');
  await openEditor(phone);
  await expect(phone.field('Registration')).toHaveValue('ZZ336');
  await phone.tap('Back');
  await phone.answer('Discard');
  await openEditor(phone);
  await expect(phone.field('Registration')).toHaveValue('');
  await phone.tap('Back');
  await expect(phone.button('Log an aircraft')).toBeVisible();
});

test("kind and airport carry over from the day's last entry", async ({ phone, server }) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{ airportIcao: 'KLAX' }]);
  await phone.signIn(user);
  await expect(rows(phone)).toHaveCount(1);
  await openEditor(phone);
  await expect(picker(phone, 'Airport')).toContainText('Choose');
  await fillEntry(phone, { registration: 'G-EUOA', kind: 'Flown', from: 'zurich', to: 'london' });
  await saveEntry(phone);

  await openEditor(phone);
  await expect(phone.page.getByRole('radio', { name: 'Flown' })).toBeChecked();
  await expect(picker(phone, 'Airport')).toContainText('ZRH');
  await pick(phone, 'From', 'heathrow');
  await expect(picker(phone, 'Airport')).toContainText('LHR');
});
