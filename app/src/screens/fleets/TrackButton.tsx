import type { FleetAirline } from '@spotting/core/wire/fleets';
import IconButton from '../../components/controls/IconButton';
import { t } from '../../i18n/t';
import { setFleetTracked, useTrackedAirlineIds } from '../../store/fleets/trackedFleetStore';
import { showToast } from '../../store/toastStore';

const reportFailure = () => showToast({ message: t('fleets.trackFailed'), tone: 'error' });

export default function TrackButton({ airline: { id, name } }: { airline: FleetAirline }) {
  const tracked = useTrackedAirlineIds().includes(id);
  return (
    <IconButton
      icon="star"
      outline={!tracked}
      color={tracked ? 'accent' : 'muted'}
      label={t(tracked ? 'fleets.untrack' : 'fleets.track', { name })}
      onPress={() => void setFleetTracked(id, !tracked).catch(reportFailure)}
    />
  );
}
