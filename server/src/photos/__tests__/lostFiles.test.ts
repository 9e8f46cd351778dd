import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { photoForm, sampleEntry, sampleJpeg } from '../../../test/sampleEntries';
import { createTestBucket } from '../../../test/testBucket';
import { useTestServer } from '../../../test/useTestServer';
import { diskFileStore } from '../diskFileStore';
import { photoPath } from '../fileStore';
import { checkFolders } from '../sweep';
import { photos } from '../tables';

const server = await useTestServer({ env: { ...(await createTestBucket()), LOG_LEVEL: 'silent' } });
const { files } = server.context;
const jpeg = await sampleJpeg();

async function backedUpPhoto() {
  const user = await server.signUpPro();
  const id = randomUUID();
  const entry = sampleEntry({ photoIds: [id], notes: `"photoIds":["${randomUUID()}"]` });
  const upload = () => user.post('/photos', photoForm({ id, entryId: entry.id }, jpeg));
  const push = async () => (await user.post('/sync', { entries: [entry] })).body;
  await upload();
  let { cursor } = await push();
  /** What a phone that had caught up hears next. */
  async function news() {
    const { body } = await user.get(`/sync?since=${cursor}`);
    cursor = body.cursor;
    return { entries: body.entries.length, missing: body.missingPhotoIds };
  }
  return { user, id, upload, push, news, path: photoPath(user.id, id, 'full') };
}

type Photo = Awaited<ReturnType<typeof backedUpPhoto>>;

test.each<[string, (photo: Photo) => Promise<unknown>]>([
  [
    'a download',
    async ({ user, id }) => expect((await user.get(`/photos/${id}`)).status).toBe(404),
  ],
  ['a push', async ({ push, id }) => expect((await push()).missingPhotoIds).toEqual([id])],
  ['the daily check', () => checkFolders(server.context)],
  [
    'a phone that wants to free space',
    async ({ user, id }) =>
      expect((await user.post('/photos/held', { ids: [id] })).body.ids).toEqual([]),
  ],
])('a lost file is noticed by %s, asked for, and taken', async (_, notice) => {
  const photo = await backedUpPhoto();
  await files.remove(photo.path);
  await notice(photo);
  expect(await photo.news()).toEqual({ entries: 1, missing: [photo.id] });

  await photo.upload();
  expect((await photo.user.get(`/photos/${photo.id}`)).body).toEqual(jpeg);
  expect(await photo.news()).toEqual({ entries: 1, missing: undefined });
  expect(await photo.news()).toEqual({ entries: 0, missing: undefined });
});

test('an upload replaces a file that is gone or cut short, though nobody had noticed', async () => {
  const { user, id, path, upload } = await backedUpPhoto();
  for (const damage of [() => files.remove(path), () => files.put(path, jpeg.subarray(0, 99))]) {
    await damage();
    await upload();
    expect((await user.get(`/photos/${id}`)).body).toEqual(jpeg);
  }
});

test('files that come back, as on a disk that was not mounted, count again', async () => {
  const { user, id, path, news } = await backedUpPhoto();
  await files.remove(path);
  await checkFolders(server.context);
  await files.put(path, jpeg);
  await checkFolders(server.context);
  expect(await news()).toEqual({ entries: 1, missing: undefined });
  expect((await user.post('/photos/held', { ids: [id, randomUUID()] })).body.ids).toEqual([id]);
});

test('the daily check goes on past a folder that cannot be read', async () => {
  const { user, id, path, news } = await backedUpPhoto();
  await backedUpPhoto();
  await files.remove(path);
  const list = (folder: string) =>
    folder === user.id ? files.list(folder) : Promise.reject(new Error('Denied'));
  await checkFolders({ ...server.context, files: { ...files, list } });
  expect((await news()).missing).toEqual([id]);
});

test('a lost thumbnail is made again', async () => {
  const { user, id, news } = await backedUpPhoto();
  await files.remove(photoPath(user.id, id, 'thumbnail'));
  const { body } = await user.get(`/photos/${id}?size=thumbnail`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 320 });
  expect(await news()).toEqual({ entries: 0, missing: undefined });
});

test('a photo from 0.1.0 gets its size, and phones hear nothing of it', async () => {
  const { id, news } = await backedUpPhoto();
  await server.db.update(photos).set({ bytes: null }).where(eq(photos.id, id));
  await checkFolders(server.context);
  const [row] = await server.db.select().from(photos).where(eq(photos.id, id));
  expect(row).toMatchObject({ bytes: jpeg.length, isLost: false });
  expect((await news()).entries).toBe(0);
});

test('what a killed write left on disk goes, and a write under way stays', async () => {
  const { user } = await backedUpPhoto();
  const root = join(server.env.DATA_DIR, 'elsewhere');
  const folder = join(root, user.id);
  await mkdir(folder, { recursive: true });
  for (const name of ['old.partial', 'new.partial', 'old.jpg']) {
    await writeFile(join(folder, name), 'x');
    if (name.startsWith('old')) await utimes(join(folder, name), 0, 0);
  }
  await checkFolders({ ...server.context, files: diskFileStore(root) });
  expect((await readdir(folder)).sort()).toEqual(['new.partial', 'old.jpg']);
});
