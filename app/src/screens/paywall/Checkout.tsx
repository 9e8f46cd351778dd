import { explainError } from '../../api/explainError';
import Button from '../../components/controls/Button';
import LegalLinks from '../../components/controls/LegalLinks';
import ErrorState from '../../components/status/ErrorState';
import LoadingState from '../../components/status/LoadingState';
import Notice from '../../components/status/Notice';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useServerQuery } from '../../hooks/useServerQuery';
import { t } from '../../i18n/t';
import { billingFor } from '../../store/account/billingStore';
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
  const offer = useServerQuery(['offer'], () => loadOffer(userId));
  const { restore, restoring } = useRestorePurchases();

  if (offer.data === undefined) {
    if (!offer.error && !offer.isOffline) return <LoadingState />;
    return (
      <ErrorState
        title={t('paywall.loadFailed')}
        message={offer.isOffline ? t('common.unreachable') : explainError(offer.error)}
        offline={offer.isOffline}
        onRetry={offer.retry}
      />
    );
  }
  return (
    <>
      {offer.isOffline && <Notice tone="neutral" icon="wifi" message={t('common.unreachable')} />}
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
