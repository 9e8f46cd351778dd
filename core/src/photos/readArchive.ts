import { CsvError } from '../csv/csvError';
import { readZip, type ByteSource, type ZippedFile } from './readZip';

const PICTURE = /\.(jpe?g|png|heic|webp)$/i;

// Names are only ever compared. Nothing is written under one.
const baseName = (path: string) => path.replace(/^.*[\\/]/s, '').toLowerCase();

export interface Archive {
  table: ZippedFile;
  photoCount: number;
  /** In whichever folder it is: people unpack an export and zip it again. */
  photo(name: string): ZippedFile | undefined;
}

/** Undefined for a ZIP file with no CSV file in it, such as a workbook. */
export async function readArchive(source: ByteSource): Promise<Archive | undefined> {
  // macOS adds a hidden twin of each file.
  const files = (await readZip(source)).filter(({ name }) => !baseName(name).startsWith('.'));
  const tables = files.filter(({ name }) => /\.csv$/i.test(name));
  const table = tables.find(({ name }) => baseName(name) === 'logbook.csv');
  if (!table && tables.length > 1) {
    throw new CsvError('The ZIP file holds several CSV files. Name the one to import logbook.csv.');
  }
  const pictures = files.filter(({ name }) => PICTURE.test(name));
  const photos = new Map(pictures.map((file) => [baseName(file.name), file]));
  const chosen = table ?? tables[0];
  return (
    chosen && {
      table: chosen,
      photoCount: photos.size,
      photo: (name) => photos.get(baseName(name)),
    }
  );
}
