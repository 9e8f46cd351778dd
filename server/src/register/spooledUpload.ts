import type { FileBytes } from '@spotting/core/register/registerBytes';
import { readSync } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/** Keeps an upload in a temporary file for as long as `work` takes, so that it takes no memory. */
export async function withSpooledUpload<Result>(
  upload: Readable,
  work: (file: FileBytes) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'register-'));
  const handle = await open(join(folder, 'upload'), 'w+');
  try {
    for await (const chunk of upload) await handle.appendFile(chunk as Buffer);
    const { size } = await handle.stat();
    return await work({
      length: size,
      subarray(from, to) {
        const bytes = Buffer.allocUnsafe(to - from);
        return bytes.subarray(0, readSync(handle.fd, bytes, { position: from }));
      },
    });
  } finally {
    await handle.close();
    await rm(folder, { recursive: true });
  }
}
