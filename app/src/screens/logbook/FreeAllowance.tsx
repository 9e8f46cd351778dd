import { useNavigation } from '@react-navigation/native';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import Notice from '../../components/Notice';
import { t } from '../../i18n/t';
import { useLogbook } from '../../store/logbookStore';
import { useIsPro } from '../../store/sessionStore';
import { listLayout } from './listLayout';

const WARN_WHEN_LEFT = 5;

/** Warns of the free limit as it nears, so that it is not first met at the fence. */
export default function FreeAllowance() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const left = useLogbook(({ entries }) => Math.max(0, FREE_ENTRY_LIMIT - entries.length));
  if (isPro || left > WARN_WHEN_LEFT) return null;
  return (
    <Notice
      tone="neutral"
      icon="crown"
      message={left > 0 ? t('logbook.freeLeft', { count: left }) : t('deleted.full')}
      action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Paywall') }}
      style={listLayout.notice}
    />
  );
}
