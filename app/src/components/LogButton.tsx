import { useLogAircraft } from '../hooks/useLogAircraft';
import { t } from '../i18n/t';
import FloatingButton from './FloatingButton';

/** The floating "+". */
export default function LogButton() {
  const logAircraft = useLogAircraft();
  return <FloatingButton label={t('logbook.add')} onPress={() => logAircraft()} />;
}
