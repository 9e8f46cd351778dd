import { randomUUID } from 'node:crypto';
import { logEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { deleteEntry, expectRegistrations, rowsOn } from './support/logbookPage';
import { seedEntries } from './support/seedEntries';
import { seedPhotos } from './support/seedPhotos';

const EMPTY = 'No aircraft yet. Tap + to log your first';

test('acceptance check 8: deleting the only entry leaves the empty state', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{ registrationRaw: 'g euoa' }]);
  await phone.signIn(user);
  await rowsOn(phone, 'G-EUOA').click();
  await phone.tap('Delete');
  await phone.answer('Cancel');
  await expect(phone.heading('G-EUOA')).toBeVisible();
  await phone.tap('Back');

  await deleteEntry(phone, 'G-EUOA');
  await expect(phone.text(EMPTY)).toBeVisible();
  await expect(phone.button('Log an aircraft')).toBeVisible();
  await expect.poll(async () => (await user.get('/sync')).body.entries[0].deletedAt).toBeTruthy();
  await phone.page.reload();
  await expect(phone.text(EMPTY)).toBeVisible();
});

test('Recently deleted restores an entry, and leaves out one past 30 days', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
  await seedEntries(user, [
    { registrationRaw: 'G-EUOA' },
    { registrationRaw: 'G-EUOB', deletedAt: daysAgo(29.5) },
    { registrationRaw: 'G-EUOC', deletedAt: daysAgo(30.5) },
  ]);
  await phone.signIn(user);
  await deleteEntry(phone, 'G-EUOA');
  await phone.tap('Logbook menu');
  await phone.tap('Recently deleted');
  await expect(phone.button(/^Restore /)).toHaveCount(2);
  await expect(phone.text('30 days left')).toBeVisible();
  await expect(phone.text('1 day left')).toBeVisible();

  await phone.tap('Restore G-EUOA');
  await phone.dismissToast('G-EUOA restored');
  await phone.tap('Back');
  await expectRegistrations(phone, ['G-EUOA']);
  await expect(rowsOn(phone)).toContainText('Backed up');
});

test('search and filters narrow the list, alone and together', async ({ phone, server }) => {
  const user = await server.signUpPro();
  const on = (day: number) => `2024-09-0${day}T10:00:00+01:00`;
  await seedEntries(user, [
    { registrationRaw: 'g-euoa', observedAt: on(4), notes: 'Rétro livery' },
    {
      registrationRaw: 'HB-JNA',
      observedAt: on(3),
      airlineId: 'SWR',
      aircraftTypeCode: 'B77W',
      airportIcao: 'LSZH',
    },
    {
      registrationRaw: 'G-XLEA',
      observedAt: on(2),
      kind: 'flown',
      aircraftTypeCode: 'A388',
      originIcao: 'EGLL',
      destIcao: 'KLAX',
      flightNumber: 'BA269',
    },
  ]);
  await phone.signIn(user);
  await expectRegistrations(phone, ['G-EUOA', 'HB-JNA', 'G-XLEA']);
  await expect(phone.heading(/^Tue 3 Sep 2024 · /)).toBeVisible();

  const search = phone.page.getByRole('searchbox', { name: 'Search your logbook' });
  for (const [query, found] of Object.entries({
    'g euoa': ['G-EUOA'],
    ZÜRICH: ['HB-JNA'],
    british: ['G-EUOA', 'G-XLEA'],
    '777': ['HB-JNA'],
    'ba 269': ['G-XLEA'],
    retro: ['G-EUOA'],
  })) {
    await search.fill(query);
    await expectRegistrations(phone, found);
  }
  await phone.tap('Clear search');

  await phone.tap('Airline');
  await phone.answer(/^British Airways/);
  await expectRegistrations(phone, ['G-EUOA', 'G-XLEA']);
  await phone.page.getByRole('checkbox', { name: 'Flown' }).click();
  await expectRegistrations(phone, ['G-XLEA']);
  await search.fill('retro');
  await expect(phone.text('No entries match')).toBeVisible();
  await phone.tap('Show all entries');
  await expectRegistrations(phone, ['G-EUOA', 'HB-JNA', 'G-XLEA']);

  await search.fill('retro');
  await logEntry(phone, { registration: 'D-AIMK' });
  await expectRegistrations(phone, ['D-AIMK', 'G-EUOA', 'HB-JNA', 'G-XLEA']);
});

