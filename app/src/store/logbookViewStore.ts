import { create } from 'zustand';
import type { EntryFilter } from '../services/logbook/entrySearch';
import { useLogbook } from './logbookStore';

export const NO_FILTER: EntryFilter = { query: '' };

/** What the Logbook shows. */
export const useLogbookView = create<{ filter: EntryFilter }>(() => ({ filter: NO_FILTER }));

export const setFilter = (filter: EntryFilter): void => useLogbookView.setState({ filter });

useLogbook.subscribe(({ open }, before) => open !== before.open && setFilter(NO_FILTER));
