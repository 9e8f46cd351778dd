import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { useLogbook } from '../../store/logbookStore';

const useOpenSheet = create<{ sheet?: ReactElement }>(() => ({}));

export const openSheet = (sheet: ReactElement): void => useOpenSheet.setState({ sheet });

export const closeSheet = (): void => useOpenSheet.setState({ sheet: undefined });

// A sheet holds entries, which the next account must not see. One opened during the switch has none.
useLogbook.subscribe(
  ({ phase }, before) => before.phase === 'ready' && phase !== 'ready' && closeSheet(),
);

/** Draws the Logbook's one open sheet outside the list, whose rows come and go. */
export default function OpenSheet() {
  useEffect(() => closeSheet, []);
  return useOpenSheet(({ sheet }) => sheet);
}
