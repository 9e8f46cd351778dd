import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { spawnServer, type ServerProcess } from '../../../server/test/serverProcess';
import { createTestData, type Env } from '../../../server/test/testData';
import { Phone } from './phone';

export { expect };

/** The real server, serving dist/web. `restart` keeps its address and data. */
type Server = ServerProcess & { restart: () => Promise<void> };

interface WorkerFixtures {
  /** Extra settings: `test.use({ serverEnv })` at the top of a file. */
  serverEnv: Env;
  /** Shared by a worker's tests, so each test makes accounts of its own. */
  server: Server;
}

interface TestFixtures {
  /** A fresh install in a browser profile of its own, showing Sign-in. */
  newPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnv }, use) => {
      const data = await createTestData();
      const env = { ...data.env, ...serverEnv };
      const server: Server = {
        ...(await spawnServer(env)),
        async restart() {
          await server.kill();
          Object.assign(server, await spawnServer({ ...env, PORT: new URL(server.url).port }));
        },
      };
      await use(server);
      await server.kill();
      await data.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async newPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    const uncaught: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      context.on('weberror', (failure) => uncaught.push(`${failure.error().stack}`));
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      await phone.page.goto('/');
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),
});
