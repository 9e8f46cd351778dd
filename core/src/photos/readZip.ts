import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { CsvError } from '../csv/csvError';

// fflate unzips a whole buffer, or a stream from its start. Neither suits an archive of gigabytes
// whose table is wanted first, so its directory is read here and each file on demand.

/** A file that is read a piece at a time. */
export interface ByteSource {
  size: number;
  read(from: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export interface ZippedFile {
  name: string;
  size: number;
  /** Rejects unless the file comes out whole. Check `size` first. */
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

const MAX_FILES = 250_000;
const END_MARK = 0x06054b50;
const FILE_MARK = 0x02014b50;
const LOCATOR_MARK = 0x07064b50;
const LOCATOR_BYTES = 20;
/** A field with this value has its real one in the ZIP64 extension. */
const TOO_LARGE = 2 ** 32 - 1;
const END_BYTES = 22;
const LONGEST_COMMENT = 2 ** 16;
const MAX_DIRECTORY_BYTES = MAX_FILES * 256;
const [STORED, DEFLATED] = [0, 8];
const INFLATE_STEP = 16 * 1024;

const damaged = () => new CsvError('The ZIP file is cut short or damaged. Copy it again.');
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function checksumOf(bytes: Uint8Array): number {
  const file = new ZipPassThrough('');
  file.ondata = () => {};
  file.push(bytes, true);
  return file.crc >>> 0;
}

/** In small steps, so that a file that is larger than it claims is stopped at once. */
function inflate(packed: Uint8Array, size: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch {
    throw damaged();
  }
  return bytes;
}

const wideNumber = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

function placeOf(record: DataView, extras: DataView): number[] {
  let at = 0;
  while (at < extras.byteLength - 4 && extras.getUint16(at, true) !== 1) {
    at += 4 + extras.getUint16(at + 2, true);
  }
  at -= 4;
  return [24, 20, 42]
    .map((field) => record.getUint32(field, true))
    .map((value) => (value === TOO_LARGE ? wideNumber(extras, (at += 8)) : value));
}

function fileAt(source: ByteSource, record: DataView, extras: DataView, name: string): ZippedFile {
  const isLocked = record.getUint16(8, true) & 1;
  const method = record.getUint16(10, true);
  const checksum = record.getUint32(16, true);
  const [size = 0, packedSize = 0, headerAt = 0] = placeOf(record, extras);
  async function read() {
    if (isLocked || (method !== STORED && method !== DEFLATED)) {
      throw new CsvError('The ZIP file has a password or an unusual compression. Zip it plainly.');
    }
    if (headerAt + 30 > source.size || packedSize > size * 1.1 + 1024) throw damaged();
    const header = viewOf(await source.read(headerAt, 30));
    const dataAt = headerAt + 30 + header.getUint16(26, true) + header.getUint16(28, true);
    const packed = await source.read(dataAt, packedSize);
    const bytes = method === STORED ? packed : inflate(packed, size);
    if (checksumOf(bytes) !== checksum) throw damaged();
    return bytes;
  }
  return { name, size, read };
}

async function findDirectory(source: ByteSource) {
  const tailAt = Math.max(0, source.size - LOCATOR_BYTES - END_BYTES - LONGEST_COMMENT);
  const tail = viewOf(await source.read(tailAt, source.size - tailAt));
  let end = tail.byteLength - END_BYTES;
  while (tail.getUint32(end, true) !== END_MARK) end--;
  const locator = end - LOCATOR_BYTES;
  if (locator >= 0 && tail.getUint32(locator, true) === LOCATOR_MARK) {
    const wide = viewOf(await source.read(wideNumber(tail, locator + 8), 56));
    return { count: wideNumber(wide, 32), size: wideNumber(wide, 40), at: wideNumber(wide, 48) };
  }
  const [size, at] = [tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
  return { count: tail.getUint16(end + 10, true), size, at };
}

async function listFiles(source: ByteSource): Promise<ZippedFile[]> {
  const { count, size, at: directoryAt } = await findDirectory(source);
  if (count > MAX_FILES || size > MAX_DIRECTORY_BYTES) {
    throw new CsvError(
      'A ZIP file can hold at most 250,000 files. Export fewer entries at a time.',
    );
  }
  const directory = await source.read(directoryAt, size);
  const files: ZippedFile[] = [];
  let at = 0;
  const take = (length: number) => directory.subarray(at, (at += length));
  while (files.length < count) {
    const record = viewOf(take(46));
    if (record.getUint32(0, true) !== FILE_MARK) throw damaged();
    const name = strFromU8(take(record.getUint16(28, true)));
    files.push(fileAt(source, record, viewOf(take(record.getUint16(30, true))), name));
    at += record.getUint16(32, true);
  }
  return files;
}

/** Lists a ZIP file, reading nothing but its directory. */
export const readZip = (source: ByteSource): Promise<ZippedFile[]> =>
  listFiles(source).catch((error: unknown) => {
    // Something pointed beyond the end of the file.
    throw error instanceof RangeError ? damaged() : error;
  });
