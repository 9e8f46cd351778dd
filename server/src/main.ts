import { readSettings } from './settings';
import { startServer } from './startServer';
import { StartupError } from './startupError';

try {
  const { url, stop, context } = await startServer(readSettings(process.env));
  // Ctrl+C may arrive twice, from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
  if (context.settings.mode === 'local') console.log(`Aircraft Spotting Logbook is at ${url}`);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
