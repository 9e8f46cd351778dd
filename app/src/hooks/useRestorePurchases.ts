import { useMutation } from '@tanstack/react-query';
import { explainError } from '../api/explainError';
import { t } from '../i18n/t';
import { restorePurchases } from '../store/billingStore';
import { showToast } from '../store/toastStore';

/** Restores, and tells the outcome in a toast. */
export function useRestorePurchases(userId: string) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => restorePurchases(userId),
    onSuccess: ({ isPro }) =>
      showToast(
        isPro
          ? { message: t('paywall.restored') }
          : { message: t('paywall.nothingToRestore'), tone: 'info' },
      ),
    onError: (error) => showToast({ message: explainError(error), tone: 'error' }),
  });
  return { restore: () => mutate(), restoring: isPending };
}
