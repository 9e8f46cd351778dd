import { UNLISTED } from '@spotting/core/reference/records';
import { t } from '../../i18n/t';
import { codeChoice } from '../../services/editor/choice';
import { aircraftTypeSearch } from '../../services/editor/typeChoices';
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
      pinned={codeChoice(UNLISTED, t('pickers.unlistedType'), t('pickers.unlistedTypeHint'))}
    />
  );
}
