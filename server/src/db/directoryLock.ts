import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { constants, open, realpath } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { StartupError } from '../startupError';

type Release = () => Promise<void>;

/** The open(2) flag of macOS and the BSDs, which Node does not name. */
const O_EXLOCK = 0x20;

async function holdFile(directory: string): Promise<Release> {
  const flags = constants.O_CREAT | constants.O_RDWR | constants.O_NONBLOCK | O_EXLOCK;
  const file = await open(join(directory, 'lock'), flags);
  return () => file.close();
}

async function holdSocketName(directory: string, prefix: string): Promise<Release> {
  const digest = createHash('sha256').update(await realpath(directory));
  const socket = createServer((peer) => peer.destroy()).unref();
  await once(socket.listen(`${prefix}spotting-logbook-${digest.digest('hex')}`), 'listening');
  return async () => void (await once(socket.close(), 'close'));
}

function hold(directory: string): Promise<Release> {
  if (process.platform === 'linux') return holdSocketName(directory, '\0');
  if (process.platform === 'win32') return holdSocketName(directory, '\\\\.\\pipe\\');
  return holdFile(directory);
}

/** Takes a lock that the kernel holds for this process, so it is free the moment that dies. */
export async function lockDirectory(directory: string): Promise<Release> {
  return hold(directory).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE' && error.code !== 'EAGAIN') throw error;
    throw new StartupError(
      `Another server is using ${directory}. Stop it, or set DATA_DIR to another folder.`,
    );
  });
}
