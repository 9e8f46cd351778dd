import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../server/test/testClient';
import { logEntry, pick } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const flown = (originIcao: string, destIcao: string) =>
  ({ kind: 'flown', airportIcao: originIcao, originIcao, destIcao }) as const;
const shape = (phone: Phone, name: string) => phone.page.getByRole('img', { name });
const canvas = (phone: Phone) => phone.page.getByRole('group', { name: 'World map' });

async function middleOf(locator: ReturnType<typeof shape>) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function addLocation(user: TestUser, airportIcao: string, lat: number, lon: number) {
  const location = { id: randomUUID(), airportIcao, name: `${airportIcao} fence`, lat, lon };
  await user.post('/locations', location);
  return location;
}

async function rate(phone: Phone, stars: string) {
  await phone.page.getByRole('radio', { name: stars }).click();
  await phone.answer('Save rating');
}

test('acceptance check 7: a saved flight is an arc between its airports', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.signUpPro());
  await phone.openTab('Map');
  await expect(phone.text('to draw a route')).toBeVisible();

  await phone.openTab('Logbook');
  await logEntry(phone, { registration: 'G-EUOA', kind: 'Flown', from: 'EGLL', to: 'KJFK' });

  await phone.openTab('Map');
  const arc = shape(phone, 'LHR and JFK: 1 flight');
  await expect(arc).toBeVisible();
  // The whole world is in view, so longitude runs evenly across the 390 pixels.
  const { x, width } = (await arc.boundingBox())!;
  expect(Math.abs(x - ((180 - 73.8) / 360) * 390)).toBeLessThan(5);
  expect(Math.abs(x + width - ((180 - 0.5) / 360) * 390)).toBeLessThan(5);
  await expect(phone.page.getByTestId('land')).toBeVisible();
});

test('repeated, Pacific and local flights are drawn, offline too', async ({ phone, server }) => {
  const user = await server.signUpPro();
  const out = flown('EGLL', 'KJFK');
  const others = [flown('KJFK', 'EGLL'), flown('VHHH', 'KLAX'), flown('EKRK', 'EKRK')];
  await seedEntries(user, [out, out, ...others]);
  await phone.signIn(user);
  await expect(phone.text('N5SL')).toBeVisible();
  await phone.setOffline(true);
  await phone.openTab('Map');

  await expect(phone.text('3 routes flown')).toBeVisible();
  await expect(phone.text('×3')).toBeVisible();
  await expect(shape(phone, 'RKE: 1 local flight')).toBeVisible();
  await expect(shape(phone, 'LAX and HKG')).toHaveAttribute('d', /^M[\d. L]+M[\d. L]+$/);
  await expect(phone.text('Locations and ratings need a connection')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.page.getByTestId('land')).toBeVisible();
});

test('acceptance check 11: changing 4 stars to 2 keeps the count', async ({ phone, server }) => {
  const other = await server.signUpPro();
  const { id, name } = await addLocation(other, 'YSSY', -33.95, 151.18);
  await other.put(`/locations/${id}/rating`, { stars: 5 });
  await phone.signIn(await server.signUpPro());
  await phone.openTab('Map');
  await phone.tap(name);
  await expect(phone.text('5.0 from 1 rating')).toBeVisible();

  await rate(phone, '4 stars');
  await expect(phone.text('4.5 from 2 ratings')).toBeVisible();
  await rate(phone, '2 stars');
  await expect(phone.text('3.5 from 2 ratings')).toBeVisible();
});

test('the map opens on the home airport, pans, and adds by long press', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await user.patch('/me', { homeAirportIcao: 'LSZH' });
  await phone.signIn(user);
  await phone.openTab('Map');
  const home = shape(phone, 'Home airport: ZRH');
  const { x, y } = await middleOf(canvas(phone));
  expect(await middleOf(home)).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

  await phone.tap('Centre the map');
  const { mouse } = phone.page;
  await mouse.move(x, y + 100);
  await mouse.down();
  await mouse.move(x + 30, y + 100, { steps: 3 });
  await mouse.up();
  await phone.tap('Zoom in');
  expect((await middleOf(home)).x).toBeCloseTo(x + 60, 0);

  await canvas(phone).click({ position: { x: 200, y: 200 }, delay: 900 });
  await expect(phone.button(/^Airport: ZRH/)).toBeVisible();
  await phone.answer('Add location');
  await expect(phone.text('Give the location a name.')).toBeVisible();
  await phone.field('Name').fill('Heligrill');
  await phone.answer('Add location');
  await phone.tap('Heligrill');
  await expect(phone.text('No ratings yet')).toBeVisible();
});

