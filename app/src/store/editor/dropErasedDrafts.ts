import { DraftShelf } from '../../services/editor/draftShelf';
import { isPastRestoring } from '../../services/logbook/localEntry';
import { removePhotoFiles } from '../../services/photos/photoCleanup';
import { photoFiles } from '../../services/photos/photoFiles';
import { useLogbook } from '../logbookStore';

/** A kept edit holds its entry's text, and cannot be reached once that is gone. No editor may be open. */
export async function dropErasedDrafts(open = useLogbook.getState().open): Promise<void> {
  const shelf = await DraftShelf.open(open?.userId);
  for (const { id, original, photoIds } of shelf.drafts) {
    const entry = original && open?.logbook.get(original.id);
    if (!entry || !isPastRestoring(entry, Date.now())) continue;
    await shelf.drop(id);
    await removePhotoFiles(photoFiles, photoIds);
  }
}
