import type { Sightings } from '@spotting/core/fleets/progress';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { getTally, useLogbook } from '../../store/logbookStore';

/**
 * The user's entry counts by registration, in a wrapper that is new whenever they may have changed.
 * A hidden screen waits until it is shown, so that it never slows a save.
 */
export function useSightings(): { sightings: Sightings } {
  const isFocused = useIsFocused();
  const entries = useLogbook((logbook) => (isFocused ? logbook.entries : undefined));
  const [shown, setShown] = useState(() => useLogbook.getState().entries);
  if (entries && entries !== shown) setShown(entries);
  return useMemo(
    () => ({ sightings: shown.length > 0 ? getTally().registrations : new Map() }),
    [shown],
  );
}
