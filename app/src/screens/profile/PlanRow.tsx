import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { useIsPro, useSession } from '../../store/sessionStore';
import { formatLocalDate } from '../../utils/formatDate';

export default function PlanRow() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const expiresAt = useSession(({ user }) => user?.proExpiresAt);
  const count = useLogbook(({ entries }) => (isPro ? 0 : entries.length));
  const date = expiresAt ? formatLocalDate(expiresAt) : undefined;

  if (isPro) {
    const until = date && t('profile.plan.until', { date });
    return <SettingsRow icon="crown" label={t('profile.plan.pro')} detail={until} />;
  }
  return (
    <SettingsRow
      icon="crown"
      label={date ? t('profile.plan.lapsed', { date }) : t('profile.plan.free')}
      detail={
        count > FREE_ENTRY_LIMIT
          ? t('profile.plan.over', { count })
          : t('profile.plan.used', { count, limit: FREE_ENTRY_LIMIT })
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
