import type { Entry } from '@spotting/core/entry/entry';
import type { PushReply, PushRequest } from '@spotting/core/wire/sync';
import type { Context } from '../context';
import { followEntries } from '../photos/photoRows';
import { recordTallyChange } from '../standings/tallyChange';
import { checkPushed } from './checkPushed';
import { hasEntriesBetween, readEntries, writeEntries } from './entryRows';
import { advanceHead, cursorOf, locate, lockHead, markOf } from './history';
import { judgePushed } from './judgePushed';

export function pushEntries(
  { db, now }: Context,
  userId: string,
  request: PushRequest,
): Promise<PushReply> {
  const receivedAt = now();
  const checked = request.entries.map((sent) => checkPushed(sent, receivedAt.getTime()));
  const ids = [...new Set(checked.flatMap((one) => ('sentId' in one ? one.entry.id : [])))];

  return db.transaction(async (tx) => {
    let head = await lockHead(tx, userId);
    const readUpTo = await locate(tx, userId, head, request);
    const isCaughtUp =
      readUpTo !== undefined && !(await hasEntriesBetween(tx, userId, readUpTo, head.seq));

    const held = await readEntries(tx, userId, ids);
    const changed = new Map<string, Entry>();
    const results = checked.map((one) => {
      if (!('sentId' in one)) return one;
      const { id } = one.entry;
      const { result, toWrite } = judgePushed(one, changed.get(id) ?? held.get(id));
      if (toWrite) changed.set(id, toWrite);
      return result;
    });

    if (changed.size > 0) {
      await writeEntries(tx, userId, head.seq, { held, changed });
      await recordTallyChange(tx, userId, { held, changed }, receivedAt);
      head = await advanceHead(tx, userId, head.seq + changed.size);
    }
    const current = ids.flatMap((id) => changed.get(id) ?? held.get(id) ?? []);
    return {
      results,
      mark: markOf(head),
      cursor: isCaughtUp ? cursorOf(head.seq, head) : undefined,
      reset: readUpTo === undefined || undefined,
      missingPhotoIds: await followEntries(tx, userId, current, receivedAt),
      serverTime: now().getTime(),
    };
  });
}
