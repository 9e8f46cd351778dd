import { create } from 'zustand';

/** Long work, which `TaskProgress` shows with a bar and Cancel. */
export interface Task {
  /** Starting a task cancels the one of the same name. */
  name: string;
  label: string;
  percent: number;
  cancel: () => void;
}

/** Takes the share that is done, from 0 to 1. It throws once the task has been cancelled. */
export type Report = (share: number) => void;

export const useTasks = create<{ tasks: readonly Task[] }>(() => ({ tasks: [] }));

/** Whether that task, or with no name any task, is under way. */
export const isTaskRunning = (name?: string): boolean =>
  useTasks.getState().tasks.some((task) => name === undefined || task.name === name);

export const useIsTaskRunning = (name?: string): boolean => useTasks(() => isTaskRunning(name));

export function cancelTask(name: string): void {
  for (const task of useTasks.getState().tasks) if (task.name === name) task.cancel();
}

const setTasks = (change: (tasks: readonly Task[]) => readonly Task[]) =>
  useTasks.setState(({ tasks }) => ({ tasks: change(tasks) }));

/** Resolves to the work's result, or to undefined if Cancel stopped it. */
export async function runTask<Result>(
  { name, label }: Pick<Task, 'name' | 'label'>,
  work: (report: Report, signal: AbortSignal) => Promise<Result>,
): Promise<Result | undefined> {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  let shown = 0;
  const report: Report = (share) => {
    if (controller.signal.aborted) throw new Error('Cancelled.');
    const percent = Math.round(share * 100);
    if (percent <= shown) return;
    shown = percent;
    setTasks((tasks) =>
      tasks.map((task) => (task.cancel === cancel ? { ...task, percent } : task)),
    );
  };

  cancelTask(name);
  setTasks((tasks) => [
    ...tasks.filter((task) => task.name !== name),
    { name, label, percent: 0, cancel },
  ]);
  try {
    return await work(report, controller.signal);
  } catch (error) {
    if (controller.signal.aborted) return undefined;
    throw error;
  } finally {
    setTasks((tasks) => tasks.filter((task) => task.cancel !== cancel));
  }
}
