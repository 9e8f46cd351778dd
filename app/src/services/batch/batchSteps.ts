import { unlessEmpty } from '@spotting/core/entry/entry';
import type { EveryField, FieldName } from '@spotting/core/entry/fields';
import type { NewEntry } from '@spotting/core/sync/edit';
import type { Change } from '../logbook/entryWriter';
import { isPastRestoring, type LocalEntry } from '../logbook/localEntry';

type SomeFields = Partial<EveryField>;

/** A batch removes no photos: their files would go, and could not be brought back. */
export interface BatchChange extends Omit<Change, 'removePhotoIds'> {
  deleted?: true;
}

export interface BatchWrites {
  add?: readonly NewEntry[];
  change?: readonly BatchChange[];
}

/** What a batch does to one entry: enough to undo it, whether or not it was reached. */
export interface BatchStep {
  id: string;
  added?: true;
  deleted?: true;
  /** The fields that change. One that is empty on a side is left out of that side. */
  before?: SomeFields;
  after?: SomeFields;
  photoIds?: string[];
}

type Find = (id: string) => LocalEntry | undefined;

const namesIn = (fields: SomeFields) => Object.keys(fields) as FieldName[];

function pick(source: SomeFields = {}, names: FieldName[]): SomeFields {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

const changedIn = ({ before, after }: BatchStep) => namesIn({ ...before, ...after });

const holds = (entry: LocalEntry, names: FieldName[], fields: SomeFields = {}) =>
  names.every((name) => entry[name] === fields[name]);

function stepOf({ id, fields = {}, addPhotoIds = [], deleted }: BatchChange, entry: LocalEntry) {
  const names = namesIn(fields).filter((name) => fields[name] !== entry[name]);
  const step: BatchStep = {
    id,
    deleted: entry.deletedAt ? undefined : deleted,
    photoIds: unlessEmpty(addPhotoIds.filter((photoId) => !entry.photoIds.includes(photoId))),
    ...(names.length > 0 && { before: pick(entry, names), after: pick(fields, names) }),
  };
  return step.deleted || step.photoIds || step.after ? step : [];
}

/** The steps of these writes, less those that would change nothing. */
export function stepsOf({ add = [], change = [] }: BatchWrites, find: Find): BatchStep[] {
  const added = add
    .filter(({ id }) => !find(id))
    .map(({ id, photoIds }): BatchStep => ({ id, added: true, photoIds }));
  const changed = change.flatMap((wanted) => {
    const entry = find(wanted.id);
    return entry ? stepOf(wanted, entry) : [];
  });
  return added.concat(changed);
}

/** One step for each entry, from a batch that wrote some of them more than once. */
export function joinSteps(steps: readonly BatchStep[]): BatchStep[] {
  const joined = new Map<string, BatchStep>();
  for (const step of steps) {
    const first = joined.get(step.id);
    joined.set(
      step.id,
      first
        ? {
            id: step.id,
            added: first.added ?? step.added,
            deleted: first.deleted ?? step.deleted,
            before: { ...step.before, ...pick(first.before, changedIn(first)) },
            after: { ...first.after, ...pick(step.after, changedIn(step)) },
            photoIds: [...(first.photoIds ?? []), ...(step.photoIds ?? [])],
          }
        : step,
    );
  }
  return [...joined.values()];
}

export interface Reversal {
  change: Change;
  /** Reversing this would also lose something that was done to the entry afterwards. */
  isEditedSince: boolean;
}

/** How to take a step back, or undefined if the entry shows nothing of it. */
export function reversalOf(step: BatchStep, entry: LocalEntry, now: number): Reversal | undefined {
  const { id, photoIds = [] } = step;
  if (isPastRestoring(entry, now)) return undefined;
  if (step.added) {
    if (entry.deletedAt) return undefined;
    const hasOtherPhotos = entry.photoIds.some((photoId) => !photoIds.includes(photoId));
    return {
      change: { id, deleted: true },
      isEditedSince: entry.revisions !== undefined || hasOtherPhotos,
    };
  }
  const names = changedIn(step);
  const fields = holds(entry, names, step.before) ? undefined : pick(step.before, names);
  const removePhotoIds = unlessEmpty(photoIds.filter((it) => entry.photoIds.includes(it)));
  const deleted = step.deleted && entry.deletedAt ? false : undefined;
  if (!fields && !removePhotoIds && deleted === undefined) return undefined;
  return {
    change: { id, fields, removePhotoIds, deleted },
    isEditedSince: fields !== undefined && !holds(entry, names, step.after),
  };
}

/** What an interrupted step still has to do. Fields that were edited since are left as they are. */
export function remainderOf(step: BatchStep, entry: LocalEntry): BatchChange {
  const names = changedIn(step);
  return {
    id: step.id,
    fields: holds(entry, names, step.before) ? pick(step.after, names) : undefined,
    addPhotoIds: step.photoIds?.filter((id) => !entry.removedPhotoIds?.includes(id)),
    deleted: step.deleted,
  };
}
