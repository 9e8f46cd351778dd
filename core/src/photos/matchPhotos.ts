import { registrationKey } from '../entry/registration';
import { groupBy } from './groupBy';
import { alignBursts, type Fit } from './alignBursts';
import { fitClock, refineFit, statedShiftOf } from './fitClock';
import { burstsOf, secondsOnClock, type Burst, type Shot, type Sighting } from './shots';
import { Timeline, type Moment } from './timeline';

/** Unmatched shots this close together are offered as one new entry. */
const SAME_AIRCRAFT_S = 30;

export interface CameraClock {
  id: string;
  camera?: string;
  /** Add this to the camera's clock to get the time at the place. */
  shiftMinutes: number;
  /** `asSet` takes the camera at its word, and `zone` goes by the zone that it was set to. */
  source: 'asSet' | 'zone' | 'names' | 'fit' | 'user';
  isSure: boolean;
  /** The index of its earliest shot. */
  firstShot: number;
}

export interface Placement {
  entryId?: string;
  isDoubtful?: boolean;
  /** Shared by the shots of one pass of one aircraft. */
  burst: number;
}

export interface Matching {
  clocks: CameraClock[];
  /** One for each shot. */
  placements: Placement[];
}

export const clockIdOf = ({ camera = '', zone }: Shot): string => `${camera}|${zone ?? ''}`;

function clockOf(shot: Shot, bursts: Burst[], timeline: Timeline, chosenMinutes?: number) {
  if (chosenMinutes !== undefined) {
    const fit = refineFit(bursts, timeline, chosenMinutes * 60);
    return { fit, shiftMinutes: chosenMinutes, source: 'user', isSure: true } as const;
  }
  const byZone = ((timeline.zone ?? shot.zone ?? 0) - (shot.zone ?? timeline.zone ?? 0)) * 60;
  // A traveller may have set the time and left the zone, so the clock face counts as well.
  const stated: [number, ...number[]] = byZone ? [byZone, 0] : [0];
  const fit = fitClock(bursts, timeline, stated);
  const borneOut = statedShiftOf(fit, stated);
  const shiftMinutes = Math.round((borneOut ?? fit.shift) / 60);
  const found = bursts.some(({ named }) => named?.length) ? 'names' : 'fit';
  const source = borneOut === undefined ? found : borneOut ? 'zone' : 'asSet';
  return { fit, shiftMinutes, source, isSure: fit.isSure } as const;
}

/** Far from its entry, or as near to another. */
function isDoubtful(time: number, entry: Sighting, timeline: Timeline, { spread }: Fit): boolean {
  const lag = Math.abs(time - timeline.timeOf(entry));
  const isRival = (other: { entry: Sighting; time: number }) =>
    other.entry !== entry && Math.abs(time - other.time) < lag + spread / 2;
  return lag > 3 * spread || timeline.near(time).some(isRival);
}

/** The entries that got bursts far apart, of which one may show an aircraft that was not logged. */
function sharedEntries(moments: ReadonlyMap<Burst, Moment | undefined>, { spread }: Fit) {
  const bursts = [...moments.keys()].sort((a, b) => a.start - b.start);
  const longestPause = Math.max(SAME_AIRCRAFT_S, spread);
  const isSplit = (own: Burst[]) =>
    own.some(({ start }, at) => start - (own[at - 1]?.end ?? start) > longestPause);
  const byEntry = groupBy(bursts, (burst) => moments.get(burst)?.entry);
  return new Set([...byEntry].flatMap(([entry, own]) => (entry && isSplit(own) ? entry : [])));
}

export interface MatchOptions {
  /** The user's own setting of any clock, in minutes, by the clock's id. */
  chosenShifts?: Readonly<Record<string, number>>;
  /** The place's minutes east of UTC, for a day with no entries to tell it. */
  placeZone?: number;
}

/** Puts each shot on an entry: by the registration that it names, else by when it was taken. */
export function matchPhotos(
  shots: readonly Shot[],
  entries: readonly Sighting[],
  { chosenShifts = {}, placeZone }: MatchOptions = {},
): Matching {
  const timeline = new Timeline(entries, placeZone);
  const byKey = groupBy(entries, (entry) => entry.registrationKey);
  const names = shots.map(({ names, heldBy }) => {
    const keys = names.map(registrationKey);
    const shown = heldBy
      ? entries.filter(({ id }) => id === heldBy)
      : keys.flatMap((key) => byKey.get(key) ?? []);
    return heldBy || keys[0] ? { label: shown[0]?.id ?? keys.join(), entries: shown } : undefined;
  });
  const times = shots.map(({ takenAt }) => (takenAt ? secondsOnClock(takenAt) : NaN));

  // A shot with no time has only its name to go by.
  const placements = names.map((name, index): Placement => ({
    entryId: name?.entries[0]?.id,
    isDoubtful: (name?.entries.length ?? 0) > 1,
    burst: name ? names.findIndex((other) => other?.label === name.label) : index,
  }));
  const timed = [...shots.entries()].filter(([, shot]) => shot.takenAt);
  const clocks: CameraClock[] = [];
  for (const [id, members] of groupBy(timed, ([, shot]) => clockIdOf(shot))) {
    const indexes = members.map(([index]) => index);
    const bursts = burstsOf(
      indexes,
      (index) => times[index] ?? NaN,
      (index) => names[index],
    );
    const firstShot = bursts[0]?.shots[0] ?? 0;
    const shot = shots[firstShot] as Shot;
    const { fit, ...clock } = clockOf(shot, bursts, timeline, chosenShifts[id]);
    clocks.push({ id, camera: shot.camera, firstShot, ...clock });

    const { moments } = alignBursts(bursts, timeline, fit);
    const shared = sharedEntries(moments, fit);
    let pass = { burst: 0, end: -Infinity, label: undefined as string | undefined };
    for (const burst of bursts) {
      const time = burst.start + fit.shift;
      const lagOf = (entry: Sighting) => Math.abs(time - timeline.timeOf(entry));
      const [nearest, next] = [...(burst.named ?? [])].sort((a, b) => lagOf(a) - lagOf(b));
      const byTime = moments.get(burst)?.entry;
      const entry = nearest ?? byTime;
      const label = entry?.id ?? burst.shots.map((index) => names[index]?.label).find(Boolean);
      const goesOn = label === pass.label && (label || burst.start - pass.end <= SAME_AIRCRAFT_S);
      pass = { burst: goesOn ? pass.burst : (burst.shots[0] ?? 0), end: burst.end, label };
      const doubt = byTime
        ? !clock.isSure || shared.has(byTime) || isDoubtful(time, byTime, timeline, fit)
        : nearest && next && lagOf(next) - lagOf(nearest) < 3 * fit.spread;
      for (const index of burst.shots) {
        placements[index] = { entryId: entry?.id, isDoubtful: Boolean(doubt), burst: pass.burst };
      }
    }
  }
  return { clocks, placements };
}
