import { DAY_MS, MINUTE_MS } from './durations';

// Clocks have not changed and changed back within six days, so samples this far apart miss nothing.
const SAMPLE_SPACING = 6 * DAY_MS;

interface Zone {
  /** Minutes east of UTC at an instant. */
  offsetAt(instant: number): number;
  /** Offsets already looked up. The phone's own zone keeps none, since it changes with travel. */
  samples?: Map<number, number>;
}

const phoneZone: Zone = {
  offsetAt: (instant) => -Math.round(new Date(instant).getTimezoneOffset()),
};
const zones = new Map<string, Zone>();

function readOffset(clock: Intl.DateTimeFormat, instant: number): number {
  const shown: Record<string, number> = {};
  for (const { type, value } of clock.formatToParts(instant)) shown[type] = Number(value);
  const { day = 0, hour = 0, minute = 0, second = 0 } = shown;
  const utc = new Date(instant);
  const ahead =
    ((hour % 24) - utc.getUTCHours()) * 60 +
    (minute - utc.getUTCMinutes()) +
    (second - utc.getUTCSeconds()) / 60;
  // On another calendar day, the zone is a whole day off from what the two clock faces suggest.
  const dayShift = day === utc.getUTCDate() ? 0 : ahead > 0 ? -1440 : 1440;
  // ISO 8601 offsets have no seconds, which Liberia's had until 1972.
  return Math.round(ahead + dayShift);
}

function openZone(timeZone: string): Zone {
  try {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    return { offsetAt: (instant) => readOffset(clock, instant), samples: new Map() };
  } catch (error) {
    // An old phone may not know a new zone. The wall-clock time is still kept as typed.
    if (error instanceof RangeError) return phoneZone;
    throw error;
  }
}

function zoneNamed(timeZone: string | undefined): Zone {
  if (!timeZone) return phoneZone;
  let zone = zones.get(timeZone);
  if (!zone) zones.set(timeZone, (zone = openZone(timeZone)));
  return zone;
}

function sampledOffset(zone: Zone, sample: number): number {
  let offset = zone.samples?.get(sample);
  if (offset === undefined) {
    offset = zone.offsetAt(sample * SAMPLE_SPACING);
    zone.samples?.set(sample, offset);
  }
  return offset;
}

/** Minutes east of UTC at an instant. No zone means the phone's. */
export const offsetAtInstant = (instant: number, timeZone?: string): number =>
  zoneNamed(timeZone).offsetAt(instant);

/**
 * Minutes east of UTC when the zone's clocks show `wallClock` (given as if it were UTC). A time
 * that a clock change skips or repeats takes the offset from before the change.
 */
export function offsetAtWallClock(wallClock: number, timeZone?: string): number {
  const zone = zoneNamed(timeZone);
  const last = Math.ceil((wallClock + DAY_MS) / SAMPLE_SPACING);
  let sample = Math.floor((wallClock - DAY_MS) / SAMPLE_SPACING);
  const steady = sampledOffset(zone, sample);
  while (sample < last && sampledOffset(zone, sample + 1) === steady) sample++;
  if (sample === last) return steady;

  const before = zone.offsetAt(wallClock - DAY_MS);
  const after = zone.offsetAt(wallClock + DAY_MS);
  const fits = (offset: number) => zone.offsetAt(wallClock - offset * MINUTE_MS) === offset;
  return before === after || fits(before) || !fits(after) ? before : after;
}
