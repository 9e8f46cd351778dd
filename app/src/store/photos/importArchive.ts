import { MAX_PHOTO_IDS } from '@spotting/core/entry/entry';
import { printOf } from '@spotting/core/photos/photoId';
import { printInName } from '@spotting/core/photos/photoName';
import type { Archive } from '@spotting/core/photos/readArchive';
import type { ZippedFile } from '@spotting/core/photos/readZip';
import { t } from '../../i18n/t';
import { printOfFile } from '../../services/photos/inspectPhoto';
import { UnreadablePhotoError } from '../../services/photos/photoImport';
import { joinSentences } from '../../utils/joinText';
import { describeUnreadable, listNames } from '../../utils/listNames';
import type { Write } from '../batch/batchStore';
import { getEntry } from '../logbookStore';
import type { Report } from '../taskStore';
import { attachPhotos, type Attachment } from './attachPhotos';

/** Far above what the app stores, and enough for a camera's own JPEG. */
const MAX_PHOTO_BYTES = 40 * 1024 * 1024;

export interface RestoredPhotos {
  count: number;
  problem?: string;
}

interface RowPhotos {
  entryId: string;
  photoNames?: readonly string[];
}

async function readPhoto(file: ZippedFile) {
  if (file.size > MAX_PHOTO_BYTES) throw new UnreadablePhotoError('The file is too large.');
  return file.read().catch((cause: unknown) => {
    throw new UnreadablePhotoError('The file is damaged.', { cause });
  });
}

/** A file that the user put in, or renamed, has no print in its name. */
async function printOfZipped(file: ZippedFile): Promise<string> {
  const bytes = await readPhoto(file).catch(() => new Uint8Array());
  const read = async (from: number, length: number) => bytes.subarray(from, from + length);
  return printOfFile({ size: bytes.length, read });
}

/** Attaches each row's photos, less those that its entry has. */
export async function restorePhotos(
  archive: Archive,
  rows: readonly RowPhotos[],
  report: Report,
  write: Write,
): Promise<RestoredPhotos> {
  const absent: string[] = [];
  const attachments: Attachment[] = [];
  for (const { entryId, photoNames = [] } of rows) {
    report(0);
    const prints = new Set(getEntry(entryId)?.photoIds.map(printOf));
    const photos: Attachment['photos'] = [];
    for (const name of photoNames.map((text) => text.trim())) {
      const file = archive.photo(name);
      const print = printInName(name) ?? (file && (await printOfZipped(file)));
      if (print && prints.has(print)) continue;
      if (!file || !print || prints.size >= MAX_PHOTO_IDS) absent.push(name);
      else {
        prints.add(print);
        photos.push({ name, print, source: () => readPhoto(file) });
      }
    }
    if (photos.length > 0) attachments.push({ entryId, photos });
  }

  const unreadable = await attachPhotos(attachments, report, write);
  const count = attachments.flatMap(({ photos }) => photos).length - unreadable.length;
  const problems = [
    describeUnreadable(unreadable),
    absent[0] && t('photos.notInArchive', { names: listNames(absent) }),
  ];
  return { count, problem: joinSentences(...problems) || undefined };
}
