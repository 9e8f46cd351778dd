import { logEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const syncCard = ({ page }: Phone) => page.getByTestId('sync-card');
const homeAirport = (phone: Phone) => phone.button(/^Home airport: /);

async function chooseHome(phone: Phone, query: string) {
  await homeAirport(phone).click();
  await phone.page.getByRole('dialog').getByRole('searchbox').fill(query);
  await phone.page.keyboard.press('Enter');
}

async function signOut(phone: Phone, warning: string) {
  await phone.tap('Sign out');
  await expect(phone.page.getByRole('dialog')).toContainText(warning);
  await phone.answer('Sign out');
  await expect(phone.text('Not signed in')).toBeVisible();
}

test('the display name can be changed, but not to one that is taken', async ({ phone, server }) => {
  const [account, rival] = [await server.signUp(), await server.signUp()];
  await phone.signIn(account);
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await phone.field('Display name').fill(rival.displayName.toUpperCase());
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText(/name/);
  await phone.tap('Back');
  await phone.answer('Keep editing');

  const newName = `Zoë ${account.displayName}`;
  await phone.field('Display name').fill(newName);
  await phone.tap('Save');
  await expect(phone.text(newName)).toBeVisible();
  expect((await account.get('/me')).body.displayName).toBe(newName);
});

test('a home airport chosen signed out or offline reaches the account', async ({
  phone,
  server,
}) => {
  const account = await server.signUp();
  const homeOnServer = async () => (await account.get('/me')).body.homeAirportIcao;
  await phone.skipSignIn();
  await phone.openTab('Profile');
  await chooseHome(phone, 'gatwick');
  await expect(homeAirport(phone)).toContainText('Gatwick');
  await phone.tap('Sign in');
  await phone.signIn(account);
  await expect.poll(homeOnServer).toBe('EGKK');

  await phone.setOffline(true);
  await expect(phone.text('You are offline')).toBeVisible();
  await chooseHome(phone, 'schiphol');
  await expect(homeAirport(phone)).toContainText('Schiphol');
  await phone.setOffline(false);
  await expect.poll(homeOnServer).toBe('EHAM');
  await expect(homeAirport(phone)).toContainText('Schiphol');

  await phone.tap('Clear Home airport');
  await expect.poll(homeOnServer).toBeUndefined();
});

test('a slow token renewal does not undo a later profile change', async ({ phone, server }) => {
  const account = await server.signUp();
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  let hasOldAnswer = false;
  await phone.page.route('**/auth/renew', async (route) => {
    const response = await route.fetch();
    hasOldAnswer = true;
    await released;
    await route.fulfill({ response });
  });
  await phone.signIn(account);
  await expect.poll(() => hasOldAnswer).toBe(true);
  await phone.openTab('Profile');
  await chooseHome(phone, 'schiphol');
  await expect.poll(() => phone.stored('session/user')).toContain('EHAM');

  const answered = phone.page.waitForResponse('**/auth/renew');
  release();
  await (await answered).finished();
  await phone.setTheme('Light');
  expect(await phone.stored('session/user')).toContain('EHAM');
});

test('signing out says what is not backed up, and keeps it for that account alone', async ({
  phone,
  server,
}) => {
  const [owner, other] = [await server.signUpPro(), await server.signUpPro()];
  await phone.signIn(owner);
  await phone.blockApi();
  await logEntry(phone, { registration: 'G-EUOA' });
  await phone.openTab('Profile');
  await expect(syncCard(phone)).toContainText('Offline');
  await expect(syncCard(phone)).toContainText('1 entry waiting');
  await signOut(phone, 'Not backed up yet: 1 entry.');
  await phone.unblockApi();

  await phone.tap('Sign in');
  await phone.signIn(other);
  await expect(syncCard(phone)).toContainText('Backed up');
  await expect(phone.page.getByLabel('Spotted: 0')).toBeVisible();
  await signOut(phone, 'will be here again');

  await phone.tap('Sign in');
  await phone.signIn(owner);
  await expect(phone.page.getByLabel('Spotted: 1')).toBeVisible();
  await expect(syncCard(phone)).toContainText('Backed up');
  expect((await owner.get('/sync')).body.entries).toHaveLength(1);
  expect((await other.get('/sync')).body.entries).toHaveLength(0);
});

test('each phone of a deleted account chooses whether to keep its entries', async ({
  newPhone,
  server,
}) => {
  const account = await server.signUpPro();
  await seedEntries(account, 25);
  const [phone, tablet] = [await newPhone(), await newPhone()];
  for (const device of [phone, tablet]) {
    await device.signIn(account);
    await device.openTab('Profile');
    await expect(device.page.getByLabel('Spotted: 25')).toBeVisible();
  }

  await phone.tap('Delete account');
  await phone.answer('Delete account');
  await phone.answer('Keep on this phone');
  await expect(phone.text('Your 25 entries are kept')).toBeVisible();
  await expect(syncCard(phone)).toContainText('On this phone only');
  expect((await account.get('/me')).status).toBe(401);
  await phone.page.reload();
  await phone.openTab('Profile');
  await expect(phone.page.getByLabel('Spotted: 25')).toBeVisible();

  await tablet.page.reload();
  await expect(tablet.page.getByRole('dialog')).toContainText('This account no longer exists');
  await tablet.page.keyboard.press('Enter');
  await tablet.answer('Erase from this phone');
  await tablet.answer('Erase for good');
  await expect(tablet.text('No aircraft yet')).toBeVisible();
});
