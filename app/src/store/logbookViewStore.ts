import { create } from 'zustand';
import type { EntryFilter } from '../services/logbook/entryFilter';
import { onLogbookOpened } from './logbookStore';

export const NO_FILTER: EntryFilter = { query: '' };

/** What the Logbook shows, and whether as a list or as a wall of photos. */
export const useLogbookView = create<{ filter: EntryFilter; asPhotos: boolean }>(() => ({
  filter: NO_FILTER,
  asPhotos: false,
}));

export const setFilter = (filter: EntryFilter): void => useLogbookView.setState({ filter });

export const changeFilter = (part: Partial<EntryFilter>): void =>
  setFilter({ ...useLogbookView.getState().filter, ...part });

export const resetLogbookView = (): void =>
  useLogbookView.setState(useLogbookView.getInitialState());

onLogbookOpened(resetLogbookView);
