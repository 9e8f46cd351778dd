import { wallClockNow } from '@spotting/core/time/observedAt';
import type { ImportChoices } from '@spotting/core/transfer/source';
import ClockField from '../../components/fields/ClockField';
import AirportPicker from '../../components/pickers/AirportPicker';
import { t } from '../../i18n/t';

interface Props {
  value: ImportChoices;
  onChange: (change: ImportChoices) => void;
  /** Which of the two are asked for. */
  asks?: { date: boolean; place: boolean };
}

/** The date and the place of the rows that name none. */
export default function DayAndPlace({
  value,
  onChange,
  asks = { date: true, place: true },
}: Props) {
  return (
    <>
      {asks.date && (
        <ClockField
          mode="date"
          label={t('import.field.date')}
          emptyLabel={t('import.chooseDate')}
          value={value.date}
          fallback={wallClockNow().date}
          onChange={(date) => onChange({ date })}
        />
      )}
      {asks.place && (
        <AirportPicker
          allowUnlisted
          label={t('import.field.airport')}
          value={value.airportIcao}
          onChange={(airportIcao) => onChange({ airportIcao })}
        />
      )}
    </>
  );
}
