import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const inRoot = (...parts) => join(ROOT, ...parts);

export const readJson = (...parts) => JSON.parse(readFileSync(inRoot(...parts), 'utf8'));

/** Set-up talks on standard error, leaving standard output to the command that was asked for. */
export const TO_STDERR = ['ignore', 2, 2];

/** Runs a command to its end. If it fails, this process exits with the same status. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** The script behind a package's command. Node runs it directly, so Windows needs no shell. */
export function toolPath(packageName) {
  const { bin } = readJson('node_modules', packageName, 'package.json');
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  return inRoot('node_modules', packageName, script);
}

export const runTool = (packageName, args, options) =>
  run(process.execPath, [toolPath(packageName), ...args], options);
