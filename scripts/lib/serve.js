import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { SERVER_BUNDLE } from './build.js';
import { inRoot } from './processes.js';

/** Runs the bundled server in this process, with the settings in .env, and returns its address. */
export async function serve(defaults = {}) {
  if (existsSync(inRoot('.env'))) process.loadEnvFile(inRoot('.env'));
  for (const [name, value] of Object.entries(defaults)) process.env[name] ||= value;
  const { url } = await import(pathToFileURL(SERVER_BUNDLE).href);
  return new URL(url);
}
