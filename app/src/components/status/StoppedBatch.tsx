import type { StyleProp, ViewStyle } from 'react-native';
import { t } from '../../i18n/t';
import type { BatchRecord } from '../../services/batch/storedBatch';
import { BATCH_TASK, finishBatch, keepBatch, useLastBatch } from '../../store/batch/batchStore';
import { undoLastBatch } from '../../store/batch/undoBatch';
import { choose } from '../../store/dialogStore';
import { useIsTaskRunning } from '../../store/taskStore';
import { showError } from '../../store/toastStore';
import Notice from './Notice';

const ACTIONS = { finish: finishBatch, keep: keepBatch, undo: undoLastBatch };

async function decide({ label, state }: BatchRecord): Promise<void> {
  const offered = (['finish', 'keep', 'undo'] as const).slice(state === 'resumable' ? 0 : 1);
  const answer = await choose({
    title: t('batch.stopped', { label }),
    message: t(state === 'resumable' ? 'batch.resumableHint' : 'batch.stoppedHint'),
    choices: offered.map((value) => ({
      value,
      label: t(`batch.${value}`),
      destructive: value === 'undo',
    })),
  });
  if (answer) await ACTIONS[answer]();
}

/** Says so when Cancel, a full disk or a closed app has left a batch part-written. */
export default function StoppedBatch({ style }: { style?: StyleProp<ViewStyle> }) {
  const batch = useLastBatch((last) => last.batch);
  const isRunning = useIsTaskRunning(BATCH_TASK);
  if (!batch || batch.state === 'done' || isRunning) return null;
  return (
    <Notice
      tone="accent"
      message={t('batch.stopped', { label: batch.label })}
      action={{ label: t('batch.review'), onPress: () => void decide(batch).catch(showError) }}
      style={style}
    />
  );
}
