import { UNLISTED } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import { airportSearch, placeNameIn } from '../../services/editor/airportChoices';
import { codeChoice } from '../../services/editor/choice';
import { getHomeAirport } from '../../store/homeAirportStore';
import ChoiceSheet, { type ChoiceSheetProps } from './ChoiceSheet';

interface Props extends ChoiceSheetProps<string> {
  title?: string;
  /** The ICAO code to tick. */
  value?: string;
  /** Also offers `ZZZZ`. */
  allowUnlisted?: boolean;
  /** Called in place of `onPick` when `ZZZZ` is chosen after a search for a place's name. */
  onName?: (placeName: string) => void;
}

/** The airport search by itself. It is open while it is mounted. */
export default function AirportSheet(props: Props) {
  const { title, value, allowUnlisted, onPick, onName, onClose } = props;
  const unlisted = codeChoice(UNLISTED, t('pickers.unlistedPlace'), t('pickers.unlistedPlaceHint'));
  const pick = (icao: string, query: string) => {
    const name = icao === UNLISTED && placeNameIn(query);
    if (name && onName) onName(name);
    else onPick(icao);
  };
  return (
    <ChoiceSheet
      title={title ?? t('pickers.airport')}
      searchLabel={t('pickers.searchAirports')}
      selectedKey={value}
      searchWith={(entries) => airportSearch(entries, getHomeAirport())}
      pinned={allowUnlisted ? unlisted : undefined}
      onPick={pick}
      onClose={onClose}
    />
  );
}
