import { starterFleet } from '@spotting/data/starterFleets';
import { fillEntry, logEntry, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const group = ({ page }: Phone, name: RegExp | string) => page.getByRole('group', { name });
const earnedTiles = (phone: Phone) => group(phone, /, Earned \d+ \w+ \d{4}$/);

async function openFromProfile(phone: Phone, name: 'Badges' | 'Leaderboard') {
  await phone.openTab('Profile');
  await phone.tap(name);
  await expect(phone.heading(name)).toBeVisible();
}

async function expectBadgeCount(phone: Phone, figure: string) {
  await openFromProfile(phone, 'Leaderboard');
  await phone.page.getByRole('radio', { name: 'Badges' }).click();
  await expect(group(phone, `(you), ${figure}`).first()).toBeVisible();
  await phone.tap('Back');
}

test('acceptance check 12: ten entries earn "10 aircraft", and the leaderboard counts one more badge', async ({
  phone,
  server,
}) => {
  await seedEntries(await server.signUpPro(), 1);
  await phone.signIn(await server.signUpPro());
  await expectBadgeCount(phone, '0 badges');

  await phone.openTab('Logbook');
  await openEditor(phone);
  await fillEntry(phone, { airport: 'EGLL' });
  for (const { registrationDisplay } of starterFleet('VIR')!.aircraft.slice(0, 10)) {
    await expect(phone.text('Badge earned')).toBeHidden();
    await fillEntry(phone, { registration: registrationDisplay });
    await phone.tap('Save and next');
    await expect(phone.field('Registration')).toHaveValue('');
  }
  await expect(phone.button('Undo')).toBeVisible();
  await phone.dismissToast('Badge earned: 10 aircraft');
  await phone.tap(/^(Back|Close)$/);

  await expectBadgeCount(phone, '1 badge');
  await openFromProfile(phone, 'Badges');
  await expect(earnedTiles(phone)).toHaveText([/^.?10 aircraft/]);
  await expect(group(phone, /^25 aircraft, .*, 10 of 25$/)).toBeVisible();
});

test('a badge earned offline reaches a second device, though its entry was undone', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, 9);
  await phone.signIn(user);
  await expect(phone.button(/^N9SL/)).toBeVisible();

  await phone.blockApi();
  await logEntry(phone, { registration: 'G-EUOA' });
  await expect(phone.text('Badge earned: 10 aircraft')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button(/^G-EUOA/)).toBeHidden();
  await phone.page.reload();
  await openFromProfile(phone, 'Badges');
  await expect(earnedTiles(phone)).toHaveCount(1);

  const reconnected = Date.now();
  await phone.unblockApi();
  await phone.page.reload();
  const backedUp = async () => (await user.get('/badges')).body.earned;
  await expect.poll(backedUp).toHaveLength(1);
  expect(Date.parse((await backedUp())[0].earnedAt)).toBeLessThan(reconnected);

  const second = await newPhone();
  await second.signIn(user);
  await openFromProfile(second, 'Badges');
  await expect(earnedTiles(second)).toHaveText([/^.?10 aircraft/]);
  await second.tap('Back');
  await expectBadgeCount(second, '1 badge');
});

test('Badges and the Leaderboard lead a free spotter to the Paywall', async ({ phone, server }) => {
  await phone.signIn(await server.signUp());
  for (const name of ['Badges', 'Leaderboard'] as const) {
    await openFromProfile(phone, name);
    await expect(phone.text('part of Pro')).toBeVisible();
    await phone.tap('See Pro plans');
    await expect(phone.button(/^Restore/)).toBeVisible();
    await phone.tap(/^(Back|Close)$/);
    await expect(phone.heading(name)).toBeVisible();
    await phone.tap('Back');
  }
});

test('the Leaderboard says that it is offline, and loads when the signal is back', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, 3);
  await phone.signIn(user);
  await phone.setOffline(true);
  await openFromProfile(phone, 'Leaderboard');
  await expect(phone.text('The leaderboard needs a connection')).toBeVisible();

  await phone.setOffline(false);
  await expect(group(phone, `${user.displayName} (you), 3 aircraft`)).toHaveCount(2);
  await expect(phone.text('@example.com')).toHaveCount(0);
});
