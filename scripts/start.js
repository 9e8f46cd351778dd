import { buildAll } from './lib/build.js';
import { install } from './lib/install.js';
import { serve } from './lib/serve.js';

install();
await buildAll();
await serve();
