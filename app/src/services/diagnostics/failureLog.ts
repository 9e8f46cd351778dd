import { z } from 'zod';
import { oneAtATime } from '../../utils/oneAtATime';
import { storedValue } from '../storage/storedValue';
import { describeFailure } from './describeFailure';

const FAILURES_KEPT = 50;

const failureSchema = z.object({
  what: z.string(),
  detail: z.string(),
  lastAt: z.string(),
  times: z.number(),
});

const stored = storedValue('diagnostics/failures', z.array(failureSchema));
const inTurn = oneAtATime();

/** Latest first. */
export const readFailures = () => inTurn(async () => (await stored.read()) ?? []);

/** Never rejects. A repeat is counted, so that one fault cannot crowd out the rest. */
export function logFailure(what: string, error: unknown): Promise<void> {
  const [detail, lastAt] = [describeFailure(error), new Date().toISOString()];
  return inTurn(async () => {
    const failures = (await stored.read()) ?? [];
    const same = failures.find((one) => one.what === what && one.detail === detail);
    const latest = { what, detail, lastAt, times: (same?.times ?? 0) + 1 };
    await stored.write([latest, ...failures.filter((one) => one !== same)].slice(0, FAILURES_KEPT));
    // Storage itself has failed, so there is nowhere else to say so.
  }).catch(console.warn);
}
