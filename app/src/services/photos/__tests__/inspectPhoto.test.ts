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
