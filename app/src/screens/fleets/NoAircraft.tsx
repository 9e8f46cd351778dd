import StateCard from '../../components/status/StateCard';
import { t } from '../../i18n/t';

export default function NoAircraft() {
  return <StateCard icon="plane" title={t('fleets.empty')} message={t('fleets.emptyHint')} />;
}
