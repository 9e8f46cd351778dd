import { buildServer } from './lib/build.js';
import { install } from './lib/install.js';
import { serve } from './lib/serve.js';

install();
await buildServer();
await serve({ API_ONLY: 'true' });
