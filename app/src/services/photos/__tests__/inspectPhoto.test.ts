import { File } from 'expo-file-system';
import { cameraFile, pictureFile } from '../../../../test/imageManipulator';
import { inspectPhoto } from '../inspectPhoto';

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/"><dc:subject><rdf:Bag>
<rdf:li>Zürich</rdf:li><rdf:li>HB-JNA</rdf:li></rdf:Bag></dc:subject></rdf:Description></rdf:RDF></x:xmpmeta>`;
const TAKEN = { DateTimeOriginal: '2024:05:14 10:07:09' };

it('reads the time, zone, camera, caption and keywords from the file, with no DOMParser', async () => {
  const tags = { ...TAKEN, OffsetTimeOriginal: '-03:30', ImageDescription: 'On 27L' };
  expect(await inspectPhoto(await cameraFile('a.jpg', tags, XMP))).toMatchObject({
    takenAt: '2024-05-14T10:07:09',
    zone: -210,
    camera: 'R7',
    texts: ['Zürich, HB-JNA', 'On 27L'],
  });
  expect((await inspectPhoto(await cameraFile('a.jpg', TAKEN)))?.zone).toBeUndefined();
});

it('knows a picture under another name, and tells it from the next frame', async () => {
  const next = { DateTimeOriginal: '2024:05:14 10:07:10' };
  const files = [
    cameraFile('a.jpg', TAKEN),
    cameraFile('1000033.jpg', TAKEN),
    cameraFile('a.jpg', next),
  ];
  const [first, renamed, other] = await Promise.all(
    files.map(async (file) => inspectPhoto(await file)),
  );
  expect(renamed?.print).toBe(first?.print);
  expect(other?.print).not.toBe(first?.print);
});

it('turns away text, a film, an empty file, a cut one and one that has gone', async () => {
  const whole = await new File((await cameraFile('a.jpg', TAKEN)).uri).bytes();
  const contents = ['Dear spotter', '\0\0\0\x18ftypmp42\0\0\0\0mp42isom', '', whole.slice(0, 60)];
  for (const uri of [...contents.map(pictureFile), 'file:///gone.jpg']) {
    expect(await inspectPhoto({ uri, name: 'a.jpg' })).toBeUndefined();
  }
});

it('offers the camera’s own thumbnail, unless it would lie on its side', async () => {
  const jpeg = await new File((await cameraFile('a.jpg')).uri).bytes();
  const withThumbnail = (orientation: number) => {
    // A little-endian TIFF: the orientation, then where the four bytes of the thumbnail are.
    const words = [0x4949, 42, 8, 0, 1, 0x112, 3, 1, 0, orientation, 0, 26, 0];
    words.push(2, 0x201, 4, 1, 0, 56, 0, 0x202, 4, 1, 0, 4, 0, 0, 0, 0xd8ff, 0xd9ff);
    const exif = [...Buffer.from('Exif\0\0'), ...new Uint8Array(Uint16Array.from(words).buffer)];
    const afterOwnExif = jpeg.subarray(4 + Buffer.from(jpeg).readUInt16BE(4));
    const bytes = [0xff, 0xd8, 0xff, 0xe1, 0, exif.length + 2, ...exif, ...afterOwnExif];
    return inspectPhoto({ uri: pictureFile(Uint8Array.from(bytes)), name: 'a.jpg' });
  };
  expect((await withThumbnail(1))?.preview).toBe('data:image/jpeg;base64,/9j/2Q==');
  expect(await withThumbnail(6)).toMatchObject({ preview: undefined });
});
