import { buildAll } from './lib/build.js';
import { install } from './lib/install.js';
import { runTool } from './lib/processes.js';

install();
await buildAll();
runTool('@playwright/test', ['test', '--config', 'e2e/browser', ...process.argv.slice(2)], {
  env: { NODE_ENV: 'test' },
});
