import { MAX_PHOTOS_PER_ENTRY as limit } from '@spotting/core/entry/entry';
import { printOf } from '@spotting/core/photos/photoId';
import { t } from '../../i18n/t';
import { inspectPhoto } from '../../services/photos/inspectPhoto';
import { pickPhotos } from '../../services/photos/photoPicker';
import { discardPickedCopy } from '../../services/storage/pickedCopy';
import { joinSentences } from '../../utils/joinText';
import { describeUnreadable } from '../../utils/listNames';
import { getEntry } from '../logbookStore';
import { showToast } from '../toastStore';
import { attachPhotos } from './attachPhotos';
import { mayPickPhotos } from './photoAccess';

/** Opens the picker and attaches what fits, with no trip through the editor. */
export async function addPhotosToEntry(entryId: string): Promise<void> {
  const photoIds = () => getEntry(entryId)?.photoIds ?? [];
  if (photoIds().length >= limit || !(await mayPickPhotos())) return;
  const files = await pickPhotos(limit - photoIds().length);
  const unreadable: string[] = [];
  let [held, leftOut] = [0, 0];
  try {
    for (const file of files) {
      const photo = await inspectPhoto(file);
      if (!photo) unreadable.push(file.name);
      else if (photoIds().some((id) => printOf(id) === photo.print)) held++;
      else if (photoIds().length >= limit) leftOut++;
      else {
        const photos = [{ ...photo, source: () => photo }];
        unreadable.push(...(await attachPhotos([{ entryId, photos }], () => {})));
      }
    }
  } finally {
    for (const { uri } of files) discardPickedCopy(uri);
  }
  const news = [
    describeUnreadable(unreadable),
    leftOut && t('editor.photosLeftOut', { limit, count: leftOut }),
    held && t('photos.held', { count: held }),
  ];
  const message = joinSentences(...news);
  if (message) showToast({ message, tone: unreadable[0] || leftOut ? 'error' : 'info' });
}
