import type { ReadRow } from '@spotting/core/transfer/rowReader';
import SettingsGroup from '../../components/layout/SettingsGroup';
import SettingsRow from '../../components/layout/SettingsRow';
import { t } from '../../i18n/t';
import { formatObserved } from '../../utils/formatDate';
import { aircraftTypeLabel, airportShortLabel, operatorLabel } from '../../utils/referenceNames';

const SHOWN = 3;

const joined = (parts: (string | undefined)[], between: string) =>
  parts.filter(Boolean).join(between);

export default function SampleRows({ rows }: { rows: readonly ReadRow[] }) {
  if (rows.length === 0) return null;
  return (
    <SettingsGroup title={t('import.sample')}>
      {rows.slice(0, SHOWN).map(({ fields }, at) => {
        const places = [fields.originIcao ?? fields.airportIcao, fields.destIcao];
        const route = joined(
          places.map((icao) => icao && airportShortLabel(icao)),
          ' → ',
        );
        return (
          <SettingsRow
            key={at}
            icon={fields.kind === 'flown' ? 'plane' : 'binoculars'}
            label={`${fields.registrationRaw} · ${aircraftTypeLabel(fields.aircraftTypeCode)}`}
            detail={joined([operatorLabel(fields), route, formatObserved(fields)], ' · ')}
          />
        );
      })}
    </SettingsGroup>
  );
}
