import { HOUR_MS } from '../time/durations';

export const HOURS_BEHIND = 2;
export const HOURS_AHEAD = 12;

/** Instants in milliseconds. Both ends are included. */
export interface TimeWindow {
  from: number;
  to: number;
}

/** The stretch of time that a board of live flights covers. */
export const liveWindowAt = (now: number): TimeWindow => ({
  from: now - HOURS_BEHIND * HOUR_MS,
  to: now + HOURS_AHEAD * HOUR_MS,
});
