import type { PhotoFileStore } from '../../app/src/services/photos/photoFileStore';
import type { KeyValueStore } from '../../app/src/services/storage/keyValueStore';
import { memoryPhotoFiles } from '../support/memoryPhotoFiles';
import { MemoryStorage } from '../support/memoryStorage';
import type { SeededRandom } from '../support/seededRandom';

export class DiskFault extends Error {}

/** One phone's storage. It outlives the app, and each launch gets its own way in. */
export class FaultyDisk {
  readonly storage = new MemoryStorage();
  readonly photoFiles = memoryPhotoFiles();
  /** The app is killed when this many more writes have gone through. */
  writesBeforeKill = Infinity;
  failureRate = 0;

  constructor(
    private readonly random: SeededRandom,
    private readonly log: (event: string) => void,
  ) {}

  mount(launch: { alive: boolean }): { storage: KeyValueStore; photoFiles: PhotoFileStore } {
    const guarded =
      (kind: 'read' | 'write', operation: (...args: any[]) => Promise<any>) =>
      async (...args: any[]) => {
        if (launch.alive && kind === 'write' && this.writesBeforeKill-- <= 0) {
          this.log('  killed');
          launch.alive = false;
          this.writesBeforeKill = Infinity;
        }
        if (!launch.alive) throw new DiskFault('The app was killed.');
        if (this.random.chance(this.failureRate)) {
          this.log(`  failed ${kind}`);
          throw new DiskFault(kind === 'read' ? 'The read failed.' : 'The disk is full.');
        }
        return operation(...args);
      };
    const { storage, photoFiles } = this;
    return {
      storage: {
        getMany: guarded('read', (keys) => storage.getMany(keys)),
        set: guarded('write', (key, value) => storage.set(key, value)),
        removeMany: guarded('write', (keys) => storage.removeMany(keys)),
      },
      photoFiles: {
        ...photoFiles,
        has: guarded('read', photoFiles.has),
        readOriginal: guarded('read', photoFiles.readOriginal),
        write: guarded('write', photoFiles.write),
      },
    };
  }
}
