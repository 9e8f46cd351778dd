import { CsvError, HOW_TO_SAVE } from './csvError';

const MEGABYTE = 1024 * 1024;
export const MAX_CSV_BYTES = 50 * MEGABYTE;

const startsWith = (signature: number[]) => (bytes: Uint8Array) =>
  signature.every((byte, at) => bytes[at] === byte);

/** True of .xlsx, .ods and .numbers files too. */
export const isZip = startsWith([0x50, 0x4b, 0x03, 0x04]);
const isOldWorkbook = startsWith([0xd0, 0xcf, 0x11, 0xe0]);

/** Call this with a file's size before reading it. */
export function checkCsvSize(byteCount: number, maxBytes = MAX_CSV_BYTES): void {
  if (byteCount <= maxBytes) return;
  throw new CsvError(`The file is over ${maxBytes / MEGABYTE} MB. Split it into smaller files.`);
}

/** Gives the text of each part of a UTF-8 file. Anything else is refused: a guess would garble names. */
export function csvDecoder() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const notUtf8 = () => new CsvError(`This file is not UTF-8 text. ${HOW_TO_SAVE}`);
  let isFirst = true;
  return (bytes: Uint8Array, { isLast }: { isLast: boolean }): string => {
    if (isFirst && (isZip(bytes) || isOldWorkbook(bytes))) {
      throw new CsvError(`This is an Excel workbook or a zip file, not a CSV file. ${HOW_TO_SAVE}`);
    }
    isFirst = false;
    // UTF-16 with no byte-order mark would pass for UTF-8 full of NULs.
    if (bytes.includes(0)) throw notUtf8();
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch {
      throw notUtf8();
    }
  };
}

export function decodeCsv(bytes: Uint8Array, maxBytes = MAX_CSV_BYTES): string {
  checkCsvSize(bytes.length, maxBytes);
  return csvDecoder()(bytes, { isLast: true });
}
