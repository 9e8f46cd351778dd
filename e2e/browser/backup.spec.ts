import { randomUUID } from 'node:crypto';
import { sampleJpeg } from '../../server/test/sampleEntries';
import { expectAccessible } from './support/axe';
import { addPhotos, fillEntry, logEntry, openEditor, saveEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { editEntry, expectRegistrations, rowsOn, syncByHand } from './support/logbookPage';
import { seedEntries } from './support/seedEntries';

test('a newcomer signs up, gets Pro and logs an aircraft that other phones then show', async ({
  phone,
  newPhone,
  server,
}) => {
  const displayName = `new-${randomUUID().slice(0, 8)}`;
  const account = { displayName, email: `${displayName}@example.com`, password: 'over the fence' };
  await phone.signUp(account);
  await phone.openTab('Profile');
  await phone.button('See Pro plans').first().click();
  await phone.tap('Purchase');
  await phone.dismissToast('Pro is unlocked');
  await phone.openTab('Logbook');
  await logEntry(phone, {
    registration: 'g-euoa',
    airline: 'British Airways',
    type: 'A319',
    airport: 'Heathrow',
  });
  await expect(rowsOn(phone)).toContainText('Backed up');

  const expectOnNewPhone = async () => {
    const other = await newPhone();
    await other.signIn(account);
    await expect(rowsOn(other)).toHaveAccessibleName(
      /^G-EUOA, Spotted, Airbus A319 · British Airways, LHR · .*, Backed up$/,
    );
  };
  await expectOnNewPhone();
  await server.restart();
  await expectOnNewPhone();
});

test('acceptance check 9: an entry logged in airplane mode waits, then reaches a second phone', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  await phone.signIn(user);
  await expect(phone.text('No aircraft yet')).toBeVisible();
  await phone.setOffline(true);
  await logEntry(phone, { registration: 'G-EUOA' });
  await expect(rowsOn(phone)).toContainText('Waiting');
  await expect(phone.button('Backup: Offline · 1 waiting')).toBeVisible();
  expect((await user.get('/sync')).body.entries).toEqual([]);

  await phone.setOffline(false);
  await expect(rowsOn(phone)).toContainText('Backed up');
  const second = await newPhone();
  await second.signIn(user);
  await expectRegistrations(second, ['G-EUOA']);
});

test('entries and photos logged with the API blocked survive a reload and reach a second phone', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  await phone.signIn(user);
  await phone.blockApi();
  const widths = { 'G-EUOA': [900, 800], 'G-EUOB': [700] };
  for (const [registration, ofEntry] of Object.entries(widths)) {
    await openEditor(phone);
    await fillEntry(phone, { registration, type: 'A319', airport: 'EGLL' });
    for (const width of ofEntry) await addPhotos(phone, { 'photo.jpg': await sampleJpeg(width) });
    await expect(phone.button(new RegExp(`^Photo ${ofEntry.length}`))).toBeVisible();
    await saveEntry(phone);
  }
  await phone.page.reload();
  await expect(rowsOn(phone, 'Waiting').locator('img')).toHaveCount(2);

  await phone.unblockApi();
  await phone.setOffline(true);
  await phone.setOffline(false);
  await expect(rowsOn(phone, 'Backed up')).toHaveCount(2);

  const second = await newPhone();
  await second.signIn(user);
  await expect(rowsOn(second).locator('img')).toHaveCount(2);
  for (const [registration, ofEntry] of Object.entries(widths)) {
    await rowsOn(second, registration).click();
    for (const [index, width] of ofEntry.entries()) {
      const name = `Photo ${index + 1} of ${ofEntry.length}`;
      await second.tap(name);
      await expect(second.page.getByRole('img', { name }).last()).toHaveJSProperty(
        'naturalWidth',
        width,
      );
      await second.answer('Close');
    }
    await second.tap('Back');
  }
});

test('two phones edit one entry, and choosing the edit that lost settles it on both', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{ registrationRaw: 'G-EUOA' }]);
  const tablet = await newPhone();
  for (const device of [phone, tablet]) {
    await device.signIn(user);
    await expectRegistrations(device, ['G-EUOA']);
  }
  await phone.blockApi();
  await editEntry(phone, 'G-EUOA', { notes: 'From the fence' });
  await editEntry(tablet, 'G-EUOA', { notes: 'From the sofa' });
  await expect(rowsOn(tablet)).toContainText('Backed up');
  await phone.unblockApi();
  await syncByHand(phone);

  await expect(phone.text('1 entry was changed on two phones.')).toBeVisible();
  await phone.tap('Review');
  const version = (name: string) => phone.page.getByRole('group', { name });
  await expect(version('Latest change')).toContainText('From the sofa');
  await expect(version('Earlier change')).toContainText('From the fence');
  await expect(version('Earlier change')).not.toContainText('Airport');
  await phone.tap('Use this version instead');
  await expect(phone.text('No conflicts')).toBeVisible();
  await phone.tap('Back');
  await expect(rowsOn(phone)).toContainText('Backed up');

  await syncByHand(tablet);
  await rowsOn(tablet).click();
  await expect(tablet.text('From the fence')).toBeVisible();
  await expect(tablet.text('changed on two phones')).toBeHidden();
});

test('a refused entry says why while the others go through, and can be fixed', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await phone.signIn(user);
  await phone.blockApi();
  // Only a phone with a wrong clock lets through a date that the server will not take.
  const nextWeek = new Date(Date.now() + 7 * 86_400_000);
  await phone.page.clock.setSystemTime(nextWeek);
  await logEntry(phone, { registration: 'G-EUOA', date: '2024-09-01' });
  await logEntry(phone, {
    registration: 'G-EUOB',
    type: 'A319',
    date: nextWeek.toISOString().slice(0, 10),
  });
  await logEntry(phone, { registration: 'G-EUOC', type: 'A319', date: '2024-09-03' });
  await phone.unblockApi();
  await syncByHand(phone);

  await expect(rowsOn(phone, 'Backed up')).toHaveCount(2);
  await phone.tap('Show');
  await expectRegistrations(phone, ['G-EUOB']);
  await expect(rowsOn(phone)).toContainText('more than 48 hours ahead');
  await expectAccessible(phone.page);

  await rowsOn(phone).click();
  const resent = phone.page.waitForResponse(
    (reply) => reply.request().postData()?.includes('EUOB') === true,
  );
  await phone.tap('Retry');
  await resent;
  await expect(phone.text('Not backed up: The date is more than 48 hours ahead.')).toBeVisible();
  await phone.tap('Back');

  await editEntry(phone, 'G-EUOB', { date: '2024-09-02' });
  await expectRegistrations(phone, ['G-EUOC', 'G-EUOB', 'G-EUOA']);
  await expect(rowsOn(phone, 'Backed up')).toHaveCount(3);
  expect((await user.get('/sync')).body.entries).toHaveLength(3);
});
