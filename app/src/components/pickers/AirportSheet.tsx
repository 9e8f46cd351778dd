import { t } from '../../i18n/t';
import { airportSearch } from '../../services/editor/pickerChoices';
import ChoiceSheet, { type ChoiceSheetProps } from './ChoiceSheet';

interface Props extends ChoiceSheetProps<string> {
  title?: string;
  /** The ICAO code to tick. */
  value?: string;
  /** Also offers `ZZZZ`. */
  allowUnlisted?: boolean;
}

/** The airport search by itself. It is open while it is mounted. */
export default function AirportSheet({ title, value, allowUnlisted, ...sheet }: Props) {
  return (
    <ChoiceSheet
      {...sheet}
      title={title ?? t('pickers.airport')}
      searchLabel={t('pickers.searchAirports')}
      selectedKey={value}
      searchWith={(entries) => airportSearch(entries, { allowUnlisted })}
    />
  );
}
