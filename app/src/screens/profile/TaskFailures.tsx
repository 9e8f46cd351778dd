import Notice from '../../components/status/Notice';
import type { SyncTaskName } from '../../i18n/en/syncStatus';
import { t } from '../../i18n/t';
import { useTaskFailures } from '../../store/sync/syncTasks';

/** What could not be synced beside the entries. Tasks that failed for one reason share a notice. */
export default function TaskFailures() {
  const tasksByReason = new Map<string, string[]>();
  for (const [name, reason] of Object.entries(useTaskFailures())) {
    const task = t(`sync.task.${name as SyncTaskName}`);
    if (reason) tasksByReason.set(reason, [...(tasksByReason.get(reason) ?? []), task]);
  }
  return [...tasksByReason].map(([reason, tasks]) => (
    <Notice
      key={reason}
      tone="accent"
      message={t('sync.tasksFailed', { tasks: tasks.join(', '), reason })}
    />
  ));
}