test('a location can be added with no long press, and crowded counts thin out', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await user.patch('/me', { homeAirportIcao: 'EDDM' });
  const [toHeathrow, toGatwick] = [flown('EGPH', 'EGLL'), flown('EGPH', 'EGKK')];
  await seedEntries(user, [toHeathrow, toHeathrow, toHeathrow, toGatwick, toGatwick]);
  await phone.signIn(user);
  await phone.openTab('Map');
  await expect(phone.text(/^×\d$/)).toHaveText(['×3']);

  await phone.tap('Add a spotting location at the centre');
  await expect(phone.button(/^Airport: MUC/)).toBeVisible();
  await phone.field('Name').fill('Visitors’ hill');
  await phone.answer('Add location');
  await expect(phone.button('Visitors’ hill')).toBeInViewport();
});

test('with location allowed, the map opens where the phone is', async ({ newPhone, server }) => {
  const user = await server.signUpPro();
  await user.patch('/me', { homeAirportIcao: 'EGLL' });
  const { name } = await addLocation(user, 'RJTT', 35.55, 139.78);
  const geolocation = { latitude: 35.55, longitude: 139.78 };
  const phone = await newPhone({ geolocation, permissions: ['geolocation'] });
  await phone.signIn(user);
  await phone.openTab('Map');
  await expect(phone.button(name)).toBeInViewport();
  await expect(shape(phone, 'Home airport')).toBeHidden();
});

test('a free spotter rates from the list, and loses nothing offline', async ({ phone, server }) => {
  await addLocation(await server.signUpPro(), 'KLAX', 33.95, -118.4);
  await phone.signIn(await server.signUp());
  await phone.openTab('Map');
  await phone.tap('Spotting locations');
  await phone.setOffline(true);
  await pick(phone, 'Airport', 'KLAX');
  await expect(phone.text('Locations and ratings need a connection')).toBeVisible();
  await phone.setOffline(false);
  await phone.tap(/^KLAX fence/);

  await phone.field('Note (optional)').fill('Best after noon');
  await phone.blockApi();
  await rate(phone, '3 stars');
  await expect(phone.text('The server cannot be reached')).toBeVisible();
  await phone.unblockApi();
  await phone.answer('Save rating');
  await phone.dismissToast('Rating saved');
  await phone.answer('Close');

  await phone.tap(/^KLAX fence.*3\.0 from 1 rating.*You: 3/);
  await expect(phone.field('Note (optional)')).toHaveValue('Best after noon');
});

test('when locations fail to load, the map and the list offer Retry', async ({ phone, server }) => {
  const user = await server.signUpPro();
  await user.patch('/me', { homeAirportIcao: 'SCEL' });
  const { name } = await addLocation(user, 'SCEL', -33.4, -70.8);
  await phone.signIn(user);
  await phone.page.route('**/locations*', (route) => route.fulfill({ status: 503 }));
  await phone.openTab('Map');
  await expect(phone.text('Spotting locations could not be loaded.')).toBeVisible();
  await phone.tap('Spotting locations');
  await expect(phone.text('The server has a problem')).toBeVisible();

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect(phone.button(/^SCEL fence/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(name)).toBeVisible();
});

test('signed out, the list of locations asks for an account', async ({ phone }) => {
  await phone.skipSignIn();
  await phone.openTab('Profile');
  await phone.tap('Spotting locations');
  await phone.tap('Sign in');
  await expect(phone.button('Create account')).toBeVisible();
});

test('counts from the home airport can be read at any zoom, and an arc can be tapped', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await user.patch('/me', { homeAirportIcao: 'EGLL' });
  const [far, near] = [flown('EGLL', 'KJFK'), flown('EGLL', 'EHAM')];
  await seedEntries(user, [far, far, far, near, near]);
  await phone.signIn(user);
  await phone.openTab('Map');
  const counts = phone.text(/×\d$/);
  await expect(counts).toHaveText(['×3', 'AMS ×2']);

  const { x, y } = await middleOf(counts.first());
  await phone.page.mouse.click(x, y);
  await expect(phone.text('LHR and JFK: 3 flights')).toBeVisible();

  for (let step = 0; step < 3; step++) await phone.tap('Zoom out');
  await expect(counts).toHaveText(['JFK ×3', 'AMS ×2']);
});
