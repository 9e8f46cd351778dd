import type { Locator } from '@playwright/test';
import { backedUp, fillEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import { editEntry, expectRegistrations, rowsOn, syncByHand } from './support/logbookPage';
import { seedEntries } from './support/seedEntries';

/** Two touches on one spot, whatever lies there by the second. */
async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  await target.page().mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });
}

test('a conflict is resolved field by field, once to a double tap, and with Undo', async ({
  phone,
  newPhone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(user, [{ registrationRaw: 'G-EUOA' }, { registrationRaw: 'G-EUOE' }]);
  const tablet = await newPhone();
  for (const device of [phone, tablet]) {
    await device.signIn(user);
    await expect(rowsOn(device)).toHaveCount(2);
  }
  await phone.blockApi();
  for (const registration of ['G-EUOA', 'G-EUOE']) {
    await editEntry(phone, registration, { flightNumber: 'BA117' });
    await editEntry(tablet, registration, { notes: 'From the sofa' });
  }
  const details = async () =>
    (await backedUp(user)).map(({ flightNumber, notes }) => [flightNumber, notes]).sort();
  await expect.poll(details).toEqual(Array(2).fill([undefined, 'From the sofa']));
  await phone.unblockApi();
  await syncByHand(phone);
  await phone.tap('Review');

  const cards = phone.page.getByRole('group', { name: 'Latest change' });
  await doubleTap(phone.button('Keep this version').first());
  await expect(cards).toHaveCount(1);
  await phone.tap('Undo');
  await expect(cards).toHaveCount(2);

  await phone.page.getByRole('radio', { name: 'Flight number: BA117' }).first().click();
  await phone.tap('Keep what is ticked');
  await expect.poll(details).toContainEqual(['BA117', 'From the sofa']);
});

test('a double tap restores one entry, stars one airline and saves an edit without deleting', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await seedEntries(
    user,
    Array(3).fill({ registrationRaw: 'G-EUOA', deletedAt: new Date().toISOString() }),
  );
  await phone.signIn(user);
  await expect(phone.button('Backup: Backed up')).toBeVisible();
  await phone.tap('Logbook menu');
  await phone.tap(/^Recently deleted/);
  await expect(phone.button('Restore G-EUOA')).toHaveCount(3);
  await doubleTap(phone.button('Restore G-EUOA').first());
  await expect(phone.button('Restore G-EUOA')).toHaveCount(2);
  await phone.tap('Back');
  await expectRegistrations(phone, ['G-EUOA']);

  await rowsOn(phone).click();
  await phone.tap('Edit');
  await fillEntry(phone, { notes: 'Saved a single time' });
  await doubleTap(phone.button('Save'));
  await expect(phone.text('Saved a single time')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.tap('Back');

  await phone.openTab('Fleets');
  await doubleTap(phone.button('Track Air Canada'));
  await expect
    .poll(async () => (await user.put('/tracked-fleets', { changes: [] })).body.airlineIds)
    .toEqual(['ACA']);
});

test('"Delete for good" takes the notes off the server', async ({ phone, server }) => {
  const user = await server.signUpPro();
  await seedEntries(user, [
    { registrationRaw: 'G-EUOA', notes: 'Private', deletedAt: new Date().toISOString() },
  ]);
  await phone.signIn(user);
  await expect(phone.button('Backup: Backed up')).toBeVisible();
  await phone.tap('Logbook menu');
  await phone.tap(/^Recently deleted/);
  await phone.tap('Delete for good: G-EUOA');
  await phone.answer('Delete for good');
  await expect(phone.text('Nothing deleted lately')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify((await user.get('/sync')).body))
    .not.toContain('Private');
});
