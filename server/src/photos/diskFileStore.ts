import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './fileStore';

const PARTIAL = '.partial';

const unlessAbsent = <Found>(lookUp: Promise<Found>) =>
  lookUp.catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });

export function diskFileStore(root: string): FileStore {
  const detailsOf = (path: string) => unlessAbsent(stat(join(root, path)));
  const remove = (path: string) => rm(join(root, path), { force: true });
  async function pathsIn(folder: string) {
    const names = await unlessAbsent(readdir(join(root, folder)));
    return names?.map((name) => `${folder}/${name}`) ?? [];
  }

  return {
    async put(path, jpeg) {
      const file = join(root, path);
      const partial = `${file}.${randomUUID()}${PARTIAL}`;
      await mkdir(dirname(file), { recursive: true });
      try {
        await writeFile(partial, jpeg, { flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    get: (path) => unlessAbsent(readFile(join(root, path))),
    sizeOf: async (path) => (await detailsOf(path))?.size,
    async list(folder) {
      const sizes = new Map<string, number>();
      for (const path of await pathsIn(folder)) {
        const details = await detailsOf(path);
        if (details) sizes.set(path, details.size);
      }
      return sizes;
    },
    remove,
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
    async removeLeftovers(folder, limit) {
      for (const path of await pathsIn(folder)) {
        const details = path.endsWith(PARTIAL) && (await detailsOf(path));
        if (details && details.mtime < limit) await remove(path);
      }
    },
  };
}
