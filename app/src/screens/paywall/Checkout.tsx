import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../../api/apiError';
import { explainError } from '../../api/explainError';
import Button from '../../components/controls/Button';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { t } from '../../i18n/t';
import { billingFor } from '../../store/billingStore';
import LegalLinks from './LegalLinks';
import PurchaseForm from './PurchaseForm';

interface Props {
  userId: string;
  onUnlocked: () => void;
}

async function loadOffer(userId: string) {
  const billing = await billingFor(userId);
  const products = (await billing?.products()) ?? [];
  return billing && products.length > 0 ? { billing, products } : null;
}

export default function Checkout({ userId, onUnlocked }: Props) {
  const offer = useQuery({ queryKey: ['offer', userId], queryFn: () => loadOffer(userId) });
  const { restore, restoring } = useRestorePurchases();

  if (offer.isPending) return <LoadingState />;
  if (offer.isError) {
    return (
      <ErrorState
        title={t('paywall.loadFailed')}
        message={explainError(offer.error)}
        offline={offer.error instanceof ApiError && offer.error.isOffline}
        onRetry={() => void offer.refetch()}
      />
    );
  }
  return (
    <>
      {offer.data ? (
        <PurchaseForm {...offer.data} userId={userId} onUnlocked={onUnlocked} />
      ) : (
        <Notice tone="neutral" message={t('paywall.unavailable')} />
      )}
      <Button variant="plain" label={t('paywall.restore')} busy={restoring} onPress={restore} />
      <LegalLinks />
    </>
  );
}
