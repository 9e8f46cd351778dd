import type { BulkChange } from '@spotting/core/entry/bulkChange';
import { dayOf } from '@spotting/core/entry/entry';
import { useState } from 'react';
import Button from '../../../components/controls/Button';
import ClockField from '../../../components/fields/ClockField';
import Sheet from '../../../components/overlays/Sheet';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n/t';
import type { LocalEntry } from '../../../services/logbook/localEntry';
import { closeSheet } from '../OpenSheet';

export interface ChangeSheetProps {
  entries: readonly LocalEntry[];
  onApply: (change: BulkChange) => void;
}

export default function DateSheet({ entries, onApply }: ChangeSheetProps) {
  const [date, setDate] = useState(entries[0] && dayOf(entries[0]));
  return (
    <Sheet visible title={t('bulk.date.title')} onClose={closeSheet}>
      <ClockField
        mode="date"
        label={t('bulk.menu.date')}
        hint={t('bulk.date.hint')}
        value={date}
        fallback={useToday()}
        onChange={setDate}
      />
      <Button
        label={t('bulk.title', { count: entries.length })}
        disabled={!date}
        onPress={() => date && onApply({ of: 'date', date })}
      />
    </Sheet>
  );
}
