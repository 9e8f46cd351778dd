import { entrySchema } from '@spotting/core/entry/entry';
import { ENTRY_KINDS, type EntryFields, type FieldName } from '@spotting/core/entry/fields';
import { sameIds } from '@spotting/core/sync/versions';
import { wallClockOf } from '@spotting/core/time/observedAt';
import { z } from 'zod';

const text = z.string().optional();
const wallClockSchema = z.object({ date: z.string(), time: text });

/** The form's values, none of them checked yet. An empty string is a field that was cleared. */
const valuesSchema = z.object({
  kind: z.enum(ENTRY_KINDS).optional(),
  registrationRaw: text,
  airlineId: text,
  operatorName: text,
  aircraftTypeCode: text,
  airportIcao: text,
  originIcao: text,
  destIcao: text,
  flightNumber: text,
  notes: text,
  constructionNumber: text,
  markings: text,
  placeName: text,
} satisfies Record<Exclude<FieldName, 'observedAt' | 'dateOnly'>, z.ZodType>);

const choicesSchema = valuesSchema.extend({
  when: z.union([z.literal('now'), wallClockSchema]).optional(),
});

export const draftSchema = z.object({
  /** The entry's id. A new entry has it from the start, so saving twice saves once. */
  id: z.string(),
  /** When editing: the version that was opened. */
  original: entrySchema.optional(),
  prefill: valuesSchema.extend({ observedAt: text, dateOnly: z.boolean().optional() }).optional(),
  /** Taken over from the entry before, or from the home airport. */
  carried: valuesSchema.pick({ kind: true, airportIcao: true, placeName: true }).extend({
    date: text,
    /** The airport is home, although the phone's clock says that it is somewhere else. */
    isDoubtful: z.boolean().optional(),
  }),
  /** Only what the user has touched. Everything else is worked out, and so follows it. */
  chosen: choicesSchema,
  /** When the user began to describe the aircraft, which is what "now" means for this draft. */
  begunAt: z.number().optional(),
  /** It was saved and taken back, so it keeps `begunAt` even if the registration is cleared. */
  wasUndone: z.boolean().optional(),
  photoIds: z.array(z.string()),
  /** When each new photo was taken, by id: ISO 8601, with an offset if the camera gave one. */
  photoTimes: z.record(z.string(), z.string()),
  /** The system's photo picker is open, and Android may end the app meanwhile. */
  picking: z.boolean().optional(),
  /** Put aside by "Start over". It keeps its photos for as long as that can be undone. */
  discarded: z.boolean().optional(),
});

export type Draft = z.infer<typeof draftSchema>;
export type Choices = Draft['chosen'];
export type Carried = Draft['carried'];
export type When = NonNullable<Choices['when']>;

/** What the editor was opened for. */
export interface EditorRequest {
  entryId?: string;
  prefill?: Partial<EntryFields>;
}

export function startDraft(start: Pick<Draft, 'id' | 'original' | 'prefill' | 'carried'>): Draft {
  return { ...start, chosen: {}, photoIds: start.original?.photoIds ?? [], photoTimes: {} };
}

/** The values that the draft opened with. */
export const baseOf = (draft: Draft): NonNullable<Draft['prefill']> =>
  draft.original ?? draft.prefill ?? {};

/** The date and time that the draft opened with. */
export function openingWhen(draft: Draft): When {
  const { observedAt, dateOnly } = baseOf(draft);
  if (observedAt) return wallClockOf({ observedAt, dateOnly });
  return draft.carried.date ? { date: draft.carried.date } : 'now';
}

export const whenOf = (draft: Draft): When => draft.chosen.when ?? openingWhen(draft);

export const sameWhen = (a: When, b: When): boolean =>
  a === 'now' || b === 'now' ? a === b : a.date === b.date && a.time === b.time;

const VALUE_NAMES = valuesSchema.keyof().options;

/** Whether leaving would lose anything that the user did. */
export function hasChanges(draft: Draft): boolean {
  const { chosen, carried, original, photoIds } = draft;
  const opening: Choices = { kind: 'spotted', ...carried, ...baseOf(draft) };
  return (
    VALUE_NAMES.some(
      (name) => chosen[name] !== undefined && chosen[name] !== (opening[name] ?? ''),
    ) ||
    !sameWhen(whenOf(draft), openingWhen(draft)) ||
    !sameIds(photoIds, original?.photoIds)
  );
}

/** Notes when an aircraft is first described, and forgets that when the form is emptied again. */
export function stamped(draft: Draft, now: number): Draft {
  const { registrationRaw, aircraftTypeCode, flightNumber, notes } = draft.chosen;
  const isBegun = registrationRaw || aircraftTypeCode || flightNumber || notes || draft.photoIds[0];
  const isDated = isBegun || draft.prefill || draft.wasUndone;
  return { ...draft, begunAt: isDated ? (draft.begunAt ?? now) : undefined };
}

const prefillKey = (prefill: Draft['prefill']) =>
  JSON.stringify(draftSchema.shape.prefill.parse(prefill));

/** A plain "+" resumes any new entry. A prefill resumes only its own, and leaves the others be. */
export function answers(draft: Draft, { entryId, prefill }: EditorRequest): boolean {
  if (draft.discarded) return false;
  if (entryId || draft.original) return draft.original?.id === entryId;
  return !prefill || prefillKey(prefill) === prefillKey(draft.prefill);
}
