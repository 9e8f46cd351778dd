import { erasedVersion } from '@spotting/core/sync/edit';
import { withoutText } from '@spotting/core/sync/erase';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { backUpAccount } from '../../../test/rollback';
import { edited, photoForm, sampleEntry, sampleJpeg } from '../../../test/sampleEntries';
import { createTestBucket } from '../../../test/testBucket';
import type { TestUser } from '../../../test/testClient';
import { useTestServer } from '../../../test/useTestServer';
import { photoPath } from '../fileStore';
import { sweepPhotos } from '../sweep';

const DAY_MS = 86_400_000;
const server = await useTestServer({ env: { ...(await createTestBucket()), LOG_LEVEL: 'silent' } });
const { files } = server.context;
const jpeg = await sampleJpeg();
const author = { now: Date.now, newId: randomUUID };

const upload = (user: TestUser, fields: Record<string, string> = {}, file = jpeg) =>
  user.post('/photos', photoForm({ id: randomUUID(), entryId: randomUUID(), ...fields }, file));
const push = async (user: TestUser, entry: unknown) =>
  (await user.post('/sync', { entries: [entry] })).body;
const hasFiles = async (user: TestUser, id: string) => [
  Boolean(await files.get(photoPath(user.id, id, 'full'))),
  Boolean(await files.get(photoPath(user.id, id, 'thumbnail'))),
];
const sweepIn = (days: number) =>
  sweepPhotos({ ...server.context, now: () => new Date(Date.now() + days * DAY_MS) });

describe('uploading', () => {
  it('stores a photo once, whole, with a thumbnail', async () => {
    const user = await server.signUpPro();
    const id = randomUUID();
    const first = (await upload(user, { id })).body;
    const repeat = (await upload(user, { id }, await sampleJpeg(10, 10))).body;
    expect(first).toMatchObject({ id, width: 900, height: 600 });
    expect(repeat).toMatchObject({ width: 900, mark: first.mark });
    expect((await user.get(first.remotePath)).body).toEqual(jpeg);
    const thumbnail = (await user.get(`/photos/${id}?size=thumbnail`)).body;
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 320, height: 213 });
  });

  it('shows it to its owner only, and lets nobody else replace it', async () => {
    const [owner, other] = [await server.signUpPro(), await server.signUpPro()];
    const { id } = (await upload(owner)).body;
    expect((await other.get(`/photos/${id}`)).status).toBe(404);
    await upload(other, { id }, await sampleJpeg(10, 10));
    expect((await owner.get(`/photos/${id}`)).body).toEqual(jpeg);
    expect((await upload(await server.signUp())).status).toBe(403);
  });

  it('refuses what is not a whole JPEG within the limits', async () => {
    const user = await server.signUpPro();
    const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
    const image = sharp({ create: { width: 400, height: 400, channels: 3, noise } });
    const refused: [Buffer, number][] = [
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
      [Buffer.alloc(0), 415],
      [await image.clone().png().toBuffer(), 415],
      [(await image.clone().jpeg().toBuffer()).subarray(0, 20_000), 415],
      [await sampleJpeg(6000, 6000), 413],
      [Buffer.alloc(16 * 1024 * 1024), 413],
    ];
    for (const [file, status] of refused) {
      const reply = await upload(user, {}, file);
      expect(reply).toMatchObject({ status, body: { message: expect.any(String) } });
    }
    expect((await upload(user, { id: '../x' })).body.field).toBe('id');
    expect((await user.post('/photos', { id: randomUUID() })).status).toBe(400);
  });

  it('names the photos that it lacks, also after going back in time', async () => {
    const user = await server.signUpPro();
    const [early, late] = [randomUUID(), randomUUID()];
    const entry = sampleEntry({ photoIds: [early, late] });
    await upload(user, { id: early, entryId: entry.id });
    expect((await push(user, entry)).missingPhotoIds).toEqual([late]);

    const restore = await backUpAccount(server, user.id);
    const { mark } = (await upload(user, { id: late, entryId: entry.id })).body;
    expect((await push(user, entry)).missingPhotoIds).toEqual([]);
    await restore();
    expect((await upload(user, { mark })).body.reset).toBe(true);
    expect((await push(user, entry)).missingPhotoIds).toEqual([late]);
  });
});

