import SettingsRow from '../../components/layout/SettingsRow';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { t } from '../../i18n/t';

export default function RestoreRow() {
  const { restore, restoring } = useRestorePurchases();
  return (
    <SettingsRow
      icon="history"
      label={t('paywall.restore')}
      chevron={false}
      busy={restoring}
      onPress={restore}
    />
  );
}
