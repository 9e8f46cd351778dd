import { MAX_PHOTOS_PER_ENTRY, type Entry } from '../entry/entry';
import { groupBy } from './groupBy';
import type { Placement } from './matchPhotos';

/** What the user has said about one photo. */
export interface Correction {
  entryId?: string;
  isLeftOut?: boolean;
  /** Where an entry has too few places, the highest ranks get them. Matching gives 0. */
  rank?: number;
}

export interface PlannedPhoto extends Placement {
  print: string;
  /** At the place, as YYYY-MM-DDTHH:mm:ss. */
  time?: string;
  /** The logbook has it already. */
  isHeld: boolean;
}

/** An entry with its photos, or a burst that has no entry. Photos are given by their index. */
export interface PlanRow<Target> {
  key: string;
  entry?: Target;
  photos: number[];
  /** Those that confirming would attach. */
  chosen: number[];
  doubtful: number[];
}

type Candidate = Pick<Entry, 'id' | 'observedAt' | 'photoIds'>;

// A photo with no time sorts last.
const NO_TIME = '~';
const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Every entry, and every burst without one, in the order of the day. */
export function planReview<Target extends Candidate>(
  photos: readonly PlannedPhoto[],
  corrections: Readonly<Record<number, Correction | undefined>>,
  entries: readonly Target[],
): PlanRow<Target>[] {
  const ids = new Set(entries.map(({ id }) => id));
  const waiting = photos
    .map((photo, index) => {
      const { entryId = photo.entryId, isLeftOut, rank = 0 } = corrections[index] ?? {};
      const isDoubtful = Boolean(photo.isDoubtful) && !corrections[index]?.entryId;
      const key = entryId && ids.has(entryId) ? entryId : `burst ${photo.burst}`;
      return { ...photo, time: photo.time ?? NO_TIME, index, key, isLeftOut, isDoubtful, rank };
    })
    .filter(({ isHeld }) => !isHeld)
    .sort((a, b) => compare(a.time, b.time));
  const groups = groupBy(waiting, ({ key }) => key);
  const indexes = (group: typeof waiting) => group.map(({ index }) => index);

  const ofEntries = entries.map((entry) => {
    // Two copies of one file are one photo.
    const copies = groupBy(groups.get(entry.id) ?? [], ({ print }) => print);
    const group = [...copies.values()].flatMap((same) => same.slice(0, 1));
    const best = group
      .filter(({ isLeftOut }) => !isLeftOut)
      .sort((a, b) => b.rank - a.rank || Number(a.isDoubtful) - Number(b.isDoubtful))
      .slice(0, Math.max(0, MAX_PHOTOS_PER_ENTRY - entry.photoIds.length));
    const chosen = group.filter((photo) => best.includes(photo));
    return {
      time: entry.observedAt,
      key: entry.id,
      entry,
      photos: indexes(group),
      chosen: indexes(chosen),
      doubtful: indexes(chosen.filter(({ isDoubtful }) => isDoubtful)),
    };
  });
  const ofBursts = [...groups]
    .filter(([key]) => !ids.has(key))
    .map(([key, group]) => {
      const time = group[0]?.time ?? NO_TIME;
      return { time, key, photos: indexes(group), chosen: [], doubtful: [] };
    });
  return [...ofEntries, ...ofBursts].sort((a, b) => compare(a.time, b.time));
}
