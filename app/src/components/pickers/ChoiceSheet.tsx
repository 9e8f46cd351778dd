import type { Entry } from '@spotting/core/entry/entry';
import { useState } from 'react';
import type { Choice, ChoiceSearch } from '../../services/editor/choice';
import { useLogbook } from '../../store/logbookStore';
import PickerSheet from './PickerSheet';

export interface ChoiceSheetProps<Value> {
  onPick: (value: Value) => void;
  onClose: () => void;
}

interface Props<Value> {
  onPick: (value: Value, query: string) => void;
  onClose: () => void;
  title: string;
  searchLabel: string;
  selectedKey?: string;
  searchWith: (entries: readonly Entry[]) => ChoiceSearch<Value>;
  /** The way out for what the table lacks. */
  pinned?: Choice<Value>;
}

/** An open picker over a reference table, with the logbook's recent choices first. */
export default function ChoiceSheet<Value>({ searchWith, onPick, ...sheet }: Props<Value>) {
  const [search] = useState(() => searchWith(useLogbook.getState().entries));
  return (
    <PickerSheet
      {...sheet}
      visible
      search={search}
      describe={(choice) => choice}
      onPick={(choice, query) => onPick(choice.value, query)}
    />
  );
}
