import type { ProgressTotals } from '@spotting/core/fleets/progress';
import ProgressBar from '../../components/status/ProgressBar';
import { t } from '../../i18n/t';

export default function FleetProgressBar({
  name,
  totals,
}: {
  name: string;
  totals: ProgressTotals;
}) {
  return (
    <ProgressBar
      label={t('fleets.progressOf', { name })}
      value={totals.caught}
      max={totals.size}
      color={totals.caught === totals.size ? 'success' : 'accent'}
    />
  );
}
