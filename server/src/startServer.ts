import { mkdir } from 'node:fs/promises';
import { loadTokenKey } from './accounts/tokenKey';
import type { Context } from './context';
import type { Database } from './db/database';
import { openEmbedded } from './db/openEmbedded';
import { openPostgres } from './db/openPostgres';
import { applySeeds } from './db/seeding';
import { FEATURE_ROUTES, SEEDS } from './features';
import { buildApp } from './http/buildApp';
import type { App } from './http/routes';
import { createLogger } from './logger';
import type { Settings } from './settings';
import { StartupError } from './startupError';

export interface RunningServer {
  url: string;
  app: App;
  context: Context;
  /** Finishes the requests in hand, then closes the database. */
  stop: () => Promise<void>;
}

function listen(app: App, { HOST, PORT }: Settings): Promise<string> {
  return app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${HOST}:${PORT}: ${error.message}`,
    );
  });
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
      settings,
      now: () => new Date(),
      tokenKey: await loadTokenKey(settings),
      beforeAccountDeletion: [],
      ...overrides,
    };
    const app = await buildApp(context, FEATURE_ROUTES, log);
    await app.ready();
    const url = await listen(app, settings);
    return { url, app, context, stop: () => app.close().then(close) };
  } catch (error) {
    await close();
    throw error;
  }
}
