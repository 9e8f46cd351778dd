import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { Entry } from '../entry/entry';
import { photoNameOf } from './photoName';

export interface ArchiveParts {
  /** Undefined for a photo that cannot be had. */
  photo(id: string): Promise<Uint8Array | undefined>;
  table(photosOf: (entry: Entry) => string[]): Promise<string>;
  write(bytes: Uint8Array): void;
  /** May throw, to stop. */
  onProgress(share: number): void;
}

export interface WrittenArchive {
  photoCount: number;
  /** The names of the photos that could not be had. */
  missing: string[];
}

/** Writes `logbook.csv` and `photos/` as a ZIP file, holding one photo at a time. */
export async function writeArchive(
  entries: readonly Entry[],
  parts: ArchiveParts,
): Promise<WrittenArchive> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const flush = () => chunks.splice(0).forEach((chunk) => parts.write(chunk));
  // JPEG does not compress any further.
  const add = (name: string, bytes: Uint8Array) => {
    const file = new ZipPassThrough(name);
    zip.add(file);
    file.push(bytes, true);
    flush();
  };

  const total = entries.reduce((sum, { photoIds }) => sum + photoIds.length, 0);
  const namesOf = (entry: Entry) => entry.photoIds.map((id) => photoNameOf(entry, id));
  const written = new Set<string>();
  const missing: string[] = [];
  for (const entry of entries) {
    for (const id of entry.photoIds) {
      parts.onProgress((written.size + missing.length) / total);
      const name = photoNameOf(entry, id);
      if (written.has(name)) continue;
      const jpeg = await parts.photo(id);
      if (jpeg) add(`photos/${name}`, jpeg);
      if (jpeg) written.add(name);
      else missing.push(name);
    }
  }
  add('logbook.csv', strToU8(await parts.table(namesOf)));
  if (missing.length > 0) add('missing-photos.txt', strToU8(`${missing.join('\r\n')}\r\n`));
  zip.end();
  flush();
  return { photoCount: written.size, missing };
}
