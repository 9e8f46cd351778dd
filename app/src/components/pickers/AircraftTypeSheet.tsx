import { t } from '../../i18n/t';
import { aircraftTypeSearch } from '../../services/editor/pickerChoices';
import ChoiceSheet, { type ChoiceSheetProps } from './ChoiceSheet';

/** Picks a designator, listed or not. It is open while it is mounted. */
export default function AircraftTypeSheet({
  value,
  ...sheet
}: ChoiceSheetProps<string> & { value?: string }) {
  return (
    <ChoiceSheet
      {...sheet}
      title={t('pickers.type')}
      searchLabel={t('pickers.searchTypes')}
      selectedKey={value}
      searchWith={aircraftTypeSearch}
    />
  );
}
