import { Directory, File, Paths } from 'expo-file-system';
import { pictureFile, unreleased } from '../../../../test/imageManipulator';
import { photoFiles } from '../photoFiles';
import { importPhoto, UnreadablePhotoError } from '../photoImport';

jest.mock('expo-image-manipulator', () => require('../../../../test/imageManipulator'));

const picked = (content: string) => ({ uri: pictureFile(content), name: 'a.jpg' });

async function contents(id: string) {
  const uris = [await photoFiles.uri(id, 'full'), await photoFiles.uri(id, 'thumbnail')];
  return uris.map((uri) => uri && new File(uri).textSync());
}

afterEach(() => {
  jest.restoreAllMocks();
  expect(unreleased.size).toBe(0);
});

it.each([
  ['6000x4000', '2048x1365', '320x213'],
  ['4000x6000', '1365x2048', '213x320'],
  ['900x600', '900x600', '320x213'],
  ['200x100', '200x100', '200x100'],
])('stores %s as %s and %s, beyond the reach of a cache purge', async (size, ...stored) => {
  await importPhoto(size, picked(size));
  for (const file of new Directory(Paths.cache).list()) file.delete();
  expect(await contents(size)).toEqual(stored);
});

it('tells an unreadable picture from a full disk, and leaves no half of either', async () => {
  await expect(importPhoto('a', picked('a letter'))).rejects.toThrow(UnreadablePhotoError);

  const { adopt } = photoFiles;
  const full = new Error('No space left on device');
  jest.spyOn(photoFiles, 'adopt').mockImplementationOnce(adopt).mockRejectedValueOnce(full);
  await expect(importPhoto('a', picked('900x600'))).rejects.toBe(full);
  expect(await contents('a')).toEqual([undefined, undefined]);
});

it('writes a download over an older file, offers it for upload, and removes both sizes', async () => {
  await importPhoto('b', picked('900x600'));
  await photoFiles.write('b', 'full', Uint8Array.from(Buffer.from('downloaded')));
  expect(await contents('b')).toEqual(['downloaded', '320x213']);
  expect(Buffer.from((await photoFiles.readOriginal('b'))!).toString()).toBe('downloaded');

  await photoFiles.remove('b');
  await photoFiles.remove('b');
  expect(await photoFiles.has('b', 'full')).toBe(false);
  expect(await photoFiles.has('b', 'thumbnail')).toBe(false);
  expect(await photoFiles.readOriginal('b')).toBeUndefined();
});
