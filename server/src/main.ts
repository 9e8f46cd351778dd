import { readSettings } from './settings';
import { startServer } from './startServer';
import { StartupError } from './startupError';

async function main(): Promise<string> {
  const { url, stop, context } = await startServer(readSettings(process.env));
  // Ctrl+C may arrive twice, from the terminal and from npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
  }
  // Production has already logged its address, as JSON.
  if (context.settings.mode === 'local') console.log(`Aircraft Spotting Logbook is at ${url}`);
  return url;
}

export const url = await main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
