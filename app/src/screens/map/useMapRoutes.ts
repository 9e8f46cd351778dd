import { useFocusEffect } from '@react-navigation/native';
import { flownRoutes, routesToDraw, type MapArea } from '@spotting/core/map/flownRoutes';
import { catalog } from '@spotting/data/catalog';
import { useCallback, useMemo, useState } from 'react';
import { useLogbook } from '../../store/logbookStore';

/** It follows the logbook only while the map is shown, so that a save elsewhere pays nothing. */
export function useMapRoutes(area: MapArea) {
  const [entries, setEntries] = useState(() => useLogbook.getState().entries);
  useFocusEffect(
    useCallback(() => {
      setEntries(useLogbook.getState().entries);
      return useLogbook.subscribe((logbook) => setEntries(logbook.entries));
    }, []),
  );
  const all = useMemo(() => flownRoutes(entries, catalog.airport), [entries]);
  const drawn = useMemo(() => routesToDraw(all, area), [all, area]);
  return { drawn, total: all.length };
}
