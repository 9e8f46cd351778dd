import { useEffect, useState } from 'react';
import type { EntryFilter } from '../../services/logbook/entryFilter';
import { useLogbookView } from '../../store/logbookViewStore';

const AFTER_TYPING_MS = 40;

/**
 * The filter, a moment behind the typing, so that a letter is drawn before its rows. It is not
 * `useDeferredValue`: FlashList drops its layouts while it renders, and throws if that is paused.
 */
export function useSettledFilter(): EntryFilter {
  const filter = useLogbookView((view) => view.filter);
  const [settled, setSettled] = useState(filter);
  const isTyped = filter.query !== '' && filter.query !== settled.query;
  if (filter !== settled && !isTyped) setSettled(filter);
  useEffect(() => {
    if (!isTyped) return;
    const timer = setTimeout(() => setSettled(filter), AFTER_TYPING_MS);
    return () => clearTimeout(timer);
  }, [filter, isTyped]);
  return settled;
}
