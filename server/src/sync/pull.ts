import { unlessEmpty } from '@spotting/core/entry/entry';
import type { PullQuery, PullReply } from '@spotting/core/wire/sync';
import type { Context } from '../context';
import { missingAmong } from '../photos/photoRows';
import { readPage } from './entryRows';
import { cursorOf, locate, markOf, readHead } from './history';

// Inside a string every quote is escaped, so this matches nothing that a user typed.
const PHOTO_IDS = /"photoIds":\["([^\]]+)"]/g;

const photoIdsIn = (json: string) =>
  [...json.matchAll(PHOTO_IDS)].flatMap(([, list = '']) => list.split('","'));

/** The reply as JSON text. Entries go from the database to the phone without being parsed. */
export async function pullEntries({ db, now }: Context, userId: string, query: PullQuery) {
  // Everything up to the head is committed. What is written from here on lies beyond it.
  const head = await readHead(db, userId);
  const after = await locate(db, userId, head, query);
  const range = { after: after ?? 0, upTo: head.seq, limit: query.limit };
  const { json, readUpTo } = await readPage(db, userId, range);

  const envelope: Omit<PullReply, 'entries'> = {
    cursor: cursorOf(readUpTo, head),
    hasMore: readUpTo < head.seq,
    remaining: head.seq - readUpTo,
    missingPhotoIds: unlessEmpty(await missingAmong(db, userId, photoIdsIn(json))),
    mark: markOf(head),
    reset: after === undefined || undefined,
    serverTime: now().getTime(),
  };
  return `{"entries":${json},${JSON.stringify(envelope).slice(1)}`;
}
