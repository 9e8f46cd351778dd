import { readFile } from 'node:fs/promises';
import type { TestUser } from '../../server/test/testClient';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { expectRegistrations, rowsOn, syncByHand } from './support/logbookPage';
import type { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const DAY = 'Sun 8 Sep 2024';

const tick = (phone: Phone, name: string | RegExp) => phone.page.getByRole('checkbox', { name });

/** Each place and time that the backup holds, with its count. */
async function backedUp(user: TestUser) {
  const counts: Record<string, number> = {};
  for (const { airportIcao, observedAt } of (await user.get('/sync')).body.entries) {
    counts[`${airportIcao} ${observedAt}`] = (counts[`${airportIcao} ${observedAt}`] ?? 0) + 1;
  }
  return counts;
}

test('six taps move thirty entries, and Undo after a restart takes it back on a second phone', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  const earlier = { registrationRaw: 'N1SL', observedAt: '2024-09-01T10:00:00+01:00' };
  await seedEntries(user, [...Array.from({ length: 30 }, () => ({})), earlier]);
  const before = await backedUp(user);
  const second = await newPhone();
  await Promise.all([phone.signIn(user), second.signIn(user)]);
  await expect(second.text(`${DAY} · LHR · 30 logged · 29 new`)).toBeVisible();

  await phone.tap(`Actions for ${DAY}`);
  await expectAccessible(phone.page, "the day's menu");
  await phone.answer('Select 30 entries');
  await expectAccessible(phone.page, 'selecting');
  await phone.tap('Change');
  await phone.answer('Airport');
  await phone.page.getByRole('dialog').getByRole('searchbox').fill('ams');
  await phone.answer(/Schiphol/);
  await phone.answer('Same moment');
  await phone.dismissToast('30 entries changed');
  await expect
    .poll(() => backedUp(user))
    .toEqual({ 'EHAM 2024-09-08T15:30:00+02:00': 30, [`EGLL ${earlier.observedAt}`]: 1 });
  await syncByHand(second);
  await expect(second.text(`${DAY} · AMS · 30 logged`)).toBeVisible();

  await phone.page.reload();
  await phone.tap('Logbook menu');
  await phone.answer(/^Undo Change of airport in 30 entries/);
  await phone.answer('Undo');
  await expect.poll(() => backedUp(user)).toEqual(before);
  await syncByHand(second);
  await expect(second.text(`${DAY} · LHR · 30 logged`)).toBeVisible();
});

test('a long press selects entries, to share as CSV or move to another date', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{ notes: '=1+1' }, {}, {}]);
  await phone.signIn(user);
  await rowsOn(phone, 'N1SL').click({ delay: 900 });
  await tick(phone, /^N2SL/).click();
  await expect(phone.heading('2 selected')).toBeVisible();

  await phone.tap('Share');
  const download = phone.page.waitForEvent('download');
  await phone.answer('Share as CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/N\dSL/g)?.sort()).toEqual(['N1SL', 'N2SL']);
  expect(csv).toContain("'=1+1");

  await phone.tap('Change');
  await phone.answer('Date');
  await phone.page.getByRole('dialog').getByLabel('Date', { exact: true }).fill('2024-01-05');
  await expectAccessible(phone.page, 'the date sheet');
  await phone.answer('Change 2 entries');
  await expect(phone.text('Fri 5 Jan 2024 · LHR · 2 logged')).toBeVisible();
  await phone.page.getByTestId('toast').getByRole('button', { name: 'Undo' }).click();
  await expect(phone.text(`${DAY} · LHR · 3 logged`)).toBeVisible();
});

test('Totals opens from Profile, and a bar shows its entries in the Logbook', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{}, { observedAt: '2024-05-14T10:00:00+01:00' }]);
  await phone.signIn(user);
  await phone.setTheme('Light');
  await phone.tap('Totals');
  await expect(phone.button('2024, 2 entries, 2 new')).toBeVisible();
  await expectAccessible(phone.page, 'Totals');
  await phone.tap('May 2024, 1 entry, 1 new');
  await expectRegistrations(phone, ['N2SL']);
  await expect(phone.text('1 entry found')).toBeVisible();

  await phone.tap('Filters');
  await expectAccessible(phone.page, 'the filters');
  await phone.page.getByLabel('Last day').fill('');
  await phone.answer('Show entries');
  await expect(tick(phone, 'From 1 May 2024')).toBeChecked();
  await expectRegistrations(phone, ['N1SL', 'N2SL']);
});
