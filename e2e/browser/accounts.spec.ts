import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/axe';
import { backedUp, logEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { deleteEntry, expectRegistrations } from './support/logbookPage';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';
import { seedPhotos } from './support/seedPhotos';

async function signOut(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await phone.dismissToast('Signed out');
}

test('sign-in says what it adopts, and signing out offline still ends the session', async ({
  phone,
  server,
}) => {
  const account = await server.signUpPro();
  await phone.skipSignIn();
  for (const registration of ['G-EUOA', 'G-EUOB'])
    await logEntry(phone, { registration, type: 'A319' });
  await deleteEntry(phone, 'G-EUOB');
  await phone.openTab('Profile');
  await phone.tap('Sign in');
  await phone.tap('Sign in with e-mail');
  await expect(phone.text('The entry on this phone will move into your account.')).toContainText(
    'Recently deleted stays out',
  );
  await phone.tap('Back');
  await phone.signIn(account);
  await expect(phone.page.getByTestId('sync-card')).toContainText('Backed up');
  expect((await account.get('/sync')).body.entries).toMatchObject([{ registrationRaw: 'G-EUOA' }]);

  const session = server.withToken(await phone.stored('session-token'));
  await phone.blockApi();
  await signOut(phone);
  expect((await session.get('/me')).status).toBe(200);
  await phone.unblockApi();
  await phone.page.reload();
  await expect.poll(async () => (await session.get('/me')).status).toBe(401);
  expect((await account.get('/me')).status).toBe(200);
});

test('a logbook whose account was deleted on the web can be taken over', async ({
  newPhone,
  phone,
  server,
}) => {
  const [leaver, next] = [await server.signUp(), await server.signUpPro()];
  await phone.signIn(leaver);
  await logEntry(phone, { registration: 'G-EUOA' });
  await signOut(phone);
  await expect(phone.text('has 1 entry, which counts toward the free limit')).toBeVisible();
  await phone.tap('Sign in');
  await phone.signIn(next);
  await phone.tap('Other logbooks on this phone');
  await expect(phone.text('Sign in to that account to open it')).toBeVisible();
  await expect(phone.button('Move into my logbook')).toBeHidden();
  await phone.tap('Back');

  const web = await newPhone();
  await web.page.goto('/delete-account');
  await expectAccessible(web.page);
  await web.page.getByLabel('E-mail').fill(leaver.email);
  await web.page.getByLabel('Password').fill(leaver.password);
  await web.tap('Continue');
  await web.tap(`Delete ${leaver.displayName} for good`);
  await expect(web.text('has been deleted')).toBeVisible();

  await phone.tap('Other logbooks on this phone');
  await expect(phone.text('this is the only copy')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.tap('Move into my logbook');
  await phone.answer('Move into my logbook');
  await expect(phone.text('No other logbooks')).toBeVisible();
  await phone.dismissToast('Moved into');
  await phone.tap('Back');
  await phone.openTab('Logbook');
  await expectRegistrations(phone, ['G-EUOA']);
  await expect.poll(() => backedUp(next)).toHaveLength(1);
});

test('deleting an account offers to download its photos and withdraw its locations', async ({
  phone,
  server,
}) => {
  const [account, next] = [await server.signUpPro(), await server.signUpPro()];
  const photoIds = [randomUUID(), randomUUID()];
  const [entry] = await seedEntries(account, [{ photoIds }]);
  await seedPhotos(account, entry.id, photoIds);
  const place = {
    id: randomUUID(),
    airportIcao: 'EGLL',
    name: 'My garden',
    lat: 51.47,
    lon: -0.45,
  };
  expect((await account.post('/locations', place)).status).toBe(200);
  await phone.signIn(account);
  await phone.openTab('Profile');
  await expect(phone.page.getByTestId('sync-card')).toContainText('Backed up');

  await phone.tap('Delete account');
  await expect(phone.page.getByRole('dialog')).toContainText('2 photos are at full size only');
  await phone.answer('Download 2 photos first');
  await expect(phone.text('would go with it')).toBeHidden();
  await phone.answer('Delete account');
  await phone.answer('Withdraw');
  await phone.answer('Keep on this phone');
  expect((await next.get('/locations?airportIcao=EGLL')).body.locations).toEqual([]);
  await expect(phone.text('Not signed in')).toBeVisible();

  await phone.tap('Sign in');
  await phone.signIn(next);
  for (const id of photoIds) {
    await expect.poll(async () => (await next.get(`/photos/${id}`)).status).toBe(200);
  }
});

test('the e-mail address can be changed', async ({ phone, server }) => {
  const account = await server.signUp();
  await phone.signIn(account);
  await phone.openTab('Profile');
  await phone.tap('Edit profile');
  await phone.tap(/^E-mail address/);
  await phone.field('New e-mail').fill(`new-${account.email}`);
  await phone.field('Password').fill('not the password');
  await phone.tap('Change address');
  await expect(phone.field('Password')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(phone.page);

  await phone.field('Password').fill(account.password);
  await phone.tap('Change address');
  await expect(phone.text(`new-${account.email}`)).toBeVisible();
});
