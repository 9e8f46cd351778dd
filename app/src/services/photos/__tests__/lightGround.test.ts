import { ImageManipulator } from 'expo-image-manipulator';
import { File } from 'expo-file-system';
import sharp from 'sharp';
import { encoder, pictureFile, unreleased } from '../../../../test/imageManipulator';
import { onLightGround } from '../lightGround';
import { importPhoto } from '../photoImport';

jest.mock('expo-image-manipulator', () => require('../../../../test/imageManipulator'));

const pngOf = async (rgba: number[], height: number) => {
  const raw = { width: rgba.length / 4 / height, height, channels: 4 as const };
  return Uint8Array.from(await sharp(Buffer.from(rgba), { raw }).png().toBuffer());
};

it('puts white behind what is transparent, as a BMP', async () => {
  const bitmap = onLightGround(await pngOf([200, 10, 0, 255, 0, 0, 0, 0, 0, 0, 0, 51], 3))!;
  // From the bottom row up, each as blue, green, red and a byte of padding.
  expect([...bitmap.subarray(54)]).toEqual([204, 204, 204, 0, 255, 255, 255, 0, 0, 10, 200, 0]);
  const header = Buffer.from(bitmap);
  expect([header.toString('latin1', 0, 2), header.readInt32LE(18), header.readInt32LE(22)]).toEqual(
    ['BM', 1, 3],
  );
  expect(onLightGround(await pngOf([200, 10, 0, 255], 1))).toBeUndefined();
});

it('stores a transparent PNG from its flattened pixels', async () => {
  const png = await pngOf([0, 0, 0, 0], 1);
  jest.spyOn(encoder, 'encode').mockResolvedValueOnce(png);
  const { manipulate } = ImageManipulator;
  const decoded: string[] = [];
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementation((source: any) => {
    decoded.push(new File(source).textSync().slice(0, 2));
    return manipulate(pictureFile('90x60'));
  });
  await importPhoto('a', { uri: pictureFile(png), name: 'tail.png' });
  expect([decoded[1], decoded.length, unreleased.size]).toEqual(['BM', 2, 0]);
});
