import { install } from './lib/install.js';
import { inRoot, runTool } from './lib/processes.js';

const env = { NODE_ENV: 'test' };

install();
runTool('vitest', ['run'], { env });
runTool('jest', [], { env, cwd: inRoot('app') });
