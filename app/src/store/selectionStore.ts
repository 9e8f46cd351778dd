import { create } from 'zustand';
import type { LocalEntry } from '../services/logbook/localEntry';
import { getEntry, useLogbook } from './logbookStore';

type Entries = readonly { id: string }[];

/** The ids of the selected entries. Undefined unless the user is selecting. */
export const useSelection = create<{ ids?: ReadonlySet<string> }>(() => ({}));

export const useIsSelecting = (): boolean => useSelection(({ ids }) => ids !== undefined);

/** Whether all of these are selected. Undefined unless the user is selecting. */
export const useAreSelected = (entries: Entries): boolean | undefined =>
  useSelection(({ ids }) => ids && entries.length > 0 && entries.every(({ id }) => ids.has(id)));

/** Starts selecting if need be. Selects these entries or, if all are selected, lets them go. */
export function toggleSelected(entries: Entries): void {
  const ids = new Set(useSelection.getState().ids);
  const areSelected = entries.every(({ id }) => ids.has(id));
  for (const { id } of entries) ids[areSelected ? 'delete' : 'add'](id);
  useSelection.setState({ ids });
}

export const stopSelecting = (): void => useSelection.setState({ ids: undefined });

/** The selected entries as they are now, newest first. */
export function getSelected(): LocalEntry[] {
  const { ids } = useSelection.getState();
  return useLogbook.getState().entries.filter(({ id }) => ids?.has(id));
}

// A sync may delete selected entries, or the last one of all.
useLogbook.subscribe(({ entries }) => {
  const { ids } = useSelection.getState();
  if (!ids) return;
  const left = [...ids].filter((id) => !getEntry(id)?.deletedAt);
  if (entries.length === 0) stopSelecting();
  else if (left.length < ids.size) useSelection.setState({ ids: new Set(left) });
});
