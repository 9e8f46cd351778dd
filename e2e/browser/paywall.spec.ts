import { logEntry, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';

test('acceptance check 4: at 20 entries "+" opens the Paywall, and Pro lifts the limit', async ({
  phone,
  server,
}) => {
  test.slow();
  await phone.signIn(await server.signUp());
  for (let entry = 0; entry < 20; entry++) await logEntry(phone, { registration: 'G-EUOA' });

  await phone.tap('Log an aircraft');
  await expect(phone.heading('Logbook Pro')).toBeVisible();
  await expect(phone.text('The free logbook holds 20 entries')).toBeVisible();
  await expect(phone.field('Registration')).toBeHidden();

  await phone.tap('Purchase');
  await phone.dismissToast('Pro is unlocked');
  await openEditor(phone);
});

test('acceptance check 5: the monthly plan unlocks Live, Map and photos with no restart', async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  await phone.signIn(user);
  await openEditor(phone);
  await expect(phone.text('Photos are part of Pro')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Map');
  await expect(phone.text('The route map is part of Pro')).toBeVisible();
  await phone.openTab('Live');

  await phone.tap('See Pro plans');
  await expect(phone.text('Simulated purchase')).toBeVisible();
  await phone.page.getByRole('radio', { name: /^Monthly/ }).click();
  await phone.tap('Purchase');
  await phone.dismissToast('Pro is unlocked');

  await expect(phone.button(/^Airport/)).toBeVisible();
  await phone.openTab('Map');
  await expect(phone.page.getByRole('group', { name: 'World map' })).toBeVisible();
  await phone.openTab('Logbook');
  await openEditor(phone);
  await expect(phone.button('Add photos')).toBeVisible();
  const { expiresAt } = (await user.get('/billing/entitlement')).body;
  expect(Math.round((Date.parse(expiresAt) - Date.now()) / 86_400_000)).toBe(30);
});

test('buying needs an account and a connection, and a failure changes nothing', async ({
  phone,
  server,
}) => {
  const user = await server.signUp();
  await phone.skipSignIn();
  await phone.openTab('Profile');
  await phone.tap(/^Free plan/);
  await phone.tap('Sign in to get Pro');
  await phone.signIn(user);
  await expect(phone.button('Purchase')).toBeVisible();

  await phone.blockApi();
  await phone.tap('Purchase');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await expect(phone.heading('Logbook Pro')).toBeVisible();
  await phone.unblockApi();

  await phone.tap('Back');
  await phone.tap('Restore purchases');
  await phone.dismissToast('No current subscription');
  await user.post('/billing/entitlement', { store: 'local', productId: 'pro_yearly' });
  await phone.tap('Restore purchases');
  await phone.dismissToast('Pro is restored');
  await expect(phone.button(/^Free plan/)).toBeHidden();
});
