// Usage: node scripts/runTypeScript.js FILE.ts [arguments]
import { install } from './lib/install.js';
import { runTool } from './lib/processes.js';

install();
runTool('tsx', process.argv.slice(2));
