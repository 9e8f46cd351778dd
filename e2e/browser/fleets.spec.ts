import { ADMIN_PASSWORD, adminClient } from '../../server/src/admin/__tests__/adminClient';
import { logEntry, openEditor, pick, picker, saveEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

test.use({ serverEnv: { ADMIN_PASSWORD } });

const GOLD_TINT = 'rgb(59, 52, 41)';

const searchFleets = (phone: Phone, query: string) =>
  phone.page.getByRole('searchbox', { name: 'Search airlines' }).fill(query);

async function fleetRow(phone: Phone, name: string) {
  await phone.openTab('Fleets');
  await searchFleets(phone, name);
  return phone.button(new RegExp(`^${name}, `));
}

async function star(phone: Phone, name: string) {
  await fleetRow(phone, name);
  await phone.tap(`Track ${name}`);
  await expect(phone.button(`Stop tracking ${name}`)).toBeVisible();
  await searchFleets(phone, '');
}

const trackedOnServer = async (user: any) =>
  (await user.put('/tracked-fleets', { changes: [] })).body.airlineIds;

test('acceptance check 3: one aircraft, spotted and flown, counts once and is gold', async ({
  phone,
}) => {
  await phone.skipSignIn();
  await expect(await fleetRow(phone, 'British Airways')).toHaveAccessibleName(/ 0%, .* 0 of \d+$/);

  await phone.openTab('Logbook');
  await logEntry(phone, { registration: 'G EUOA', kind: 'Spotted' });
  await logEntry(phone, { registration: 'G EUOA', kind: 'Flown' });

  const row = await fleetRow(phone, 'British Airways');
  await expect(row).toHaveAccessibleName(/1 spotted · 1 flown, 1 of \d+$/);
  await row.click();
  await expect(phone.text(/Starter list of .*may miss new deliveries/)).toBeVisible();
  await expect(phone.button('G-EUOA, spotted and flown')).toHaveCSS('background-color', GOLD_TINT);

  await phone.tap('G-EUOA, spotted and flown');
  await expect(phone.heading('2 entries')).toBeVisible();
  await phone.answer(/Spotted at LHR/);
  await expect(phone.button(/^Edit/)).toBeVisible();
});

test('"Log it" opens the editor filled in, and the tile changes, all offline', async ({
  phone,
}) => {
  await phone.skipSignIn();
  await phone.setOffline(true);
  await (await fleetRow(phone, 'Virgin Atlantic')).click();
  await phone.tap('G-VLUV, not seen');
  await phone.answer('Log it');
  await expect(phone.field('Registration')).toHaveValue('G-VLUV');
  await expect(picker(phone, 'Type')).toHaveAccessibleName(/A330-300/);
  await pick(phone, 'Airport', 'EGLL');
  await saveEntry(phone);
  await expect(phone.button('G-VLUV, spotted')).toBeVisible();
});

test('acceptance check 10: tracked fleets survive a reinstall', async ({ newPhone, server }) => {
  const user = await server.signUp();
  const old = await newPhone();
  await old.signIn(user);
  await star(old, 'Qantas');
  await old.blockApi();
  await star(old, 'KLM');
  await old.unblockApi();
  await old.page.reload();
  await expect.poll(() => trackedOnServer(user)).toEqual(['KLM', 'QFA']);

  const fresh = await newPhone();
  await fresh.signIn(user);
  await fresh.openTab('Fleets');
  await expect(fresh.button('Stop tracking KLM')).toBeInViewport();
  await expect(fresh.button('Stop tracking Qantas')).toBeInViewport();

  await fresh.tap('Stop tracking KLM');
  await expect.poll(() => trackedOnServer(user)).toEqual(['QFA']);
  await old.page.reload();
  await old.openTab('Fleets');
  await expect(old.button(/^Stop tracking/)).toHaveCount(1);
  await expect(old.button(/^Stop tracking/)).toHaveAccessibleName('Stop tracking Qantas');
});

test('stars set while signed out join the account, and leave with it', async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  const changes = [{ airlineId: 'FIN', tracked: true, updatedAt: '2024-01-01T00:00:00Z' }];
  await user.put('/tracked-fleets', { changes });
  await phone.skipSignIn();
  await star(phone, 'Iberia');
  await phone.openTab('Profile');
  await phone.tap(/^Sign in/);
  await phone.signIn(user);
  await expect.poll(() => trackedOnServer(user)).toEqual(['FIN', 'IBE']);

  await phone.tap(/^Sign out/);
  await phone.answer('Sign out');
  await expect(phone.text('Not signed in')).toBeVisible();
  await phone.openTab('Fleets');
  await expect(phone.button('Track Aer Lingus')).toBeVisible();
  await expect(phone.button(/^Stop tracking/)).toHaveCount(0);
});

test("an operator's upload changes the progress and the suggestions on a phone", async ({
  browser,
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{ registrationRaw: 'su-gfj' }, { registrationRaw: 'SU NEW' }]);
  await phone.signIn(user);
  await expect(await fleetRow(phone, 'EgyptAir')).toHaveAccessibleName(/1%, .* 1 of \d\d/);

  const desk = await browser.newPage({
    httpCredentials: { username: 'operator', password: ADMIN_PASSWORD },
  });
  await desk.goto(`${server.url}/admin/upload`);
  const buffer = Buffer.from(
    'airline,registration,type,status\nMSR,SU-GFJ,A20N,active\nMSR,SU-NEW,A359,active\nMSR,SU-OLD,B772,stored',
  );
  await desk
    .getByLabel('CSV file')
    .setInputFiles({ name: 'msr.csv', mimeType: 'text/csv', buffer });
  await desk.getByRole('button', { name: 'Preview changes' }).click();
  await desk.getByRole('button', { name: 'Apply these changes' }).click();
  await expect(desk.getByRole('status')).toContainText('Applied. MSR: 2 added');
  await desk.close();

  await phone.page.reload();
  await expect(await fleetRow(phone, 'EgyptAir')).toHaveAccessibleName(/100%, .* 2 of 2/);

  await phone.blockApi();
  await phone.page.reload();
  await (await fleetRow(phone, 'EgyptAir')).click();
  await expect(phone.text('by the fleet data operator')).toBeVisible();
  await expect(phone.heading('Stored, and not counted')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Logbook');
  await openEditor(phone);
  await phone.field('Registration').fill('SUOL');
  await expect(phone.button(/^SU-OLD /)).toBeVisible();

  await phone.unblockApi();
  await adminClient(server.url).post('/admin/aircraft/SUNEW/remove');
  await phone.page.reload();
  await expect(await fleetRow(phone, 'EgyptAir')).toHaveAccessibleName(/100%, .* 1 of 1/);
});

test('the grid of a 1,000-aircraft fleet mounts only what is near the view', async ({ phone }) => {
  await phone.skipSignIn();
  await (await fleetRow(phone, 'United Airlines')).click();
  await expect(phone.text(/^0 of 1,\d{3} aircraft$/)).toBeVisible();
  const tiles = phone.button(/, not seen$/);
  await expect(phone.heading('Airbus A319')).toBeInViewport();
  await tiles.first().hover();
  await phone.page.mouse.wheel(0, 8000);
  await expect(phone.heading('Airbus A319')).not.toBeInViewport();
  await expect.poll(() => tiles.count()).toBeGreaterThan(30);
  expect(await tiles.count()).toBeLessThan(200);
});
