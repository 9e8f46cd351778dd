import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const MAIN = join(__dirname, '../../server/test/standaloneServer.ts');

/** The real server with an empty database, on loopback. */
export async function startRealServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [printed] = await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) throw new Error('The server did not start.');
  return {
    url: String(printed).trim(),
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}
