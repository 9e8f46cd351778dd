import type { Entry } from '@spotting/core/entry/entry';
import type { PushReply, PushRequest } from '@spotting/core/wire/sync';
import type { Context } from '../context';
import { glanceAtFiles } from '../photos/checkFiles';
import { followEntries } from '../photos/photoRows';
import { entryQuota } from '../quota/entryQuota';
import { recordTallyChange } from '../standings/tallyChange';
import { checkPushed } from './checkPushed';
import { hasEntriesBetween, readEntries, writeEntries } from './entryRows';
import { noteDeleted } from './expireDeleted';
import { forFirstRelease } from './forFirstRelease';
import { advanceHead, cursorOf, locate, lockHead, markOf } from './history';
import { judgePushed } from './judgePushed';

export async function pushEntries(
  context: Context,
  userId: string,
  request: PushRequest,
): Promise<PushReply> {
  const { db, now, settings } = context;
  const receivedAt = now();
  const checked = request.entries.map((sent) => checkPushed(sent, receivedAt.getTime()));
  const accepted = checked.flatMap((one) => ('sentId' in one ? one.entry : []));
  const ids = [...new Set(accepted.map((entry) => entry.id))];
  await glanceAtFiles(context, userId, accepted);

  return db.transaction(async (tx) => {
    let head = await lockHead(tx, userId);
    const readUpTo = await locate(tx, userId, head, request);
    const isCaughtUp =
      readUpTo !== undefined && !(await hasEntriesBetween(tx, userId, readUpTo, head.seq));

    const held = await readEntries(tx, userId, ids);
    const quotaProblem = await entryQuota(tx, settings, userId, head.seq);
    const changed = new Map<string, Entry>();
    const results = checked.map((one) => {
      if (!('sentId' in one)) return one;
      const { id } = one.entry;
      const before = changed.get(id) ?? held.get(id);
      const { result, toWrite } = judgePushed(one, before);
      const reason = toWrite && quotaProblem(toWrite, before);
      if (reason) return { id: one.sentId, status: 'refused' as const, reason };
      if (toWrite) changed.set(id, toWrite);
      return result;
    });

    if (changed.size > 0) {
      await writeEntries(tx, userId, head.seq, { held, changed });
      await noteDeleted(tx, userId, changed.values(), receivedAt);
      await recordTallyChange(tx, userId, { held, changed }, receivedAt);
      head = await advanceHead(tx, userId, head.seq + changed.size);
    }
    const current = ids.flatMap((id) => changed.get(id) ?? held.get(id) ?? []);
    // Ids do not compress, and would be nearly all of the reply.
    if (request.omitIds) for (const result of results) result.id = null;
    return {
      // Only a 0.1.0 phone needs the respelling, and every later one sends `omitIds`.
      results: request.omitIds ? results : results.map(forFirstRelease),
      mark: markOf(head),
      cursor: isCaughtUp ? cursorOf(head.seq, head) : undefined,
      reset: readUpTo === undefined || undefined,
      missingPhotoIds: await followEntries(tx, userId, current, receivedAt),
      serverTime: now().getTime(),
    };
  });
}
