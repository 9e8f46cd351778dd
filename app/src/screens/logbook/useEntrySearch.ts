import { useEffect, useMemo, useState } from 'react';
import { useShownLogbook } from '../../hooks/useShownLogbook';
import { useToday } from '../../hooks/useToday';
import type { EntryFilter } from '../../services/logbook/entryFilter';
import {
  continueSearch,
  FIRST_WINDOW,
  prepareSearch,
  startSearch,
  type Search,
} from '../../services/logbook/entrySearch';
import { isFirstSighting } from '../../store/logbookStore';

// The count waits for a pause in the typing.
const COUNT_AFTER_MS = 200;

/** The entries that match: the first rows at once, and all of them when `searching` is over. */
export function useEntrySearch(filter: EntryFilter) {
  const { entries } = useShownLogbook();
  useEffect(() => prepareSearch(entries), [entries]);
  const today = useToday();

  const started = useMemo(
    () => startSearch({ entries, filter, today, isNew: isFirstSighting }),
    [entries, filter, today],
  );
  const [continued, setContinued] = useState(started);
  const search = continued.request === started.request ? continued : started;
  useEffect(() => {
    if (search.finished) return;
    // Only a slice that adds to the first rows, or the last one, has anything to draw.
    function lookFurther(from: Search): void {
      const next = continueSearch(from);
      const addsRows = from.found.length < Math.min(next.found.length, FIRST_WINDOW);
      if (next.finished || addsRows) setContinued(next);
      else timer = setTimeout(() => lookFurther(next));
    }
    const hasFirstRows = search.found.length >= FIRST_WINDOW;
    let timer = setTimeout(() => lookFurther(search), hasFirstRows ? COUNT_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [search]);

  // While the same filter is run again, its last rows stay up, or the list would jump.
  const [lastFinished, setLastFinished] = useState(search);
  if (search.finished && lastFinished !== search) setLastFinished(search);
  const { found, finished } =
    !search.finished && lastFinished.request.filter === filter ? lastFinished : search;
  return { found, searching: !finished };
}
