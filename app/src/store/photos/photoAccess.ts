import { t } from '../../i18n/t';
import { askForPhotos } from '../../services/permissions/photoPermission';
import { openSystemSettings } from '../../services/permissions/systemSettings';
import { showError, showToast } from '../toastStore';

/** The action beside a message that access was denied. */
export const OPEN_SETTINGS = {
  label: t('editor.openSettings'),
  onPress: () => void openSystemSettings().catch(showError),
};

/** Asks for the photo library, and leads to Settings when it is denied. */
export async function mayPickPhotos(): Promise<boolean> {
  if (await askForPhotos()) return true;
  showToast({ tone: 'error', message: t('editor.photosDenied'), action: OPEN_SETTINGS });
  return false;
}
