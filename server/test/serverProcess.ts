import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { apiAt } from './testClient';
import type { Env } from './testData';

const MAIN = fileURLToPath(new URL('../src/main.ts', import.meta.url));

/**
 * The server as a process of its own, with only the given settings (see `createTestData`).
 * If it exits before it is ready, this rejects with what it printed.
 */
export async function spawnServer(env: Env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    let address: string | undefined;
    const collect = (chunk: Buffer) => {
      output += chunk;
      address ??= / at (http:\/\/[\d.:]+)["\n]/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(output)), reject);
  });

  return {
    ...apiAt(() => url),
    url,
    pid: child.pid!,
    output: () => output,
    /** Resolves with the exit code once the process is gone. */
    kill(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
