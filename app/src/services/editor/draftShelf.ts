import { z } from 'zod';
import { oneAtATime } from '../../utils/oneAtATime';
import { SIGNED_OUT_OWNER } from '../logbook/logbook';
import { removePhotoFiles } from '../photos/photoCleanup';
import type { PhotoFileStore } from '../photos/photoFileStore';
import { storedValue } from '../storage/storedValue';
import { draftSchema, type Draft } from './draft';

const draftsSchema = z.array(draftSchema);

const storedDrafts = (userId: string | undefined) =>
  storedValue(`drafts/${userId ?? SIGNED_OUT_OWNER}`, draftsSchema);

// One queue for every shelf, so that an editor that opens reads what the last one wrote.
const inOrder = oneAtATime();

export const readDrafts = (userId: string | undefined): Promise<Draft[]> =>
  inOrder(async () => (await storedDrafts(userId).read()) ?? []);

/** Adds one shelf's drafts to another's, and resolves to all that it then has. */
async function moveDrafts(from: string | undefined, to: string | undefined): Promise<Draft[]> {
  const own = (await storedDrafts(to).read()) ?? [];
  const moved = from !== to && (await storedDrafts(from).read());
  if (!moved) return own;

  const drafts = [...moved.filter(({ id }) => !own.some((one) => one.id === id)), ...own];
  await storedDrafts(to).write(drafts);
  await storedDrafts(from).erase();
  return drafts;
}

/** One account's unfinished entries, latest first. */
export class DraftShelf {
  private waitingWrite?: Promise<void>;

  private constructor(
    private readonly userId: string | undefined,
    public drafts: readonly Draft[],
  ) {}

  /** Drafts begun while signed out move to the account, as entries do. */
  static open(userId: string | undefined): Promise<DraftShelf> {
    return inOrder(async () => new DraftShelf(userId, await moveDrafts(undefined, userId)));
  }

  keep(draft: Draft): Promise<void> {
    this.drafts = [draft, ...this.without(draft.id)];
    return this.write();
  }

  async drop(id: string): Promise<void> {
    const rest = this.without(id);
    if (rest.length === this.drafts.length) return;
    this.drafts = rest;
    await this.write();
  }

  private without(id: string): Draft[] {
    return this.drafts.filter((draft) => draft.id !== id);
  }

  /** Changes that come faster than storage can take them share one write. */
  private write(): Promise<void> {
    return (this.waitingWrite ??= inOrder(() => {
      this.waitingWrite = undefined;
      const stored = storedDrafts(this.userId);
      return this.drafts.length > 0 ? stored.write([...this.drafts]) : stored.erase();
    }));
  }
}

/** Ends the shelf of an account on this phone. Its drafts go the way of its entries. */
export function releaseDrafts(
  photoFiles: PhotoFileStore,
  userId: string,
  { keepEntries }: { keepEntries: boolean },
) {
  return inOrder(async () => {
    if (keepEntries) return void (await moveDrafts(userId, undefined));
    const drafts = (await storedDrafts(userId).read()) ?? [];
    await removePhotoFiles(
      photoFiles,
      drafts.flatMap(({ photoIds }) => photoIds),
    );
    await storedDrafts(userId).erase();
  });
}
