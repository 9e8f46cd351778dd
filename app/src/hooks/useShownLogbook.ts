import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLogbook } from '../store/logbookStore';

/**
 * The logbook as it was when the screen was last in view, so that a hidden screen never slows a
 * save. Another account's logbook replaces it at once.
 */
export function useShownLogbook() {
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(useLogbook.getState);
  const latest = useLogbook((now) => (isFocused || now.open !== shown.open ? now : shown));
  if (latest !== shown) setShown(latest);
  return latest;
}