test('a long logbook mounts few rows, and scrolls and searches to its end', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  const minutesAgo = (minutes: number) => new Date(Date.UTC(2024, 8, 8) - minutes * 60_000);
  await seedEntries(
    user,
    Array.from({ length: 600 }, (_, at) => ({ observedAt: minutesAgo(at * 90).toISOString() })),
  );
  await phone.signIn(user);
  await expect(rowsOn(phone, 'N1SL')).toBeInViewport();
  await expect(async () => {
    await phone.page.getByTestId('entry-list').evaluate((list) => {
      for (const box of [list, ...list.querySelectorAll('div')]) box.scrollTop = box.scrollHeight;
    });
    await expect(rowsOn(phone, 'N600SL')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  expect(await rowsOn(phone).count()).toBeLessThan(50);

  await phone.page.getByRole('searchbox').fill('sl');
  await expect(rowsOn(phone, 'N1SL')).toBeInViewport();
  await phone.page.getByRole('searchbox').fill('n-599');
  await expectRegistrations(phone, ['N599SL']);
});

test('a first restore that fails says so, and never that the logbook is empty', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, 1);
  let fail = () => {};
  const held = new Promise<void>((resolve) => (fail = resolve));
  await phone.page.route('**/sync*', async (route) => {
    await held;
    await route.abort();
  });
  await phone.signIn(user);
  await expect(phone.text('Looking for your backup…')).toBeVisible();
  fail();
  await expect(phone.text('Your backup could not be reached')).toBeVisible();
  await expect(phone.text(EMPTY)).toBeHidden();

  await phone.page.unroute('**/sync*');
  await phone.tap('Retry');
  await expectRegistrations(phone, ['N1SL']);
});

test('photos come down as they are looked at, and a missing one can be retried', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  const [entry] = await seedEntries(user, [{ photoIds }]);
  await seedPhotos(user, entry!.id, photoIds.slice(0, 2));
  const fetched: string[] = [];
  phone.page.on('request', (request) => {
    const [, id, size] = request.url().match(/\/photos\/(.+)\?size=(\w+)/) ?? [];
    if (id) fetched.push(`${photoIds.indexOf(id as never) + 1} ${size}`);
  });
  const viewer = phone.page.getByRole('dialog');
  const photo = (number: number) =>
    viewer.getByRole('img', { name: `Photo ${number} of 3` }).last();

  await phone.signIn(user);
  await expect(rowsOn(phone).locator('img')).toHaveJSProperty('naturalWidth', 320);
  expect(fetched).toEqual(['1 thumbnail']);

  await rowsOn(phone).click();
  await phone.tap('Photo 2 of 3');
  await expect(photo(2)).toHaveJSProperty('naturalWidth', 900);
  await expect(photo(2)).toBeInViewport();
  expect(fetched).not.toContain('3 full');

  const screen = await phone.page.context().newCDPSession(phone.page);
  const fingers = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...heights: number[]) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: heights.map((y, id) => ({ id, x: 200, y })),
    });
  const shownWidth = async () => Math.round((await photo(2).boundingBox())!.width);
  await fingers('touchStart', 350, 450);
  await fingers('touchMove', 300, 500);
  await expect.poll(shownWidth).toBe(2 * 390);
  await fingers('touchEnd');
  await expect.poll(shownWidth).toBe(390);

  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(390, 0);
  await expect(viewer).toContainText('This photo is not in your backup yet');
  await seedPhotos(user, entry!.id, photoIds.slice(2));
  await phone.answer('Retry');
  await expect(photo(3)).toHaveJSProperty('naturalWidth', 900);

  await phone.blockApi();
  await phone.page.reload();
  await rowsOn(phone).click();
  await phone.tap('Photo 3 of 3');
  await expect(photo(3)).toHaveJSProperty('naturalWidth', 900);
});
