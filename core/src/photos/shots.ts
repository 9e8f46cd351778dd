import type { Entry } from '../entry/entry';

/** A photo, as matching sees it. */
export interface Shot {
  /** The camera's own clock, as YYYY-MM-DDTHH:mm:ss. */
  takenAt?: string;
  /** The zone that the camera was set to, in minutes east of UTC. */
  zone?: number;
  /** Make and model. Each camera has a clock of its own. */
  camera?: string;
  /** The registrations that it names. */
  names: readonly string[];
  /** The entry that already has it. */
  heldBy?: string;
}

export type Sighting = Pick<
  Entry,
  'id' | 'registrationKey' | 'observedAt' | 'dateOnly' | 'createdAt'
>;

/** A run of shots of one aircraft. */
export interface Burst {
  /** Indexes into the shots, in the order that they were taken. */
  shots: number[];
  /** On the camera's clock, in seconds. */
  start: number;
  end: number;
  /** What it is known to show, whatever the time: entries, or none for an aircraft not logged. */
  named?: Sighting[];
}

const BURST_GAP_S = 8;

/** Clock faces are compared as numbers. This does not make the time UTC. */
export const secondsOnClock = (wallClock: string): number =>
  Date.parse(`${wallClock.slice(0, 19)}Z`) / 1000;

/** Groups one camera's timed shots. A name holds for the rest of its burst. */
export function burstsOf(
  indexes: readonly number[],
  timeOf: (index: number) => number,
  nameOf: (index: number) => { label: string; entries: Sighting[] } | undefined,
): Burst[] {
  const bursts: Burst[] = [];
  let label: string | undefined;
  for (const index of [...indexes].sort((a, b) => timeOf(a) - timeOf(b))) {
    const time = timeOf(index);
    const name = nameOf(index);
    let burst = bursts.at(-1);
    if (!burst || time - burst.end > BURST_GAP_S || (name && label && name.label !== label)) {
      bursts.push((burst = { shots: [], start: time, end: time }));
      label = undefined;
    }
    burst.shots.push(index);
    burst.end = time;
    burst.named ??= name?.entries;
    label ??= name?.label;
  }
  return bursts;
}
