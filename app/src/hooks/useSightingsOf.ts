import type { Entry } from '@spotting/core/entry/entry';
import { useShallow } from 'zustand/react/shallow';
import type { LocalEntry } from '../services/logbook/localEntry';
import { isFirstSighting, useLogbook } from '../store/logbookStore';

export const useIsFirstSighting = (entry: Entry): boolean =>
  useLogbook(() => isFirstSighting(entry));

/** The other entries of the entry's aircraft and airframe, newest first. */
export const useOtherSightings = (entry: Entry): LocalEntry[] =>
  useLogbook(useShallow(({ open }) => open?.index.otherSightings(entry) ?? []));
