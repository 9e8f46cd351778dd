import { createHash } from 'node:crypto';
import type { Database } from './database';
import { seedVersions } from './tables';

export interface Seed {
  name: string;
  /** The data to be written. `write` runs again only when this changes. */
  content: () => unknown;
  /** Runs in a transaction, in one server copy at a time. */
  write: (db: Database) => Promise<void>;
}

export async function applySeeds(db: Database, seeds: Seed[]): Promise<void> {
  const applied = await db.select().from(seedVersions);
  for (const { name, content, write } of seeds) {
    const digest = createHash('sha256').update(JSON.stringify(content())).digest('hex');
    if (applied.some((seed) => seed.name === name && seed.digest === digest)) continue;
    await db.transaction(async (tx) => {
      await write(tx);
      await tx
        .insert(seedVersions)
        .values({ name, digest })
        .onConflictDoUpdate({ target: seedVersions.name, set: { digest } });
    });
  }
}
