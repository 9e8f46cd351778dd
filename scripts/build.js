import { resolve } from 'node:path';
import { buildAll } from './lib/build.js';
import { install } from './lib/install.js';
import { ROOT } from './lib/processes.js';

// As `prepare`, this builds for `npm pack` and for an install from a git URL. npm also runs
// `prepare` after installing a checkout's own packages, when no build is wanted.
const { npm_command: command, npm_config_local_prefix: prefix = '' } = process.env;
const isOwnInstall = ['install', 'ci'].includes(command) && resolve(prefix) === resolve(ROOT);

if (!isOwnInstall) {
  install();
  await buildAll();
}
