import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { useMemo } from 'react';
import { useShownLogbook } from './useShownLogbook';

const EMPTY = new LogbookTally();

/**
 * What `derive` makes of the running totals, made again when it or the logbook changes. The totals
 * are updated in place, so it must return a new value and not one of their maps.
 */
export function useTally<Value>(derive: (tally: LogbookTally) => Value): Value {
  const shown = useShownLogbook();
  return useMemo(
    () => derive(shown.open && shown.phase === 'ready' ? shown.open.index.tally : EMPTY),
    [shown, derive],
  );
}
