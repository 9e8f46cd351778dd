import type { ProductId } from '@spotting/core/wire/billing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { explainError } from '../../api/explainError';
import AppText from '../../components/basics/AppText';
import Button from '../../components/controls/Button';
import Notice from '../../components/status/Notice';
import { useOnReconnect } from '../../hooks/useOnReconnect';
import { t } from '../../i18n/t';
import type { Billing, Product } from '../../services/billing/billing';
import { buyPro } from '../../store/account/billingStore';
import { space } from '../../theme/tokens';
import PlanRow from './PlanRow';

interface Props {
  userId: string;
  billing: Billing;
  products: Product[];
  onUnlocked: () => void;
}

export default function PurchaseForm({ userId, billing, products, onUnlocked }: Props) {
  const [chosen, setChosen] = useState(products[0]?.id);
  const { mutate, isPending, error, data, reset } = useMutation({
    mutationFn: (id: ProductId) => buyPro(userId, billing, id),
    onSuccess: ({ status }) => status === 'purchased' && onUnlocked(),
  });
  useOnReconnect(() => error && reset());

  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
        {products.map((product) => (
          <PlanRow
            key={product.id}
            product={product}
            checked={product.id === chosen}
            onPress={() => setChosen(product.id)}
          />
        ))}
      </View>
      {billing.isSimulated && <Notice icon="flask" message={t('paywall.simulated')} />}
      {error && <Notice tone="error" message={explainError(error)} />}
      {data?.status === 'pending' && <Notice tone="accent" message={t('paywall.pending')} />}
      {data?.status === 'unconfirmed' && (
        <Notice
          tone="accent"
          message={t('paywall.unconfirmed', { reason: explainError(data.error) })}
        />
      )}
      <Button
        icon="crown"
        label={t('paywall.purchase')}
        busy={isPending}
        onPress={() => chosen && mutate(chosen)}
      />
      {!billing.isSimulated && (
        <AppText variant="meta" color="muted" center>
          {t('paywall.renews')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: space.sm } });
