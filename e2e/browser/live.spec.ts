import { starterFleet } from '@spotting/data/starterFleets';
import { listing, sourceTime, startFlightSource } from '../../server/test/flightSource';
import { logEntry, pick, picker, saveEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const withSource = test.extend<object, { source: Awaited<ReturnType<typeof startFlightSource>> }>({
  source: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const source = await startFlightSource();
      await use(source);
      source.close();
    },
    { scope: 'worker' },
  ],
  serverEnv: [({ source }, use) => use(source.env), { scope: 'worker' }],
});

const flights = (phone: Phone) => phone.button(/^\d\d:\d\d /);

async function openLive(phone: Phone, icao: string) {
  await phone.openTab('Live');
  await pick(phone, 'Airport', icao);
}

withSource(
  'acceptance check 6: tapping a departure opens the editor filled in, in airport time',
  async ({ phone, server, source }) => {
    const aircraft = starterFleet('BAW')!.aircraft.find((it) => it.aircraftTypeCode === 'A319')!;
    const departure = listing('departures', 45, {
      number: 'BA 431',
      airline: { name: 'British Airways', icao: 'BAW' },
      aircraft: { reg: aircraft.registrationDisplay, model: 'Airbus A319' },
    });
    source.listings = [departure, listing('arrivals', 20)];
    await phone.signIn(await server.signUpPro());
    await openLive(phone, 'FAOR');
    await expect(phone.text('Flight data by')).toBeVisible();
    await expect(phone.text('Sample data')).toBeHidden();

    await phone.page.getByRole('radio', { name: 'Arrivals' }).click();
    await expect(flights(phone)).toHaveText([/FR1020.*from Dublin/]);
    await phone.page.getByRole('radio', { name: 'Departures' }).click();
    await phone.tap(/BA431/);

    await expect(phone.field('Registration')).toHaveValue(aircraft.registrationDisplay);
    await expect(phone.field('Flight number')).toHaveValue('BA431');
    await expect(picker(phone, 'Airline')).toContainText('British Airways');
    await expect(picker(phone, 'Type')).toContainText('A319');
    await expect(picker(phone, 'Airport')).toContainText('JNB');
    await saveEntry(phone);
    await phone.openTab('Logbook');
    await expect(phone.text(sourceTime(departure.at).local.slice(11, 16))).toBeVisible();
  },
);

withSource(
  'Live opens on today’s airport, and marks and filters what is needed',
  async ({ phone, server, source }) => {
    source.reset();
    source.listings = ['EI-DCL', 'EI-DWF', undefined].map((reg, n) =>
      listing('departures', 30 + n, { aircraft: { reg } }),
    );
    const user = await server.signUpPro();
    await user.patch('/me', { homeAirportIcao: 'EGLL' });
    const observedAt = new Date().toISOString();
    await seedEntries(user, [{ registrationRaw: 'ei dcl', airportIcao: 'EGSS', observedAt }]);
    await phone.signIn(user);
    await phone.openTab('Live');
    await expect(phone.button(/^Airport: STN/)).toBeVisible();
    await expect(flights(phone)).toHaveCount(3);
    await expect(flights(phone).filter({ hasText: 'Needed' })).toHaveText([/EI-DWF/]);

    await phone.page.getByRole('checkbox', { name: 'Needed' }).click();
    await expect(flights(phone)).toHaveText([/EI-DWF/]);
  },
);

withSource('a refusal by the source is explained', async ({ phone, server, source }) => {
  source.failure = { status: 429 };
  await phone.signIn(await server.signUpPro());
  await openLive(phone, 'EHAM');
  await expect(phone.text('Live data unavailable, try again shortly')).toBeVisible();

  source.reset();
  await pick(phone, 'Airport', 'EKRK');
  await expect(phone.text('No departures listed')).toBeVisible();
});

test('the last result outlasts an error and a restart, for 5 minutes', async ({
  phone,
  server,
}) => {
  await phone.page.clock.install();
  await phone.signIn(await server.signUpPro());
  await openLive(phone, 'EGLL');
  await expect(phone.text('Sample data: these are not real flights.')).toBeVisible();

  await phone.page.route('**/live?*', (route) => route.fulfill({ status: 503 }));
  await phone.page.clock.fastForward('04:00');
  await phone.page.reload();
  await phone.openTab('Live');
  await expect(phone.text('Live data unavailable, try again shortly')).toBeVisible();
  await expect(flights(phone)).not.toHaveCount(0);

  await phone.page.clock.fastForward('01:01');
  await expect(flights(phone)).toHaveCount(0);
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expect(flights(phone)).not.toHaveCount(0);
});

test('offline, Live says so, and loads when the connection returns', async ({ phone, server }) => {
  await phone.signIn(await server.signUpPro());
  await phone.setOffline(true);
  await openLive(phone, 'EGLL');
  await expect(phone.text('Live flights need a connection')).toBeVisible();
  await phone.setOffline(false);
  await expect(flights(phone)).not.toHaveCount(0);
});

test('Live and Map are locked without Pro, and lead to the Paywall', async ({ phone, server }) => {
  await phone.signIn(await server.signUp());
  for (const tab of ['Live', 'Map'] as const) {
    await phone.openTab(tab);
    await expect(phone.text(/part of Pro/)).toBeVisible();
    await phone.tap('See Pro plans');
    await expect(phone.button(/^Restore/)).toBeVisible();
    await phone.tap('Back');
  }
});

test('another account opens Live on its own airport', async ({ phone, server }) => {
  const second = await server.signUpPro();
  await second.patch('/me', { homeAirportIcao: 'EDDF' });
  await phone.signIn(await server.signUpPro());
  await openLive(phone, 'EGLL');
  await expect(flights(phone)).not.toHaveCount(0);

  await phone.openTab('Profile');
  await phone.tap(/^Sign out/);
  await phone.answer('Sign out');
  await phone.tap(/^Sign in/);
  await phone.signIn(second);
  await phone.openTab('Live');
  await expect(phone.button(/^Airport: FRA/)).toBeVisible();
});

test('Live does not spin out of sight when a save moves it to another airport', async ({
  phone,
  server,
}) => {
  await phone.signIn(await server.signUpPro());
  await phone.openTab('Live');
  await phone.openTab('Logbook');
  await logEntry(phone, { registration: 'G-EUOA' });
  await expect(phone.text('G-EUOA').first()).toBeVisible();
  await expect.poll(() => phone.page.evaluate(() => document.getAnimations().length)).toBe(0);

  await phone.openTab('Live');
  await expect(flights(phone).first()).toBeVisible();
});
