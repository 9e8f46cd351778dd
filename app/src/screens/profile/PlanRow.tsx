import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import type { User } from '@spotting/core/wire/accounts';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { useIsPro, useSession } from '../../store/sessionStore';
import { formatLocalDate } from '../../utils/formatDate';

function describeTerm({ proExpiresAt, subscription }: User): string | undefined {
  if (!proExpiresAt) return undefined;
  const date = formatLocalDate(proExpiresAt);
  if (!subscription?.willRenew) return t('profile.plan.until', { date });
  const isDue = Date.parse(proExpiresAt) <= Date.now();
  return isDue ? t('profile.plan.renewing') : t('profile.plan.renews', { date });
}

export default function PlanRow() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const expiresAt = useSession(({ user }) => user?.proExpiresAt);
  const count = useLogbook(({ entries }) => (isPro ? 0 : entries.length));
  const leftBehind = useLogbook((logbook) => logbook.leftBehind);
  const term = useSession(({ user }) => (user ? describeTerm(user) : undefined));
  const date = expiresAt ? formatLocalDate(expiresAt) : undefined;

  if (isPro) return <SettingsRow icon="crown" label={t('profile.plan.pro')} detail={term} />;
  const used =
    count > FREE_ENTRY_LIMIT
      ? t('profile.plan.over', { count })
      : t('profile.plan.used', { count, limit: FREE_ENTRY_LIMIT });
  return (
    <SettingsRow
      icon="crown"
      label={date ? t('profile.plan.lapsed', { date }) : t('profile.plan.free')}
      detail={leftBehind > 0 ? `${used}\n${t('left.countsToLimit', { count: leftBehind })}` : used}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
