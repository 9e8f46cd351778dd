import type { Entry } from '@spotting/core/entry/entry';
import { useLogbook } from '../../../store/logbookStore';

/** Whether the entry is its aircraft's first, in the logbook as it is now. */
export const isNew = (entry: Entry): boolean =>
  useLogbook.getState().open?.index.isFirstSighting(entry) ?? false;
