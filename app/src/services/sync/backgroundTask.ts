import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { reportFailure } from '../diagnostics/reportFailure';

const TASK_NAME = 'back-up-logbook';
/** The least that Android allows. Both systems choose the moment themselves. */
const EVERY_MINUTES = 15;

/**
 * Has the system run `work` now and then while the app is closed or at the back. Call it as the
 * bundle loads: the system may start the app for this alone, with no screen.
 */
export async function runInBackground(work: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  try {
    // It is not available in Expo Go or on a simulator.
    if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
    await registerTaskAsync(TASK_NAME, { minimumInterval: EVERY_MINUTES });
  } catch (error) {
    reportFailure('scheduling the background backup', error);
  }
}
