import type { Entry } from '@spotting/core/entry/entry';
import { photoNameOf } from '@spotting/core/photos/photoName';
import { t } from '../../i18n/t';
import { photoFiles } from '../../services/photos/photoFiles';
import { outgoingFile } from '../../services/storage/outgoingFile';
import { showToast } from '../toastStore';
import { ensureOriginal } from './originalPhotos';

export async function sharePhoto(entry: Entry, photoId: string): Promise<void> {
  await ensureOriginal(photoId);
  const jpeg = await photoFiles.readOriginal(photoId);
  if (!jpeg) return showToast({ tone: 'error', message: t('photoView.problem.notUploaded') });
  const file = outgoingFile(photoNameOf(entry, photoId), 'image/jpeg');
  file.append(jpeg);
  await file.share();
}
