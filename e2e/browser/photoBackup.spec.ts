import { randomUUID } from 'node:crypto';
import { sampleEntry } from '../../server/test/sampleEntries';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { seedPhotos } from './support/seedPhotos';

test('a missing photo is named until it arrives, and can then be kept and freed', async ({
  phone,
  server,
}) => {
  const { page } = phone;
  const user = await server.signUpPro();
  const entry = sampleEntry({ photoIds: [randomUUID()] });
  await user.post('/sync', { entries: [entry] });
  await phone.signIn(user);
  await expect(phone.button('Backup: Photos missing')).toBeVisible();
  await page.getByTestId('entry-row').click();
  await expect(phone.text('It is on the phone that added it')).toBeVisible();
  await expectAccessible(page);
  await phone.tap('Back');

  await phone.openTab('Profile');
  const card = page.getByTestId('sync-card');
  await expect(card).toContainText('1 photo is not in your backup');
  await seedPhotos(user, entry.id, entry.photoIds);
  await phone.tap('Sync now');
  await expect(card).toContainText('Backed up');

  await phone.tap(/^Photo storage/);
  const keepAll = page.getByRole('switch', { name: 'Keep all photos on this phone' });
  const download = page.waitForResponse(/size=full/);
  await keepAll.click();
  await download;
  await expect(keepAll).toBeChecked();
  await expect(keepAll).toContainText('Every photo is downloaded');
  await expect(phone.button(/^Free up space/)).toContainText(/Photos take \d+ KB/);
  await expectAccessible(page);

  await phone.tap(/^Free up space/);
  await phone.answer('Free up space');
  await expect(phone.text('1 photo is now kept in your backup only.')).toBeVisible();
  await expect(keepAll).not.toBeChecked();
});
