import sharp from 'sharp';
import { addPhotos, backedUp, fillEntry, openEdit, openEditor, saveEntry } from './support/editor';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const picture = (width: number, height: number, background = 'blue') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Shot with the camera on its side: the red edge, on the left in the file, is the top. */
const sidewaysWithGps = () =>
  picture(600, 4000, 'red')
    .extend({ right: 5400, background: 'blue' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 28/1 14/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

/** The files on the phone itself, since the server cleans what it is sent once more. */
async function storedFiles({ page }: Phone): Promise<Record<string, Buffer>> {
  const files = await page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('spotting-logbook-photos'));
    const store = database.transaction('files').objectStore('files');
    const [names, blobs] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    const bytes = async (blob: Blob) => [...new Uint8Array(await blob.arrayBuffer())];
    return Promise.all(
      names.map(async (name: string, at: number) => [name, await bytes(blobs[at])]),
    );
  });
  return Object.fromEntries(files.map(([name, bytes]: any) => [name, Buffer.from(bytes)]));
}

async function startEntry(phone: Phone, account: { email: string; password: string }) {
  await phone.signIn(account);
  await openEditor(phone);
  await fillEntry(phone, { registration: 'G-EUOA', airport: 'EGLL' });
}

test('photos are stored upright, within 2048 px, never enlarged and with no GPS', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  const sideways = await sidewaysWithGps();
  expect(await sharp(sideways).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });
  await startEntry(phone, user);
  await addPhotos(phone, {
    'small.jpg': await picture(900, 600).jpeg().toBuffer(),
    'big.jpg': sideways,
  });
  // The save waits for the photos.
  await phone.tap('Save');
  await expect(phone.field('Registration')).toBeHidden({ timeout: 60_000 });
  const files = await storedFiles(phone);

  await expect.poll(() => backedUp(user)).toHaveLength(1);
  const [small, big] = (await backedUp(user))[0]!.photoIds;
  for (const [name, width, height] of [
    [`${small}.full`, 900, 600],
    [`${small}.thumbnail`, 320, 213],
    [`${big}.full`, 1365, 2048],
    [`${big}.thumbnail`, 213, 320],
  ] as const) {
    const found = await sharp(files[`${name}.jpg`]).metadata();
    expect([found.format, found.width, found.height, found.exif]).toEqual([
      'jpeg',
      width,
      height,
      undefined,
    ]);
  }
  const topRight = { left: 1300, top: 50, width: 1, height: 1 };
  const [red, , blue] = await sharp(files[`${big}.full.jpg`]).extract(topRight).raw().toBuffer();
  expect(red! - blue!).toBeGreaterThan(200);
});

test('an unreadable file and a seventh photo are explained, and the rest outlast a kill', async ({
  phone,
  server,
}) => {
  await startEntry(phone, await server.signUpPro());
  const photo = await picture(300, 200).jpeg().toBuffer();
  await addPhotos(phone, {
    'letter.jpg': Buffer.from('Dear spotter'),
    'empty.jpg': Buffer.alloc(0),
    'a.jpg': photo,
  });
  await expect(phone.page.getByRole('alert')).toContainText(
    /2 files could not be read.*letter.jpg, empty.jpg/,
  );
  await addPhotos(phone, Object.fromEntries([...'bcdefg'].map((name) => [`${name}.jpg`, photo])));
  await expect(phone.page.getByRole('alert')).toContainText('the last one was left out');
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  await phone.page.reload();
  await openEditor(phone);
  await expect(phone.field('Registration')).toHaveValue('G-EUOA');
  await expect(phone.page.getByTestId('photo-thumbnail')).toHaveCount(6);
  await phone.tap('Start over');
  await expect(phone.page.getByTestId('photo-thumbnail')).toHaveCount(0);
  await phone.tap('Undo');
  await expect(phone.page.getByTestId('photo-thumbnail').locator('img')).toHaveCount(6);
  await phone.tap('Start over');
  await phone.tap('Back');
  await openEditor(phone);
  await expect.poll(async () => Object.keys(await storedFiles(phone))).toEqual([]);
});

test('the cover is chosen, and photos are hidden but kept when Pro lapses during an edit', async ({
  phone,
  server,
}) => {
  const user = await server.signUpPro();
  await startEntry(phone, user);
  await addPhotos(phone, {
    'a.jpg': await picture(300, 200).jpeg().toBuffer(),
    'b.jpg': await picture(200, 300).jpeg().toBuffer(),
  });
  await phone.tap('Photo 2');
  await phone.answer('Make cover');
  await saveEntry(phone);
  await expect(phone.button(/^G-EUOA, .*Backed up/i)).toBeVisible();
  const { photoIds } = (await backedUp(user))[0]!;
  const before = await storedFiles(phone);
  expect(await sharp(before[`${photoIds[0]}.full.jpg`]).metadata()).toMatchObject({ width: 200 });

  await openEdit(phone, 'G-EUOA');
  await fillEntry(phone, { notes: 'Begun with Pro' });
  await phone.blockApi();
  await phone.page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
  await phone.page.reload();
  await openEdit(phone, 'G-EUOA');
  await expect(phone.field('Notes')).toHaveValue('Begun with Pro');
  await expect(phone.text(/2 photos/)).toBeVisible();
  await expect(phone.button(/^(Photo \d|Add photos)/)).toHaveCount(0);
  await saveEntry(phone);
  expect(await storedFiles(phone)).toEqual(before);

  await phone.page.clock.setSystemTime(Date.now());
  await phone.unblockApi();
  await phone.page.reload();
  await expect.poll(() => backedUp(user)).toMatchObject([{ notes: 'Begun with Pro', photoIds }]);
});
