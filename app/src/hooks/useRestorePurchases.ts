import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { explainError } from '../api/explainError';
import { t } from '../i18n/t';
import { restorePurchases } from '../store/account/billingStore';
import { useSession } from '../store/sessionStore';
import { showToast } from '../store/toastStore';

/** Restores, and tells the outcome in a toast. With no account, it opens Sign-in instead. */
export function useRestorePurchases() {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: restorePurchases,
    onSuccess: ({ isPro }) =>
      showToast(
        isPro
          ? { message: t('paywall.restored') }
          : { message: t('paywall.nothingToRestore'), tone: 'info' },
      ),
    onError: (error) => showToast({ message: explainError(error), tone: 'error' }),
  });

  function restore() {
    const { status, user } = useSession.getState();
    if (status === 'signedIn' && user) mutate(user.id);
    else navigation.navigate('SignIn');
  }
  return { restore, restoring: isPending };
}
