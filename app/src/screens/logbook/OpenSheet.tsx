import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

const useOpenSheet = create<{ sheet?: ReactElement }>(() => ({}));

export const openSheet = (sheet: ReactElement): void => useOpenSheet.setState({ sheet });

export const closeSheet = (): void => useOpenSheet.setState({ sheet: undefined });

/** Draws the Logbook's one open sheet outside the list, whose rows come and go. */
export default function OpenSheet() {
  useEffect(() => closeSheet, []);
  return useOpenSheet(({ sheet }) => sheet);
}
