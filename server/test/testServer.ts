import type { Context } from '../src/context';
import type { SendMail } from '../src/mail';
import { readSettings } from '../src/settings';
import { startServer } from '../src/startServer';
import { apiAt } from './testClient';
import { createTestData, type Env } from './testData';

export interface TestServerOptions {
  env?: Env;
  overrides?: Partial<Context>;
}

/** The real server, in this process, on data of its own. Call `close` when done. */
export async function startTestServer({ env, overrides }: TestServerOptions = {}) {
  const data = await createTestData();
  const mailbox: Parameters<SendMail>[0][] = [];
  const sendMail: SendMail = async (mail) => mailbox.push(mail);
  let clockOffsetMs = 0;
  const now = () => new Date(Date.now() + clockOffsetMs);
  const start = (extra?: Env) =>
    startServer(readSettings({ ...data.env, ...env, ...extra }), { now, sendMail, ...overrides });

  let running = await start();
  const { url } = running;
  return {
    ...apiAt(() => url),
    url,
    env: { ...data.env, ...env },
    get app() {
      return running.app;
    },
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    mailbox,
    now,
    advanceClock(ms: number) {
      clockOffsetMs += ms;
    },
    /** Starts again on the same port and data. `whileStopped` may copy or replace that data. */
    async restart(whileStopped?: () => Promise<unknown>) {
      await running.stop();
      await whileStopped?.();
      running = await start({ PORT: new URL(url).port });
    },
    async close() {
      await running.stop();
      await data.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
