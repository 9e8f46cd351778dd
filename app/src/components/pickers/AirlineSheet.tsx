import { t } from '../../i18n/t';
import {
  operatorChoice,
  operatorKey,
  operatorSearch,
  type Operator,
} from '../../services/editor/operatorChoices';
import ChoiceSheet, { type ChoiceSheetProps } from './ChoiceSheet';

/** Picks an airline, any other operator by name, or none. It is open while it is mounted. */
export default function AirlineSheet({
  value,
  ...sheet
}: ChoiceSheetProps<Operator> & { value?: Operator }) {
  return (
    <ChoiceSheet
      {...sheet}
      title={t('pickers.airline')}
      searchLabel={t('pickers.searchAirlines')}
      selectedKey={value && operatorKey(value)}
      searchWith={operatorSearch}
      pinned={operatorChoice({}, t('pickers.noAirline'), t('pickers.noAirlineHint'))}
    />
  );
}
