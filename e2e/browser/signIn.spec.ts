import { expect, test } from './support/fixtures';
import { seedEntries } from './support/seedEntries';

test('Skip opens the app, and Sign-in does not come back at the next launch', async ({ phone }) => {
  await expect(phone.heading('Spotting Logbook')).toBeVisible();
  await phone.skipSignIn();
  await phone.setTheme('Light');
  await phone.page.reload();
  await phone.openTab('Profile');
  await expect(phone.page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('sign-up says what is wrong beside each field, and keeps what was typed', async ({
  phone,
  server,
}) => {
  const taken = await server.signUp();
  await phone.tap('Create account');
  await phone.field('E-mail').fill('not an address');
  await phone.field('Password').fill('short');
  await phone.field('Display name').fill('ab');
  await phone.tap('Create account');
  await expect(phone.page.getByRole('alert')).toHaveText([
    /such as name@example.com/,
    /at least 8 characters/,
    /at least 3 characters/,
  ]);
  await expect(phone.field('E-mail')).toBeFocused();

  await phone.field('E-mail').fill(`new-${taken.email}`);
  await phone.field('Password').fill('a longer one');
  await phone.field('Display name').fill(taken.displayName.toUpperCase());
  await phone.tap('Create account');
  await expect(phone.field('Display name')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.field('Password')).toHaveValue('a longer one');

  await phone.field('Display name').fill(`new-${taken.displayName}`);
  await phone.field('Display name').press('Enter');
  await expect(phone.text(`Signed in as new-${taken.displayName}`)).toBeVisible();
});

test('sign-in explains a wrong password and a server out of reach', async ({ phone, server }) => {
  const account = await server.signUp();
  await phone.tap('Sign in with e-mail');
  await phone.field('E-mail').fill(account.email);
  await phone.field('Password').fill('not the password');
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText(/password/i);

  await phone.blockApi();
  await phone.field('Password').fill(account.password);
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('alert')).toContainText('The server cannot be reached');

  await phone.unblockApi();
  await phone.tap('Sign in');
  await expect(phone.page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('acceptance check 1: a fresh install that signs in shows the empty logbook and "+"', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.signUp());
  await expect(phone.heading('Logbook')).toBeVisible();
  await expect(phone.text('No aircraft yet')).toBeVisible();
  await expect(phone.text('Tap + to log your first')).toBeVisible();
  await expect(phone.button('Log an aircraft')).toBeVisible();
});

test('a password reset signs in, and sends the other phone back to Sign-in', async ({
  newPhone,
  server,
}) => {
  const account = await server.signUpPro();
  await seedEntries(account, [{ registrationRaw: 'G-EUOA' }]);
  const other = await newPhone();
  await other.signIn(account);
  await expect(other.text('G-EUOA')).toBeVisible();

  const phone = await newPhone();
  await phone.tap('Sign in with e-mail');
  await phone.field('E-mail').fill(account.email);
  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  const mailedCode = () =>
    server
      .output()
      .split(account.email)[1]
      ?.match(/\b\d{8}\b/)?.[0];
  await expect.poll(mailedCode).toBeDefined();
  await phone.field('Code').fill(mailedCode() === '00000000' ? '11111111' : '00000000');
  await phone.field('New password').fill('a brand new one');
  await phone.tap('Set password and sign in');
  await expect(phone.page.getByRole('alert')).toContainText(/code/);
  await phone.field('Code').fill(mailedCode()!);
  await phone.tap('Set password and sign in');
  await expect(phone.text('G-EUOA')).toBeVisible();

  await other.page.reload();
  await expect(other.text('Sign in again to keep backing up')).toBeVisible();
  await other.skipSignIn();
  await expect(other.text('G-EUOA')).toBeVisible();
  await other.openTab('Profile');
  await other.tap('Sign in');
  await other.signIn({ ...account, password: 'a brand new one' });
  await expect(other.page.getByTestId('sync-card')).toContainText('Backed up');
});
