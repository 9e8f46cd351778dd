import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import { listLayout } from '../../components/entries/listLayout';
import Notice from '../../components/status/Notice';
import { t } from '../../i18n/t';
import { getRoomForEntries, useLogbook } from '../../store/logbookStore';
import { useIsPro } from '../../store/sessionStore';

const WARN_WHEN_LEFT = 5;

function explain(left: number, count: number): string {
  if (count > FREE_ENTRY_LIMIT) return t('profile.plan.over', { count });
  return left > 0 ? t('logbook.freeLeft', { count: left }) : t('deleted.full');
}

/** Warns of the free limit as it nears, so that it is not first met at the fence. */
export default function FreeAllowance() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const left = useLogbook(() => (isPro ? Infinity : getRoomForEntries()));
  const count = useLogbook(({ entries }) => (isPro ? 0 : entries.length));
  const leftBehind = useLogbook((logbook) => logbook.leftBehind);
  if (left > WARN_WHEN_LEFT) return null;
  const shared = leftBehind > 0 ? `\n${t('left.countsToLimit', { count: leftBehind })}` : '';
  return (
    <Notice
      tone="neutral"
      icon="crown"
      message={explain(left, count) + shared}
      action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
      style={listLayout.notice}
    />
  );
}
