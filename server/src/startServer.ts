import { mkdir } from 'node:fs/promises';
import { configuredProviders } from './accounts/identityProviders';
import { loadTokenKey } from './accounts/tokenKey';
import { configuredStores } from './billing/configuredStores';
import type { Context } from './context';
import type { Database } from './db/database';
import { openEmbedded } from './db/openEmbedded';
import { openPostgres } from './db/openPostgres';
import { applySeeds } from './db/seeding';
import { FEATURE_ROUTES, SEEDS } from './features';
import { buildApp } from './http/buildApp';
import { HeavyWork } from './http/heavyWork';
import type { App } from './http/routes';
import { createLogger } from './logger';
import { createMailer } from './mail';
import { openFileStore } from './photos/openFileStore';
import type { Settings } from './settings';
import { StartupError } from './startupError';

export interface RunningServer {
  url: string;
  app: App;
  context: Context;
  /** Finishes the requests in hand, then closes the database. */
  stop: () => Promise<void>;
}

const STOP_DEADLINE_MS = 10_000;

function listen(app: App, { HOST, PORT }: Settings): Promise<string> {
  return app.listen({ host: HOST, port: PORT }).catch(async (error: NodeJS.ErrnoException) => {
    // Features may have begun background work, which must end before the database closes.
    await app.close();
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${HOST}:${PORT}: ${error.message}`,
    );
  });
}

/** A connection that was busy when the stop began would otherwise be kept alive for a minute. */
async function drain(app: App) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_DEADLINE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(
  settings: Settings,
  overrides: Partial<Context> = {},
): Promise<RunningServer> {
  const log = createLogger(settings);
  if (settings.mode === 'local') await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });

  const seed = (db: Database) => applySeeds(db, SEEDS);
  const { db, close } = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, seed, (error) => log.warn(error))
    : await openEmbedded(settings.DATA_DIR, seed);

  try {
    const context: Context = {
      db,
      files: await openFileStore(settings),
      settings,
      log,
      now: () => new Date(),
      tokenKey: await loadTokenKey(settings),
      sendMail: createMailer(settings),
      identityProviders: configuredProviders(settings),
      stores: await configuredStores(settings),
      heavyWork: new HeavyWork(),
      afterAccountDeletion: [],
      ...overrides,
    };
    if (context.identityProviders.apple && !context.identityProviders.apple.grants) {
      log.warn('APPLE_SIGN_IN_KEY is not set, so deleting an account cannot revoke its sign-in.');
    }
    const app = await buildApp(context, FEATURE_ROUTES);
    await app.ready();
    const url = await listen(app, settings);
    return { url, app, context, stop: () => drain(app).then(close) };
  } catch (error) {
    await close();
    throw error;
  }
}
