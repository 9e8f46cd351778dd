import type { EntryFields } from '@spotting/core/entry/fields';
import { photoIdFor } from '@spotting/core/photos/photoId';
import { t } from '../../i18n/t';
import {
  importPhoto,
  UnreadablePhotoError,
  type PhotoSource,
} from '../../services/photos/photoImport';
import type { Write } from '../batch/batchStore';
import { changeEntries, getEntry, useLogbook } from '../logbookStore';
import type { Report } from '../taskStore';
import { withJournal } from './attachJournal';

export interface PhotoToAttach {
  name: string;
  print: string;
  /** Called when its turn comes, so that only one photo is held at a time. */
  source: () => PhotoSource | Promise<PhotoSource>;
}

export interface Attachment {
  entryId: string;
  /** For an entry that is made together with its photos. */
  fields?: EntryFields;
  photos: PhotoToAttach[];
}

const writeWithoutUndo: Write = ({ change = [] }) => changeEntries(change);

/**
 * Stores the photos and attaches them entry by entry, so that whatever stops it, what is done
 * stays. Resolves to the names of the files that turned out unreadable.
 */
export async function attachPhotos(
  attachments: readonly Attachment[],
  report: Report,
  write = writeWithoutUndo,
): Promise<string[]> {
  const { open } = useLogbook.getState();
  const planned = attachments.map(({ photos, ...target }) => {
    const taken = getEntry(target.entryId)?.removedPhotoIds;
    const withId = (photo: PhotoToAttach) => ({
      ...photo,
      entryId: target.entryId,
      id: photoIdFor(photo.print, target.entryId, taken),
    });
    return { ...target, photos: photos.map(withId) };
  });
  const all = planned.flatMap(({ photos }) => photos);
  const unreadable: string[] = [];
  let done = 0;

  async function attach({ entryId: id, fields, photos }: (typeof planned)[number]) {
    const photoIds: string[] = [];
    try {
      for (const photo of photos) {
        report(done++ / all.length);
        try {
          await importPhoto(photo.id, await photo.source());
          photoIds.push(photo.id);
        } catch (error) {
          if (!(error instanceof UnreadablePhotoError)) throw error;
          unreadable.push(photo.name);
        }
      }
    } finally {
      // Signing in or out meanwhile opens someone else's logbook.
      const isSameLogbook = useLogbook.getState().open === open;
      if (isSameLogbook && fields) await write({ add: [{ id, fields, photoIds }] });
      else if (isSameLogbook && photoIds[0])
        await write({ change: [{ id, addPhotoIds: photoIds }] });
    }
  }

  await withJournal(all, async () => {
    for (const attachment of planned) {
      if (useLogbook.getState().open !== open) throw new Error(t('batch.otherLogbook'));
      await attach(attachment);
    }
  });
  return unreadable;
}
