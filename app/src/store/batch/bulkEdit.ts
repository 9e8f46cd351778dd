import { firstAcrossZones, planBulkChange, type BulkChange } from '@spotting/core/entry/bulkChange';
import { FREE_ENTRY_LIMIT } from '@spotting/core/entry/freeLimit';
import { RESTORE_WINDOW_DAYS } from '@spotting/core/sync/erase';
import { catalog } from '@spotting/data/catalog';
import { t } from '../../i18n/t';
import { formatObserved } from '../../utils/formatDate';
import { airportShortLabel } from '../../utils/referenceNames';
import { runInSlices } from '../../utils/runInSlices';
import { choose, confirm, inform } from '../dialogStore';
import { getCountedEntries } from '../logbookStore';
import { getSelected, stopSelecting } from '../selectionStore';
import { getIsPro } from '../sessionStore';
import { runTask } from '../taskStore';
import { showToast } from '../toastStore';
import { applyBatch } from './batchStore';
import { showUndoToast } from './undoBatch';

// What can be done to the selected entries. Each rejects if a write fails.

/** Changes all of the selection or, if the change would make any entry invalid, none of it. */
export async function changeSelected(change: BulkChange): Promise<void> {
  const entries = getSelected();
  const plan = await runTask({ name: 'bulkCheck', label: t('bulk.checking') }, (report) =>
    runInSlices(planBulkChange(entries, change, catalog, Date.now()), report),
  );
  if (!plan) return;
  const [refused] = plan.refused;
  if (refused) {
    const message = t('bulk.refused', {
      count: plan.refused.length,
      registration: refused.entry.registrationRaw.toUpperCase(),
      reason: Object.values(refused.problems).join(' '),
    });
    return inform({ title: t('bulk.nothingChanged'), message });
  }

  const count = plan.changes.length;
  if (count === 0) return showToast({ tone: 'neutral', message: t('bulk.alreadySo') });
  const label = t('bulk.label', { count, what: t(`bulk.of.${change.of}`) });
  stopSelecting();
  if (await applyBatch({ label, progress: t('bulk.changing') }, { change: plan.changes })) {
    const of = entries.length;
    showUndoToast(count < of ? t('bulk.someChanged', { count, of }) : t('bulk.changed', { count }));
  }
}

/** Asks what should happen to the times when the airport's clocks show another. */
export async function moveSelected(airportIcao: string): Promise<void> {
  const across = firstAcrossZones(getSelected(), airportIcao, catalog);
  const keep = across
    ? await choose({
        title: t('bulk.zone.title', { airport: airportShortLabel(airportIcao) }),
        message: t('bulk.zone.message', {
          clock: formatObserved(across.entry),
          moment: formatObserved({ observedAt: across.sameMoment }),
        }),
        choices: (['clock', 'moment'] as const).map((value) => ({
          value,
          label: t(`bulk.zone.${value}`),
        })),
      })
    : 'clock';
  if (keep) await changeSelected({ of: 'airport', airportIcao, keep });
}

export async function deleteSelected(): Promise<void> {
  const change = getSelected().map(({ id }) => ({ id, deleted: true as const }));
  const count = change.length;
  const canRestore = getIsPro() || getCountedEntries() <= FREE_ENTRY_LIMIT;
  const isConfirmed = await confirm({
    title: t('bulk.delete.title', { count }),
    message: t(canRestore ? 'bulk.delete.hint' : 'bulk.delete.hintOverLimit', {
      days: RESTORE_WINDOW_DAYS,
    }),
    confirmLabel: t('common.delete'),
    destructive: true,
  });
  if (!isConfirmed) return;
  stopSelecting();
  const words = { label: t('bulk.delete.label', { count }), progress: t('bulk.deleting') };
  if (!(await applyBatch(words, { change }))) return;
  const message = t('bulk.deleted', { count });
  if (canRestore) showUndoToast(message);
  else showToast({ message });
}
