// Usage: node scripts/withServices.js COMMAND [arguments]
// Runs the command with TEST_DATABASE_URL and TEST_S3_* set to throw-away servers on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { install } from './lib/install.js';
import { startPostgres, startS3 } from './lib/testServices.js';

install();
const [command, ...args] = process.argv.slice(2);
const services = [];
try {
  for (const start of [startPostgres, startS3]) services.push(await start());
  const env = Object.assign({}, process.env, ...services.map((service) => service.env));
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await Promise.all(services.map((service) => service.stop()));
}
