import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../server/test/testClient';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

// Each test has an airport of its own, far from the others, since they share a server.

async function addLocation(
  user: TestUser,
  name: string,
  airportIcao: string,
  lat: number,
  lon: number,
) {
  const id = randomUUID();
  await user.post('/locations', { id, airportIcao, name, lat, lon });
  return id;
}

async function openMapAt(phone: Phone, user: TestUser, homeAirportIcao: string) {
  await user.patch('/me', { homeAirportIcao });
  await phone.signIn(user);
  await phone.openTab('Map');
}

const listedAt = async (user: TestUser, icao: string) =>
  (await user.get(`/locations?airportIcao=${icao}`)).body.locations;

test('an author adds past a lost reply, then renames, moves and deletes', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await openMapAt(phone, user, 'FACT');
  await phone.tap('Add a spotting location at the centre');
  await expect(phone.text('This will be public')).toBeVisible();
  await phone.field('Name').fill('Nort fence');
  await phone.page.route('**/locations', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.answer('Add location');
  await expect(phone.text('The server cannot be reached')).toBeVisible();
  await phone.field('Name').fill('North fence');
  await phone.answer('Add location');
  await phone.dismissToast('North fence added');

  await phone.tap('North fence');
  await expectAccessible(phone.page);
  await phone.answer('Rename');
  await phone.field('Name').fill('Cargo road');
  await phone.answer('Save location');
  await phone.dismissToast('Cargo road saved');
  await phone.answer('Move');
  await phone.page.mouse.click(100, 250, { delay: 900 });
  await expect(phone.text(/This is [\d,]+ km from CPT/)).toBeVisible();
  await phone.answer('Save location');
  await phone.dismissToast('Cargo road saved');
  const [moved, ...others] = await listedAt(user, 'FACT');
  expect([moved.name, moved.lon < 10, others]).toEqual(['Cargo road', true, []]);

  await phone.tap('Cargo road');
  await phone.answer('Delete');
  await phone.page
    .getByRole('dialog', { name: 'Delete Cargo road?' })
    .getByText('Delete', { exact: true })
    .click();
  await expect(phone.button('Cargo road')).toBeHidden();
  expect(await listedAt(user, 'FACT')).toEqual([]);
});

test('either of two pins can be chosen and reported, and a third is warned of', async ({
  phone,
  server,
}) => {
  const author = await server.signUpPro();
  await addLocation(author, 'Viewing area', 'YPPH', -31.94, 115.96);
  await addLocation(author, 'Rude words', 'YPPH', -31.93, 115.98);
  await openMapAt(phone, await server.signUpPro(), 'YPPH');
  await phone.tap('Add a spotting location at the centre');
  await phone.field('Name').fill('viewing area');
  await expect(phone.text('“Viewing area” is already listed here')).toBeVisible();
  await phone.field('Name').clear();
  await phone.answer('Close');

  await phone.tap('Viewing area');
  await expectAccessible(phone.page);
  await phone.answer(/^Rude words/);
  await phone.answer('Report and hide');
  await phone.page
    .getByRole('dialog', { name: /^Report “/ })
    .getByText('Report and hide')
    .click();
  await phone.dismissToast('Reported and hidden');
  await expect(phone.button('Rude words')).toBeHidden();
  await expect(phone.button('Viewing area')).toBeVisible();
});

test('a pin shows what was rated meanwhile, and its stars are not lost', async ({
  phone,
  server,
}) => {
  const [user, other] = [await server.signUpPro(), await server.signUpPro()];
  const id = await addLocation(other, 'Lagoon Drive', 'PHNL', 21.32, -157.91);
  await user.put(`/locations/${id}/rating`, { stars: 1, note: 'Old note' });
  await openMapAt(phone, user, 'PHNL');
  await expect(phone.button('Lagoon Drive')).toBeVisible();
  await other.put(`/locations/${id}/rating`, { stars: 5 });
  await user.put(`/locations/${id}/rating`, { stars: 1, note: 'New note' });

  await phone.tap('Lagoon Drive');
  await expect(phone.text('3.0 from 2 ratings')).toBeVisible();
  await expect(phone.field('Note (optional)')).toHaveValue('New note');
  await user.put(`/locations/${id}/rating`, { stars: 1, note: 'Newest note' });
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await phone.answer('Close');
  await phone.answer('Keep editing');
  await phone.answer('Save rating');
  await phone.dismissToast('Rating saved');
  expect((await listedAt(user, 'PHNL'))[0].myRating).toEqual({ stars: 4, note: 'Newest note' });
});

test('a name on the leaderboard can be reported, which hides it', async ({ phone, server }) => {
  const rival = await server.signUpPro();
  await seedEntries(rival, 50);
  await rival.get('/leaderboard');
  await phone.signIn(await server.signUpPro());
  await phone.openTab('Profile');
  await phone.tap('Leaderboard');
  await phone.tap(`Report ${rival.displayName}`);
  await phone.answer('Report and hide');
  await expect(phone.page.getByRole('group', { name: 'Hidden name, 50 aircraft' })).toBeVisible();
});

test('an open Paywall and an open location follow the connection', async ({ phone, server }) => {
  await addLocation(await server.signUpPro(), 'Cargo apron', 'SBGR', -23.43, -46.47);
  const user = await server.signUp();
  await openMapAt(phone, user, 'SBGR');
  const unreachable = phone.text('The server cannot be reached');
  async function failOfflineThenRecover(attempt: () => Promise<void>) {
    await phone.setOffline(true);
    await attempt();
    await expect(unreachable.first()).toBeVisible();
    await phone.setOffline(false);
    await expect(unreachable).toHaveCount(0);
  }

  await failOfflineThenRecover(() => phone.tap('See Pro plans'));
  await expect(phone.button('Purchase')).toBeVisible();
  await failOfflineThenRecover(() => phone.tap('Purchase'));

  await phone.tap('Back');
  await phone.tap('Spotting locations');
  await phone.tap(/^Cargo apron/);
  await phone.page.getByRole('radio', { name: '3 stars' }).click();
  await failOfflineThenRecover(() => phone.answer('Save rating'));
});
