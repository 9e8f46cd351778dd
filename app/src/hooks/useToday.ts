import { wallClockNow } from '@spotting/core/time/observedAt';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const LOOK_EVERY_MS = 30_000;

const today = () => wallClockNow().date;

// Not one timer for midnight: a phone sleeps through timers, and may change its time zone.
function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  const listener = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    listener?.remove();
  };
}

/** The phone's date, as YYYY-MM-DD. It changes at midnight. */
export const useToday = (): string => useSyncExternalStore(watchClock, today);
