import FloatingButton from '../../components/controls/FloatingButton';
import { useLogAircraft } from '../../hooks/useLogAircraft';
import { t } from '../../i18n/t';

/** The floating "+". */
export default function LogButton({ onPress }: { onPress?: () => void }) {
  const logAircraft = useLogAircraft();
  const open = () => {
    onPress?.();
    logAircraft();
  };
  return <FloatingButton label={t('logbook.add')} onPress={open} />;
}
