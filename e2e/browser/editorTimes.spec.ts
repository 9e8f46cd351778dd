import { backedUp, clockInput, fillEntry, logEntry, openEdit, saveEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { seedEntries } from './support/seedEntries';

test('23:30 at Los Angeles stays so on a phone in Tokyo, through three edits', async ({
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  const phone = await newPhone({ timezoneId: 'Asia/Tokyo' });
  await phone.signIn(user);
  await logEntry(phone, {
    registration: 'G-EUOA',
    airport: 'KLAX',
    date: '2024-09-08',
    time: '23:30',
  });
  await phone.tap(/^G-EUOA, /);
  for (const notes of ['one', 'two', 'three']) {
    await phone.tap('Edit');
    await expect(clockInput(phone, 'Date')).toHaveValue('2024-09-08');
    await expect(clockInput(phone, 'Time')).toHaveValue('23:30');
    await fillEntry(phone, { notes });
    await saveEntry(phone);
  }
  await expect
    .poll(() => backedUp(user))
    .toMatchObject([{ notes: 'three', observedAt: '2024-09-08T23:30:00-07:00' }]);
});

test('each entry takes the offset of its airport on its date, and shows its own day', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await phone.signIn(user);
  const wanted = [
    ['EGLL', '2024-01-15T12:00:00+00:00'],
    ['EGLL', '2024-07-15T12:00:00+01:00'],
    ['NZAA', '2024-03-10T10:00:00+13:00'],
    ['PHNL', '2024-03-09T20:00:00-10:00'],
  ] as const;
  for (const [airport, at] of wanted) {
    await logEntry(phone, {
      registration: 'G-EUOA',
      airport,
      date: at.slice(0, 10),
      time: at.slice(11, 16),
    });
  }
  await expect
    .poll(() => backedUp(user))
    .toMatchObject(wanted.map(([, observedAt]) => ({ observedAt })));
  await expect(phone.button(/LHR.*12:00/)).toHaveCount(2);
  await expect(phone.heading(/^Sun 10 Mar 2024 · /)).toBeVisible();
  await expect(phone.heading(/^Sat 9 Mar 2024 · /)).toBeVisible();
});

test('a date with no time stays so when only the airline is changed', async ({
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  const dated = { observedAt: '1998-07-15T12:00:00+01:00', dateOnly: true };
  await seedEntries(user, [dated]);
  const phone = await newPhone({ timezoneId: 'Africa/Johannesburg' });
  await phone.signIn(user);
  await openEdit(phone, 'N1SL');
  await expect(clockInput(phone, 'Time')).toHaveValue('');
  await fillEntry(phone, { airline: 'KLM' });
  await saveEntry(phone);
  await expect.poll(() => backedUp(user)).toMatchObject([{ ...dated, airlineId: 'KLM' }]);
});
