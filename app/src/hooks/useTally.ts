import { useIsFocused } from '@react-navigation/native';
import { LogbookTally } from '@spotting/core/tally/logbookTally';
import { useMemo, useState } from 'react';
import { useLogbook } from '../store/logbookStore';

const EMPTY = new LogbookTally();

/**
 * What `derive` makes of the running totals, made again when it or the logbook changes. The totals
 * are updated in place, so it must return a new value and not one of their maps. A hidden screen
 * waits until it is shown, so that it never slows a save.
 */
export function useTally<Value>(derive: (tally: LogbookTally) => Value): Value {
  const isFocused = useIsFocused();
  const latest = useLogbook((logbook) => (isFocused ? logbook : undefined));
  const [shown, setShown] = useState(useLogbook.getState);
  if (latest && latest !== shown) setShown(latest);
  return useMemo(
    () => derive(shown.open && shown.phase === 'ready' ? shown.open.index.tally : EMPTY),
    [shown, derive],
  );
}
