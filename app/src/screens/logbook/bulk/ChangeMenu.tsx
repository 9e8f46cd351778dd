import type { BulkChange } from '@spotting/core/entry/bulkChange';
import { ENTRY_KINDS } from '@spotting/core/entry/fields';
import type { ReactElement } from 'react';
import type { IconName } from '../../../components/basics/Icon';
import { KIND_LOOKS } from '../../../components/entries/kindLooks';
import MenuSheet from '../../../components/overlays/MenuSheet';
import AircraftTypeSheet from '../../../components/pickers/AircraftTypeSheet';
import AirlineSheet from '../../../components/pickers/AirlineSheet';
import AirportSheet from '../../../components/pickers/AirportSheet';
import { t } from '../../../i18n/t';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { changeSelected, moveSelected } from '../../../store/batch/bulkEdit';
import { showError } from '../../../store/toastStore';
import { closeSheet, openSheet } from '../OpenSheet';
import DateSheet from './DateSheet';
import ShiftSheet from './ShiftSheet';

function apply(change: BulkChange): void {
  closeSheet();
  changeSelected(change).catch(showError);
}

const item = (of: BulkChange['of'], icon: IconName, sheet: ReactElement) => ({
  icon,
  label: t(`bulk.menu.${of}`),
  onPress: () => openSheet(sheet),
});

/** Chooses one thing to change in all the selected entries, and then its new value. */
export default function ChangeMenu({ entries }: { entries: readonly LocalEntry[] }) {
  const sheet = { onClose: closeSheet };
  const move = (icao: string) => void moveSelected(icao).catch(showError);
  const kinds = ENTRY_KINDS.map((kind) => ({
    icon: KIND_LOOKS[kind].icon,
    label: t(`entry.kind.${kind}`),
    onPress: () => apply({ of: 'kind', kind }),
  }));
  return (
    <MenuSheet
      {...sheet}
      visible
      title={t('bulk.title', { count: entries.length })}
      items={[
        item('airport', 'map-marker-alt', <AirportSheet {...sheet} allowUnlisted onPick={move} />),
        item('date', 'calendar-day', <DateSheet entries={entries} onApply={apply} />),
        item('times', 'clock', <ShiftSheet entries={entries} onApply={apply} />),
        item(
          'kind',
          'exchange-alt',
          <MenuSheet {...sheet} visible title={t('bulk.menu.kind')} items={kinds} />,
        ),
        item(
          'operator',
          'building',
          <AirlineSheet {...sheet} onPick={(operator) => apply({ of: 'operator', ...operator })} />,
        ),
        item(
          'type',
          'plane',
          <AircraftTypeSheet
            {...sheet}
            onPick={(aircraftTypeCode) => apply({ of: 'type', aircraftTypeCode })}
          />,
        ),
      ]}
    />
  );
}
