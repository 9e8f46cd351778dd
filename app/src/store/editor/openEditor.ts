import { entryOf } from '@spotting/core/entry/entry';
import { randomUUID } from 'expo-crypto';
import { carriedToday } from '../../services/editor/carryOver';
import { answers, startDraft, type Carried, type EditorRequest } from '../../services/editor/draft';
import { DraftShelf } from '../../services/editor/draftShelf';
import { getHomeAirport } from '../homeAirportStore';
import { getEntry, useLogbook } from '../logbookStore';
import { DraftStore } from './draftStore';
import { EditorSession } from './editorSession';

const openShelf = () => DraftShelf.open(useLogbook.getState().open?.userId);

function carriedInto({ prefill }: EditorRequest): Carried {
  const carried = carriedToday(useLogbook.getState().entries, getHomeAirport(), Date.now());
  // An aircraft tapped on another screen was seen, whatever the last entry was.
  return prefill ? { ...carried, kind: 'spotted' } : carried;
}

/** "Start over" can be undone only in the visit where it was tapped. */
async function clearDiscarded(shelf: DraftShelf, drafts: DraftStore): Promise<void> {
  for (const draft of shelf.drafts.filter(({ discarded }) => discarded)) {
    await shelf.drop(draft.id);
    const inUse = shelf.drafts.flatMap(({ photoIds }) => photoIds);
    await drafts.removeUnsavedFiles(
      draft,
      draft.photoIds.filter((id) => !inUse.includes(id)),
    );
  }
}

/** Resumes the draft that fits, or starts one. Undefined when the entry to edit does not exist. */
export async function openEditor(request: EditorRequest): Promise<EditorSession | undefined> {
  const shelf = await openShelf();
  // The app was ended between saving these and clearing them away.
  for (const { id, original } of shelf.drafts) if (!original && getEntry(id)) await shelf.drop(id);

  const { entryId, prefill } = request;
  const entry = entryId ? getEntry(entryId) : undefined;
  if (entryId && !entry) return undefined;
  const untouched = startDraft(
    entry
      ? { id: entry.id, original: entryOf(entry), carried: {} }
      : { id: randomUUID(), prefill, carried: carriedInto(request) },
  );

  const kept = shelf.drafts.find((draft) => answers(draft, request));
  const drafts = new DraftStore(shelf, kept ?? untouched, kept !== undefined && !kept.picking);
  await clearDiscarded(shelf, drafts);
  const session = new EditorSession(drafts, untouched);
  if (kept?.picking) void session.photos.recover();
  return session;
}

/** What to open the editor for at launch, if the app was ended behind the photo picker. */
export async function interruptedRequest(): Promise<EditorRequest | undefined> {
  const [latest] = (await openShelf()).drafts;
  return latest?.picking ? { entryId: latest.original?.id } : undefined;
}
