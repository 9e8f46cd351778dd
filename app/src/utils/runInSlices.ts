import { pause } from './pause';

const SLICE_MS = 20;

/**
 * Runs a long job that yields its progress, pausing often enough for the screen to draw and
 * answer taps. `onProgress` may throw to stop it.
 */
export async function runInSlices<Result>(
  steps: Generator<number, Result>,
  onProgress?: (share: number) => void,
): Promise<Result> {
  let pauseAt = Date.now() + SLICE_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < pauseAt) continue;
    onProgress?.(step.value);
    await pause();
    pauseAt = Date.now() + SLICE_MS;
  }
}
