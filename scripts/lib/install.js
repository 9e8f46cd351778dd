import { existsSync } from 'node:fs';
import { inRoot, readJson, run, TO_STDERR } from './processes.js';

/** npm's record of what it installed, written when an install completes. */
const INSTALLED = 'node_modules/.package-lock.json';

function satisfiesLockFile() {
  if (!existsSync(inRoot(INSTALLED))) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      (path in installed ? installed[path].version === version : optional),
  );
}

export function install() {
  if (satisfiesLockFile()) return;
  console.error('Installing packages...');
  const verb = existsSync(inRoot('node_modules')) ? 'install --no-save' : 'ci';
  // The build tools are development packages, which NODE_ENV=production would leave out.
  const flags = '--include=dev --ignore-scripts --no-audit --no-fund --loglevel=error';
  run(`npm ${verb} ${flags}`, [], { shell: true, stdio: TO_STDERR });
}
