import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import type { TestUser } from '../../server/test/testClient';
import { expectAccessible } from './support/axe';
import { addPhotos, fillEntry, openEditor, picker, saveEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/importFile';
import { deleteEntry, editEntry, rowsOn, syncByHand } from './support/logbookPage';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';
import { seedPhotos } from './support/seedPhotos';
import { cameraJpeg, pickWith } from './support/shoot';

const THEMES = [
  ['light', 'rgb(255, 255, 255)'],
  ['dark', 'rgb(26, 39, 68)'],
] as const;

/** Waits for the sign of a screen, then checks it in each theme. The app must follow the system's. */
async function check({ page }: Phone, sign: Locator) {
  await expect(sign.first()).toBeVisible();
  const tabBar = page.locator('[role=navigation]');
  for (const [colorScheme, surface] of THEMES) {
    await page.emulateMedia({ colorScheme });
    await expect(tabBar).toHaveCSS('background-color', surface);
    await expectAccessible(page, `${sign}, ${colorScheme}`);
  }
}

/** Opens a screen or a sheet, checks it and leaves it. */
async function visit(phone: Phone, opener: Locator, sign: Locator, leave = 'Back') {
  await opener.first().click();
  await check(phone, sign);
  await phone.tap(leave);
}

async function signedOutScreens(phone: Phone) {
  await check(phone, phone.text('Not signed in'));
  await visit(phone, phone.button(/^Free plan/), phone.button('Sign in to get Pro'));
  await phone.openTab('Live');
  await check(phone, phone.text('part of Pro'));
  await phone.openTab('Logbook');
  await check(phone, phone.text('No aircraft yet'));

  await phone.openTab('Profile');
  await phone.tap('Sign in');
  await check(phone, phone.button('Skip for now'));
  await phone.tap('Create account');
  await phone.tap('Create account');
  await check(phone, phone.page.getByRole('alert'));
  await phone.tap('I already have an account');
  await visit(phone, phone.button('Forgot your password?'), phone.button('Send code'));
  await phone.tap('Back');
}

async function fillAccount(user: TestUser) {
  const photoIds = [randomUUID(), randomUUID()];
  const [pictured] = await seedEntries(user, [
    { registrationRaw: 'G-EUOA', photoIds },
    { registrationRaw: 'G-EUOA', kind: 'flown', originIcao: 'EGLL', destIcao: 'EHAM' },
    { registrationRaw: 'G-EUOE' },
    { registrationRaw: 'G-EUOF', kind: 'flown' },
    ...Array.from({ length: 6 }, () => ({ observedAt: '2024-09-01T10:00:00+01:00' })),
  ]);
  await seedPhotos(user, pictured!.id, photoIds);
  await user.patch('/me', { homeAirportIcao: 'LPPT' });
  const place = { airportIcao: 'LPPT', name: 'Runway 02 lights', lat: 38.76, lon: -9.14 };
  await user.post('/locations', { id: randomUUID(), ...place });
}

async function editorScreens(phone: Phone) {
  await openEditor(phone);
  await phone.tap('Save');
  await check(phone, phone.page.getByRole('alert'));
  await visit(phone, picker(phone, 'Airport'), phone.text('Unlisted place'), 'Close');
  await fillEntry(phone, { registration: 'G-XLEA', kind: 'Flown' });
  await addPhotos(phone, { 'notes.jpg': Buffer.from('not a picture') });
  await check(phone, phone.text('could not be read'));
  await visit(phone, phone.button('Back'), phone.text('Leave without saving?'), 'Keep editing');
  await saveEntry(phone);
  await check(phone, rowsOn(phone, 'G-XLEA'));
}

async function logbookScreens(phone: Phone, user: TestUser) {
  await rowsOn(phone, 'G-EUOA').filter({ hasText: 'Spotted' }).click();
  await check(phone, phone.text('1 other sighting'));
  await visit(phone, phone.button('Photo 1 of 2'), phone.button('Next photo'), 'Close');
  await phone.tap('Back');

  await phone.blockApi();
  await editEntry(phone, 'G-EUOE', { notes: 'From the fence' });
  const { entries } = (await user.get('/sync')).body;
  const shared = entries.find(({ registrationKey }: any) => registrationKey === 'GEUOE');
  const updatedAt = new Date().toISOString();
  await seedEntries(user, [{ id: shared.id, registrationRaw: 'G-EUOE', updatedAt }]);
  await phone.unblockApi();
  await syncByHand(phone);
  await visit(phone, phone.button('Review'), phone.text('Earlier change'));

  await deleteEntry(phone, 'G-XLEA');
  await phone.tap('Logbook menu');
  await visit(phone, phone.button('Recently deleted'), phone.button('Restore G-XLEA'));
}

async function dayScreens(phone: Phone) {
  await visit(phone, phone.button('Filters'), phone.button('Show entries'), 'Close');
  await phone.tap('Logbook menu');
  await check(phone, phone.button('Log from photos'));
  await visit(phone, phone.button('Paste a list'), phone.field('List of aircraft'));

  await phone.tap('Actions for Sun 8 Sep 2024');
  await visit(phone, phone.button('Share as text'), phone.button('Copy'), 'Close');
  await phone.tap('Actions for Sun 8 Sep 2024');
  await phone.answer(/^Select/);
  await check(phone, phone.button('Change'));
  await phone.tap('Change');
  await visit(phone, phone.button('Shift the times'), phone.field('Hours'), 'Close');
  await phone.tap('Done');

  await phone.tap('Actions for Sun 8 Sep 2024');
  await pickWith(phone, 'Add photos', [await cameraJpeg('IMG_1.JPG', '2024-09-08T14:30:05')]);
  await check(phone, phone.button(/^Attach/));
  await visit(phone, phone.button(/^IMG_1/), phone.button('Leave out'), 'Close');
  await phone.tap('Attach 1 photo');
  await phone.dismissToast('1 photo attached');
}

async function otherTabs(phone: Phone) {
  await phone.openTab('Fleets');
  await check(phone, phone.button(/^Aer Lingus, /));
  await phone.page.getByRole('searchbox').fill('British');
  await phone.tap(/^British Airways, /);
  await check(phone, phone.button('G-EUOA, spotted and flown'));
  await visit(phone, phone.button(/^G-EUOA, /), phone.button('Log it again'), 'Close');
  await phone.tap('Back');

  await phone.openTab('Live');
  await check(phone, phone.button(/^\d\d:\d\d /));

  await phone.openTab('Map');
  await check(phone, phone.button('Runway 02 lights'));
  await visit(phone, phone.button(/^Add a spotting/), phone.button('Add location'), 'Close');
  await phone.tap('Spotting locations');
  await check(phone, phone.text('No ratings yet'));
  await visit(phone, phone.button(/^Runway 02/), phone.button('Save rating'), 'Close');
  await phone.tap('Back');
}

async function profileScreens(phone: Phone) {
  await phone.openTab('Profile');
  await check(phone, phone.text('Pro is active'));
  for (const [row, sign] of [
    ['Totals', 'Entries by year'],
    ['Badges', 'badges earned'],
    ['Leaderboard', 'Your rank'],
    ['Export the logbook', 'entries to export'],
    ['About', 'Data credits'],
  ] as const) {
    await visit(phone, phone.button(row), phone.text(sign));
  }
  await visit(phone, phone.button(/^Photo storage/), phone.text('Use mobile data'), 'Close');
  await phone.tap('Import a logbook');
  await check(phone, phone.button('Choose a file'));
  await chooseFile(phone, 'Reg,Airport,Date\nD-AIMC,FRA,14/05/2024\n,FRA,15/05/2024');
  await check(phone, phone.text('Row 3'));
  await phone.tap('Import 1 entry');
  await check(phone, phone.button('Open the logbook'));
  await phone.tap('Open the logbook');
}

async function addressScreens(phone: Phone, user: TestUser) {
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await check(phone, phone.field('Display name'));
  await phone.tap(/^E-mail address/);
  await check(phone, phone.field('New e-mail'));
  // A server with no mail asks for no code.
  await phone.page.route('**/me/email', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), unconfirmedEmail: `new-${user.email}` };
    await route.fulfill({ response, json });
  });
  await phone.field('New e-mail').fill(`new-${user.email}`);
  await phone.field('Password').fill(user.password);
  await phone.tap('Change address');
  await check(phone, phone.button('Use another address'));
}

test('axe-core finds no serious fault on any screen, dark or light', async ({ phone, server }) => {
  test.setTimeout(300_000);
  await phone.skipSignIn();
  await phone.setTheme('System');
  await signedOutScreens(phone);

  const user = await server.signUp();
  await phone.signIn(user);
  await phone.tap('See Pro plans');
  await check(phone, phone.button('Purchase'));
  await phone.tap('Purchase');
  await check(phone, phone.text('Pro is active'));
  await fillAccount(user);
  await phone.page.reload();
  await expect(rowsOn(phone, 'G-EUOE')).toBeVisible();

  await editorScreens(phone);
  await logbookScreens(phone, user);
  await dayScreens(phone);
  await otherTabs(phone);
  await profileScreens(phone);
  await addressScreens(phone, user);
});
