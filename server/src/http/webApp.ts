import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import type { Settings } from '../settings';
import type { App } from './routes';

/** Expo puts a digest of each script and asset in its name. */
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

export async function serveWebApp(app: App, { API_ONLY, WEB_DIR }: Settings) {
  if (API_ONLY || !existsSync(WEB_DIR)) return;
  await app.register(fastifyStatic, {
    root: WEB_DIR,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    // npm gives every packed file the same date, so an upgraded page could look unchanged.
    etag: false,
    lastModified: false,
    setHeaders(response, path) {
      const lifetime = NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', lifetime);
    },
  });
}
