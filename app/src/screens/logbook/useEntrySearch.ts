import { useEffect, useMemo, useState } from 'react';
import {
  continueSearch,
  FIRST_WINDOW,
  prepareSearch,
  startSearch,
  type EntryFilter,
  type Search,
} from '../../services/logbook/entrySearch';
import { useLogbook } from '../../store/logbookStore';

/** The first entries that match, and more on request, so the list never holds the whole logbook. */
export function useEntrySearch(filter: EntryFilter) {
  const entries = useLogbook((logbook) => logbook.entries);
  useEffect(() => prepareSearch(entries), [entries]);
  const [grown, setGrown] = useState({ filter, limit: FIRST_WINDOW });
  const limit = grown.filter === filter ? grown.limit : FIRST_WINDOW;

  const started = useMemo(() => startSearch({ entries, filter, limit }), [entries, filter, limit]);
  const [continued, setContinued] = useState(started);
  const search = continued.request === started.request ? continued : started;
  useEffect(() => {
    if (search.finished) return;
    // A slice that finds nothing has nothing to draw.
    function lookFurther(from: Search): void {
      const next = continueSearch(from);
      if (next.finished || next.found.length > from.found.length) setContinued(next);
      else timer = setTimeout(() => lookFurther(next));
    }
    let timer = setTimeout(() => lookFurther(search));
    return () => clearTimeout(timer);
  }, [search]);

  // While the same filter is run again, its last rows stay up, or the list would jump.
  const [lastFinished, setLastFinished] = useState(search);
  if (search.finished && lastFinished !== search) setLastFinished(search);
  const { found } =
    !search.finished && lastFinished.request.filter === filter ? lastFinished : search;

  return {
    found,
    searching: !search.finished,
    showMore() {
      if (found.length === limit) setGrown({ filter, limit: limit * 2 });
    },
  };
}
