import type { Entry } from '@spotting/core/entry/entry';
import { useShallow } from 'zustand/react/shallow';
import type { LocalEntry } from '../services/logbook/localEntry';
import { useLogbook } from '../store/logbookStore';

/** Whether the entry is the earliest of its aircraft. */
export const useIsFirstSighting = (entry: Entry): boolean =>
  useLogbook(({ open }) => open?.index.isFirstSighting(entry) ?? false);

/** The other entries of the entry's aircraft and airframe, newest first. */
export const useOtherSightings = (entry: Entry): LocalEntry[] =>
  useLogbook(useShallow(({ open }) => open?.index.otherSightings(entry) ?? []));
