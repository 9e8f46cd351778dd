import { t } from '../i18n/t';
import { confirm } from './dialogStore';
import { showToast } from './toastStore';

/** Asks, then reports a name that another spotter has made public. */
export async function reportPublicText(name: string, send: () => Promise<void>): Promise<void> {
  const isSure = await confirm({
    title: t('report.question', { name }),
    message: t('report.detail'),
    confirmLabel: t('report.action'),
    destructive: true,
  });
  if (!isSure) return;
  await send();
  showToast({ message: t('report.done') });
}
