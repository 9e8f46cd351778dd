import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readArchive } from '../readArchive';
import { readZip } from '../readZip';
import { writeArchive } from '../writeArchive';

const sourceOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (from: number, length: number) => bytes.slice(from, from + length),
});
const idOf = (number: number) => `00000000-0000-4000-8000-${`${number}`.padStart(12, '0')}`;
const entry = (registrationRaw: string, photos: number[]): any => ({
  registrationRaw,
  observedAt: '2024-05-14T23:30:00-07:00',
  photoIds: photos.map(idOf),
});

async function zipOf(entries: any[], lost?: string) {
  const pieces: Uint8Array<any>[] = [];
  const written = await writeArchive(entries, {
    photo: async (id) => (id === lost ? undefined : strToU8(`PK\x07\x08 ${id}`)),
    table: async (photosOf) => entries.flatMap(photosOf).join('\n'),
    write: (bytes) => pieces.push(bytes),
    onProgress: () => {},
  });
  const zip = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  pieces.reduce((at, piece) => (zip.set(piece, at), at + piece.length), 0);
  return { ...written, zip };
}

it('names photos by date and registration, lists those it lacks, and reads them back', async () => {
  const { zip, missing } = await zipOf([entry('g euoa', [1, 2]), entry('..10+27', [3])], idOf(2));
  expect(missing).toEqual(['2024-05-14_G-EUOA_2_000000000002.jpg']);
  expect(Object.keys(unzipSync(zip))).toEqual([
    'photos/2024-05-14_G-EUOA_1_000000000001.jpg',
    'photos/2024-05-14_10-27_1_000000000003.jpg',
    'logbook.csv',
    'missing-photos.txt',
  ]);
  const archive = await readArchive(sourceOf(zip));
  const names = strFromU8(await archive!.table.read()).split('\n');
  expect(strFromU8(await archive!.photo(names[2]!)!.read())).toContain(idOf(3));
  expect([archive!.photoCount, archive!.photo(names[1]!)]).toEqual([2, undefined]);
});

it('passes the 65,535 files of a plain ZIP', async () => {
  const { zip } = await zipOf(Array.from({ length: 66_000 }, (_, at) => entry('N1', [at])));
  const files = await readZip(sourceOf(zip));
  expect(files).toHaveLength(66_001);
  expect(strFromU8(await files[65_999]!.read())).toContain(idOf(65_999));
});

it('reads an export that was unpacked and zipped again, and passes over a workbook', async () => {
  const text = strToU8('words '.repeat(20_000));
  const again = zipSync({
    'May/log.CSV': text,
    '__MACOSX/May/._log.CSV': text,
    'May\\photos\\A.JPG': text,
  });
  const archive = await readArchive(sourceOf(again));
  expect(strFromU8(await archive!.table.read())).toBe(strFromU8(text));
  expect((await archive!.photo('a.jpg')!.read()).length).toBe(text.length);
  expect(await readArchive(sourceOf(zipSync({ 'xl/workbook.xml': text })))).toBeUndefined();
  await expect(readArchive(sourceOf(zipSync({ 'a.csv': text, 'b.csv': text })))).rejects.toThrow(
    /several CSV/,
  );
});

it('says so when a file is cut short, altered, locked or larger than it claims', async () => {
  const { zip } = await zipOf([entry('N1', [1])]);
  for (const length of [4, 40, zip.length - 5]) {
    await expect(readArchive(sourceOf(zip.slice(0, length)))).rejects.toThrow(/cut short/);
  }
  const firstOf = async (bytes: Uint8Array) => (await readZip(sourceOf(bytes)))[0]!.read();
  await expect(firstOf(zip.with(90, 0))).rejects.toThrow(/damaged/);

  const large = zipSync({ 'a.csv': new Uint8Array(5_000_000) });
  const record = large.length - 22 - 51;
  await expect(firstOf(large.with(record + 8, 1))).rejects.toThrow(/password/);
  new DataView(large.buffer).setUint32(record + 24, 10_000, true);
  await expect(firstOf(large)).rejects.toThrow(/damaged/);
});
