import { useFocusEffect } from '@react-navigation/native';
import { flownRoutes, routesToDraw, type MapArea } from '@spotting/core/map/flownRoutes';
import { catalog } from '@spotting/data/catalog';
import { useCallback, useMemo, useState } from 'react';
import type { LocalEntry } from '../../services/logbook/localEntry';
import { useLogbook } from '../../store/logbookStore';

const flightsNow = () => useLogbook.getState().entries.filter(({ kind }) => kind === 'flown');

const sameRoutes = (a: LocalEntry[], b: LocalEntry[]) =>
  a.length === b.length &&
  a.every((it, at) => it.originIcao === b[at]?.originIcao && it.destIcao === b[at]?.destIcao);

/**
 * It follows the logbook only while the map is shown, so that a save elsewhere pays nothing, and
 * the arcs are drawn again only when a route has changed.
 */
export function useMapRoutes(area: MapArea) {
  const [flights, setFlights] = useState(flightsNow);
  useFocusEffect(
    useCallback(() => {
      const follow = () => {
        const latest = flightsNow();
        setFlights((shown) => (sameRoutes(shown, latest) ? shown : latest));
      };
      follow();
      return useLogbook.subscribe(follow);
    }, []),
  );
  const all = useMemo(() => flownRoutes(flights, catalog.airport), [flights]);
  const drawn = useMemo(() => routesToDraw(all, area), [all, area]);
  return { drawn, total: all.length };
}
