import { t } from '../../i18n/t';
import { joinSteps, reversalOf, type Reversal } from '../../services/batch/batchSteps';
import { choose } from '../dialogStore';
import { changeEntries, FreeLimitError, getEntry } from '../logbookStore';
import { showError, showToast } from '../toastStore';
import { useLastBatch, withBatch } from './batchStore';

/** Those of `reversals` that the user wants, or undefined for none at all. */
async function askAboutLaterEdits(reversals: Reversal[]): Promise<Reversal[] | undefined> {
  const untouched = reversals.filter(({ isEditedSince }) => !isEditedSince);
  const count = reversals.length - untouched.length;
  if (count === 0) return reversals;
  const answer = await choose({
    title: t('batch.editedSince', { count }),
    message: t('batch.editedSinceHint'),
    choices: [
      { value: 'keep', label: t('batch.keepEdited', { count }) },
      { value: 'all', label: t('batch.undoAll'), destructive: true },
    ],
  });
  return answer && (answer === 'all' ? reversals : untouched);
}

/** Takes back the last batch and tells the user how it went. Resolves to whether it did. */
export async function undoLastBatch(): Promise<boolean> {
  try {
    const isUndone = await withBatch(t('batch.undoing'), async ({ stored, forget }, report) => {
      const batch = await stored.read();
      if (!batch) return false;
      const now = Date.now();
      const reversals = joinSteps(await stored.readSteps(batch)).flatMap((step) => {
        const entry = getEntry(step.id);
        return (entry && reversalOf(step, entry, now)) ?? [];
      });
      const changes = (await askAboutLaterEdits(reversals))?.map(({ change }) => change);
      if (!changes) return false;
      await changeEntries(changes, report);
      await forget();
      showToast({ message: t('batch.undone', { count: changes.length }) });
      return true;
    });
    return isUndone ?? false;
  } catch (error) {
    if (error instanceof FreeLimitError) showToast({ tone: 'error', message: t('batch.noRoom') });
    else showError(error);
    return false;
  }
}

/** Announces a batch that has ended. The Logbook's menu keeps its Undo once the toast has gone. */
export function showUndoToast(message: string): void {
  const undo = { label: t('common.undo'), onPress: () => void undoLastBatch() };
  showToast({ message, action: useLastBatch.getState().isOfLatestWork ? undo : undefined });
}
