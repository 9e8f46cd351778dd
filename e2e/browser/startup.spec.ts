import sharp from 'sharp';
import { expectAccessible } from './support/axe';
import { addPhotos, logEntry, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';
import { seedEntries } from './support/seedEntries';

const FIRST_SCRIPT_BYTES = 2_200_000;

test('the first script is at most 2.2 MB on the wire', async ({ phone }) => {
  await expect(phone.button('Skip for now')).toBeVisible();
  const bytes = await phone.page.evaluate(() => {
    const [timing] = performance.getEntriesByName(document.scripts[0].src);
    return (timing as PerformanceResourceTiming).encodedBodySize;
  });
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(FIRST_SCRIPT_BYTES);
});

test('the scripts that load late are there without a connection', async ({ phone, server }) => {
  await phone.signIn(await server.signUpPro());
  await phone.page.waitForLoadState('networkidle');
  await phone.setOffline(true);

  await phone.openTab('Map');
  await expect(phone.page.getByTestId('land')).toBeVisible();

  await phone.openTab('Logbook');
  await openEditor(phone);
  const create = { width: 300, height: 200, channels: 3, background: 'blue' } as const;
  await addPhotos(phone, { 'blue.jpg': await sharp({ create }).jpeg().toBuffer() });
  await expect(phone.page.locator('img[src^="blob:"]').first()).toBeVisible();
});

test('a second tab cannot overwrite the first, and takes over when that closes', async ({
  phone,
}) => {
  await phone.skipSignIn();
  await logEntry(phone, { registration: 'G-EUOA' });

  const secondTab = new Phone(await phone.page.context().newPage());
  await secondTab.page.goto('/');
  await expect(secondTab.text('Your logbook is open in another tab')).toBeVisible();
  await expect(secondTab.page.getByRole('button')).toHaveCount(0);
  await expectAccessible(secondTab.page);

  await phone.page.bringToFront();
  await logEntry(phone, { registration: 'G-XLEA' });
  await phone.page.close();

  await logEntry(secondTab, { registration: 'D-AIMK' });
  await secondTab.page.reload();
  for (const registration of ['G-EUOA', 'G-XLEA', 'D-AIMK']) {
    await expect(secondTab.text(registration)).toBeVisible();
  }
});

test('a damaged part of the logbook is reported, and comes back from the backup', async ({
  phone,
  server,
}) => {
  const account = await server.signUpPro();
  await seedEntries(account, [{ registrationRaw: 'G-EUOA' }]);
  await phone.signIn(account);
  await expect(phone.text('G-EUOA')).toBeVisible();

  await phone.page.evaluate(async () => {
    const settled = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('spotting-logbook'));
    const values = database.transaction('values', 'readwrite').objectStore('values');
    const keys: string[] = await settled(values.getAllKeys());
    await settled(
      values.put(
        '[{"id":',
        keys.find((key) => key.includes('/entries/')),
      ),
    );
  });
  await phone.page.reload();

  await expect(phone.page.getByRole('dialog')).toContainText('could not be read');
  await phone.answer('Continue');
  await expect(phone.text('G-EUOA')).toBeVisible();
});
