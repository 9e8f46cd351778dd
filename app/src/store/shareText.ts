import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { t } from '../i18n/t';
import { showToast } from './toastStore';

/** Few desktop browsers have a share sheet. */
export const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showToast(
    isCopied ? { message: t('common.copied') } : { tone: 'error', message: t('common.notCopied') },
  );
}

/** Opens the share sheet, or copies the text where there is none. */
export async function shareText(message: string): Promise<void> {
  if (!CAN_SHARE) return copyText(message);
  // A browser rejects when its sheet is dismissed.
  await Share.share({ message }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
