import { useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

// On Android a modal is a window of its own, and a window gets no keyboard until it has the focus.
const WAITS_FOR_WINDOW = Platform.OS === 'android';
const WINDOW_CHANGE_MS = 250;

/** For focusing a field just as a modal opens or closes. */
export function onceWindowHasFocus(focus: () => void): void {
  if (WAITS_FOR_WINDOW) setTimeout(focus, WINDOW_CHANGE_MS);
  else focus();
}

/** Props for the field that a modal opens on, in place of `autoFocus`. */
export function useFocusInModal() {
  const ref = useRef<TextInput>(null);
  useEffect(() => {
    if (WAITS_FOR_WINDOW) onceWindowHasFocus(() => ref.current?.focus());
  }, []);
  return { ref, autoFocus: !WAITS_FOR_WINDOW };
}
