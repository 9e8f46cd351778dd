import { t } from '../../i18n/t';
import StateCard from './StateCard';

interface Props {
  title?: string;
  message?: string;
  /** Being offline is nobody's fault, and looks calmer. */
  offline?: boolean;
  onRetry: () => void;
}

export default function ErrorState({ title, message, offline, onRetry }: Props) {
  return (
    <StateCard
      icon={offline ? 'wifi' : 'exclamation-triangle'}
      tone={offline ? 'neutral' : 'error'}
      title={title ?? t('common.failed')}
      message={message}
      action={{ label: t('common.retry'), icon: 'redo', onPress: onRetry }}
    />
  );
}
