import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { inRoot, readJson, ROOT, runTool, TO_STDERR } from './processes.js';

const NOT_INPUTS = /^(\..*|node_modules|dist|android|ios|test|__tests__|.*\.tsbuildinfo)$/;
const SHARED_INPUTS = ['core', 'data', 'package.json', 'package-lock.json', 'scripts/lib/build.js'];
const WEB_SCRIPTS = '_expo/static/js/web';

function filesUnder(path, skipped) {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .filter((name) => !skipped?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skipped));
}

/** Fills dist/`name` by calling `make`, unless it was last made from the same inputs. */
async function buildWhenChanged(name, inputs, make) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesUnder(inRoot(input), NOT_INPUTS))) {
    hash.update(relative(ROOT, file)).update(fs.readFileSync(file));
  }
  const digest = hash.digest('hex');
  const output = inRoot('dist', name);
  const stamp = join(output, '.inputs');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;

  fs.rmSync(output, { recursive: true, force: true });
  await make(output);
  fs.writeFileSync(stamp, digest);
}

export const SERVER_BUNDLE = inRoot('dist/server/main.js');

export const buildServer = () =>
  buildWhenChanged('server', ['server', ...SHARED_INPUTS], async () => {
    const { build } = await import('esbuild');
    await build({
      entryPoints: [inRoot('server/src/main.ts')],
      outfile: SERVER_BUNDLE,
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // The root's dependencies are the packages with native or WebAssembly files of their own.
      external: Object.keys(readJson('package.json').dependencies),
      banner: {
        js: [
          '#!/usr/bin/env node',
          "const require = (await import('node:module')).createRequire(import.meta.url);",
        ].join('\n'),
      },
    });
  });

/** Has the browser keep the scripts that load late, so that they are there without a connection. */
function prefetchLateScripts(output) {
  const page = join(output, 'index.html');
  const html = fs.readFileSync(page, 'utf8');
  const links = fs
    .readdirSync(join(output, WEB_SCRIPTS))
    .filter((name) => !html.includes(name))
    .map((name) => `<link rel="prefetch" href="/${WEB_SCRIPTS}/${name}">`);
  fs.writeFileSync(page, html.replace('</head>', `${links.join('')}</head>`));
}

export const buildWeb = () =>
  buildWhenChanged('web', ['app', ...SHARED_INPUTS], (output) => {
    console.error('Building the app for the browser. The first time takes a minute or two...');
    // Settings meant for a phone stay out: the browser build calls whichever server served it.
    const phoneSettings = Object.keys(process.env).filter((name) => /^EXPO_PUBLIC_/.test(name));
    runTool('expo', ['export', '--platform', 'web', '--output-dir', output], {
      cwd: inRoot('app'),
      stdio: TO_STDERR,
      env: {
        ...Object.fromEntries(phoneSettings.map((name) => [name, undefined])),
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    });
    prefetchLateScripts(output);
    for (const file of filesUnder(output).filter((path) => /\.(js|ttf)$/.test(path))) {
      fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), { level: 9 }));
    }
  });

export async function buildAll() {
  await buildServer();
  await buildWeb();
}
