import { t } from '../../i18n/t';
import { askForPhotos } from '../../services/permissions/photoPermission';
import { openSystemSettings } from '../../services/permissions/systemSettings';
import { showError, showToast } from '../toastStore';

/** Asks for the photo library, and leads to Settings when it is denied. */
export async function mayPickPhotos(): Promise<boolean> {
  if (await askForPhotos()) return true;
  const onPress = () => void openSystemSettings().catch(showError);
  const action = { label: t('editor.openSettings'), onPress };
  showToast({ tone: 'error', message: t('editor.photosDenied'), action });
  return false;
}
