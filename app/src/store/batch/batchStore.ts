import { RESTORE_WINDOW_DAYS } from '@spotting/core/sync/erase';
import { DAY_MS } from '@spotting/core/time/durations';
import { create } from 'zustand';
import { t } from '../../i18n/t';
import { joinSteps, remainderOf, stepsOf, type BatchWrites } from '../../services/batch/batchSteps';
import { StoredBatch, type BatchRecord } from '../../services/batch/storedBatch';
import { reportAs } from '../../services/diagnostics/reportFailure';
import { SIGNED_OUT_OWNER, type EntryChange } from '../../services/logbook/logbook';
import { deviceStorage } from '../../services/storage/deviceStorage';
import { oneAtATime } from '../../utils/oneAtATime';
import { addEntries, changeEntries, getEntry, onLogbookOpened, useLogbook } from '../logbookStore';
import { runTask, type Report } from '../taskStore';

/** The task that writes or undoes a batch. */
export const BATCH_TASK = 'batch';

interface LastBatch {
  /** What Undo would take back. Each logbook keeps its last, across restarts. */
  batch?: BatchRecord;
  /** The latest work wrote it. Work that writes nothing leaves the batch before it in place. */
  isOfLatestWork?: boolean;
}

export const useLastBatch = create<LastBatch>(() => ({}));

export interface BatchWords {
  /** Names the batch wherever Undo is offered: "Import of diary.csv". */
  label: string;
  /** Stands over the progress bar: "Importing…". */
  progress: string;
}

/** The stored batch of the logbook that is open now. Once another is, `show` throws. */
function openBatch() {
  const { open } = useLogbook.getState();
  const stored = new StoredBatch(deviceStorage, open?.userId ?? SIGNED_OUT_OWNER);
  function show(batch: BatchRecord | undefined): void {
    if (useLogbook.getState().open !== open) throw new Error(t('batch.otherLogbook'));
    useLastBatch.setState({ batch });
  }
  async function forget(): Promise<void> {
    await stored.erase();
    show(undefined);
  }
  return { stored, show, forget };
}

const inTurn = oneAtATime();

/** Runs work on the last batch, with the progress bar, after any that is under way. */
export function withBatch<Result>(
  label: string,
  work: (batch: ReturnType<typeof openBatch>, report: Report) => Promise<Result>,
): Promise<Result | undefined> {
  const batch = openBatch();
  return inTurn(() => runTask({ name: BATCH_TASK, label }, (report) => work(batch, report)));
}

export type Write = (writes: BatchWrites, onProgress?: Report) => Promise<void>;

async function record(
  { label, progress }: BatchWords,
  state: BatchRecord['state'],
  work: (write: Write, report: Report) => Promise<void>,
): Promise<boolean> {
  const isDone = await withBatch(progress, async ({ stored, show, forget }, report) => {
    const last = await stored.read();
    useLastBatch.setState({ isOfLatestWork: false });
    // Running a stopped batch again leaves one Undo for both runs.
    let batch = last?.state === 'stopped' && last.label === label ? last : undefined;
    await work(async (writes, onProgress) => {
      const steps = stepsOf(writes, getEntry);
      if (steps.length === 0) return;
      if (!batch) await forget();
      batch = await stored.write(batch ?? { label, state, startedAt: Date.now(), parts: 0 }, steps);
      show(batch);
      useLastBatch.setState({ isOfLatestWork: true });
      const { add = [], change = [] } = writes;
      const added = add.length / (add.length + change.length);
      await addEntries(add, (share) => onProgress?.(share * added));
      await changeEntries(change, (share) => onProgress?.(added + share * (1 - added)));
    }, report);
    if (batch) show(await stored.write({ ...batch, state: 'done' }));
    return true;
  });
  return isDone ?? false;
}

// Each of these stores how to undo a write before making it. It resolves to false if Cancel
// stopped it, and rejects if a write failed. Either way, what was written stays and can be undone.

/** Writes entries, or changes to them, under one Undo. */
export const applyBatch = (words: BatchWords, writes: BatchWrites): Promise<boolean> =>
  record(words, writes.add?.length ? 'stopped' : 'resumable', (write, report) =>
    write(writes, report),
  );

/** The same for work that writes a little at a time, and reports its own progress. */
export const runBatch = (
  words: BatchWords,
  work: (write: Write, report: Report) => Promise<void>,
): Promise<boolean> => record(words, 'stopped', work);

/** Writes the rest of a batch whose state is `resumable`. */
export const finishBatch = (): Promise<void> =>
  withBatch(t('batch.finishing'), async ({ stored, show }, report) => {
    const batch = await stored.read();
    if (batch?.state !== 'resumable') return;
    const rest = joinSteps(await stored.readSteps(batch)).flatMap((step) => {
      const entry = getEntry(step.id);
      return entry ? remainderOf(step, entry) : [];
    });
    await changeEntries(rest, report);
    show(await stored.write({ ...batch, state: 'done' }));
  });

/** Accepts a batch that stopped as it stands. It can still be undone. */
export const keepBatch = (): Promise<void> =>
  inTurn(async () => {
    const { stored, show } = openBatch();
    const batch = await stored.read();
    if (batch) show(await stored.write({ ...batch, state: 'done' }));
  });

async function loadLastBatch(): Promise<void> {
  const { stored, show, forget } = openBatch();
  const batch = await stored.read();
  // What it deleted can be restored for only so long.
  const isStale = batch && Date.now() - batch.startedAt > RESTORE_WINDOW_DAYS * DAY_MS;
  if (isStale) await forget();
  else show(batch);
}

/** A step may hold an entry's text, and has nothing to undo once that is deleted for good. */
function forgetErased(changes: EntryChange[]): void {
  const ids = changes.flatMap(({ before, after }) =>
    after.erased && before && !before.erased ? after.id : [],
  );
  if (ids.length === 0) return;
  const { stored, forget } = openBatch();
  inTurn(async () => {
    const batch = await stored.read();
    if (batch && !(await stored.dropSteps(batch, new Set(ids)))) await forget();
  }).catch(reportAs('clear the last batch'));
}

onLogbookOpened(({ logbook }) => {
  useLastBatch.setState({}, true);
  inTurn(loadLastBatch).catch(reportAs('read the last batch'));
  logbook.subscribe(forgetErased);
});
