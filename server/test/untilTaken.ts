import { setTimeout as sleep } from 'node:timers/promises';
import type { Reply } from './testClient';

/** Repeats a call that the server asks to have repeated, as a phone does. */
export async function untilTaken(call: () => Promise<Reply>, pauseMs = 50): Promise<Reply> {
  for (;;) {
    const reply = await call();
    if (reply.status === 200) return reply;
    if (reply.status !== 503 || !reply.headers.has('retry-after')) {
      throw new Error(`${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    await sleep(pauseMs);
  }
}