describe('removing', () => {
  it('removes files 90 days after the delete, unless the entry came back', async () => {
    const user = await server.signUpPro();
    const [removed, deleted, restored, lateComer] = Array.from({ length: 4 }, () => randomUUID());
    const entries = [removed, deleted, restored].map((id) => sampleEntry({ photoIds: [id] }));
    for (const { id, photoIds } of entries) await upload(user, { id: photoIds[0], entryId: id });
    const deletedAt = '2020-01-01T00:00:00.000Z';
    await push(user, edited(entries[0], { photoIds: [], removedPhotoIds: [removed] }));
    await push(user, edited(entries[1], { deletedAt, photoIds: [deleted, lateComer] }));
    await upload(user, { id: lateComer, entryId: entries[1].id });
    await push(user, edited(entries[2], { deletedAt }));
    await push(user, edited(entries[2], {}, 2));

    await sweepIn(89);
    expect(await hasFiles(user, deleted)).toEqual([true, true]);
    await sweepIn(91);
    for (const id of [removed, deleted, lateComer]) {
      expect(await hasFiles(user, id)).toEqual([false, false]);
    }
    expect(await hasFiles(user, restored)).toEqual([true, true]);
    const undeleted = await push(user, edited(entries[1], {}, 5));
    expect(undeleted.missingPhotoIds).toEqual([deleted, lateComer]);
  });

  it('removes the files of an entry that was deleted for good at the next sweep', async () => {
    const user = await server.signUpPro();
    const entry = sampleEntry({ photoIds: [randomUUID()] });
    await upload(user, { id: entry.photoIds[0], entryId: entry.id });
    await push(user, erasedVersion(entry, [], author));
    await sweepIn(0);
    expect(await hasFiles(user, entry.photoIds[0])).toEqual([false, false]);
  });

  it('keeps a photo that whoever deleted its entry for good never saw', async () => {
    const user = await server.signUpPro();
    const [entry, id] = [sampleEntry(), randomUUID()];
    await upload(user, { id, entryId: entry.id });
    await push(user, edited(entry, { photoIds: [id] }));
    const { results } = await push(user, erasedVersion(entry, [], author));
    expect(results[0].entry).toMatchObject({ erased: true, unseenPhotos: true, photoIds: [id] });
    await sweepIn(0);
    expect(await hasFiles(user, id)).toEqual([true, true]);
  });

  it('keeps the photos of an expired entry for a restore that is still on its way', async () => {
    const user = await server.signUpPro();
    const entry = sampleEntry({ photoIds: [randomUUID()] });
    await upload(user, { id: entry.photoIds[0], entryId: entry.id });
    await push(user, withoutText(edited(entry, { deletedAt: entry.updatedAt })));
    await sweepIn(0);
    expect((await push(user, edited(entry, {}, 2))).missingPhotoIds).toEqual([]);
  });

  it('goes on past a file that cannot be removed', async () => {
    const user = await server.signUpPro();
    const entry = sampleEntry({ photoIds: [randomUUID(), randomUUID(), randomUUID()] });
    for (const id of entry.photoIds) await upload(user, { id, entryId: entry.id });
    await push(user, erasedVersion(entry, [], author));
    const remove = (path: string) =>
      path.includes(entry.photoIds[1]) ? Promise.reject(new Error('Denied')) : files.remove(path);
    await sweepPhotos({ ...server.context, files: { ...files, remove } });
    const left = await Promise.all(entry.photoIds.map((id: string) => hasFiles(user, id)));
    expect(left.map(([full]) => full)).toEqual([false, true, false]);
  });

  it("removes a deleted account's files, and any that arrive late", async () => {
    const [user, other] = [await server.signUpPro(), await server.signUpPro()];
    const { id } = (await upload(user)).body;
    await upload(other, { id });
    expect((await user.delete('/me')).status).toBe(200);
    expect(await hasFiles(user, id)).toEqual([false, false]);

    await files.put(photoPath(user.id, id, 'full'), jpeg);
    await sweepIn(0);
    expect(await hasFiles(user, id)).toEqual([false, false]);
    expect(await hasFiles(other, id)).toEqual([true, true]);
  });
});
