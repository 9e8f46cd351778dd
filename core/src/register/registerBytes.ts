import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { CsvError } from '../csv/csvError';
import { isZip } from '../csv/decodeCsv';

/** A file's bytes, which need not all be in memory. */
export interface FileBytes {
  length: number;
  subarray(from: number, to: number): Uint8Array;
}

export const MAX_REGISTER_BYTES = 200 * 1024 * 1024;
const BYTES_PER_STEP = 32 * 1024;
const TABLE_FILE = /^(?!__MACOSX\/)(?!.*(licen[cs]e|readme)).*\.(txt|csv|tsv)$/i;

const damaged = () => new CsvError('The zip file is cut short or damaged. Download it again.');

/** Call this with a file's size before reading it. */
export function checkRegisterSize(byteCount: number): void {
  if (byteCount <= MAX_REGISTER_BYTES) return;
  throw new CsvError(
    `The register is over ${MAX_REGISTER_BYTES / 1024 / 1024} MB. Remove the columns that are not read.`,
  );
}

/** Reads only the directory, which is at the end, and so is missing from a file cut short. */
function tableIn(zip: Uint8Array): UnzipFileInfo {
  const files: UnzipFileInfo[] = [];
  try {
    unzipSync(zip, { filter: (file) => files.push(file) < 0 });
  } catch {
    throw damaged();
  }
  const [table, another] = files.filter(({ name }) => TABLE_FILE.test(name));
  if (table && !another) return table;
  throw new CsvError(
    table
      ? 'The zip file holds several tables. Unpack it and load the one that is the register.'
      : 'This is a workbook, or a zip file with no .txt or .csv file in it. Save the register as "CSV UTF-8".',
  );
}

function* partsOf(file: FileBytes): Generator<Uint8Array> {
  for (let at = 0; at < file.length; at += BYTES_PER_STEP)
    yield file.subarray(at, at + BYTES_PER_STEP);
}

/** The one table in a zip file, inflated a little at a time. */
function* unzipped(zip: Uint8Array): Generator<Uint8Array> {
  const { name, originalSize } = tableIn(zip);
  checkRegisterSize(originalSize);
  const parts: Uint8Array[] = [];
  let size = 0;
  const unzip = new Unzip((file) => {
    if (file.name !== name) return;
    file.ondata = (error, part) => {
      if (error || (size += part.length) > originalSize) throw damaged();
      parts.push(part);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += BYTES_PER_STEP) {
    try {
      unzip.push(zip.subarray(at, at + BYTES_PER_STEP), at + BYTES_PER_STEP >= zip.length);
    } catch {
      throw damaged();
    }
    for (const part of parts.splice(0)) yield* partsOf(part);
  }
  if (size !== originalSize) throw damaged();
}

/** The bytes of a register's table, zipped or not, in small parts. */
export function registerBytes(file: FileBytes): Generator<Uint8Array> {
  checkRegisterSize(file.length);
  return isZip(file.subarray(0, 4)) ? unzipped(file.subarray(0, file.length)) : partsOf(file);
}
