import { MAX_PHOTO_IDS, type Entry } from '@spotting/core/entry/entry';
import { futureDateProblem } from '@spotting/core/entry/fields';
import { registrationKey } from '@spotting/core/entry/registration';
import { withoutText } from '@spotting/core/sync/erase';
import { LATER_FIELDS } from '@spotting/core/sync/laterFields';
import { pushedEntrySchema, type PushResult } from '@spotting/core/wire/sync';
import { z } from 'zod';

export interface Pushed {
  /** As the client wrote it, for its result. */
  sentId: string;
  entry: Entry;
  baseUpdatedAt: string | undefined;
  sentRevisions: boolean;
  sentCoverChoices: boolean;
}

const refusal = (id: unknown, reason: string): PushResult => ({
  id: typeof id === 'string' ? id.slice(0, 64) : null,
  status: 'refused',
  reason,
});

export const tooManyIds = (id: unknown): PushResult =>
  refusal(id, `A list in an entry can have at most ${MAX_PHOTO_IDS} ids.`);

const { shape } = pushedEntrySchema;
const NAMES = pushedEntrySchema.keyof().options;

/** The schema describes every bad item, which for a push full of them would take seconds. */
function upToFirstBadItem(schema: z.ZodType, list: unknown[]): unknown[] {
  const bad = list.findIndex((item) => !z.validate(schema, [item]));
  return bad < 0 ? list : list.slice(0, bad + 1);
}

/** The entry as it would be stored, or its refusal. */
export function checkPushed(sent: unknown, now: number): Pushed | PushResult {
  if (typeof sent !== 'object' || sent === null) return refusal(null, 'An entry is a JSON object.');
  const fields = sent as Record<string, unknown>;
  const nulled = LATER_FIELDS.filter((name) => fields[name] === null);
  for (const name of NAMES) {
    const value = fields[name];
    if (value === null) fields[name] = undefined;
    if (!Array.isArray(value)) continue;
    if (value.length > MAX_PHOTO_IDS) return tooManyIds(fields.id);
    fields[name] = upToFirstBadItem(shape[name], value);
  }

  const { data, error } = pushedEntrySchema.safeParse(fields);
  if (!data) {
    const [issue] = error.issues;
    return refusal(fields.id, `${issue?.message} (${issue?.path.join('.')})`);
  }
  // Deleting must work even on an entry that was refused for its date.
  const tooFarAhead = data.deletedAt ? undefined : futureDateProblem(data.observedAt, now);
  if (tooFarAhead) return refusal(fields.id, tooFarAhead);

  const { baseUpdatedAt, revisions, coverChoices } = data;
  data.baseUpdatedAt = undefined;
  if (revisions?.length === 0) data.revisions = undefined;
  if (coverChoices?.length === 0) data.coverChoices = undefined;
  if (!data.deletedAt) data.erased = data.unseenPhotos = undefined;
  if (nulled.length > 0) data.clearedFields = nulled;
  data.registrationKey = registrationKey(data.registrationRaw);
  return {
    sentId: fields.id as string,
    entry: data.erased ? withoutText(data as Entry) : (data as Entry),
    baseUpdatedAt,
    sentRevisions: Boolean(revisions),
    sentCoverChoices: Boolean(coverChoices),
  };
}
